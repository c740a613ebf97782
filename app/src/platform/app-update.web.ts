import { Workbox } from "workbox-window";
import { reloadIntoLatestBuild } from "./browser/build";

/**
 * Registers the service worker, and calls `listener` when a newer build has been downloaded.
 * `applyUpdate` reloads the page into that build.
 */
export function subscribeToUpdate(listener: (applyUpdate: () => void) => void): () => void {
  if (__DEV__ || !("serviceWorker" in navigator)) return () => {};

  const workbox = new Workbox("/sw.js");
  // Without a service worker the app still works, but needs the network to start.
  const registration = workbox.register().catch((error: unknown) => {
    console.warn("Service worker registration failed", error);
    return undefined;
  });

  function offerUpdate(): void {
    listener(() => void reloadIntoLatestBuild());
  }

  // Browsers look for an update only on navigation, and an installed app stays open for days.
  async function checkForUpdate(): Promise<void> {
    if (document.hidden) return;
    // The check rejects while offline, and the next one replaces it.
    await (await registration)?.update().catch(() => {});
  }

  workbox.addEventListener("waiting", offerUpdate);
  document.addEventListener("visibilitychange", checkForUpdate);
  return () => {
    workbox.removeEventListener("waiting", offerUpdate);
    document.removeEventListener("visibilitychange", checkForUpdate);
  };
}

async function installLatestBuild(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  await reloadIntoLatestBuild();
}

/** Null where the app cannot update itself. */
export const updateApp: (() => Promise<void>) | null = installLatestBuild;
