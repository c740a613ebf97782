/** A phone has no window title. */
export function WindowTitle(): null {
  return null;
}
