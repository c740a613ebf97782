import { ClientError } from "@sheaf/client/api";

/** `message` tells the user why this browser cannot store their documents, and what to do. */
export function createStorageError(message: string): ClientError {
  return new ClientError("storage_unavailable", message);
}

/** The storage is fine, but the code that opens it could not be downloaded. */
export function createLoadError(): ClientError {
  return new ClientError(
    "offline",
    "Sheaf didn’t finish loading. Check your connection, then reload.",
  );
}
