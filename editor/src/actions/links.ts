import ExternalLink from "@lucide/icons/icons/external-link";
import Link from "@lucide/icons/icons/link";
import Link2 from "@lucide/icons/icons/link-2";
import Pencil from "@lucide/icons/icons/pencil";
import Unlink from "@lucide/icons/icons/unlink";
import { TextSelection, type EditorState } from "prosemirror-state";
import { findLink, removeLink } from "../commands/links";
import { canFormatSelection } from "../commands/marks";
import type { EditorContext } from "../context";
import { openLinkForm } from "../menus/link-form";
import { openHref } from "../plugins/link-clicks";
import { wrapCommand, type EditorAction } from "./action";

function isInLink({ selection }: EditorState): boolean {
  return findLink(selection) !== null;
}

function getSelectedHref({ binding }: EditorContext): string {
  return findLink(binding.state.selection)?.href ?? "";
}

const ON_LINK = {
  group: "Link",
  surfaces: ["context"],
  isEnabled: isInLink,
} satisfies Partial<EditorAction>;

export const LINK_ACTIONS: EditorAction[] = [
  {
    id: "link",
    label: "Link",
    icon: Link,
    group: "Format",
    surfaces: ["bubble"],
    shortcut: "Mod+K",
    // Without selected text, the same key opens the command palette.
    handlesShortcut: ({ selection }) => selection instanceof TextSelection && !selection.empty,
    isEnabled: (state) => state.selection instanceof TextSelection && canFormatSelection(state),
    isActive: isInLink,
    run: openLinkForm,
  },
  {
    ...ON_LINK,
    id: "openLink",
    label: "Open link",
    icon: ExternalLink,
    allowsReadOnly: true,
    run: (context) => openHref(context, getSelectedHref(context)),
  },
  {
    ...ON_LINK,
    id: "copyLink",
    label: "Copy link address",
    icon: Link2,
    allowsReadOnly: true,
    run: (context) =>
      context.send({ type: "copy", text: getSelectedHref(context), confirmation: "Link copied" }),
  },
  { ...ON_LINK, id: "editLink", label: "Edit link", icon: Pencil, run: openLinkForm },
  {
    ...ON_LINK,
    id: "removeLink",
    label: "Remove link",
    icon: Unlink,
    run: wrapCommand(removeLink),
  },
];
