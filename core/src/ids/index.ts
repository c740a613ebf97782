import { v4, v5, v7 } from "uuid";

export function createId(): string {
  return v4();
}

/** Sorts after this device's earlier ones, so a bulk write touches few pages of each index. */
export function createOrderedId(): string {
  return v7();
}

/** An id that every device computes alike, so that records created apart merge into one. */
export function deriveId(namespaceId: string, name: string): string {
  return v5(name, namespaceId);
}

export function getPersonalSpaceId(userId: string): string {
  return deriveId(userId, "personal-space");
}

const VERSION_DIGIT_INDEX = 14;
/** Only daily notes have this UUID version, so nobody can take another user's future id for a page. */
const DAILY_NOTE_VERSION = "8";

export function getDailyNoteId(userId: string, date: string): string {
  const id = deriveId(userId, `daily/${date}`);
  return id.slice(0, VERSION_DIGIT_INDEX) + DAILY_NOTE_VERSION + id.slice(VERSION_DIGIT_INDEX + 1);
}

export function isDailyNoteId(id: string): boolean {
  return id[VERSION_DIGIT_INDEX] === DAILY_NOTE_VERSION;
}

export function getPreferenceId(userId: string, key: string): string {
  return deriveId(userId, `preference/${key}`);
}
