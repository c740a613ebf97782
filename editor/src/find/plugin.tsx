import type { DocumentModel } from "@sheaf/core/model";
import { keydownHandler } from "prosemirror-keymap";
import { NodeSelection, Plugin, type EditorState, type PluginView } from "prosemirror-state";
import { Decoration, DecorationSet, type EditorView } from "prosemirror-view";
import type { ReactNode } from "react";
import { isFromModel, type Binding } from "../binding/binding";
import type { EditorContext } from "../context";
import { getRenderedChunks } from "../plugins/windowing";
import { flushDomSelection } from "../session/dom-selection";
import { FindBar } from "./find-bar";
import {
  closeFind,
  findKey,
  getCurrentMatch,
  openFind,
  searchPage,
  type FindState,
} from "./find-state";
import { isSameMatch, listChunkMatches, listTextRanges, type Match } from "./matches";

function decorateText(match: Match, currentMatch: Match): Decoration {
  const className = isSameMatch(match, currentMatch) ? "find-current" : "find-match";
  return Decoration.inline(match.from, match.to, { class: className });
}

function decorateBody(model: DocumentModel, state: EditorState): DecorationSet | null {
  const matcher = findKey.getState(state)?.matcher;
  if (!matcher) return null;
  const currentMatch = getCurrentMatch(state);
  const decorations = getRenderedChunks(state)
    .flatMap(({ node, pos }) => listChunkMatches(model, matcher, node, pos))
    .filter(({ source }) => source === "body")
    .map((match) => decorateText(match, currentMatch));
  if (currentMatch.source === "whiteboard" && state.selection instanceof NodeSelection) {
    const { from, to } = state.selection;
    decorations.push(Decoration.node(from, to, { class: "find-current-block" }));
  }
  return DecorationSet.create(state.doc, decorations);
}

function decorateTitle(bodyState: EditorState, { doc }: EditorState): DecorationSet | null {
  const matcher = findKey.getState(bodyState)?.matcher;
  if (!matcher) return null;
  const decorations = listTextRanges(doc.textContent, matcher.pattern).map((range) =>
    decorateText({ ...range, source: "title" }, getCurrentMatch(bodyState)),
  );
  return DecorationSet.create(doc, decorations);
}

function renderBar(binding: Binding): ReactNode {
  const findState = findKey.getState(binding.state);
  if (!findState) return null;
  const { matches, currentIndex } = searchPage(binding);
  return (
    <FindBar
      openCount={findState.openCount}
      matchCount={matches.length}
      matchIndex={currentIndex}
    />
  );
}

function createPluginView(
  { binding, frame, overlays, titleView }: EditorContext,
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
      overlays.setOverlay("find", renderBar(binding));
      if (findKey.getState(state) === findKey.getState(previousState)) return;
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
        if (requestedState !== undefined) return requestedState;
        const leavesMatch = findState?.externalMatch && tr.selectionSet && !isFromModel(tr);
        return leavesMatch ? { ...findState, externalMatch: null } : findState;
      },
    },
    view: (view) => createPluginView(context, view),
    props: {
      decorations: (state) => decorateBody(context.binding.model, state),
      handleKeyDown: keydownHandler({ Escape: closeFind }),
    },
  });
}
