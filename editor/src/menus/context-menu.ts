import Repeat2 from "@lucide/icons/icons/repeat-2";
import { Plugin, TextSelection } from "prosemirror-state";
import { listEnabledActions, runAction, type EditorAction } from "../actions/action";
import { findLink } from "../commands/links";
import type { EditorContext } from "../context";
import { findBlockAtY } from "../drag/block-geometry";
import { createFixedAnchor, createSelectionAnchor, type Anchor } from "../overlays/anchors";
import { openMenu, type MenuItem } from "../overlays/menu";
import { BlockSelection } from "../selection/block-selection";
import { collapseBlockSelection, getFirstBlockId, selectBlock } from "../selection/commands";
import { listChoiceItems } from "./menu-items";

/** Opens the menu of the selected text or blocks. */
export function openContextMenu(context: EditorContext, anchor: Anchor): void {
  const { binding, view } = context;
  const targetId = getFirstBlockId(binding.state.selection);

  /** After a long press there is no caret, and so no reason to keep the blocks selected. */
  function releaseBlocks(): void {
    if (!view.isDestroyed && !view.hasFocus())
      collapseBlockSelection(binding.state, binding.dispatch);
  }

  function runOnTarget({ id }: EditorAction): void {
    // If someone else has deleted the block, the selection is now in its neighbour.
    if (getFirstBlockId(binding.state.selection) === targetId) runAction(context, id);
    if (id !== "selectBlocks") releaseBlocks();
  }

  const items: MenuItem[] = listEnabledActions(context, "context").map((action) => {
    const { label, icon, shortcut, isDestructive, group } = action;
    const section = isDestructive ? "Delete" : group;
    return { label, icon, shortcut, isDestructive, section, run: () => runOnTarget(action) };
  });
  const blockTypes = listChoiceItems(context, "turnInto", runOnTarget);
  if (blockTypes.length) {
    const index = items.findIndex(({ section }) => section === "Block");
    items.splice(index, 0, {
      label: "Turn into",
      icon: Repeat2,
      section: "Block",
      items: blockTypes,
    });
  }
  if (items.length)
    openMenu(context, { title: "Block actions", anchor, items, onDismiss: releaseBlocks });
}

/** Selects the link or block under the mouse, unless it is inside the selection. */
function selectClickTarget({ view, binding }: EditorContext, event: MouseEvent): void {
  const { doc, selection, tr } = binding.state;
  const pos = view.posAtCoords({ left: event.clientX, top: event.clientY })?.pos ?? 0;
  const isOnLink = event.target instanceof Element && event.target.closest("a") !== null;
  const link = isOnLink && findLink(TextSelection.near(doc.resolve(pos)));
  if (link) return binding.dispatch(tr.setSelection(TextSelection.create(doc, link.from, link.to)));
  const isInSelection = selection.ranges.some(
    ({ $from, $to }) => $from.pos <= pos && pos <= $to.pos,
  );
  if (isInSelection && !selection.empty && !(selection instanceof BlockSelection)) return;
  const block = findBlockAtY(view, event.clientY, event.clientX);
  if (block) selectBlock(block)(binding.state, binding.dispatch);
}

/** Handles a right click and the keyboard's menu key. With Shift, a click gets the browser's menu. */
export function createContextMenuPlugin(context: EditorContext): Plugin {
  let lastInputType = "keyboard";
  return new Plugin({
    props: {
      handleDOMEvents: {
        pointerdown: (_view, { pointerType }) => void (lastInputType = pointerType),
        keydown: () => void (lastInputType = "keyboard"),
        contextmenu(view, event) {
          const isMouse = lastInputType === "mouse" && !event.shiftKey;
          if (!isMouse && lastInputType !== "keyboard") return false;
          event.preventDefault();
          if (isMouse) selectClickTarget(context, event);
          context.focusBody();
          const clickAnchor = createFixedAnchor(new DOMRect(event.clientX, event.clientY));
          openContextMenu(context, isMouse ? clickAnchor : createSelectionAnchor(view));
          return true;
        },
      },
    },
  });
}
