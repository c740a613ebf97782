// A closing tab cannot wait for a worker, and the owner's worker dies with it. localStorage is
// the only store that it can still write to, so unanswered edits wait there for the next owner.
import type { Client, Edit } from "@sheaf/client";
import { decodeBase64, encodeBase64 } from "@sheaf/core/encoding";
import { createId } from "@sheaf/core/ids";
import type { Call } from "./protocol";

type JournalEntry = Omit<Edit, "updates"> & { updates: string[] };

function getKeyPrefix(databaseName: string): string {
  return `${databaseName}/edits/`;
}

function listJournalKeys(databaseName: string): string[] {
  return Object.keys(localStorage).filter((key) => key.startsWith(getKeyPrefix(databaseName)));
}

function writeEntries(databaseName: string, entries: JournalEntry[]): boolean {
  try {
    localStorage.setItem(getKeyPrefix(databaseName) + createId(), JSON.stringify(entries));
    return true;
  } catch {
    return false;
  }
}

/** Saves the edits among `calls`. Returns false if they exceed localStorage's quota. */
export function writeJournal(databaseName: string, calls: Call[]): boolean {
  const entries = calls
    .filter(({ service, method }) => service === "content" && method === "applyEdit")
    .map((call) => call.args[0] as Edit)
    .map((edit) => ({ ...edit, updates: edit.updates.map(encodeBase64) }));
  if (entries.length === 0 || writeEntries(databaseName, entries)) return true;
  // The client can rebuild a projection as long as the document stays on the device.
  return writeEntries(
    databaseName,
    entries.map((entry) => ({ ...entry, projection: null })),
  );
}

/** Yjs updates are idempotent and commute, so an entry may be replayed twice or out of order. */
export async function replayJournal(databaseName: string, client: Client): Promise<void> {
  await Promise.all(
    listJournalKeys(databaseName).map(async (key) => {
      const entries = JSON.parse(localStorage.getItem(key) ?? "[]") as JournalEntry[];
      await Promise.all(
        entries.map((entry) =>
          client.content.applyEdit({
            ...entry,
            updates: entry.updates.map(decodeBase64),
          }),
        ),
      );
      localStorage.removeItem(key);
    }),
  );
}

export function clearJournal(databaseName: string): void {
  for (const key of listJournalKeys(databaseName)) localStorage.removeItem(key);
}
