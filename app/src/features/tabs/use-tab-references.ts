import type { PageReference } from "@sheaf/core/editor-messages";
import { useSnapshot } from "valtio";
import { useLiveQuery, type LiveQuery } from "../session/use-live-query";
import { useTabs } from "./tabs-context";

/** The title, icon and availability of each tab's document. */
export function useTabReferences(): LiveQuery<PageReference[]> {
  const documentIds = [...useSnapshot(useTabs().state).documentIds];
  return useLiveQuery(
    ["documents"],
    (client) => client.lists.getReferences(documentIds),
    documentIds,
    { sharedName: "tabs" },
  );
}
