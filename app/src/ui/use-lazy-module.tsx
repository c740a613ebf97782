import { useEffect, useReducer, useState, type ReactNode } from "react";
import { ErrorState, LoadingState } from "./states";

/**
 * Loads a split bundle. Render `fallback` until `module` is there. Unlike `React.lazy`, a failed
 * load can be retried, and the result is not held back by Suspense's 300 ms throttle.
 */
export function useLazyModule<Module>(importModule: () => Promise<Module>): {
  module: Module | undefined;
  fallback: ReactNode;
} {
  const [{ module, error }, setState] = useState<{ module?: Module; error?: unknown }>({});
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    importModule().then(
      (module) => setState({ module }),
      (error: unknown) => setState({ error }),
    );
  }, [importModule, attempt]);
  const fallback = error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;
  return { module, fallback };
}
