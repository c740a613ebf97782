import type { Node } from "prosemirror-model";
import type { NodeView } from "prosemirror-view";
import { addControls, createBlockView } from "../blocks/block-view";
import type { EditorContext } from "../context";
import { createButton, createElement } from "../session/elements";
import { IMAGE_COMMANDS } from "./image-commands";
import { addImageGestures } from "./image-gestures";
import { applyImageSize, createResizeHandle } from "./image-resize";
import { createUploadBadge } from "./upload-badge";

const UNAVAILABLE_MESSAGE = "This image hasn’t reached this device yet";
/** The block's menu needs these, also when they happen on the image. */
const MENU_EVENT_TYPES = ["contextmenu", "pointerdown"];

function createToolbar(context: EditorContext, getNode: () => Node) {
  const element = createElement("div", "image-toolbar");
  element.role = "toolbar";
  element.ariaLabel = "Image";
  const buttons = IMAGE_COMMANDS.map(({ label, icon, run }) => {
    const onClick = () => run(context, getNode());
    const button = createButton({ className: "overlay-button", label, icon, onClick });
    return element.appendChild(Object.assign(button, { title: label }));
  });

  function updateButtons(): void {
    IMAGE_COMMANDS.forEach(({ isActive }, index) => {
      if (isActive) buttons[index]!.ariaPressed = String(isActive(getNode()));
    });
  }
  return { element, updateButtons };
}

export function createImageView(context: EditorContext, initialNode: Node): NodeView {
  let node = initialNode;
  const getNode = () => node;
  const assetId: string = node.attrs.assetId ?? "";
  const image = Object.assign(createElement("img", ""), { draggable: false, decoding: "async" });
  const badge = createUploadBadge(context, assetId);
  const toolbar = context.isEditable ? createToolbar(context, getNode) : null;

  const blockView = createBlockView(node, (dom, newNode) => {
    node = newNode;
    image.alt = node.attrs.alt || "Image";
    applyImageSize(dom.querySelector(".image-frame")!, node);
    toolbar?.updateButtons();
  });
  const frame = blockView.dom.querySelector<HTMLElement>(".image-frame")!;
  frame.append(image, badge.element);
  if (toolbar) {
    const handles = (["left", "right"] as const).map((side) =>
      createResizeHandle(context, frame, getNode, side),
    );
    frame.append(...handles, toolbar.element);
  }
  addImageGestures(context, frame, getNode);

  const stopLoading = context.assets.showImage(assetId, image, () => {
    frame.dataset.message = UNAVAILABLE_MESSAGE;
  });
  image.addEventListener("load", () => delete frame.dataset.message);

  const view = addControls(blockView, frame);
  return {
    ...view,
    update: (newNode, ...decorations) =>
      newNode.attrs.assetId === node.attrs.assetId && view.update!(newNode, ...decorations),
    stopEvent: (event) => !MENU_EVENT_TYPES.includes(event.type) && view.stopEvent!(event),
    destroy() {
      stopLoading();
      badge.destroy();
    },
  };
}
