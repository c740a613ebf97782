import { ClientError } from "@sheaf/client/api";

/** `message` tells the user why this browser cannot store their documents, and what to do. */
export function createStorageError(message: string): ClientError {
  return new ClientError("storage_unavailable", message);
}
