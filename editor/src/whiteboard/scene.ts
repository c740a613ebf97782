import type { Whiteboard } from "@sheaf/core/model";
import type { ElementProperties, Point, WhiteboardElement } from "@sheaf/core/whiteboard";
import { measureElement, resolveArrow, uniteBounds, type Bounds } from "@sheaf/formats/whiteboard";
import { addPoints } from "./canvas/camera";

/** Sorts after every order key. */
const FRONT_KEY = "~";

export interface SceneItem {
  id: string;
  /** Orders items from back to front. */
  key: string;
  /** As drawn: with the draft applied and an arrow's ends resolved. */
  element: WhiteboardElement;
  bounds: Bounds;
  /** The draft changes this element, or a box that it is attached to. */
  isDrafted: boolean;
  /** The draft moves this element. `element` and `bounds` lack its offset, which views add. */
  isMoved: boolean;
  isErased: boolean;
}

/** What a gesture will write when it finishes. Cancelling it only has to drop the draft. */
export interface Draft {
  created?: WhiteboardElement;
  changes?: ReadonlyMap<string, ElementProperties>;
  erasedIds?: ReadonlySet<string>;
  /** While `ids` stays the same object, a new `offset` recomputes none of those elements. */
  move?: { ids: ReadonlySet<string>; offset: Point };
}

function listDraftIds({ created, changes, erasedIds }: Draft): string[] {
  return [...(created ? [created.id] : []), ...(changes?.keys() ?? []), ...(erasedIds ?? [])];
}

function listTargetIds(element: WhiteboardElement): string[] {
  if (element.kind !== "arrow") return [];
  return [element.start.elementId, element.end.elementId].filter((id) => id !== null);
}

/** A whiteboard as it is drawn. A change recomputes only that element and its arrows. */
export class Scene {
  readonly #board: Whiteboard;
  readonly #onChange: () => void;
  readonly #items = new Map<string, SceneItem>();
  /** It keeps arrows that were since detached, which only costs a needless recomputation. */
  readonly #arrowIdsByTarget = new Map<string, Set<string>>();
  readonly #staleIds: Set<string>;
  #changedIds = new Set<string>();
  #draft: Draft = {};
  readonly destroy: () => void;

  /** `onChange` may be called inside a transaction, so it should only schedule work. */
  constructor(board: Whiteboard, onChange: () => void) {
    this.#board = board;
    this.#onChange = onChange;
    this.#staleIds = new Set(board.listElements().map(({ id }) => id));
    this.destroy = board.subscribe((id) => {
      this.#staleIds.add(id);
      onChange();
    });
  }

  get draft(): Draft {
    return this.#draft;
  }

  get isEmpty(): boolean {
    this.#refresh();
    return this.#items.size === 0;
  }

  setDraft(draft: Draft): void {
    for (const id of [...listDraftIds(this.#draft), ...listDraftIds(draft)]) this.#staleIds.add(id);
    const [oldIds, newIds] = [this.#draft.move?.ids, draft.move?.ids];
    if (newIds && newIds === oldIds) this.#invalidateStretchedArrows(newIds);
    else for (const id of [...(oldIds ?? []), ...(newIds ?? [])]) this.#staleIds.add(id);
    this.#draft = draft;
    this.#onChange();
  }

  findItem(id: string): SceneItem | null {
    this.#refresh();
    return this.#items.get(id) ?? null;
  }

  /** In no particular order. */
  listItems(): SceneItem[] {
    this.#refresh();
    return [...this.#items.values()];
  }

  listAttachedArrows(targetId: string): SceneItem[] {
    this.#refresh();
    return [...(this.#arrowIdsByTarget.get(targetId) ?? [])]
      .flatMap((id) => this.#items.get(id) ?? [])
      .filter(({ element }) => listTargetIds(element).includes(targetId));
  }

  measureContent(): Bounds | null {
    return uniteBounds(this.listItems().map(({ bounds }) => bounds));
  }

  /** The ids of the items that were added, changed or removed since the previous call. */
  takeChangedIds(): Set<string> {
    this.#refresh();
    const ids = this.#changedIds;
    this.#changedIds = new Set();
    return ids;
  }

  /** An arrow is stretched if it is attached to a moved element without being moved itself. */
  #invalidateStretchedArrows(movedIds: ReadonlySet<string>): void {
    for (const [targetId, arrowIds] of this.#arrowIdsByTarget) {
      if (!movedIds.has(targetId)) continue;
      for (const id of arrowIds) if (!movedIds.has(id)) this.#staleIds.add(id);
    }
  }

  #refresh(): void {
    if (this.#staleIds.size === 0) return;
    // The set grows during iteration, by the arrows of each stale element.
    for (const id of this.#staleIds) {
      this.#arrowIdsByTarget.get(id)?.forEach((arrowId) => this.#staleIds.add(arrowId));
      const item = this.#buildItem(id);
      if (item) this.#addItem(item);
      else this.#items.delete(id);
      this.#changedIds.add(id);
    }
    this.#staleIds.clear();
  }

  #addItem(item: SceneItem): void {
    this.#items.set(item.id, item);
    for (const targetId of listTargetIds(item.element)) {
      const arrowIds = this.#arrowIdsByTarget.get(targetId) ?? new Set();
      this.#arrowIdsByTarget.set(targetId, arrowIds.add(item.id));
    }
  }

  readonly #findElement = (id: string): WhiteboardElement | null => {
    const { created, changes } = this.#draft;
    if (created?.id === id) return created;
    const entry = this.#board.findEntry(id);
    return entry && { ...entry.element, ...changes?.get(id) };
  };

  readonly #findMovedElement = (id: string): WhiteboardElement | null => {
    const { move } = this.#draft;
    const element = this.#findElement(id);
    if (!element || element.kind === "arrow" || !move?.ids.has(id)) return element;
    return { ...element, position: addPoints(element.position, move.offset) };
  };

  #buildItem(id: string): SceneItem | null {
    const stored = this.#findElement(id);
    if (!stored) return null;
    const { created, changes, erasedIds, move } = this.#draft;
    const isMoved = move?.ids.has(id) ?? false;
    const findTarget = isMoved ? this.#findElement : this.#findMovedElement;
    const element = stored.kind === "arrow" ? resolveArrow(stored, findTarget) : stored;
    const isChanged = [id, ...listTargetIds(element)].some(
      (each) => changes?.has(each) || move?.ids.has(each),
    );
    return {
      id,
      key: this.#board.findEntry(id)?.key ?? FRONT_KEY,
      element,
      bounds: measureElement(element),
      isDrafted: isChanged || created?.id === id,
      isMoved,
      isErased: erasedIds?.has(id) ?? false,
    };
  }
}
