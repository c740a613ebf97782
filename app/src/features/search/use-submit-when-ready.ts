import { useEffect, useState } from "react";
import { useIsScreenVisible } from "../../ui/screen-visibility";
import { useStableCallback } from "../../ui/use-stable-callback";
import { bufferKeysUntilAction, discardQueryKeys } from "../type-ahead/key-buffer";

/**
 * Returns a handler for Enter that waits for `isReady`, so it never acts on outdated results.
 * It buffers the keys that follow, so `onSubmit` must lead to `runActionWithBufferedKeys`.
 */
export function useSubmitWhenReady(isReady: boolean, onSubmit: () => void): () => void {
  const [isPending, setIsPending] = useState(false);
  const isVisible = useIsScreenVisible();
  const submit = useStableCallback(onSubmit);
  useEffect(() => {
    if (!isPending || (isVisible && !isReady)) return;
    setIsPending(false);
    if (isVisible) submit();
    else discardQueryKeys();
  }, [isPending, isReady, isVisible, submit]);
  return () => {
    bufferKeysUntilAction();
    setIsPending(true);
  };
}
