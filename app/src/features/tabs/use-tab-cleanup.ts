import { useEffect, useRef } from "react";
import { useAppNavigation, useCurrentRoute } from "../../shell/navigation";
import { useTabReferences } from "./use-tab-references";

/**
 * Closes the tabs of documents that are gone or in Trash. A document that was already so when it
 * was opened stays on screen: it may still be syncing, and its screen explains the rest.
 */
export function useTabCleanup(): void {
  const navigation = useAppNavigation();
  const { documentId } = useCurrentRoute();
  const { data: references, isCurrent } = useTabReferences();
  const availableIds = useRef<string[]>([]);
  useEffect(() => {
    if (!references || !isCurrent) return;
    const goneIds = references
      .filter(({ status }) => status !== "available")
      .map(({ id }) => id)
      .filter((id) => id !== documentId || availableIds.current.includes(id));
    availableIds.current = references
      .filter(({ status }) => status === "available")
      .map(({ id }) => id);
    if (goneIds.length > 0) navigation.closeDocuments(goneIds);
  }, [references, isCurrent, documentId, navigation]);
}
