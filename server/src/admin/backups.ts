import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { FILES_DIRECTORY_NAME, openFileStore } from "../adapters/open-file-store";
import { createBackup, restoreBackup } from "../backup/backup";
import type { FileCounts } from "../backup/copy-files";
import { beginEpoch } from "../backup/epoch";
import { repeatRemovals, type RemovalCounts } from "../backup/repeat-removals";
import { UsageError, type AdminCommand, type AdminContext } from "./command";

const NEW_EPOCH_MESSAGE =
  "Sessions, passwords and public links have ended. At their next sign-in, by code, devices resend their work and confirm their members.";
const OLD_DIRECTORY_MESSAGE =
  "If the files were in another DATA_DIR, run `repeat-removals OLD_DATA_DIR` before a server starts.";

function formatFileCounts({ copiedCount, missingCount }: FileCounts): string {
  return `files: ${copiedCount} copied, ${missingCount} missing`;
}

function formatRemovalCounts({ userCount, memberCount }: RemovalCounts): string {
  return `Repeated the removals since the backup (accounts: ${userCount}, members: ${memberCount}).`;
}

/** Resolves with the text to print. */
async function finishRestore(context: AdminContext): Promise<string> {
  const removalCounts = await repeatRemovals(context, context.fileStore);
  return [NEW_EPOCH_MESSAGE, formatRemovalCounts(removalCounts), OLD_DIRECTORY_MESSAGE].join("\n");
}

export const backupCommand: AdminCommand = {
  parameters: ["DIRECTORY"],
  description: "Copies the database and the files to a new directory. Servers can keep running",
  async run(context, [directory = ""]) {
    const fileCounts = await createBackup(context, resolve(directory));
    return `Backed up to ${resolve(directory)} (${formatFileCounts(fileCounts)})`;
  },
};

export const restoreCommand: AdminCommand = {
  parameters: ["DIRECTORY"],
  description: "Loads a backup into a database without accounts. Stop the servers first",
  async run(context, [directory = ""]) {
    const fileCounts = await restoreBackup(context, resolve(directory));
    return `Restored (${formatFileCounts(fileCounts)}).\n${await finishRestore(context)}`;
  },
};

export const newEpochCommand: AdminCommand = {
  parameters: [],
  description: "Completes a restore that was made with other tools. Run it before a server starts",
  async run(context) {
    await context.database.queries.transaction().execute(beginEpoch);
    return finishRestore(context);
  },
};

export const repeatRemovalsCommand: AdminCommand = {
  parameters: ["OLD_DATA_DIR"],
  description: "After a restore, deletes the accounts and members that the old server had deleted",
  async run(context, [dataDirectory = ""]) {
    const filesDirectory = resolve(dataDirectory, FILES_DIRECTORY_NAME);
    if (!existsSync(filesDirectory)) throw new UsageError(`${filesDirectory} does not exist`);
    return formatRemovalCounts(await repeatRemovals(context, openFileStore({ dataDirectory })));
  },
};
