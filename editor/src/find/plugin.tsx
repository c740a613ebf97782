import { keydownHandler } from "prosemirror-keymap";
import { Plugin, type EditorState, type PluginView } from "prosemirror-state";
import { Decoration, DecorationSet, type EditorView } from "prosemirror-view";
import type { ReactNode } from "react";
import type { EditorContext } from "../context";
import { getRenderedChunks } from "../plugins/windowing";
import { flushDomSelection } from "../session/dom-selection";
import { FindBar } from "./find-bar";
import {
  closeFind,
  findKey,
  getMatcher,
  isMatchSelected,
  openFind,
  type FindState,
} from "./find-state";
import { listChunkMatches, listMatches, listTextMatches, type Match } from "./matches";

function decorateMatches(state: EditorState): DecorationSet | null {
  const matcher = getMatcher(state);
  if (!matcher) return null;
  const decorations = getRenderedChunks(state)
    .flatMap(({ node, pos }) => listChunkMatches(matcher, node, pos))
    .map((match) => {
      const className = isMatchSelected(match, state.selection) ? "find-current" : "find-match";
      return Decoration.inline(match.from, match.to, { class: className });
    });
  return DecorationSet.create(state.doc, decorations);
}

function listTitleMatches(bodyState: EditorState, { doc }: EditorState): Match[] {
  const pattern = findKey.getState(bodyState)?.pattern;
  return pattern ? listTextMatches(doc.textContent, pattern) : [];
}

function decorateTitle(bodyState: EditorState, titleState: EditorState): DecorationSet {
  const decorations = listTitleMatches(bodyState, titleState).map(({ from, to }) =>
    Decoration.inline(from, to, { class: "find-match" }),
  );
  return DecorationSet.create(titleState.doc, decorations);
}

function renderBar(state: EditorState, titleState: EditorState): ReactNode {
  const findState = findKey.getState(state);
  if (!findState) return null;
  const matches = findState.matcher ? listMatches(state.doc, findState.matcher) : [];
  return (
    <FindBar
      openCount={findState.openCount}
      matchCount={matches.length}
      hasTitleMatch={listTitleMatches(state, titleState).length > 0}
      matchIndex={matches.findIndex((match) => isMatchSelected(match, state.selection))}
    />
  );
}

function createPluginView(
  { frame, overlays, titleView }: EditorContext,
  view: EditorView,
): PluginView {
  const handleShortcut = keydownHandler({
    "Mod-f"() {
      flushDomSelection();
      return openFind(view.state, view.dispatch);
    },
  });
  // On the page instead of the body, so that it also works in the title and in the bar.
  function handleKeyDown(event: KeyboardEvent): void {
    if (handleShortcut(view, event)) event.preventDefault();
  }
  frame.page.addEventListener("keydown", handleKeyDown);
  return {
    update({ state }, previousState) {
      overlays.setOverlay("find", renderBar(state, titleView.state));
      if (getMatcher(state) === getMatcher(previousState)) return;
      titleView.setProps({ decorations: (titleState) => decorateTitle(view.state, titleState) });
    },
    destroy: () => frame.page.removeEventListener("keydown", handleKeyDown),
  };
}

/** The browser's own find would miss the blocks that are not rendered. */
export function createFindPlugin(context: EditorContext): Plugin {
  return new Plugin<FindState | null>({
    key: findKey,
    state: {
      init: () => null,
      apply(tr, findState) {
        const requestedState: FindState | null | undefined = tr.getMeta(findKey);
        return requestedState === undefined ? findState : requestedState;
      },
    },
    view: (view) => createPluginView(context, view),
    props: { decorations: decorateMatches, handleKeyDown: keydownHandler({ Escape: closeFind }) },
  });
}
