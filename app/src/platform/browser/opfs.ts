const RETRY_DELAY_MS = 25;
const UNLOCK_TIMEOUT_MS = 10_000;
/** What opening or removing a locked file throws: the standard name, and Safari's. */
const LOCKED_ERROR_NAMES = ["NoModificationAllowedError", "InvalidStateError"];

/** A terminated worker keeps its files locked for a moment after its tab's Web Locks are free. */
export async function retryWhileLocked<Result>(operation: () => Promise<Result>): Promise<Result> {
  const deadline = performance.now() + UNLOCK_TIMEOUT_MS;
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      const isLocked = error instanceof DOMException && LOCKED_ERROR_NAMES.includes(error.name);
      if (!isLocked || performance.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

/** The directory that holds everything this browser stores for one account. */
export async function openAccountDirectory(
  databaseName: string,
): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(databaseName, { create: true });
}

export async function removeAccountDirectory(databaseName: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  // Opening it first makes a repeated removal succeed.
  const { name } = await openAccountDirectory(databaseName);
  await retryWhileLocked(() => root.removeEntry(name, { recursive: true }));
}
