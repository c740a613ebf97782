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
