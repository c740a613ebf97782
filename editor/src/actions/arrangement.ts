import ArrowDown from "@lucide/icons/icons/arrow-down";
import ArrowUp from "@lucide/icons/icons/arrow-up";
import CopyPlus from "@lucide/icons/icons/copy-plus";
import CornerDownLeft from "@lucide/icons/icons/corner-down-left";
import Ellipsis from "@lucide/icons/icons/ellipsis";
import FileInput from "@lucide/icons/icons/file-input";
import IndentDecrease from "@lucide/icons/icons/list-indent-decrease";
import IndentIncrease from "@lucide/icons/icons/list-indent-increase";
import Plus from "@lucide/icons/icons/plus";
import SelectIcon from "@lucide/icons/icons/square-dashed-mouse-pointer";
import Trash from "@lucide/icons/icons/trash";
import { TextSelection, type Command } from "prosemirror-state";
import { deleteBlocks, duplicateBlocks, moveSelectedBlocks } from "../commands/arrange-blocks";
import { indentBlocks, outdentBlocks } from "../commands/indent";
import { moveBlocksToPage } from "../commands/move-to-page";
import { insertParagraph, insertParagraphBelow } from "../commands/split";
import { findBlockAfter, findBlockBefore, getIndent } from "../document/block-queries";
import { openContextMenu } from "../menus/context-menu";
import { createSelectionAnchor } from "../overlays/anchors";
import { BlockSelection } from "../selection/block-selection";
import { selectWholeBlocks } from "../selection/commands";
import { openSuggestions } from "../suggestions/match";
import { wrapCommand, type EditorAction } from "./action";

/** Opens the "/" menu in a new paragraph below the selected blocks, or in an empty selected one. */
const openBlockMenuBelow: Command = ({ selection, tr }, dispatch) => {
  const range = BlockSelection.cover(selection);
  const node = range?.$from.nodeAfter;
  if (!range || !node) insertParagraph(tr, selection.from);
  else if (node.type.name === "paragraph" && !node.content.size) {
    tr.setSelection(TextSelection.create(tr.doc, range.from + 1));
  } else insertParagraph(tr, range.to, getIndent(node));
  dispatch?.(openSuggestions(tr, "/"));
  return true;
};

const ACTIONS: (Omit<EditorAction, "group" | "surfaces"> & Partial<EditorAction>)[] = [
  { id: "insertBlock", label: "Insert block", icon: Plus, run: wrapCommand(openBlockMenuBelow) },
  {
    id: "newBlock",
    label: "New block below",
    icon: CornerDownLeft,
    shortcut: "Mod+Enter",
    run: wrapCommand(insertParagraphBelow),
  },
  {
    id: "indent",
    label: "Indent",
    icon: IndentIncrease,
    shortcut: "Tab",
    isEnabled({ doc, selection }) {
      const block = findBlockAfter(doc, selection.from);
      const previous = block && findBlockBefore(doc, block.pos);
      return !!previous && getIndent(block.node) <= getIndent(previous.node);
    },
    run: wrapCommand(indentBlocks),
  },
  {
    id: "outdent",
    label: "Outdent",
    icon: IndentDecrease,
    shortcut: "Shift+Tab",
    isEnabled({ doc, selection }) {
      const block = findBlockAfter(doc, selection.from);
      return !selection.empty || (block !== null && getIndent(block.node) > 0);
    },
    run: wrapCommand(outdentBlocks),
  },
  {
    id: "moveUp",
    label: "Move block up",
    icon: ArrowUp,
    shortcut: "Alt+Shift+ArrowUp",
    run: wrapCommand(moveSelectedBlocks("up")),
  },
  {
    id: "moveDown",
    label: "Move block down",
    icon: ArrowDown,
    shortcut: "Alt+Shift+ArrowDown",
    run: wrapCommand(moveSelectedBlocks("down")),
  },
  {
    id: "duplicate",
    label: "Duplicate block",
    icon: CopyPlus,
    surfaces: ["context"],
    shortcut: "Mod+D",
    run: wrapCommand(duplicateBlocks),
  },
  {
    id: "moveToPage",
    label: "Move to another page…",
    icon: FileInput,
    surfaces: ["context"],
    run: (context) =>
      void moveBlocksToPage(context).catch(({ message }: Error) =>
        context.send({ type: "notice", message }),
      ),
  },
  {
    id: "selectBlocks",
    label: "Select blocks",
    icon: SelectIcon,
    surfaces: ["context"],
    shortcut: "Escape",
    // On the phone it also keeps a long-pressed block selected, so that taps can add others.
    isEnabled: ({ selection }, { config }) =>
      config.layout === "phone" || !(selection instanceof BlockSelection),
    run(context) {
      wrapCommand(selectWholeBlocks)(context);
      if (context.config.layout === "phone") context.view.dom.blur();
    },
  },
  {
    id: "delete",
    label: "Delete block",
    icon: Trash,
    surfaces: ["context"],
    isDestructive: true,
    run: wrapCommand(deleteBlocks),
  },
  {
    id: "blockMenu",
    label: "Block actions",
    icon: Ellipsis,
    surfaces: ["bubble"],
    allowsReadOnly: true,
    run: (context) => openContextMenu(context, createSelectionAnchor(context.view)),
  },
];

export const ARRANGEMENT_ACTIONS: EditorAction[] = ACTIONS.map((action) => ({
  group: "Block",
  surfaces: [],
  ...action,
}));
