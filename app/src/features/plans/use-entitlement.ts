import type { Entitlement } from "@sheaf/core/plans";
import { useQuery } from "@tanstack/react-query";
import { useIsScreenVisible } from "../../ui/screen-visibility";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";
import { useUser } from "../session/use-user";
import { useSyncStatus } from "../sync/sync-status";

export const ENTITLEMENT_QUERY_KEY = "entitlement";

/** The cached entitlement, refreshed when the server is reachable. Null until there is one. */
export function useEntitlement(): Entitlement | null {
  const client = useClient();
  const isOffline = useSyncStatus().state === "offline";
  useQuery({
    queryKey: [ENTITLEMENT_QUERY_KEY, useUser().plan],
    queryFn: () => client.plans.refreshEntitlement(),
    enabled: useIsScreenVisible() && !isOffline,
  });
  return useLiveQuery(["user"], ({ plans }) => plans.getEntitlement()).data ?? null;
}
