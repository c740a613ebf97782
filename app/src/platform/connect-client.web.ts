import { assertStorageSupport } from "./browser/storage-support";
import { TabConnection } from "./browser/tab-connection";
import type { ClientConnection } from "./client-connection";
import type { Session } from "./session";

/** Rejects with the ClientError "storage_unavailable" if this browser cannot store documents. */
export async function connectClient(session: Session): Promise<ClientConnection> {
  assertStorageSupport();
  // Not awaited: Firefox asks the user, and the database works whatever the answer is.
  void navigator.storage.persist();
  return new Promise((resolve, reject) => new TabConnection(session, { resolve, reject }));
}
