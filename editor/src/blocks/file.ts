import { createFileDropPlugin } from "../assets/file-drop";
import { createFilePastePlugin } from "../assets/file-paste";
import { createFileView } from "../assets/file-view";
import { createBlockSpec, describeBlockElement, type BlockDefinition } from "./definition";

export const file: BlockDefinition = {
  spec: createBlockSpec("file", {
    toDOM: (node) => describeBlockElement(node, "div", {}, ["div", { class: "file-card" }]),
  }),
  createView: (context) => (node) => createFileView(context, node),
  createPlugins: (context) => [createFilePastePlugin(context), createFileDropPlugin(context)],
};
