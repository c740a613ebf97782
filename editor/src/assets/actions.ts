import Camera from "@lucide/icons/icons/camera";
import Download from "@lucide/icons/icons/download";
import Expand from "@lucide/icons/icons/expand";
import Image from "@lucide/icons/icons/image";
import Paperclip from "@lucide/icons/icons/paperclip";
import Shrink from "@lucide/icons/icons/shrink";
import type { AssetKind } from "@sheaf/core/assets";
import type { ActionSurface } from "@sheaf/core/editor-messages";
import type { Node } from "prosemirror-model";
import type { EditorState } from "prosemirror-state";
import type { EditorAction } from "../actions/action";
import { findBlockAt, getBlockEnd } from "../document/block-queries";
import { IMAGE_COMMANDS, type AssetBlockCommand } from "./image-commands";
import { scaleImage } from "./image-resize";
import { openAsset, pickFiles } from "./requests";

const SCALE_FACTOR = 1.25;

function findSelectedNode({ selection }: EditorState, kind: AssetKind): Node | null {
  const block = findBlockAt(selection.$from);
  return block?.node.type.name === kind && selection.to <= getBlockEnd(block) ? block.node : null;
}

function createBlockAction(
  kind: AssetKind,
  surfaces: ActionSurface[],
  { id, label, icon, allowsReadOnly, run }: AssetBlockCommand,
): EditorAction {
  return {
    id,
    label,
    icon,
    allowsReadOnly,
    surfaces,
    group: "Images and files",
    isEnabled: (state) => findSelectedNode(state, kind) !== null,
    run: (context) => run(context, findSelectedNode(context.binding.state, kind)!),
  };
}

export const ASSET_ACTIONS: EditorAction[] = [
  {
    id: "image",
    label: "Image",
    icon: Image,
    group: "Insert",
    surfaces: ["slash"],
    keywords: ["photo", "picture", "library", "upload"],
    run: (context) => void pickFiles(context, "library"),
  },
  {
    id: "camera",
    label: "Take photo",
    icon: Camera,
    group: "Insert",
    surfaces: ["slash"],
    keywords: ["camera"],
    isEnabled: () => navigator.maxTouchPoints > 0,
    run: (context) => void pickFiles(context, "camera"),
  },
  {
    id: "file",
    label: "File",
    icon: Paperclip,
    group: "Insert",
    surfaces: ["slash"],
    keywords: ["attachment", "pdf", "upload"],
    run: (context) => void pickFiles(context, "files"),
  },
  // A menu has no room for the three alignments, which the image's toolbar shows.
  ...IMAGE_COMMANDS.map((command) =>
    createBlockAction("image", command.isActive ? [] : ["context"], command),
  ),
  createBlockAction("image", [], {
    id: "enlargeImage",
    label: "Make image larger",
    icon: Expand,
    run: (context, node) => scaleImage(context, node, SCALE_FACTOR),
  }),
  createBlockAction("image", [], {
    id: "shrinkImage",
    label: "Make image smaller",
    icon: Shrink,
    run: (context, node) => scaleImage(context, node, 1 / SCALE_FACTOR),
  }),
  createBlockAction("file", ["context"], {
    id: "downloadFile",
    label: "Download file",
    icon: Download,
    allowsReadOnly: true,
    run: (context, node) => void openAsset(context, node),
  }),
];
