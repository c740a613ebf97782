import { USAGE_TOPICS } from "@sheaf/client/api";
import { BLOCK_LIMIT_MESSAGE, OWNER_BLOCK_LIMIT_MESSAGE } from "@sheaf/core/plans";
import { useEffect } from "react";
import { showErrorToast } from "../../ui/toast";
import type { EditorHost } from "../editor/host/editor-host";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";
import { useUser } from "../session/use-user";
import { usePaywall } from "./use-paywall";

/** Returns the editor's `maxBlockCount`, and tells the user when that refuses an edit. */
export function useBlockLimit(host: EditorHost, documentId: string | null): number | undefined {
  const client = useClient();
  const { plan } = useUser();
  const openPaywall = usePaywall();
  useEffect(
    () =>
      host.subscribe(async ({ type }) => {
        if (type !== "blockLimitReached") return;
        const document = documentId ? await client.documents.get(documentId) : null;
        if (document && document.role !== "owner") return showErrorToast(OWNER_BLOCK_LIMIT_MESSAGE);
        host.runCommand({ name: "blur" });
        await openPaywall({ limit: "blocks", message: BLOCK_LIMIT_MESSAGE });
        host.runCommand({ name: "focus", target: "body" });
      }),
    [client, documentId, host, openPaywall],
  );
  const { data, isCurrent } = useLiveQuery(
    USAGE_TOPICS,
    async ({ plans }) => (documentId ? plans.getMaxBlockCount(documentId) : null),
    // The paywall closes as soon as the plan changes, so the old limit has to end then too.
    [documentId, plan],
  );
  return isCurrent ? (data ?? undefined) : undefined;
}
