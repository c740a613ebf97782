import * as SecureStore from "expo-secure-store";
import { parseSession, SESSION_KEY, type Session, type SessionListener } from "./session";

// The token identifies this device's session, so a backup must not copy it to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function loadSession(): Promise<Session | null> {
  return parseSession(await SecureStore.getItemAsync(SESSION_KEY, OPTIONS));
}

export function saveSession(session: Session): Promise<void> {
  return SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS);
}

export function clearSession(): Promise<void> {
  return SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS);
}

/** A phone runs one instance of the app, so nothing else changes the session. */
export const subscribeToSession: (listener: SessionListener) => () => void = () => () => {};
