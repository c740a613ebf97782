// A closing tab cannot wait for a worker, and the owner's worker dies with it. localStorage is
// the only store that it can still write to, so unanswered writes wait there for the next owner.
import type { Edit } from "@sheaf/client";
import { decodeBase64, encodeBase64 } from "@sheaf/core/encoding";
import { createId } from "@sheaf/core/ids";
import type { Call } from "./protocol";

/** These save state that the screen already shows: open tabs, folded toggles and comment drafts. */
const STATE_METHODS = ["tabs.save", "preferences.setLocal"];

interface Journal {
  edits: (Omit<Edit, "updates"> & { updates: string[] })[];
  stateCalls: Call[];
}

function getKeyPrefix(databaseName: string): string {
  return `${databaseName}/journal/`;
}

function listJournalKeys(databaseName: string): string[] {
  return Object.keys(localStorage).filter((key) => key.startsWith(getKeyPrefix(databaseName)));
}

function writeJournal(databaseName: string, journal: Journal): boolean {
  if (journal.edits.length === 0 && journal.stateCalls.length === 0) return true;
  try {
    localStorage.setItem(getKeyPrefix(databaseName) + createId(), JSON.stringify(journal));
    return true;
  } catch {
    return false;
  }
}

/** Saves the edits among `calls`. Returns false if they exceed localStorage's quota. */
export function journalEdits(databaseName: string, calls: Call[]): boolean {
  const edits = calls
    .filter(({ service, method }) => service === "content" && method === "applyEdit")
    .map((call) => call.args[0] as Edit)
    .map((edit) => ({ ...edit, updates: edit.updates.map(encodeBase64) }));
  if (writeJournal(databaseName, { edits, stateCalls: [] })) return true;
  // The client can rebuild a projection as long as the document stays on the device.
  const bareEdits = edits.map((edit) => ({ ...edit, projection: null }));
  return writeJournal(databaseName, { edits: bareEdits, stateCalls: [] });
}

/** Only for a tab that stops running, since a replay would overwrite its later state. */
export function journalState(databaseName: string, calls: Call[]): void {
  const stateCalls = calls.filter(({ service, method }) =>
    STATE_METHODS.includes(`${service}.${method}`),
  );
  writeJournal(databaseName, { edits: [], stateCalls });
}

/** Yjs updates are idempotent and commute, so an edit may be replayed twice or out of order. */
export async function replayJournal(
  databaseName: string,
  invokeCall: (call: Call) => Promise<unknown>,
): Promise<void> {
  async function replayKey(key: string): Promise<void> {
    const { edits = [], stateCalls = [] }: Partial<Journal> = JSON.parse(
      localStorage.getItem(key) ?? "{}",
    );
    const editCalls = edits.map((edit) => ({
      service: "content",
      method: "applyEdit",
      args: [{ ...edit, updates: edit.updates.map(decodeBase64) }],
    }));
    await Promise.all([...editCalls, ...stateCalls].map(invokeCall));
    localStorage.removeItem(key);
  }
  await Promise.all(listJournalKeys(databaseName).map(replayKey));
}

export function clearJournal(databaseName: string): void {
  for (const key of listJournalKeys(databaseName)) localStorage.removeItem(key);
}
