import { LIMITS } from "@sheaf/core/limits";
import { readTitle, setTitle, type DocumentModel } from "@sheaf/core/model";
import { getElementText } from "@sheaf/core/whiteboard";
import { Selection, type Transaction } from "prosemirror-state";
import { Transform } from "prosemirror-transform";
import type { Binding } from "../binding/binding";
import { findKey, findNext, searchPage, selectMatch, type FindCommand } from "./find-state";
import type { Match, Matcher, TextRange } from "./matches";

function spliceText(source: string, { from, to }: TextRange, text: string): string {
  return source.slice(0, from) + text + source.slice(to);
}

/** Replaces a match in the title or a whiteboard, unless the title would exceed its limit. */
function replaceExternalMatch(model: DocumentModel, match: Match, text: string): void {
  if (match.source === "title") {
    const title = spliceText(readTitle(model), match, text);
    if ([...title].length <= LIMITS.titleLength) setTitle(model, title);
  } else if (match.source === "whiteboard") {
    const board = model.getWhiteboard(match.boardId);
    const { element } = board.findEntry(match.elementId)!;
    board.setText(element.id, spliceText(getElementText(element), match, text));
  }
}

/** The new text takes the marks of the range's first character. */
function replaceRange<Edit extends Transform>(
  edit: Edit,
  { from, to }: TextRange,
  text: string,
): Edit {
  const { type, marks } = edit.doc.nodeAt(from)!;
  return edit.replaceWith(from, to, text ? type.schema.text(text, marks) : []);
}

/** One step per chunk: a step per match would take quadratic time to map. */
function replaceBodyMatches(tr: Transaction, matcher: Matcher, text: string): Transaction {
  const { from: oldCaretPos } = tr.selection;
  let caretPos = oldCaretPos;
  let chunkEnd = tr.doc.content.size;
  for (const chunk of tr.doc.children.toReversed()) {
    const contentStart = chunkEnd - chunk.nodeSize + 1;
    const edit = new Transform(chunk);
    for (const range of matcher.listRanges(chunk).toReversed()) {
      replaceRange(edit, range, text);
      if (contentStart + range.to <= oldCaretPos) caretPos += text.length - (range.to - range.from);
    }
    if (edit.docChanged) tr.replaceWith(contentStart, chunkEnd - 1, edit.doc.content);
    chunkEnd -= chunk.nodeSize;
  }
  return tr.setSelection(Selection.near(tr.doc.resolve(Math.min(caretPos, tr.doc.content.size))));
}

/** Runs `write` as one update and one undo step. */
function recordStep({ history, model }: Binding, write: () => void): void {
  history.closeStep();
  model.transact(write);
  history.closeStep();
}

/** Replaces the current match, if there is one, and selects the next. */
export function replaceCurrent(text: string): FindCommand {
  return (binding) => {
    const { matches, currentIndex } = searchPage(binding);
    const match = matches[currentIndex];
    if (!match) return findNext(binding);
    if (match.source === "body") binding.dispatch(replaceRange(binding.state.tr, match, text));
    else recordStep(binding, () => replaceExternalMatch(binding.model, match, text));

    // Counted from the end, because `text` may add matches of its own.
    const followingCount = matches.length - currentIndex - 1;
    const newMatches = searchPage(binding).matches;
    selectMatch(binding, newMatches[newMatches.length - followingCount] ?? newMatches[0]);
  };
}

export function replaceAll(text: string): FindCommand {
  return (binding) => {
    const { state, model } = binding;
    const matcher = findKey.getState(state)?.matcher;
    if (!matcher) return;
    const { matches } = searchPage(binding);
    recordStep(binding, () => {
      for (const match of matches.toReversed()) replaceExternalMatch(model, match, text);
      binding.dispatch(replaceBodyMatches(state.tr, matcher, text));
    });
  };
}
