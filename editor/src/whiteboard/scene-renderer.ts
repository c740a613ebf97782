import { compareOrder } from "@sheaf/core/model";
import { findPartitionIndex } from "@sheaf/core/sequences";
import type { WhiteboardElement } from "@sheaf/core/whiteboard";
import { formatPoint, renderElementContent, SVG_NAMESPACE } from "@sheaf/formats/whiteboard";
import type { Scene, SceneItem } from "./scene";

interface DrawnItem {
  item: SceneItem;
  group: SVGGElement;
}

function createDrawingElement(): SVGSVGElement {
  const svg = document.createElementNS(SVG_NAMESPACE, "svg");
  svg.classList.add("whiteboard-drawing");
  return svg;
}

/** Each stored change gives an element a new `size` object, and a draft that moves it doesn't. */
function isOnlyMoved(before: WhiteboardElement, after: WhiteboardElement): boolean {
  return before.kind !== "arrow" && after.kind !== "arrow" && before.size === after.size;
}

/** Keeps one SVG group for each item, in order, and touches only those that change. */
export class SceneRenderer {
  readonly svg = createDrawingElement();
  readonly #drawnById = new Map<string, DrawnItem>();
  readonly #drawnInOrder: DrawnItem[] = [];

  drawChanges(scene: Scene): void {
    for (const id of scene.takeChangedIds()) this.drawItem(id, scene.findItem(id));
  }

  findGroup(id: string): SVGGElement | null {
    return this.#drawnById.get(id)?.group ?? null;
  }

  /** A null `item` removes the group. */
  drawItem(id: string, item: SceneItem | null): void {
    const previous = this.#drawnById.get(id);
    const isInOrder = previous && previous.item.key === item?.key;
    if (previous && !isInOrder) this.#removeGroup(previous);
    if (!item) return;
    const drawn = isInOrder ? previous : this.#insertGroup(item);
    const { group } = drawn;
    if (!isInOrder || !isOnlyMoved(drawn.item.element, item.element)) {
      group.innerHTML = renderElementContent(item.element);
      group.dataset.elementColor = item.element.color;
    }
    group.setAttribute("transform", `translate(${formatPoint(item.bounds)})`);
    group.toggleAttribute("data-erased", item.isErased);
    drawn.item = item;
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
  }
}
