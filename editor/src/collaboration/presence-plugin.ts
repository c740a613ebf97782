import type { ColoredPresence } from "@sheaf/core/protocol";
import { getPresenceColor } from "@sheaf/core/tokens";
import { Plugin, PluginKey } from "prosemirror-state";
import { Decoration, DecorationSet } from "prosemirror-view";
import type { EditorContext } from "../context";
import { findBlockAt, getBlockId } from "../document/block-queries";
import { CaretLayer, type Caret } from "./caret-layer";
import { decodeRange, encodeRange } from "./ranges";

export const REPORT_INTERVAL_MS = 80;

export const presenceKey = new PluginKey<RemoteSelections>("presence");

interface RemoteSelection extends Caret {
  /** The end without the caret. */
  anchorPos: number;
}

class RemoteSelections {
  people: ColoredPresence[] = [];
  readonly #context: EditorContext;
  /** A caret can arrive before the text that it follows. Until then it stays where it was. */
  #resolvedByConnection = new Map<string, string>();

  constructor(context: EditorContext) {
    this.#context = context;
  }

  list(): RemoteSelection[] {
    const { binding, config } = this.#context;
    const previous = this.#resolvedByConnection;
    this.#resolvedByConnection = new Map();
    return this.people.flatMap(({ connectionId, colorIndex, name, selection }) => {
      if (selection === null) return [];
      for (const encoded of [selection, previous.get(connectionId) ?? selection]) {
        const { from, to } = decodeRange(binding.model, binding.state.doc, encoded);
        if (from === null || to === null) continue;
        this.#resolvedByConnection.set(connectionId, encoded);
        return {
          anchorPos: from,
          pos: to,
          name,
          color: getPresenceColor(colorIndex, config.theme),
        };
      }
      return [];
    });
  }
}

function reportCursor(context: EditorContext): void {
  const { model, state } = context.binding;
  const { anchor, head, $from } = state.selection;
  const block = findBlockAt($from);
  const selection = encodeRange(model, state.doc, { from: anchor, to: head });
  context.send({
    type: "cursorMoved",
    cursor: { cursorBlockId: block && getBlockId(block.node), selection },
  });
}

/** Shows other people's carets and selections, and reports this one's to the host. */
export function createPresencePlugin(context: EditorContext): Plugin {
  const selections = new RemoteSelections(context);
  let reportTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleReport(): void {
    reportTimer ??= setTimeout(() => {
      reportTimer = undefined;
      reportCursor(context);
    }, REPORT_INTERVAL_MS);
  }

  return new Plugin({
    key: presenceKey,
    state: { init: () => selections, apply: () => selections },
    view(view) {
      const layer = new CaretLayer(view, context.frame, () => selections.list());
      return {
        update({ state }, oldState) {
          layer.scheduleDraw();
          const isOwnMove = view.hasFocus() || !state.selection.empty || !oldState.selection.empty;
          if (isOwnMove && !state.selection.eq(oldState.selection)) scheduleReport();
        },
        destroy() {
          clearTimeout(reportTimer);
          layer.destroy();
        },
      };
    },
    props: {
      handleDOMEvents: { focus: scheduleReport },
      decorations({ doc }) {
        const decorations = selections
          .list()
          .filter(({ anchorPos, pos }) => anchorPos !== pos)
          .map(({ anchorPos, pos, color }) =>
            Decoration.inline(Math.min(anchorPos, pos), Math.max(anchorPos, pos), {
              class: "presence-selection",
              style: `--presence-color: ${color}`,
            }),
          );
        return DecorationSet.create(doc, decorations);
      },
    },
  });
}
