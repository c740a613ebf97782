// The entry point of the code that loads on demand.
import { memo } from "react";
import { createRoot } from "react-dom/client";
import { presenceKey } from "../../collaboration/presence-plugin";
import type { EditorContext } from "../../context";
import { createElement } from "../../session/elements";
import { Canvas } from "../canvas/canvas";
import { copySelection } from "../canvas/clipboard";
import { zoomToFit } from "../canvas/commands";
import { BottomBar } from "./bottom-bar";
import { CursorReporter, RemoteCursors } from "./cursors";
import { addCanvasListeners } from "./listeners";
import { SelectionOverlay } from "./selection-overlay";
import { EmptyHint, SelectionAnnouncer } from "./status";
import { CANVAS_STYLES } from "./styles";
import { Surface } from "./surface";
import { TextField } from "./text-field";
import { TopBar } from "./top-bar";

// Each move of a collaborator's cursor renders the dialog again.
const MemoizedTopBar = memo(TopBar);
const MemoizedBottomBar = memo(BottomBar);

/** One whiteboard in a modal dialog that covers the window. */
export class CanvasDialog {
  readonly #context: EditorContext;
  readonly #onClose: () => void;
  readonly #canvas: Canvas;
  readonly #surface: Surface;
  readonly #cursorReporter: CursorReporter;
  /** The class "page" gives it the theme's variables. */
  readonly #dialog = createElement("dialog", "page canvas-dialog");
  readonly #controls = createElement("div", "overlay-layer");
  readonly #reactRoot = createRoot(this.#controls);
  readonly #listeners = new AbortController();

  constructor(context: EditorContext, boardId: string, onClose: () => void) {
    this.#context = context;
    this.#onClose = onClose;
    this.#canvas = new Canvas(context.binding, boardId, context.isEditable);
    this.#surface = new Surface(this.#canvas);
    this.#cursorReporter = new CursorReporter(context, boardId);

    const dialog = this.#dialog;
    dialog.setAttribute("aria-label", "Whiteboard");
    dialog.setAttribute("aria-modal", "true");
    dialog.append(createElement("style", "", CANVAS_STYLES), this.#surface.element, this.#controls);
    document.body.append(dialog);
    this.#render();
    dialog.showModal();
    this.#measureViewport();
    zoomToFit(this.#canvas);
    this.#addListeners();
  }

  get isComposing(): boolean {
    return this.#canvas.state.isComposing;
  }

  /** Follows the editor's configuration, its blocks and the people in the document. */
  update(): void {
    this.#render();
    this.#closeIfDeleted();
  }

  destroy(): void {
    this.#listeners.abort();
    this.#cursorReporter.destroy();
    this.#surface.destroy();
    this.#canvas.destroy();
    this.#dialog.close();
    this.#dialog.remove();
    // The host may close a document during its own React commit, where unmounting is not allowed.
    queueMicrotask(() => this.#reactRoot.unmount());
  }

  #addListeners(): void {
    const { signal } = this.#listeners;
    addCanvasListeners({
      canvas: this.#canvas,
      controls: this.#controls,
      surface: this.#surface.pointerTarget,
      signal,
      onPointerMove: (point) => this.#cursorReporter.reportPoint(point),
      onClose: this.#onClose,
    });
    // A browser on Android closes the dialog by itself on the back gesture.
    this.#dialog.addEventListener("close", this.#onClose, { signal });
    visualViewport?.addEventListener("resize", () => this.#measureViewport(), { signal });
    this.#canvas.subscribe(() => {
      // Typing may have revived the block.
      if (this.#canvas.state.editedBox) this.#context.binding.showModelChanges();
      this.#closeIfDeleted();
    });
  }

  /** In a browser, the virtual keyboard shrinks only the visual viewport. */
  #measureViewport(): void {
    const { width, height } = visualViewport ?? this.#dialog.getBoundingClientRect();
    this.#canvas.setState({ viewport: { width, height } });
  }

  /** It stays open while text is being typed, because the next key revives the block. */
  #closeIfDeleted(): void {
    const { board, state } = this.#canvas;
    if (state.editedBox || this.#context.binding.model.hasBlock(board.id)) return;
    this.#onClose();
    this.#context.send({ type: "notice", message: "This whiteboard was deleted" });
  }

  readonly #copySelection = (): void => {
    this.#context.send({ type: "copy", ...copySelection(this.#canvas) });
    this.#canvas.selectElements([]); // This reveals the Paste button.
  };

  #render(): void {
    const { binding, config, frame } = this.#context;
    const canvas = this.#canvas;
    const isPhone = config.layout === "phone";
    const people = presenceKey.getState(binding.state)?.people ?? [];
    Object.assign(this.#dialog.dataset, frame.page.dataset);
    this.#dialog.style.setProperty("--overlay-inset", `${config.bottomInset}px`);
    this.#reactRoot.render(
      <>
        <EmptyHint canvas={canvas} />
        <SelectionOverlay canvas={canvas} />
        <TextField canvas={canvas} doc={binding.model.doc} />
        <RemoteCursors canvas={canvas} people={people} theme={config.theme} />
        {canvas.isEditable && (
          <MemoizedBottomBar canvas={canvas} isPhone={isPhone} onCopy={this.#copySelection} />
        )}
        <MemoizedTopBar canvas={canvas} isPhone={isPhone} onClose={this.#onClose} />
        <SelectionAnnouncer canvas={canvas} />
      </>,
    );
  }
}
