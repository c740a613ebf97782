import { createElement } from "../../session/elements";
import type { Camera } from "../canvas/camera";
import type { Canvas } from "../canvas/canvas";
import { SceneRenderer } from "../scene-renderer";

const GRID_SPACING = 24;
/** After the camera has rested this long, the browser redraws the scaled picture sharply. */
const CAMERA_REST_MS = 150;

/**
 * Draws the scene once per frame. Drafted elements have a layer of their own, so a drag repaints
 * only them, however many other elements there are.
 */
export class Surface {
  readonly element: HTMLElement;
  readonly #canvas: Canvas;
  readonly #storedLayer = new SceneRenderer();
  readonly #draftLayer = new SceneRenderer();
  readonly #grid = createElement("div", "canvas-grid");
  readonly #layerElements = [this.#storedLayer, this.#draftLayer].map(({ svg }) =>
    createElement("div", "canvas-layer", svg),
  );
  #drawnCamera: Camera | null = null;
  #editedGroup: SVGGElement | null = null;
  #animationFrameId = 0;
  #restTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(canvas: Canvas) {
    this.#canvas = canvas;
    this.element = createElement("div", "canvas-surface", this.#grid, ...this.#layerElements);
    this.element.tabIndex = 0;
    this.element.setAttribute("role", "application");
    this.element.setAttribute("aria-label", "Canvas");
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
    for (const id of scene.takeChangedIds()) {
      const item = scene.findItem(id);
      this.#storedLayer.drawItem(id, item?.isDrafted ? null : item);
      this.#draftLayer.drawItem(id, item?.isDrafted ? item : null);
    }
    this.#markEditedGroup();
    // The cursor is inherited, so setting it on an ancestor would restyle every element.
    this.#grid.dataset.tool = state.tool;
    if (state.camera !== this.#drawnCamera) this.#drawCamera(state.camera);
  }

  /** The text field takes the place of this group's text. */
  #markEditedGroup(): void {
    const { editedBox } = this.#canvas.state;
    this.#editedGroup?.removeAttribute("data-edited");
    this.#editedGroup = editedBox && this.#storedLayer.findGroup(editedBox.id);
    this.#editedGroup?.setAttribute("data-edited", "");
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
