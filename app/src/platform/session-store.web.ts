import { findLocalStorage, requireLocalStorage } from "./browser/storage-support";
import { parseSession, SESSION_KEY, type Session, type SessionListener } from "./session";

export async function loadSession(): Promise<Session | null> {
  return parseSession(findLocalStorage()?.getItem(SESSION_KEY) ?? null);
}

export async function saveSession(session: Session): Promise<void> {
  requireLocalStorage().setItem(SESSION_KEY, JSON.stringify(session));
}

export async function clearSession(): Promise<void> {
  findLocalStorage()?.removeItem(SESSION_KEY);
}

/** Reports sign-ins and sign-outs made in other tabs. */
export function subscribeToSession(listener: SessionListener): () => void {
  function handleStorage(event: StorageEvent): void {
    // `key` is null when the whole storage was cleared.
    if (event.key === SESSION_KEY || event.key === null) listener(parseSession(event.newValue));
  }
  window.addEventListener("storage", handleStorage);
  return () => window.removeEventListener("storage", handleStorage);
}
