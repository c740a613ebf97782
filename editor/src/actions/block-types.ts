import Code from "@lucide/icons/icons/code";
import Heading1 from "@lucide/icons/icons/heading-1";
import Heading2 from "@lucide/icons/icons/heading-2";
import Heading3 from "@lucide/icons/icons/heading-3";
import Lightbulb from "@lucide/icons/icons/lightbulb";
import List from "@lucide/icons/icons/list";
import ListCollapse from "@lucide/icons/icons/list-collapse";
import ListOrdered from "@lucide/icons/icons/list-ordered";
import SquareCheck from "@lucide/icons/icons/square-check";
import TextQuote from "@lucide/icons/icons/text-quote";
import Type from "@lucide/icons/icons/type";
import type { BlockType, JsonObject } from "@sheaf/core/blocks";
import type { Node } from "prosemirror-model";
import type { EditorState } from "prosemirror-state";
import { setBlockType } from "../commands/block-type";
import { findBlockAfter, getBlockEnd, isPlainTextblock } from "../document/block-queries";
import { wrapCommand, type EditorAction } from "./action";

function findFirstSelectedTextblock({ doc, selection }: EditorState): Node | null {
  let block = findBlockAfter(doc, selection.from);
  while (block && block.pos < selection.to) {
    if (isPlainTextblock(block.node)) return block.node;
    block = findBlockAfter(doc, getBlockEnd(block));
  }
  return null;
}

function defineBlockType(
  type: BlockType,
  details: Pick<EditorAction, "label" | "icon"> & Partial<EditorAction>,
  props: JsonObject = {},
): EditorAction {
  return {
    id: type,
    group: "Write",
    surfaces: ["slash", "turnInto"],
    isEnabled: (state) => findFirstSelectedTextblock(state) !== null,
    isActive(state) {
      const node = findFirstSelectedTextblock(state);
      if (node?.type.name !== type) return false;
      return Object.entries(props).every(([name, value]) => node.attrs[name] === value);
    },
    run: wrapCommand(setBlockType(type, props)),
    ...details,
  };
}

const HEADING_ACTIONS = [Heading1, Heading2, Heading3].map((icon, index) => {
  const level = index + 1;
  const details = {
    id: `heading${level}`,
    label: `Heading ${level}`,
    icon,
    shortcut: `Mod+Alt+${level}`,
    shorthand: "#".repeat(level),
    keywords: [`h${level}`, "title"],
  };
  return defineBlockType("heading", details, { level });
});

export const BLOCK_TYPE_ACTIONS: EditorAction[] = [
  defineBlockType("paragraph", {
    label: "Text",
    icon: Type,
    shortcut: "Mod+Alt+0",
    keywords: ["paragraph", "plain"],
  }),
  ...HEADING_ACTIONS,
  defineBlockType("checklist", {
    label: "Checklist",
    icon: SquareCheck,
    shortcut: "Mod+Shift+9",
    shorthand: "- [ ]",
    keywords: ["todo", "to-do", "task", "checkbox"],
  }),
  defineBlockType("bullet", {
    label: "Bulleted list",
    icon: List,
    shortcut: "Mod+Shift+8",
    shorthand: "-",
    keywords: ["unordered"],
  }),
  defineBlockType("numbered", {
    label: "Numbered list",
    icon: ListOrdered,
    shortcut: "Mod+Shift+7",
    shorthand: "1.",
    keywords: ["ordered"],
  }),
  defineBlockType("toggle", {
    label: "Toggle",
    icon: ListCollapse,
    shorthand: ">>",
    keywords: ["fold", "collapse"],
  }),
  defineBlockType("code_block", {
    label: "Code",
    icon: Code,
    shorthand: "```",
    keywords: ["snippet"],
  }),
  defineBlockType("quote", { label: "Quote", icon: TextQuote, group: "Insert", shorthand: ">" }),
  defineBlockType("callout", {
    label: "Callout",
    icon: Lightbulb,
    group: "Insert",
    shorthand: "!!",
    keywords: ["note", "tip", "warning"],
  }),
];
