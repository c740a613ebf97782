import Maximize2 from "@lucide/icons/icons/maximize-2";
import Shapes from "@lucide/icons/icons/shapes";
import { frameDrawing } from "@sheaf/formats/whiteboard";
import type { Node } from "prosemirror-model";
import type { NodeView } from "prosemirror-view";
import { createBlockView } from "../blocks/block-view";
import type { EditorContext } from "../context";
import { getBlockId } from "../document/block-queries";
import { buildIconSvg } from "../overlays/icon";
import { createButton, createElement } from "../session/elements";
import { getLauncher } from "./launcher";
import { Scene } from "./scene";
import { SceneRenderer, setAttributes } from "./scene-renderer";

/** A live picture of one whiteboard, fitted into `frame`. */
class Preview {
  readonly boardId: string;
  readonly #context: EditorContext;
  readonly #frame: HTMLElement;
  readonly #scene: Scene;
  readonly #renderer = new SceneRenderer();
  #animationFrameId = 0;

  constructor(context: EditorContext, boardId: string, frame: HTMLElement) {
    this.boardId = boardId;
    this.#context = context;
    this.#frame = frame;
    this.#scene = new Scene(context.binding.model.getWhiteboard(boardId), this.#scheduleDraw);
    this.#draw();
    frame.prepend(this.#renderer.svg);
  }

  destroy(): void {
    cancelAnimationFrame(this.#animationFrameId);
    this.#scene.destroy();
    this.#renderer.svg.remove();
  }

  readonly #scheduleDraw = (): void => {
    this.#animationFrameId ||= requestAnimationFrame(() =>
      getLauncher(this.#context).runWhenPageIsVisible(this.#draw),
    );
  };

  readonly #draw = (): void => {
    this.#animationFrameId = 0;
    this.#renderer.drawChanges(this.#scene);
    this.#frame.toggleAttribute("data-empty", this.#scene.isEmpty);
    const { svg } = this.#renderer;
    const attributes = frameDrawing(this.#scene.measureContent());
    // Setting even an equal viewBox lays out every element again.
    if (attributes.viewBox !== svg.getAttribute("viewBox")) setAttributes(svg, attributes);
  };
}

function createEmptyState({ isEditable }: EditorContext): HTMLElement {
  const element = createElement("div", "whiteboard-placeholder");
  element.innerHTML = buildIconSvg(Shapes);
  element.append(isEditable ? "Open the whiteboard to start drawing" : "This whiteboard is empty");
  return element;
}

export function createWhiteboardView(context: EditorContext, initialNode: Node): NodeView {
  const openButton = createButton({
    className: "whiteboard-open",
    label: "Open whiteboard",
    icon: Maximize2,
  });
  const frame = createElement("div", "whiteboard", createEmptyState(context), openButton);
  let preview: Preview | null = null;
  frame.addEventListener("click", ({ shiftKey }) => {
    // A click with Shift extends the selection of blocks.
    if (preview && !shiftKey) void getLauncher(context).openCanvas(preview.boardId);
  });

  const view = createBlockView(initialNode, (_dom, node) => {
    const boardId = getBlockId(node);
    if (boardId === preview?.boardId) return;
    preview?.destroy();
    preview = boardId ? new Preview(context, boardId, frame) : null;
  });
  view.dom.appendChild(frame);
  return {
    ...view,
    stopEvent: (event) => event.composedPath().includes(openButton),
    ignoreMutation: ({ type }) => type !== "selection",
    destroy: () => preview?.destroy(),
  };
}
