import type { ActionDescription, ActionSurface } from "@sheaf/core/editor-messages";
import type { Command, EditorState } from "prosemirror-state";
import type { EditorContext } from "../context";
import type { IconData } from "../overlays/icon";

/** One definition serves the editor's menus and keys, and the app's keyboard bar and palette. */
export interface EditorAction extends Omit<ActionDescription, "iconSvg"> {
  icon: IconData;
  /** The Markdown that has the same effect, shown in the "/" menu. */
  shorthand?: string;
  /** Other words that find it in the "/" menu. */
  keywords?: string[];
  /** Defaults to true. If false, the key is left to the app. */
  handlesShortcut?(state: EditorState): boolean;
  isDestructive?: boolean;
  /** Defaults to true. It runs after each state change, so it must not walk the document. */
  isEnabled?(state: EditorState, context: EditorContext): boolean;
  /** Whether the selection already has this format. */
  isActive?(state: EditorState): boolean;
  /** Acts on the selection. The context menu selects its target first. */
  run(context: EditorContext): void;
}

function isActionEnabled(action: EditorAction, context: EditorContext): boolean {
  if (!context.isEditable && !action.allowsReadOnly) return false;
  return action.isEnabled?.(context.binding.state, context) ?? true;
}

export function listEnabledActions(
  context: EditorContext,
  surface?: ActionSurface,
): EditorAction[] {
  return context.actions.filter(
    (action) => (!surface || action.surfaces.includes(surface)) && isActionEnabled(action, context),
  );
}

/** Returns false if the action `id` is unknown or not enabled. */
export function runAction(context: EditorContext, id: string): boolean {
  const action = context.actions.find((each) => each.id === id);
  if (!action || !isActionEnabled(action, context)) return false;
  action.run(context);
  return true;
}

/** Makes an action's `run` from a ProseMirror command. */
export function wrapCommand(command: Command): EditorAction["run"] {
  return ({ binding }) => void command(binding.state, binding.dispatch);
}
