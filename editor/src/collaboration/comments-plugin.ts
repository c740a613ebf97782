import type { ThreadAnchor } from "@sheaf/core/editor-messages";
import { Plugin, PluginKey, type EditorState } from "prosemirror-state";
import { Decoration, DecorationSet } from "prosemirror-view";
import type { EditorContext } from "../context";
import { getBlockId } from "../document/block-queries";
import { getRenderedChunks } from "../plugins/windowing";
import { ThreadIndex } from "./thread-index";

/** Work that grows with the document or its threads waits for this pause in typing. */
const IDLE_DELAY_MS = 400;

export const commentsKey = new PluginKey<CommentHighlights>("comments");

class CommentHighlights {
  readonly index: ThreadIndex;
  activeThreadId: string | null = null;
  readonly #context: EditorContext;
  #idleTimer: ReturnType<typeof setTimeout> | undefined;
  #lastReport = "";

  constructor(context: EditorContext) {
    this.#context = context;
    this.index = new ThreadIndex(context.binding);
  }

  setThreads(threads: ThreadAnchor[]): void {
    this.index.setThreads(threads);
    this.#reportPlacement();
  }

  scheduleReport(): void {
    this.cancelReport();
    if (!this.index.isEmpty)
      this.#idleTimer = setTimeout(() => this.#reportPlacement(), IDLE_DELAY_MS);
  }

  cancelReport(): void {
    clearTimeout(this.#idleTimer);
  }

  createDecorations(state: EditorState): DecorationSet | null {
    this.index.refresh();
    if (this.index.isEmpty) return null;
    const decorations: Decoration[] = [];
    for (const chunk of getRenderedChunks(state)) {
      chunk.node.forEach((node, offset) => {
        const pos = chunk.pos + 1 + offset;
        this.index.getHighlights(getBlockId(node) ?? "")?.forEach((highlights, threadId) => {
          for (const { from, to } of highlights) {
            const className =
              (from === 0 ? "commented-block" : "commented") +
              (threadId === this.activeThreadId ? " active-thread" : "");
            const attributes = { class: className, "data-thread": threadId };
            decorations.push(
              from === 0
                ? Decoration.node(pos, pos + to, attributes)
                : Decoration.inline(pos + from, pos + to, attributes),
            );
          }
        });
      });
    }
    return DecorationSet.create(state.doc, decorations);
  }

  #reportPlacement(): void {
    this.index.refresh();
    this.index.reattachThreads();
    const placement = this.index.listThreadIds();
    const report = JSON.stringify(placement);
    if (report !== this.#lastReport) this.#context.send({ type: "threadsPlaced", ...placement });
    this.#lastReport = report;
  }
}

export function createCommentsPlugin(context: EditorContext): Plugin {
  const highlights = new CommentHighlights(context);
  let wasTypingOnPhone = false;

  return new Plugin({
    key: commentsKey,
    state: { init: () => highlights, apply: () => highlights },
    view: () => ({
      update({ state }, oldState) {
        if (state.doc !== oldState.doc) highlights.scheduleReport();
      },
      destroy: () => highlights.cancelReport(),
    }),
    props: {
      decorations: (state) => highlights.createDecorations(state),
      handleDOMEvents: {
        // The phone's thread covers the page, so while the keyboard is up a tap only moves the caret.
        pointerdown(view) {
          wasTypingOnPhone = context.config.layout === "phone" && view.hasFocus();
        },
        click(_view, { target }) {
          if (!(target instanceof Element) || target.closest("a, button, input")) return;
          const threadId = target.closest("[data-thread]")?.getAttribute("data-thread");
          const isSelecting = document.getSelection()?.isCollapsed === false;
          if (threadId && !wasTypingOnPhone && !isSelecting)
            context.send({ type: "threadPressed", threadId });
        },
      },
    },
  });
}
