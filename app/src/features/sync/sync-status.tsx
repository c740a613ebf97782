import type { SyncStatus } from "@sheaf/client";
import { createContext, use, useMemo, type ReactNode } from "react";
import { useLiveQuery } from "../session/use-live-query";

const INITIAL_STATUS: SyncStatus = {
  state: "syncing",
  pendingChangeCount: 0,
  downloadCount: 0,
  syncedAt: null,
  notSyncedIds: [],
};

/** Otherwise every keystroke would query and render the status twice. */
const SYNCING_PAUSE_MS = 400;

const SyncStatusContext = createContext(INITIAL_STATUS);
// The status changes while someone types, so rows read this context instead.
const NotSyncedIdsContext = createContext<ReadonlySet<string>>(new Set());

export function SyncStatusProvider({ children }: { children: ReactNode }): ReactNode {
  const { data: status = INITIAL_STATUS } = useLiveQuery(
    ["sync"],
    ({ sync }) => sync.getStatus(),
    [],
    {
      getPauseMs: ({ state }) => (state === "syncing" ? SYNCING_PAUSE_MS : 0),
    },
  );
  const notSyncedIds = useMemo(() => new Set(status.notSyncedIds), [status.notSyncedIds]);
  return (
    <SyncStatusContext value={status}>
      <NotSyncedIdsContext value={notSyncedIds}>{children}</NotSyncedIdsContext>
    </SyncStatusContext>
  );
}

export function useSyncStatus(): SyncStatus {
  return use(SyncStatusContext);
}

export function useIsNotSynced(documentId: string): boolean {
  return use(NotSyncedIdsContext).has(documentId);
}
