import type { ReactNode } from "react";
import type { EditorAction } from "../actions/action";
import { IconButton } from "../overlays/icon-button";
import { useEditorContext } from "../overlays/layer";

interface ActionButtonProps {
  action: EditorAction;
  /** Replaces running the action. */
  onOpenMenu?: (button: HTMLElement) => void;
}

export function ActionButton({ action, onOpenMenu }: ActionButtonProps): ReactNode {
  const context = useEditorContext();
  return (
    <IconButton
      icon={action.icon}
      label={action.label}
      shortcut={action.shortcut}
      aria-pressed={action.isActive?.(context.binding.state)}
      aria-haspopup={onOpenMenu && "menu"}
      onClick={({ currentTarget }) =>
        onOpenMenu ? onOpenMenu(currentTarget) : action.run(context)
      }
    />
  );
}
