import type { SearchResult } from "@sheaf/client";
import { useState } from "react";
import { useLiveQuery, type LiveQuery } from "../session/use-live-query";

/**
 * The results are null for a blank query. One search runs at a time, followed by one for the latest
 * `query`, so fast typing builds no backlog.
 */
export function useSearch(query: string, limit?: number): LiveQuery<SearchResult[] | null> {
  const [sentQuery, setSentQuery] = useState(query);
  const search = useLiveQuery(
    ["documents", "blocks"],
    async (client) => (sentQuery.trim() ? client.search.find({ query: sentQuery, limit }) : null),
    [sentQuery, limit],
  );
  if (search.isCurrent && sentQuery !== query) setSentQuery(query);
  return search;
}
