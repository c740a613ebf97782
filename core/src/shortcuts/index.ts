const KEY_LABELS: Record<string, string> = {
  Mod: "Ctrl",
  Enter: "↵",
  Escape: "esc",
  ArrowUp: "↑",
  ArrowDown: "↓",
  ArrowLeft: "←",
  ArrowRight: "→",
};

const APPLE_KEY_LABELS: Record<string, string> = { ...KEY_LABELS, Mod: "⌘", Alt: "⌥", Shift: "⇧" };

/** The keys of a shortcut such as "Mod+Shift+M" or "Mod++". */
export function splitShortcut(shortcut: string): string[] {
  return shortcut.split(/\b\+/);
}

export function listKeyLabels(shortcut: string, hasAppleKeyboard: boolean): string[] {
  const labels = hasAppleKeyboard ? APPLE_KEY_LABELS : KEY_LABELS;
  return splitShortcut(shortcut).map((key) => labels[key] ?? key);
}

/** The parts of a KeyboardEvent that select a shortcut. */
export type KeyPress = Record<"key" | "code", string> &
  Record<"altKey" | "ctrlKey" | "metaKey" | "shiftKey", boolean>;

export function matchesShortcut(
  press: KeyPress,
  shortcut: string,
  hasAppleKeyboard: boolean,
): boolean {
  const modifiers = splitShortcut(shortcut);
  const key = modifiers.pop()?.toUpperCase();
  const hasMod = modifiers.includes("Mod");
  // Option changes the character that a Mac reports, so such a letter is matched by its position.
  const isLetterWithAlt = press.altKey && /^Key[A-Z]$/.test(press.code);
  return (
    (isLetterWithAlt ? press.code === `Key${key}` : press.key.toUpperCase() === key) &&
    press.metaKey === (hasMod && hasAppleKeyboard) &&
    press.ctrlKey === (hasMod && !hasAppleKeyboard) &&
    press.altKey === modifiers.includes("Alt") &&
    press.shiftKey === modifiers.includes("Shift")
  );
}
