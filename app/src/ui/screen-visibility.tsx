// Screens stay mounted behind the current one.
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { proxy, subscribe } from "valtio";

const IsVisibleContext = createContext(true);
/** The same value for effects, which follow it without rendering their component. */
const VisibilityStateContext = createContext(proxy({ isVisible: true }));

export function ScreenVisibilityProvider(props: {
  isVisible: boolean;
  children: ReactNode;
}): ReactNode {
  const { isVisible, children } = props;
  const [state] = useState(() => proxy({ isVisible }));
  useEffect(() => void (state.isVisible = isVisible), [state, isVisible]);
  return (
    <VisibilityStateContext value={state}>
      <IsVisibleContext value={isVisible}>{children}</IsVisibleContext>
    </VisibilityStateContext>
  );
}

export function useIsScreenVisible(): boolean {
  return use(IsVisibleContext);
}

/** Runs `effect` while the screen is visible. Wrap it in `useCallback`. */
export function useVisibleEffect(effect: () => () => void): void {
  const state = use(VisibilityStateContext);
  useEffect(() => {
    let cleanUp: (() => void) | undefined;
    function restartEffect(): void {
      cleanUp?.();
      cleanUp = state.isVisible ? effect() : undefined;
    }
    restartEffect();
    const unsubscribe = subscribe(state, restartEffect, true);
    return () => {
      unsubscribe();
      cleanUp?.();
    };
  }, [state, effect]);
}
