import AlignCenter from "@lucide/icons/icons/text-align-center";
import AlignRight from "@lucide/icons/icons/text-align-end";
import AlignLeft from "@lucide/icons/icons/text-align-start";
import Maximize from "@lucide/icons/icons/maximize-2";
import ScanText from "@lucide/icons/icons/scan-text";
import type { Node } from "prosemirror-model";
import { setBlockAttribute } from "../commands/block-attribute";
import type { EditorContext } from "../context";
import { getBlockId } from "../document/block-queries";
import type { IconData } from "../overlays/icon";
import { openAltTextForm } from "./alt-text-form";
import { openAsset } from "./requests";

/** Acts on one image or file block. */
export interface AssetBlockCommand {
  id: string;
  label: string;
  icon: IconData;
  allowsReadOnly?: boolean;
  isActive?(node: Node): boolean;
  run(context: EditorContext, node: Node): void;
}

function createAlignCommand(align: string, icon: IconData): AssetBlockCommand {
  return {
    id: `alignImage:${align}`,
    label: `Align ${align === "center" ? "centre" : align}`,
    icon,
    isActive: (node) => node.attrs.align === align,
    run: ({ binding }, node) => setBlockAttribute(binding, getBlockId(node), "align", align),
  };
}

/** Offered in an image's own toolbar and, while it is selected, as editor actions. */
export const IMAGE_COMMANDS: AssetBlockCommand[] = [
  createAlignCommand("left", AlignLeft),
  createAlignCommand("center", AlignCenter),
  createAlignCommand("right", AlignRight),
  { id: "editAltText", label: "Alt text", icon: ScanText, run: openAltTextForm },
  {
    id: "viewImage",
    label: "View full screen",
    icon: Maximize,
    allowsReadOnly: true,
    run: (context, node) => void openAsset(context, node),
  },
];
