// Reads a device's database directly.
import { openDocumentModel } from "@sheaf/core/model";

export const listDocuments = (device) => device.query("select * from documents order by id");

export function openStoredModel(device, id) {
  const rows = device.query(
    `select bytes from content_updates where document_id = :id
      union all select bytes from pending_changes where entity_id = :id and entity = 'content'`,
    { id },
  );
  return openDocumentModel(rows.map(({ bytes }) => bytes));
}

/** Other people's pages that a restore lost and that this user may not create. The device keeps them. */
export async function listWaitingIds(device) {
  const unconfirmed = device.query(
    "select id from documents where version = 0 and role <> 'owner'",
  );
  if (unconfirmed.length === 0) return [];
  const readIds = async (table) => (await device.server.readTable(table)).map(({ id }) => id);
  const [storedIds, purgedIds] = [await readIds("documents"), await readIds("tombstones")];
  function isWaiting(id) {
    if (storedIds.includes(id) || purgedIds.includes(id)) return false;
    const [creation] = device.query(
      `select op, fields ->> 'parentId' as parentId, fields ->> 'spaceId' as spaceId
        from pending_changes where entity_id = ? and entity = 'document' order by sequence`,
      id,
    );
    if (!creation || purgedIds.includes(creation.parentId ?? creation.spaceId)) return false;
    const [parent] = device.query("select * from documents where id = ?", creation.parentId);
    if (!parent) return creation.op === "restore" || !storedIds.includes(creation.parentId);
    if (parent.version === 0) return isWaiting(parent.id);
    return creation.op === "restore" && parent.role === "commenter";
  }
  return unconfirmed.map(({ id }) => id).filter(isWaiting);
}
