/** The time of this page's build. A later build has a higher number. */
export function getBuildNumber(): number {
  return Number(document.querySelector('meta[name="build-number"]')?.getAttribute("content"));
}

/** Starts one of the entry points listed in scripts/workers.mts. */
export function createWorker(name: string): Worker {
  return new Worker(`/workers/${name}-${getBuildNumber()}.js`, { type: "module", name });
}

/** Reloads the page, after activating a newer service worker if there is one. */
export async function reloadIntoLatestBuild(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  const update = registration?.installing ?? registration?.waiting;
  if (!update) return window.location.reload();

  update.addEventListener("statechange", () => {
    if (update.state === "activated" || update.state === "redundant") window.location.reload();
  });
  update.postMessage({ type: "SKIP_WAITING" });
}
