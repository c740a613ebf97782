import X from "@lucide/icons/icons/x";
import type { ReactNode } from "react";
import { listEnabledActions } from "../actions/action";
import { listSelectedBlocks } from "../document/block-queries";
import { ActionButton } from "../menus/action-button";
import { IconButton } from "../overlays/icon-button";
import { useEditorContext } from "../overlays/layer";
import { keepFocus } from "../overlays/popover";
import type { BlockSelection } from "./block-selection";
import { collapseBlockSelection } from "./commands";

const ACTION_IDS = ["moveUp", "moveDown", "blockMenu"];

/** On the phone, acts on the selected blocks. Meanwhile a tap on a block extends the selection. */
export function SelectionBar({ selection }: { selection: BlockSelection }): ReactNode {
  const context = useEditorContext();
  const { binding } = context;
  return (
    <div
      role="toolbar"
      aria-label="Selected blocks"
      className="selection-bar"
      onMouseDown={keepFocus}
    >
      <span role="status">{listSelectedBlocks(selection).length} selected</span>
      {listEnabledActions(context)
        .filter(({ id }) => ACTION_IDS.includes(id))
        .map((action) => (
          <ActionButton key={action.id} action={action} />
        ))}
      <IconButton
        icon={X}
        label="Deselect"
        onClick={() => collapseBlockSelection(binding.state, binding.dispatch)}
      />
    </div>
  );
}
