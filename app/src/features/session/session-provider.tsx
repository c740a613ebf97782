import { ClientError } from "@sheaf/client/api";
import { useEffect, useMemo, useReducer, useState, type ReactNode } from "react";
import type { ClientConnection } from "../../platform/client-connection";
import { connectClient } from "../../platform/connect-client";
import type { Session } from "../../platform/session";
import { Button } from "../../ui/button";
import { ErrorState, LoadingState } from "../../ui/states";
import { runCommand } from "../../ui/toast";
import { ClientContext } from "./client-context";
import { SessionContext, type SessionControls } from "./session-context";
import type { StoreSession } from "./use-stored-session";

export interface SessionProps {
  session: Session;
  storeSession: StoreSession;
}

/** Opens the session's database, and renders its children once the client is ready. */
export function SessionProvider(props: SessionProps & { children: ReactNode }): ReactNode {
  const { session, storeSession, children } = props;
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [{ connection, error }, setState] = useState<{
    connection?: ClientConnection;
    error?: unknown;
  }>({});

  useEffect(() => {
    let isCancelled = false;
    const outcome = connectClient(session).then(
      (connection) => ({ connection }),
      (error: unknown) => ({ connection: undefined, error }),
    );
    void outcome.then((state) => isCancelled || setState(state));
    return () => {
      isCancelled = true;
      setState({});
      void outcome.then((state) => state.connection?.close());
    };
  }, [session, attempt]);

  const controls = useMemo<SessionControls>(() => {
    async function endConnection(method: "close" | "erase", next: Session | null): Promise<void> {
      setState({});
      try {
        await connection?.[method]();
        await storeSession(next);
      } catch (error) {
        setState({ error });
      }
    }
    return {
      session,
      replaceSession: (next) => endConnection("close", next),
      eraseSession: () => endConnection("erase", null),
    };
  }, [session, connection, storeSession]);

  if (error) {
    const isOffline = error instanceof ClientError && error.code === "offline";
    const title = isOffline ? undefined : "Sheaf can’t use this device’s storage";
    return (
      <ErrorState title={title} error={error} onRetry={retry}>
        <Button
          variant="link"
          label="Back to sign-in"
          onPress={() => runCommand(() => storeSession(null))}
        />
      </ErrorState>
    );
  }
  if (!connection) return <LoadingState />;
  return (
    <SessionContext value={controls}>
      <ClientContext value={connection.client}>{children}</ClientContext>
    </SessionContext>
  );
}
