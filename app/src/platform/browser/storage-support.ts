import { createStorageError } from "./storage-error";

/** Null if the user blocks site data, in which case reading `localStorage` throws. */
export function findLocalStorage(): Storage | null {
  try {
    return window.localStorage;
  } catch {
    return null;
  }
}

export function requireLocalStorage(): Storage {
  const storage = findLocalStorage();
  if (storage) return storage;
  throw createStorageError(
    "This browser blocks site data. Allow cookies and site data for this address, then reload.",
  );
}

/** Throws a "storage_unavailable" error that names the cause if the database cannot work here. */
export function assertStorageSupport(): void {
  if (!window.isSecureContext) {
    throw createStorageError(
      "This address uses plain HTTP, where browsers don’t let Sheaf store your documents. Open it over HTTPS or on localhost.",
    );
  }
  requireLocalStorage();
  if (!("locks" in navigator) || typeof navigator.storage?.getDirectory !== "function") {
    throw createStorageError(
      "This browser is too old to store your documents. Update it, then reload.",
    );
  }
}
