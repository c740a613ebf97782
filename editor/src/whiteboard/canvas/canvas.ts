import { compareOrder, type Whiteboard } from "@sheaf/core/model";
import type { BoxElement, BoxKind, ElementColor } from "@sheaf/core/whiteboard";
import type { Point, Size, WhiteboardElement } from "@sheaf/core/whiteboard";
import type { Bounds } from "@sheaf/formats/whiteboard";
import type { Binding } from "../../binding/binding";
import { Scene, type SceneItem } from "../scene";
import { BoardHistory } from "./board-history";
import { toBoardPoint, type Camera } from "./camera";

export type ToolName = BoxKind | "select" | "hand" | "arrow" | "pen" | "eraser";

/** What one person sees and has chosen. None of it is stored. */
interface CanvasState {
  tool: ToolName;
  /** For new elements. Sticky notes keep a colour of their own. */
  inkColor: ElementColor;
  stickyColor: ElementColor;
  selectedIds: ReadonlySet<string>;
  /** The box whose text is being typed, as it was when typing began. */
  editedBox: BoxElement | null;
  /** An input method is composing text in `editedBox`. */
  isComposing: boolean;
  marquee: Bounds | null;
  copiedElements: readonly WhiteboardElement[];
  camera: Camera;
  viewport: Size;
}

/** An open whiteboard, without its DOM. Tools and commands act on it, and views follow it. */
export class Canvas {
  readonly board: Whiteboard;
  readonly scene: Scene;
  readonly history: BoardHistory;
  readonly isEditable: boolean;
  #state: CanvasState;
  readonly #listeners = new Set<() => void>();
  #revision = 0;
  #isNotificationScheduled = false;

  constructor(binding: Binding, boardId: string, isEditable: boolean) {
    this.board = binding.model.getWhiteboard(boardId);
    this.scene = new Scene(this.board, () => this.#scheduleNotification());
    this.history = new BoardHistory(binding, boardId);
    this.isEditable = isEditable;
    this.#state = {
      tool: isEditable ? "select" : "hand",
      inkColor: "gray",
      stickyColor: "yellow",
      selectedIds: new Set(),
      editedBox: null,
      isComposing: false,
      marquee: null,
      copiedElements: [],
      camera: { x: 0, y: 0, zoom: 1 },
      viewport: { width: 0, height: 0 },
    };
  }

  get state(): Readonly<CanvasState> {
    return this.#state;
  }

  /** Grows with each notification. */
  get revision(): number {
    return this.#revision;
  }

  setState(changes: Partial<CanvasState>): void {
    this.#state = { ...this.#state, ...changes };
    this.#scheduleNotification();
  }

  /** Calls `listener` in a microtask after the state or the scene has changed. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  selectElements(ids: Iterable<string>): void {
    this.setState({ tool: "select", selectedIds: new Set(ids) });
  }

  /** From back to front. Leaves out elements that were deleted since they were selected. */
  listSelectedItems(): SceneItem[] {
    const ids = [...this.#state.selectedIds];
    return ids.flatMap((id) => this.scene.findItem(id) ?? []).sort(compareOrder);
  }

  getScreenCenter(): Point {
    const { width, height } = this.#state.viewport;
    return { x: width / 2, y: height / 2 };
  }

  /** The board point in the middle of the screen. */
  getViewCenter(): Point {
    return toBoardPoint(this.#state.camera, this.getScreenCenter());
  }

  destroy(): void {
    this.#listeners.clear();
    this.scene.destroy();
    this.history.destroy();
  }

  #scheduleNotification(): void {
    if (this.#isNotificationScheduled) return;
    this.#isNotificationScheduled = true;
    queueMicrotask(() => {
      this.#isNotificationScheduled = false;
      this.#revision++;
      this.#listeners.forEach((listener) => listener());
    });
  }
}
