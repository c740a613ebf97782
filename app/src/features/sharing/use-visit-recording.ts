import { useEffect } from "react";
import { useClient } from "../session/client-context";

/** A closing browser tab runs no cleanup, so a visit is also recorded after this pause in edits. */
const QUIET_DELAY_MS = 3000;

/** Keeps the shared page on screen from being marked as changed since the last visit. */
export function useVisitRecording(documentId: string | null): void {
  const client = useClient();
  useEffect(() => {
    if (documentId === null) return;
    // This rejects after signing out, and a failure costs no more than a mark.
    const recordVisit = (): void => void client.sharing.recordVisit(documentId).catch(() => {});
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = client.subscribe((event) => {
      if ((event.type !== "updates" && event.type !== "reset") || event.documentId !== documentId)
        return;
      clearTimeout(timer);
      timer = setTimeout(recordVisit, QUIET_DELAY_MS);
    });
    recordVisit();
    return () => {
      unsubscribe();
      clearTimeout(timer);
      recordVisit();
    };
  }, [client, documentId]);
}
