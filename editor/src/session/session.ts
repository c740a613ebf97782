import type {
  EditorCommand,
  EditorConfig,
  EditorMessage,
  HostMessage,
} from "@sheaf/core/editor-messages";
import { openDocumentModel } from "@sheaf/core/model";
import { Selection } from "prosemirror-state";
import type { EditorView } from "prosemirror-view";
import { EDITOR_ACTIONS } from "../actions";
import { AssetDirectory } from "../assets/asset-directory";
import { AssistantTarget } from "../assistant/assistant-target";
import { Binding } from "../binding/binding";
import type { HistoryDirection } from "../binding/history";
import { selectDocumentEnd } from "../commands/split";
import type { EditorContext, SessionMessage } from "../context";
import { OverlayLayer } from "../overlays/layer";
import { PageDirectory } from "../page-links/page-directory";
import { setPageCaption } from "../page-style/page-caption";
import { schema } from "../schema";
import { focusScroller, restoreViewState, ViewStateReporter } from "../view/view-state";
import { getLauncher } from "../whiteboard/launcher";
import { createBodyView, getScrollProps } from "./body-view";
import { handleBrowserPrint } from "./browser-print";
import { flushDomSelection } from "./dom-selection";
import { EditReporter } from "./edit-reporter";
import { runHostCommand } from "./host-commands";
import { HostRequests } from "./host-requests";
import type { PageFrame } from "./page-frame";
import { preserveScrollPosition } from "./scroll-anchor";
import { createTitleView } from "./title-view";

/** ProseMirror can end a composition without any event, so held updates are retried on a timer. */
const COMPOSITION_POLL_MS = 100;

/** One open document: its model, its two views and their connection to the host. */
export class Session implements EditorContext {
  readonly id: string;
  readonly documentId: string;
  readonly isEditable: boolean;
  readonly binding: Binding;
  readonly frame: PageFrame;
  readonly host = new HostRequests((message) => this.send(message));
  readonly pages = new PageDirectory();
  readonly assets = new AssetDirectory(this.host);
  readonly assistant: AssistantTarget;
  readonly initialFoldedIds: readonly string[];
  readonly actions = EDITOR_ACTIONS;
  readonly overlays: OverlayLayer;
  config: EditorConfig;

