import { createId } from "@sheaf/core/ids";
import type { Progress } from "@sheaf/formats/progress";
import { useEffect, useState } from "react";
import { useClient } from "../session/client-context";

/** An id for the caller's imports or exports, and how far the latest has come. */
export function useJob(): { jobId: string; progress: Progress | null } {
  const client = useClient();
  const [jobId] = useState(createId);
  const [progress, setProgress] = useState<Progress | null>(null);
  useEffect(
    () =>
      client.subscribe((event) => {
        if (event.type === "progress" && event.jobId === jobId) setProgress(event.progress);
      }),
    [client, jobId],
  );
  return { jobId, progress };
}
