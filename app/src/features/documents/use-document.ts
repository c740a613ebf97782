import type { DocumentItem, DocumentWithPath } from "@sheaf/client";
import { useLiveQuery } from "../session/use-live-query";

/** Undefined while it loads, and null if the device does not have the document. */
export function useDocument(id: string | null): DocumentWithPath | null | undefined {
  const { data, isCurrent } = useLiveQuery(
    ["documents"],
    async (client) => (id === null ? null : client.documents.get(id)),
    [id],
    { sharedName: "document" },
  );
  return isCurrent ? data : undefined;
}

export function useFavourites(): DocumentItem[] {
  return (
    useLiveQuery(["documents", "preferences"], (client) => client.lists.getFavourites(), [], {
      sharedName: "favourites",
    }).data ?? []
  );
}
