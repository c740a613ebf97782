// The current match in the body is the selection, so closing the bar leaves the caret there.
import {
  NodeSelection,
  PluginKey,
  Selection,
  TextSelection,
  type Command,
  type EditorState,
} from "prosemirror-state";
import type { Binding } from "../binding/binding";
import {
  createMatcher,
  getMatchPosition,
  isSameMatch,
  listMatches,
  type Match,
  type Matcher,
} from "./matches";

export interface FindState {
  /** Null while the query is empty. */
  matcher: Matcher | null;
  /** The current match if it is in the title or a whiteboard, where the selection can't go. */
  externalMatch: Match | null;
  /** Grows with each request to open the bar, which then takes the focus. */
  openCount: number;
}

export type FindCommand = (binding: Binding) => void;

/** The state is null while the bar is closed. */
export const findKey = new PluginKey<FindState | null>("find");

export function getCurrentMatch(state: EditorState): Match {
  const { from, to } = state.selection;
  return findKey.getState(state)?.externalMatch ?? { source: "body", from, to };
}

/** `currentIndex` is -1 if the selection is not a match. */
export function searchPage({ model, state }: Binding): { matches: Match[]; currentIndex: number } {
  const matcher = findKey.getState(state)?.matcher;
  const matches = matcher ? listMatches(model, matcher, state.doc) : [];
  const currentMatch = getCurrentMatch(state);
  return { matches, currentIndex: matches.findIndex((match) => isSameMatch(match, currentMatch)) };
}

function createMatchSelection({ doc, selection }: EditorState, match: Match): Selection {
  switch (match.source) {
    case "body":
      return TextSelection.create(doc, match.from, match.to);
    case "whiteboard":
      return NodeSelection.create(doc, match.blockPos);
    case "title":
      return Selection.near(selection.$from);
  }
}

export function selectMatch({ state, dispatch }: Binding, match: Match | undefined): void {
  const externalMatch = match && match.source !== "body" ? match : null;
  const tr = state.tr.setMeta(findKey, { ...findKey.getState(state), externalMatch });
  dispatch(match ? tr.setSelection(createMatchSelection(state, match)) : tr);
}

function findMatchFrom(matches: Match[], pos: number): Match | undefined {
  return matches.find((match) => getMatchPosition(match) >= pos) ?? matches[0];
}

export const openFind: Command = (state, dispatch) => {
  const { matcher = null, externalMatch = null, openCount = 0 } = findKey.getState(state) ?? {};
  dispatch?.(state.tr.setMeta(findKey, { matcher, externalMatch, openCount: openCount + 1 }));
  return true;
};

export const closeFind: Command = (state, dispatch) => {
  if (!findKey.getState(state)) return false;
  dispatch?.(state.tr.setMeta(findKey, null));
  return true;
};

export function setFindQuery(query: string, isCaseSensitive = false): FindCommand {
  return (binding) => {
    const { state } = binding;
    const matcher = query ? createMatcher(query, isCaseSensitive) : null;
    binding.dispatch(state.tr.setMeta(findKey, { ...findKey.getState(state), matcher }));
    selectMatch(binding, findMatchFrom(searchPage(binding).matches, state.selection.from));
  };
}

export const findNext: FindCommand = (binding) => {
  const { matches, currentIndex } = searchPage(binding);
  const nextMatch =
    currentIndex < 0
      ? findMatchFrom(matches, binding.state.selection.to)
      : matches[(currentIndex + 1) % matches.length];
  selectMatch(binding, nextMatch);
};

export const findPrevious: FindCommand = (binding) => {
  const { matches, currentIndex } = searchPage(binding);
  const { from } = binding.state.selection;
  const previousIndex =
    currentIndex < 0
      ? matches.findLastIndex((match) => getMatchPosition(match) < from)
      : currentIndex - 1;
  selectMatch(binding, matches.at(previousIndex));
};
