import type { Client } from "@sheaf/client";
import type { Topic } from "@sheaf/client/api";
import { replaceEqualDeep } from "@tanstack/react-query";
import { useCallback, useRef, useState } from "react";
import { useVisibleEffect } from "../../ui/screen-visibility";
import { useStableCallback } from "../../ui/use-stable-callback";
import { useClient } from "./client-context";
import { QueryRunner, type QueryDefinition, type QueryOutcome } from "./query-runner";

/** `data` is undefined until the first result. After `keys` change it is the previous result for a while. */
export interface LiveQuery<Data> extends QueryOutcome<Data> {
  /** Whether `data` or `error` belongs to the current `keys`. */
  isCurrent: boolean;
  retry(): void;
}

interface LiveQueryOptions<Data> extends Pick<QueryDefinition<Data>, "getPauseMs"> {
  /** Components that pass the same name and `keys` share each run of the query. */
  sharedName?: string;
}

const sharedRunners = new WeakMap<Client, Map<string, unknown>>();

function getSharedRunner<Data>(
  client: Client,
  definition: QueryDefinition<Data>,
  id: string,
): QueryRunner<Data> {
  const runners = sharedRunners.get(client) ?? new Map<string, unknown>();
  sharedRunners.set(client, runners);
  if (!runners.has(id)) {
    runners.set(id, new QueryRunner(client, definition, () => runners.delete(id)));
  }
  return runners.get(id) as QueryRunner<Data>;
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
  { sharedName, getPauseMs }: LiveQueryOptions<Data> = {},
): LiveQuery<Data> {
  const client = useClient();
  const key = JSON.stringify(keys);
  const [state, setState] = useState<QueryOutcome<Data> & { key: string | null }>({
    data: undefined,
    error: null,
    key: null,
  });
  // Compared outside `setState`, which can render the component although nothing changed.
  const latestState = useRef(state);
  const runner = useRef<QueryRunner<Data>>(null);
  const getDefinition = useStableCallback(() => ({ topics, query, getPauseMs }));

  useVisibleEffect(
    useCallback(() => {
      runner.current = sharedName
        ? getSharedRunner(client, getDefinition(), sharedName + key)
        : new QueryRunner(client, getDefinition());
      return runner.current.addListener((outcome) => {
        const nextState = replaceEqualDeep(latestState.current, { ...outcome, key });
        if (nextState !== latestState.current) setState((latestState.current = nextState));
      });
    }, [client, key, sharedName, getDefinition]),
  );

  const retry = useCallback(() => void runner.current?.refresh(), []);
  return { data: state.data, error: state.error, isCurrent: state.key === key, retry };
}
