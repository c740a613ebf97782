import Bold from "@lucide/icons/icons/letter-b";
import CodeXml from "@lucide/icons/icons/code-xml";
import Highlighter from "@lucide/icons/icons/highlighter";
import Italic from "@lucide/icons/icons/italic";
import RemoveFormatting from "@lucide/icons/icons/remove-formatting";
import Strikethrough from "@lucide/icons/icons/strikethrough";
import Underline from "@lucide/icons/icons/underline";
import type { Marks } from "@sheaf/core/blocks";
import {
  canFormatSelection,
  clearFormatting,
  findSelectionMark,
  toggleNamedMark,
} from "../commands/marks";
import type { IconData } from "../overlays/icon";
import { wrapCommand, type EditorAction } from "./action";

function defineMark(
  name: Exclude<keyof Marks, "link">,
  label: string,
  icon: IconData,
  shortcut: string,
): EditorAction {
  return {
    id: name,
    label,
    icon,
    shortcut,
    group: "Format",
    surfaces: ["bubble"],
    isEnabled: canFormatSelection,
    isActive: (state) => findSelectionMark(state, name) !== undefined,
    run: wrapCommand(toggleNamedMark(name)),
  };
}

export const FORMAT_ACTIONS: EditorAction[] = [
  defineMark("bold", "Bold", Bold, "Mod+B"),
  defineMark("italic", "Italic", Italic, "Mod+I"),
  defineMark("underline", "Underline", Underline, "Mod+U"),
  defineMark("strike", "Strikethrough", Strikethrough, "Mod+Shift+S"),
  defineMark("code", "Inline code", CodeXml, "Mod+E"),
  defineMark("highlight", "Highlight", Highlighter, "Mod+Shift+H"),
  {
    id: "clearFormatting",
    label: "Clear formatting",
    icon: RemoveFormatting,
    group: "Format",
    surfaces: [],
    isEnabled: (state) => !state.selection.empty && canFormatSelection(state),
    run: wrapCommand(clearFormatting),
  },
];
