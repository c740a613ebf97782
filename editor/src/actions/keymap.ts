import { splitShortcut } from "@sheaf/core/shortcuts";
import { keymap } from "prosemirror-keymap";
import type { Command, Plugin } from "prosemirror-state";
import type { EditorContext } from "../context";
import { runAction } from "./action";

/** In ProseMirror's notation, an upper-case letter would imply Shift. */
function formatKeyName(shortcut: string): string {
  return splitShortcut(shortcut)
    .map((key) => (key.length === 1 ? key.toLowerCase() : key))
    .join("-");
}

/** A disabled action consumes its key too, or the browser would apply its own formatting. */
export function createActionKeymap(context: EditorContext): Plugin {
  const bindings: Record<string, Command> = {};
  for (const { id, shortcut, handlesShortcut } of context.actions) {
    if (!shortcut) continue;
    bindings[formatKeyName(shortcut)] = (state) => {
      if (handlesShortcut?.(state) === false) return false;
      runAction(context, id);
      return true;
    };
  }
  return keymap(bindings);
}
