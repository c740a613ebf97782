import { listKeyLabels } from "@sheaf/core/shortcuts";
import type { ReactNode } from "react";

export function listKeyCaps(shortcut: string): string[] {
  return listKeyLabels(shortcut, /Mac|iPhone|iPad/.test(navigator.platform));
}

/** Draws a shortcut such as "Mod+Shift+M" as key caps. */
export function KeyHint({ shortcut }: { shortcut: string }): ReactNode {
  return (
    <span className="overlay-keys" aria-hidden>
      {listKeyCaps(shortcut).map((label) => (
        <kbd key={label}>{label}</kbd>
      ))}
    </span>
  );
}
