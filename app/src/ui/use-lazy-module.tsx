import { useEffect, useReducer, useState, type ReactNode } from "react";
import { ErrorState, LoadingState } from "./states";

const LOAD_FAILURE_MESSAGE = "Check your connection, then try again.";

/**
 * Loads a split bundle. Render `fallback` until `module` is there. Unlike `React.lazy`, a failed
 * load can be retried, and the result is not held back by Suspense's 300 ms throttle.
 */
export function useLazyModule<Module>(importModule: () => Promise<Module>): {
  module: Module | undefined;
  fallback: ReactNode;
} {
  const [{ module, hasFailed }, setState] = useState<{ module?: Module; hasFailed?: boolean }>({});
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    importModule().then(
      (module) => setState({ module }),
      (error: unknown) => {
        console.warn(error);
        setState({ hasFailed: true });
      },
    );
  }, [importModule, attempt]);
  const fallback = hasFailed ? (
    <ErrorState error={LOAD_FAILURE_MESSAGE} onRetry={retry} />
  ) : (
    <LoadingState />
  );
  return { module, fallback };
}
