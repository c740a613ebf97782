import { useCallback, useEffect, useState } from "react";
import type { Session } from "../../platform/session";
import {
  clearSession,
  loadSession,
  saveSession,
  subscribeToSession,
} from "../../platform/session-store";
import { showErrorToast } from "../../ui/toast";

export type StoreSession = (session: Session | null) => Promise<void>;

/** The session is undefined while it loads, and null when nobody is signed in. */
export function useStoredSession(): [Session | null | undefined, StoreSession] {
  const [session, setSession] = useState<Session | null>();
  useEffect(() => {
    loadSession().then(setSession, (error: unknown) => {
      setSession(null);
      showErrorToast(error);
    });
    return subscribeToSession(setSession);
  }, []);
  const storeSession: StoreSession = useCallback(async (nextSession) => {
    await (nextSession ? saveSession(nextSession) : clearSession());
    setSession(nextSession);
  }, []);
  return [session, storeSession];
}
