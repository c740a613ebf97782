import { GapCursor } from "prosemirror-gapcursor";
import {
  NodeSelection,
  Plugin,
  PluginKey,
  Selection,
  type Command,
  type EditorState,
} from "prosemirror-state";
import type { EditorContext } from "../context";
import { getBlockId } from "../document/block-queries";
import { BlockSelection } from "../selection/block-selection";
import type { CanvasDialog } from "./ui/canvas-dialog";

const launcherKey = new PluginKey<CanvasLauncher>("whiteboard");

/** Loads the full-screen canvas on demand, and holds the one that is open. */
class CanvasLauncher {
  readonly #context: EditorContext;
  readonly #deferredCallbacks = new Set<() => void>();
  #dialog: CanvasDialog | null = null;
  #isDestroyed = false;

  constructor(context: EditorContext) {
    this.#context = context;
  }

  get isComposing(): boolean {
    return this.#dialog?.isComposing ?? false;
  }

  async openCanvas(boardId: string): Promise<void> {
    const context = this.#context;
    const module = await import("./ui/canvas-dialog").catch(() => null);
    if (this.#isDestroyed || this.#dialog || !context.binding.model.hasBlock(boardId)) return;
    if (!module) {
      const message = "The whiteboard didn’t load. Check your connection and try again.";
      return context.send({ type: "notice", message });
    }
    this.#dialog = new module.CanvasDialog(context, boardId, () => this.closeCanvas());
    context.send({ type: "whiteboardToggled", isOpen: true });
  }

  closeCanvas(): void {
    const dialog = this.#dialog;
    if (!dialog) return;
    this.#dialog = null;
    dialog.destroy();
    if (!this.#isDestroyed) this.#deselectBlock();
    this.#context.send({ type: "whiteboardToggled", isOpen: false });
    this.#deferredCallbacks.forEach((callback) => callback());
    this.#deferredCallbacks.clear();
  }

  /** Runs `callback` now or, while the canvas covers the page, when it closes. */
  runWhenPageIsVisible(callback: () => void): void {
    if (this.#dialog) this.#deferredCallbacks.add(callback);
    else callback();
  }

  updateCanvas(): void {
    this.#dialog?.update();
  }

  destroy(): void {
    this.#isDestroyed = true;
    this.#deferredCallbacks.clear();
    this.closeCanvas();
  }

  /** Opening the block selected it, and the next typed character would replace it. */
  #deselectBlock(): void {
    const { state, dispatch } = this.#context.binding;
    if (!findSelectedBoardId(state)) return;
    const { $from, $to } = state.selection;
    const caret = Selection.findFrom($to, 1, true) ?? Selection.findFrom($from, -1, true);
    dispatch(state.tr.setSelection(caret ?? new GapCursor($to)));
  }
}

export function getLauncher({ binding }: EditorContext): CanvasLauncher {
  const launcher = launcherKey.getState(binding.state);
  if (!launcher) throw new Error("The editor state lacks the whiteboard plugin");
  return launcher;
}

/** Null unless the selection is exactly one whiteboard block. */
export function findSelectedBoardId({ selection }: EditorState): string | null {
  const isOneBlock =
    selection instanceof BlockSelection && selection.anchorBlock.pos === selection.headBlock.pos;
  const selectedNode = selection instanceof NodeSelection ? selection.node : null;
  const node = isOneBlock ? selection.anchorBlock.node : selectedNode;
  return node?.type.name === "whiteboard" ? getBlockId(node) : null;
}

export const openSelectedWhiteboard: Command = (state) => {
  const boardId = findSelectedBoardId(state);
  if (boardId) void launcherKey.getState(state)?.openCanvas(boardId);
  return boardId !== null;
};

export function createLauncherPlugin(context: EditorContext): Plugin {
  const launcher = new CanvasLauncher(context);
  return new Plugin({
    key: launcherKey,
    state: { init: () => launcher, apply: () => launcher },
    view: () => ({ update: () => launcher.updateCanvas(), destroy: () => launcher.destroy() }),
  });
}