  readonly #sendToHost: (message: EditorMessage) => void;
  readonly #reporter: EditReporter;
  readonly #viewReporter: ViewStateReporter;
  readonly titleView: EditorView;
  readonly #body: EditorView;
  readonly #listeners = new AbortController();
  readonly #resizeObserver = new ResizeObserver(() => this.#handleResize());
  #viewportHeight = 0;
  #compositionTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    message: Extract<HostMessage, { type: "open" }>,
    frame: PageFrame,
    config: EditorConfig,
    send: (message: EditorMessage) => void,
  ) {
    this.id = message.sessionId;
    this.documentId = message.documentId;
    this.isEditable = message.isEditable;
    this.initialFoldedIds = message.foldedBlockIds ?? [];
    this.frame = frame;
    this.config = config;
    this.#sendToHost = send;
    this.overlays = new OverlayLayer(this);
    this.binding = new Binding(openDocumentModel(message.updates), schema);
    this.assistant = new AssistantTarget(this.binding);
    this.#reporter = new EditReporter(this);
    this.titleView = createTitleView(this);
    this.#body = createBodyView(this);
    this.#viewReporter = new ViewStateReporter(this, this.#listeners.signal, message.viewState);
    this.#addListeners();
    frame.scroller.scrollTop = 0;
    if (message.viewState) restoreViewState(this, message.viewState);
    focusScroller(this);
  }

  get view(): EditorView {
    return this.#body;
  }

  send(message: SessionMessage): void {
    this.#sendToHost({ ...message, sessionId: this.id });
  }

  receiveUpdates(updates: readonly Uint8Array[]): void {
    flushDomSelection();
    this.binding.receiveUpdates(updates);
    clearTimeout(this.#compositionTimer);
    if (!this.#isComposing()) return;
    this.#compositionTimer = setTimeout(() => this.receiveUpdates([]), COMPOSITION_POLL_MS);
  }

  applyConfig(config: EditorConfig): void {
    flushDomSelection();
    const hasInsetGrown = config.bottomInset > this.config.bottomInset;
    this.config = config;
    this.#body.setProps(getScrollProps(config));
    this.binding.dispatch(this.binding.state.tr);
    if (hasInsetGrown) this.#revealCaret();
  }

  runCommand(command: EditorCommand): void {
    flushDomSelection();
    runHostCommand(this, this.#body, command);
  }

  focusTitle(): void {
    const { tr, doc } = this.titleView.state;
    this.titleView.focus();
    this.titleView.dispatch(tr.setSelection(Selection.atEnd(doc)).scrollIntoView());
  }

  focusBody(edge?: "start" | "end"): void {
    this.#body.focus();
    const { state, dispatch } = this.binding;
    if (edge === "end") selectDocumentEnd(state, dispatch);
    if (edge === "start")
      dispatch(state.tr.setSelection(Selection.atStart(state.doc)).scrollIntoView());
  }

  applyHistoryStep(direction: HistoryDirection): void {
    const views = [this.titleView, this.#body];
    const oldDocs = views.map(({ state }) => state.doc);
    this.binding.applyHistoryStep(direction);
    const changedView = views.find(({ state }, index) => state.doc !== oldDocs[index]);
    if (!changedView || changedView.hasFocus() || !views.some((view) => view.hasFocus())) return;
    changedView.focus();
    changedView.dispatch(changedView.state.tr.scrollIntoView());
  }

  close(): void {
    this.#listeners.abort();
    this.#resizeObserver.disconnect();
    clearTimeout(this.#compositionTimer);
    this.binding.flushUpdates(); // The host awaits the projection of updates that were held.
    this.#reporter.flushReport();
    this.#viewReporter.flushReport();
    this.overlays.destroy();
    setPageCaption(this.frame, null);
    this.titleView.destroy();
    this.#body.destroy();
    this.binding.model.destroy();
  }

  #addListeners(): void {
    const { binding, frame } = this;
    binding.delegate = {
      isComposing: () => this.#isComposing(),
      onStateChange: (state) => {
        this.#body.updateState(state);
        this.#viewReporter.scheduleReport();
      },
      onModelFailure: () => this.send({ type: "modelFailed" }),
      wrapRemoteChange: (apply) => {
        preserveScrollPosition(frame.scroller, apply);
        this.#reporter.scheduleRemoteReport();
      },
    };
    this.#resizeObserver.observe(frame.scroller);
    const { signal } = this.#listeners;
    handleBrowserPrint(this, signal);
    frame.paper.addEventListener("mousedown", (event) => this.#focusBelowBody(event), { signal });
    // 20 ms after a focus, ProseMirror reverts a caret that a busy browser has not reported yet.
    frame.paper.addEventListener("click", flushDomSelection, { signal });
    frame.paper.addEventListener("focusin", () => binding.history.closeStep(), { signal });
  }

  #isComposing(): boolean {
    if (this.#listeners.signal.aborted) return false;
    return this.titleView.composing || this.#body.composing || getLauncher(this).isComposing;
  }

  #handleResize(): void {
    const { clientHeight } = this.frame.scroller;
    if (clientHeight < this.#viewportHeight) this.#revealCaret();
    this.#viewportHeight = clientHeight;
  }

  /** The virtual keyboard either shrinks the editor or covers part of it. */
  #revealCaret(): void {
    flushDomSelection();
    if (this.#body.hasFocus()) this.binding.dispatch(this.binding.state.tr.scrollIntoView());
  }

  #focusBelowBody(event: MouseEvent): void {
    if (!this.isEditable || event.target !== this.frame.paper || event.button !== 0) return;
    if (event.clientY < this.#body.dom.getBoundingClientRect().bottom) return;
    event.preventDefault();
    this.focusBody("end");
  }
}
