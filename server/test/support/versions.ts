import { createId } from "@sheaf/core/ids";
import { createRecordChange } from "./account";

export function createVersionChange(documentId) {
  const fields = {
    documentId,
    reason: "edit",
    contentHash: createId(),
    createdAt: 0,
    snapshot: "AAAA",
  };
  return createRecordChange("version", createId(), 0, fields);
}

/** Returns the version's id. */
export async function addVersion(account, documentId) {
  return (await account.push(createVersionChange(documentId))).record.id;
}
