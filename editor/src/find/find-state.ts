// The current match is the selection, so closing the bar leaves the caret there.
import {
  PluginKey,
  TextSelection,
  type Command,
  type EditorState,
  type Selection,
  type Transaction,
} from "prosemirror-state";
import {
  createMatcher,
  createPattern,
  listMatches,
  replaceAllMatches,
  replaceMatch,
  type Match,
  type Matcher,
} from "./matches";

export interface FindState {
  /** Both are null while the query is empty. */
  pattern: RegExp | null;
  matcher: Matcher | null;
  /** Grows with each request to open the bar, which then takes the focus. */
  openCount: number;
}

/** The state is null while the bar is closed. */
export const findKey = new PluginKey<FindState | null>("find");

export function isMatchSelected({ from, to }: Match, selection: Selection): boolean {
  return from === selection.from && to === selection.to;
}

export function getMatcher(state: EditorState): Matcher | null {
  return findKey.getState(state)?.matcher ?? null;
}

/** Selects the first match from `pos` on or, with a negative `direction`, the last before it. */
function selectMatch(tr: Transaction, matcher: Matcher, pos: number, direction = 1): Transaction {
  const matches = listMatches(tr.doc, matcher);
  const match =
    direction > 0
      ? (matches.find(({ from }) => from >= pos) ?? matches[0])
      : (matches.findLast(({ from }) => from < pos) ?? matches.at(-1));
  return match ? tr.setSelection(TextSelection.create(tr.doc, match.from, match.to)) : tr;
}

export const openFind: Command = (state, dispatch) => {
  const { pattern = null, matcher = null, openCount = 0 } = findKey.getState(state) ?? {};
  dispatch?.(state.tr.setMeta(findKey, { pattern, matcher, openCount: openCount + 1 }));
  return true;
};

export const closeFind: Command = (state, dispatch) => {
  if (!findKey.getState(state)) return false;
  dispatch?.(state.tr.setMeta(findKey, null));
  return true;
};

export function setFindQuery(query: string, isCaseSensitive = false): Command {
  return (state, dispatch) => {
    const pattern = query ? createPattern(query, isCaseSensitive) : null;
    const matcher = pattern && createMatcher(pattern);
    const tr = state.tr.setMeta(findKey, { ...findKey.getState(state), pattern, matcher });
    dispatch?.(matcher ? selectMatch(tr, matcher, state.selection.from) : tr);
    return true;
  };
}

function defineMatchCommand(edit: (tr: Transaction, matcher: Matcher) => Transaction): Command {
  return (state, dispatch) => {
    const matcher = getMatcher(state);
    if (matcher) dispatch?.(edit(state.tr, matcher));
    return matcher !== null;
  };
}

export const findNext = defineMatchCommand((tr, matcher) =>
  selectMatch(tr, matcher, tr.selection.to),
);

export const findPrevious = defineMatchCommand((tr, matcher) =>
  selectMatch(tr, matcher, tr.selection.from, -1),
);

/** Replaces the current match, if there is one, and selects the next. */
export function replaceCurrent(text: string): Command {
  return defineMatchCommand((tr, matcher) => {
    const match = listMatches(tr.doc, matcher).find((each) => isMatchSelected(each, tr.selection));
    if (match) replaceMatch(tr, match, text);
    return selectMatch(tr, matcher, tr.selection.to);
  });
}

export function replaceAll(text: string): Command {
  return defineMatchCommand((tr, matcher) => replaceAllMatches(tr, matcher, text));
}
