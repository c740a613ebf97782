/**
 * Resolves with true once the Web Lock is held, and holds it until `signal` aborts.
 * Resolves with false if `signal` aborts first.
 */
export function acquireLock(name: string, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve, reject) => {
    async function holdLock(): Promise<void> {
      resolve(!signal.aborted);
      if (signal.aborted) return;
      await new Promise((release) => signal.addEventListener("abort", release));
    }
    navigator.locks
      .request(name, { signal }, holdLock)
      .catch((error: unknown) => (signal.aborted ? resolve(false) : reject(error)));
  });
}

/** Resolves once the current holder has released the Web Lock, or has died. */
export async function waitForLockRelease(name: string, signal?: AbortSignal): Promise<void> {
  await navigator.locks.request(name, { signal }, () => {});
}
