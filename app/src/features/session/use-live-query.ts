import type { Client } from "@sheaf/client";
import type { Topic } from "@sheaf/client/api";
import { replaceEqualDeep } from "@tanstack/react-query";
import { startTransition, useEffect, useReducer, useState } from "react";
import { useIsScreenVisible } from "../../ui/screen-visibility";
import { useStableCallback } from "../../ui/use-stable-callback";
import { useClient } from "./client-context";

/** While changes keep coming, as in a first sync, a query waits this many times its own duration. */
const THROTTLE_FACTOR = 4;
const MAX_THROTTLE_MS = 250;

interface QueryState<Data> {
  /** Undefined until the first result. After `keys` change it is the previous result for a while. */
  data: Data | undefined;
  error: unknown;
  key: string | null;
}

export interface LiveQuery<Data> extends Omit<QueryState<Data>, "key"> {
  /** Whether `data` or `error` belongs to the current `keys`. */
  isCurrent: boolean;
  retry(): void;
}

/**
 * Reads from the device's database, and again whenever one of `topics` changes. `keys` lists the
 * JSON values that `query` depends on. Unchanged parts of a result keep their identity. In a
 * hidden screen the query is paused.
 */
export function useLiveQuery<Data>(
  topics: readonly Topic[],
  query: (client: Client) => Promise<Data>,
  keys: readonly unknown[] = [],
): LiveQuery<Data> {
  const client = useClient();
  const isVisible = useIsScreenVisible();
  const key = JSON.stringify(keys);
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [state, setState] = useState<QueryState<Data>>({ data: undefined, error: null, key: null });
  const runQuery = useStableCallback(query);
  const isAffectedBy = useStableCallback((topic: Topic) => topics.includes(topic));

  useEffect(() => {
    if (!isVisible) return;
    let isCancelled = false;
    let isRunning = false;
    let isStale = false;
    let followsBulkJob = false;

    async function refresh(): Promise<void> {
      isStale = true;
      if (isRunning) return;
      isRunning = true;
      while (isStale && !isCancelled) {
        isStale = false;
        const startTime = performance.now();
        const outcome = await runQuery(client).then(
          (data) => ({ data, error: null }),
          (error: unknown) => ({ data: undefined, error }),
        );
        if (isCancelled) return;
        const showOutcome = () =>
          setState((previous) => replaceEqualDeep(previous, { ...outcome, key }));
        // An import fills whole screens at once, and React renders a transition in short slices.
        if (followsBulkJob) startTransition(showOutcome);
        else showOutcome();
        followsBulkJob &&= isStale;
        const delayMs = Math.min(
          (performance.now() - startTime) * THROTTLE_FACTOR,
          MAX_THROTTLE_MS,
        );
        if (isStale) await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
      isRunning = false;
    }

    const unsubscribe = client.subscribe((event) => {
      if (event.type === "progress") followsBulkJob = true;
      if (event.type === "changed" && event.topics.some(isAffectedBy)) void refresh();
    });
    void refresh();
    return () => {
      isCancelled = true;
      unsubscribe();
    };
  }, [client, key, attempt, isVisible, runQuery, isAffectedBy]);

  return { data: state.data, error: state.error, isCurrent: state.key === key, retry };
}
