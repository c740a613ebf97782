import { keymap } from "prosemirror-keymap";
import { createLauncherPlugin, openSelectedWhiteboard } from "../whiteboard/launcher";
import { createWhiteboardView } from "../whiteboard/preview";
import { createBlockSpec, describeBlockElement, type BlockDefinition } from "./definition";

const spec = createBlockSpec("whiteboard", {
  toDOM: (node) => describeBlockElement(node, "div", {}),
});

export const whiteboard: BlockDefinition = {
  // The elements stay in the model, so drawing never changes the editor's document. Copying the
  // block reads them through the function in `listElements`.
  spec: { ...spec, attrs: { ...spec.attrs, listElements: { default: () => [] } } },
  createView: (context) => (node) => createWhiteboardView(context, node),
  createPlugins: (context) => [
    createLauncherPlugin(context),
    keymap({ Enter: openSelectedWhiteboard }),
  ],
};
