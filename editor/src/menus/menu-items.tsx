import type { ActionSurface } from "@sheaf/core/editor-messages";
import { listEnabledActions, type EditorAction } from "../actions/action";
import type { EditorContext } from "../context";
import type { MenuItem } from "../overlays/menu";

/** The actions of `surface` as alternatives, of which the active one is checked. */
export function listChoiceItems(
  context: EditorContext,
  surface: ActionSurface,
  run = (action: EditorAction): void => action.run(context),
): MenuItem[] {
  return listEnabledActions(context, surface).map((action) => ({
    label: action.label,
    icon: action.icon,
    leading: action.swatch && (
      <span className="color-swatch" style={{ background: `var(--highlight-${action.swatch})` }} />
    ),
    isChecked: action.isActive?.(context.binding.state),
    run: () => run(action),
  }));
}
