import { readContent } from "@sheaf/core/model";
import { openStoredModel } from "../device-contents";

/** What a device can send again: the pages that it may edit, and its user's comments. */
function readResendableText(device) {
  const documents = device.query("select id from documents where role <> 'commenter'");
  return JSON.stringify([
    documents.map(({ id }) => readContent(openStoredModel(device, id))),
    device.query("select body from comments where author_id = ?", device.session.user.id),
  ]);
}

function listResendableAssetIds(device) {
  const rows = device.query(`select asset_id from assets
    join asset_files using (asset_id) join documents on documents.id = document_id
    where role <> 'commenter' and (was_sent or upload_state <> 'uploaded')`);
  return rows.map((row) => row.asset_id);
}

async function restoreBackup(environment) {
  const { serverGroup, backupDirectory, devices, ledger, expectedAssetIds } = environment;
  if (!backupDirectory) return;
  environment.restoreCount += 1;
  for (const device of devices) await device.client.close();
  ledger.recordRestore(devices.map(readResendableText).join());
  const resendableIds = devices.flatMap(listResendableAssetIds);
  for (const id of expectedAssetIds) {
    if (!resendableIds.includes(id)) expectedAssetIds.delete(id);
  }
  await serverGroup.restoreBackup(backupDirectory);
  for (const device of devices) {
    device.editor = null;
    await device.signInAgain();
  }
}

export const BACKUP_ACTIONS = [
  {
    name: "back up",
    weight: 3,
    async run(environment) {
      environment.backupDirectory ??= await environment.serverGroup.createBackup();
    },
  },
  { name: "restore backup", weight: 5, run: restoreBackup },
];
