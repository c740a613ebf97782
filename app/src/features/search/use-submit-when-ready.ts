import { useEffect, useState } from "react";
import { useStableCallback } from "../../ui/use-stable-callback";

/** Returns a handler for Enter that waits for `isReady`, so it never acts on outdated results. */
export function useSubmitWhenReady(isReady: boolean, onSubmit: () => void): () => void {
  const [isPending, setIsPending] = useState(false);
  const submit = useStableCallback(onSubmit);
  useEffect(() => {
    if (!isPending || !isReady) return;
    setIsPending(false);
    submit();
  }, [isPending, isReady, submit]);
  return () => setIsPending(true);
}
