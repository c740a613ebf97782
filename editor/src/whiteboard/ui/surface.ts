import { createElement } from "../../session/elements";
import type { Camera } from "../canvas/camera";
import type { Canvas } from "../canvas/canvas";
import { SceneRenderer } from "../scene-renderer";

const GRID_SPACING = 24;
/** After the camera has rested this long, the browser redraws the scaled picture sharply. */
const CAMERA_REST_MS = 150;

/**
 * Draws the scene once per frame. Drafted and edited elements have a layer of their own, so a drag
 * or a key repaints only them, however many other elements there are. Moved elements share a third
 * layer, which is translated as a whole.
 */
export class Surface {
  readonly element: HTMLElement;
  readonly #canvas: Canvas;
  readonly #restingLayer = new SceneRenderer();
  readonly #movedLayer = new SceneRenderer();
  readonly #activeLayer = new SceneRenderer();
  readonly #grid = createElement("div", "canvas-grid");
  readonly #movedLayerElement = createElement("div", "canvas-moved", this.#movedLayer.svg);
  readonly #layerElements = [
    this.#restingLayer.svg,
    this.#movedLayerElement,
    this.#activeLayer.svg,
  ].map((content) => createElement("div", "canvas-layer", content));
  /** It covers the elements, so the browser neither hit-tests them nor restyles their cursor. */
  readonly pointerTarget = createElement("div", "canvas-pointer-target");
  #drawnCamera: Camera | null = null;
  #editedId: string | undefined;
  #animationFrameId = 0;
  #restTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(canvas: Canvas) {
    this.#canvas = canvas;
    this.element = createElement(
      "div",
      "canvas-surface",
      this.#grid,
      ...this.#layerElements,
      this.pointerTarget,
    );
    this.pointerTarget.tabIndex = 0;
    this.pointerTarget.setAttribute("role", "application");
    this.pointerTarget.setAttribute("aria-label", "Canvas");
    canvas.subscribe(() => {
      this.#animationFrameId ||= requestAnimationFrame(() => this.#draw());
    });
  }

  destroy(): void {
    cancelAnimationFrame(this.#animationFrameId);
    clearTimeout(this.#restTimer);
  }

  #draw(): void {
    this.#animationFrameId = 0;
    const { scene, state } = this.#canvas;
    const changedIds = scene.takeChangedIds();
    const editedId = state.editedBox?.id;
    for (const id of [this.#editedId, editedId]) if (id) changedIds.add(id);
    this.#editedId = editedId;
    for (const id of changedIds) {
      const item = scene.findItem(id);
      const isActive = item?.isDrafted || id === editedId;
      this.#restingLayer.drawItem(id, isActive ? null : item);
      this.#movedLayer.drawItem(id, item?.isMoved ? item : null);
      this.#activeLayer.drawItem(id, isActive && !item?.isMoved ? item : null);
    }
    const offset = scene.draft.move?.offset;
    this.#movedLayerElement.hidden = !offset;
    if (offset) this.#movedLayerElement.style.transform = `translate(${offset.x}px, ${offset.y}px)`;
    // The text field takes the place of the edited element's text.
    this.#activeLayer.svg.toggleAttribute("data-hides-text", editedId !== undefined);
    this.pointerTarget.dataset.tool = state.tool;
    if (state.camera !== this.#drawnCamera) this.#drawCamera(state.camera);
  }

  #drawCamera(camera: Camera): void {
    const { x, y, zoom } = camera;
    this.#drawnCamera = camera;
    for (const { style } of this.#layerElements) {
      style.transform = `translate(${x}px, ${y}px) scale(${zoom})`;
    }
    // The dots stay between one and two spacings apart at every zoom.
    const spacing = (GRID_SPACING * zoom) / 2 ** Math.floor(Math.log2(zoom));
    this.#grid.style.setProperty("--grid-spacing", `${spacing}px`);
    this.#grid.style.transform = `translate(${x % spacing}px, ${y % spacing}px)`;

    this.element.toggleAttribute("data-moving", true);
    clearTimeout(this.#restTimer);
    this.#restTimer = setTimeout(() => this.element.removeAttribute("data-moving"), CAMERA_REST_MS);
  }
}
