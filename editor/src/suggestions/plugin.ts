import { Plugin, type EditorState } from "prosemirror-state";
import { Decoration, DecorationSet } from "prosemirror-view";
import type { EditorContext } from "../context";
import {
  applySuggestionTransaction,
  closeSuggestions,
  FILTER_HINT,
  suggestionKey,
  type SuggestionMatch,
} from "./match";
import { SUGGESTION_SOURCES } from "./sources";
import { SuggestionMenu } from "./suggestion-menu";

const PLACEHOLDER_ATTRIBUTES = { class: "suggestion-placeholder", "data-text": FILTER_HINT };

function decorateTrigger(state: EditorState): DecorationSet | null {
  const match = suggestionKey.getState(state);
  const { $from } = state.selection;
  if (!match?.prefix || match.query || $from.nodeAfter) return null;
  const decoration = Decoration.inline(match.from, $from.pos, PLACEHOLDER_ATTRIBUTES);
  return DecorationSet.create(state.doc, [decoration]);
}

/** Opens a filtered menu when the trigger of one of SUGGESTION_SOURCES is typed. */
export function createSuggestionPlugin(context: EditorContext): Plugin {
  const menu = new SuggestionMenu(context, SUGGESTION_SOURCES);
  const triggers = SUGGESTION_SOURCES.map(({ trigger }) => trigger);
  return new Plugin<SuggestionMatch | null>({
    key: suggestionKey,
    state: {
      init: () => null,
      apply: (tr, match) => applySuggestionTransaction(tr, match, triggers),
    },
    view: () => ({
      update: ({ state }) => menu.setMatch(suggestionKey.getState(state) ?? null),
      destroy: () => menu.setMatch(null),
    }),
    props: {
      decorations: decorateTrigger,
      handleKeyDown: (_view, event) => menu.handleKeyDown(event),
      handleDOMEvents: {
        blur({ state, dispatch }) {
          if (suggestionKey.getState(state)) dispatch(closeSuggestions(state.tr));
        },
      },
    },
  });
}
