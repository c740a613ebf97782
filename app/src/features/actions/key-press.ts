import type { KeyPress } from "@sheaf/core/shortcuts";

/** Null for typing, and for a key that the editor or another control has handled. */
export function readShortcutPress(event: KeyboardEvent): KeyPress | null {
  const { key, code, altKey, ctrlKey, metaKey, shiftKey } = event;
  if (!(metaKey || ctrlKey) || event.defaultPrevented || event.repeat) return null;
  if (["Alt", "Control", "Meta", "Shift"].includes(key)) return null;
  // Windows reports AltGr, which types characters, as Ctrl+Alt.
  if (ctrlKey && event.getModifierState("AltGraph")) return null;
  return { key, code, altKey, ctrlKey, metaKey, shiftKey };
}
