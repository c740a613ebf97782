import Ban from "@lucide/icons/icons/ban";
import Bold from "@lucide/icons/icons/letter-b";
import CodeXml from "@lucide/icons/icons/code-xml";
import Highlighter from "@lucide/icons/icons/highlighter";
import Italic from "@lucide/icons/icons/italic";
import RemoveFormatting from "@lucide/icons/icons/remove-formatting";
import Strikethrough from "@lucide/icons/icons/strikethrough";
import Underline from "@lucide/icons/icons/underline";
import { HIGHLIGHT_COLORS, type HighlightColor, type Marks } from "@sheaf/core/blocks";
import {
  canFormatSelection,
  clearFormatting,
  findSelectionMark,
  setHighlight,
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

function defineHighlight(color: HighlightColor | null): EditorAction {
  const name = color ? color.charAt(0).toUpperCase() + color.slice(1) : "No";
  return {
    id: `highlight.${color ?? "none"}`,
    label: `${name} highlight`,
    icon: color ? Highlighter : Ban,
    swatch: color ?? undefined,
    group: "Format",
    surfaces: ["highlight"],
    isEnabled: (state) => !state.selection.empty && canFormatSelection(state),
    isActive: (state) => (findSelectionMark(state, "highlight")?.attrs.color ?? null) === color,
    run: wrapCommand(setHighlight(color)),
  };
}

export const FORMAT_ACTIONS: EditorAction[] = [
  defineMark("bold", "Bold", Bold, "Mod+B"),
  defineMark("italic", "Italic", Italic, "Mod+I"),
  defineMark("underline", "Underline", Underline, "Mod+U"),
  defineMark("strike", "Strikethrough", Strikethrough, "Mod+Shift+S"),
  defineMark("code", "Inline code", CodeXml, "Mod+E"),
  defineMark("highlight", "Highlight", Highlighter, "Mod+Shift+H"),
  ...[...HIGHLIGHT_COLORS, null].map(defineHighlight),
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
