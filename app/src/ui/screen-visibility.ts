import { createContext, use } from "react";

/** Screens stay mounted behind the current one. False inside those. */
export const ScreenVisibilityContext = createContext(true);

export function useIsScreenVisible(): boolean {
  return use(ScreenVisibilityContext);
}
