import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import type { Client } from "@sheaf/client";
import { useState, type ReactNode } from "react";
import { ActionRegistry, ActionRegistryContext } from "../features/actions/action-registry";
import { useLiveQuery } from "../features/session/use-live-query";
import { SyncStatusProvider } from "../features/sync/sync-status";
import { TabStore } from "../features/tabs/tab-store";
import { TabsContext } from "../features/tabs/tabs-context";
import { WorkspaceContext, WorkspaceStore } from "../features/workspace/workspace-store";
import { ErrorState, LoadingState } from "../ui/states";
import { isPlainLaunch } from "./launch";
import { Navigator } from "./navigator";

async function restoreState(client: Client) {
  const [tabs, workspace, isPlain] = await Promise.all([
    TabStore.load(client),
    WorkspaceStore.load(client),
    isPlainLaunch(),
  ]);
  const initialDocumentId = isPlain && workspace.state.isOnDocument ? tabs.state.activeId : null;
  return { tabs, workspace, initialDocumentId };
}

/** Every store and cache is created here, so none outlives the session. */
export function SignedInApp(): ReactNode {
  const [registry] = useState(() => new ActionRegistry());
  // The client reports being offline as an error, so requests are never paused.
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: "always", retry: 1, refetchOnReconnect: true },
          mutations: { networkMode: "always" },
        },
      }),
  );
  const { data, error, retry } = useLiveQuery([], restoreState);
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!data) return <LoadingState />;
  return (
    <QueryClientProvider client={queryClient}>
      <ActionRegistryContext value={registry}>
        <TabsContext value={data.tabs}>
          <WorkspaceContext value={data.workspace}>
            <SyncStatusProvider>
              <Navigator initialDocumentId={data.initialDocumentId} />
            </SyncStatusProvider>
          </WorkspaceContext>
        </TabsContext>
      </ActionRegistryContext>
    </QueryClientProvider>
  );
}
