import { v4, v5 } from "uuid";

export function createId(): string {
  return v4();
}

/** An id that every device computes alike, so that records created apart merge into one. */
export function deriveId(namespaceId: string, name: string): string {
  return v5(name, namespaceId);
}

export function getPersonalSpaceId(userId: string): string {
  return deriveId(userId, "personal-space");
}

export function getPreferenceId(userId: string, key: string): string {
  return deriveId(userId, `preference/${key}`);
}
