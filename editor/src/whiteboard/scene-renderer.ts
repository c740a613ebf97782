import { compareOrder } from "@sheaf/core/model";
import { findPartitionIndex } from "@sheaf/core/sequences";
import { renderElementContent, SVG_NAMESPACE } from "@sheaf/formats/whiteboard";
import { containsBounds, expandBounds, uniteBounds, type Bounds } from "@sheaf/formats/whiteboard";
import type { Scene, SceneItem } from "./scene";

/** Room for outlines, arrowheads and text whose width the layout underestimates. */
const INK_MARGIN = 100;
const BACKDROP_GROWTH = 500;

interface DrawnItem {
  item: SceneItem;
  group: SVGGElement;
}

export function setAttributes(element: Element, attributes: object): void {
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, String(value));
}

/** Keeps one SVG group for each item, in order, and touches only those that change. */
export class SceneRenderer {
  readonly svg = document.createElementNS(SVG_NAMESPACE, "svg");
  /**
   * Under any blocking touch or wheel listener, Chromium merges all shapes' rectangles into a region
   * in each frame. An invisible first shape that covers the others keeps that region trivial.
   */
  readonly #backdrop = this.svg.appendChild(document.createElementNS(SVG_NAMESPACE, "rect"));
  #backdropBounds: Bounds | null = null;
  readonly #drawnById = new Map<string, DrawnItem>();
  readonly #drawnInOrder: DrawnItem[] = [];

  constructor() {
    this.svg.classList.add("whiteboard-drawing");
    this.#backdrop.setAttribute("fill", "none");
  }

  drawChanges(scene: Scene): void {
    for (const id of scene.takeChangedIds()) this.drawItem(id, scene.findItem(id));
  }

  /** A null `item` removes the group. */
  drawItem(id: string, item: SceneItem | null): void {
    const previous = this.#drawnById.get(id);
    const isInOrder = previous && previous.item.key === item?.key;
    if (previous && !isInOrder) this.#removeGroup(previous);
    if (!item) return;
    const drawn = isInOrder ? previous : this.#insertGroup(item);
    const { group } = drawn;
    group.innerHTML = renderElementContent(item.element);
    group.dataset.elementColor = item.element.color;
    group.toggleAttribute("data-erased", item.isErased);
    drawn.item = item;
    this.#extendBackdrop(expandBounds(item.bounds, INK_MARGIN));
  }

  #extendBackdrop(bounds: Bounds): void {
    const current = this.#backdropBounds;
    if (current && containsBounds(current, bounds)) return;
    const added = expandBounds(bounds, BACKDROP_GROWTH);
    this.#backdropBounds = uniteBounds([current ?? added, added])!;
    setAttributes(this.#backdrop, this.#backdropBounds);
  }

  #findIndex(item: SceneItem): number {
    return findPartitionIndex(this.#drawnInOrder, (drawn) => compareOrder(drawn.item, item) >= 0);
  }

  #insertGroup(item: SceneItem): DrawnItem {
    const drawn = { item, group: document.createElementNS(SVG_NAMESPACE, "g") };
    const index = this.#findIndex(item);
    this.svg.insertBefore(drawn.group, this.#drawnInOrder[index]?.group ?? null);
    this.#drawnInOrder.splice(index, 0, drawn);
    this.#drawnById.set(item.id, drawn);
    return drawn;
  }

  #removeGroup({ item, group }: DrawnItem): void {
    group.remove();
    this.#drawnInOrder.splice(this.#findIndex(item), 1);
    this.#drawnById.delete(item.id);
    if (this.#drawnById.size === 0) this.#backdropBounds = null;
  }
}
