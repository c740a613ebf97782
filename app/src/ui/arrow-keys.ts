import type { KeyboardEvent } from "react";

const STEP_KEYS = {
  vertical: ["ArrowUp", "ArrowDown"],
  horizontal: ["ArrowLeft", "ArrowRight"],
} as const;

/**
 * For a container's `onKeyDown`, which only the browser calls: arrow keys, Home and End move the
 * focus among the descendants whose role starts with `role`. Returns the newly focused element.
 */
export function moveFocusByArrowKey(
  event: KeyboardEvent<HTMLElement>,
  role: string,
  orientation: keyof typeof STEP_KEYS,
): HTMLElement | undefined {
  const selector = `[role^="${role}"]:not([aria-disabled="true"], [role="tablist"])`;
  const elements = Array.from(event.currentTarget.querySelectorAll<HTMLElement>(selector));
  const index = elements.findIndex((element) => element === event.target);
  const [previousKey, nextKey] = STEP_KEYS[orientation];
  const indexByKey: Record<string, number> = {
    [previousKey]: Math.max(index, 0) - 1,
    [nextKey]: (index + 1) % elements.length,
    Home: 0,
    End: -1,
  };
  const targetIndex = indexByKey[event.key];
  if (targetIndex === undefined || event.altKey) return undefined;
  event.preventDefault();
  const target = elements.at(targetIndex);
  target?.focus();
  return target;
}
