import { resolve } from "node:path";
import { createBackup, restoreBackup } from "../backup/backup";
import type { FileCounts } from "../backup/copy-files";
import { beginEpoch } from "../backup/epoch";
import type { AdminCommand } from "./command";

const NEW_EPOCH_MESSAGE =
  "Sessions, passwords and public links have ended. At their next sign-in, by code, devices resend their work and confirm their members.";

function formatFileCounts({ copiedCount, missingCount }: FileCounts): string {
  return `files: ${copiedCount} copied, ${missingCount} missing`;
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
    return `Restored (${formatFileCounts(fileCounts)}).\n${NEW_EPOCH_MESSAGE}`;
  },
};

export const newEpochCommand: AdminCommand = {
  parameters: [],
  description: "Completes a restore that was made with other tools. Run it before a server starts",
  async run({ database }) {
    await database.queries.transaction().execute(beginEpoch);
    return NEW_EPOCH_MESSAGE;
  },
};
