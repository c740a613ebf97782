// Finds the characters that two versions of a textblock have in common.
import { diffArrays } from "diff";
import type { Node } from "prosemirror-model";
import { ATOM_CHARACTER, getInlineText, isInsideCodePoint } from "../document/inline-text";
import { measureCommonEnds } from "@sheaf/core/sequences";

/** `length` code units that are the same characters before and after an edit. */
export interface TextMatch {
  oldOffset: number;
  newOffset: number;
  length: number;
}

/** Bounds the quadratic diff. A text with more changed words is replaced as a whole. */
const MAX_EDIT_LENGTH = 1000;
const WORD_OR_CHARACTER = /[\p{L}\p{N}\p{M}]+|./gsu;

/** Shrinks `matches` to whole code points, and excludes atoms whose type or attributes changed. */
export function refineMatches(oldNode: Node, newNode: Node, matches: TextMatch[]): TextMatch[] {
  const oldText = getInlineText(oldNode);
  const newText = getInlineText(newNode);
  const refined: TextMatch[] = [];
  for (const { oldOffset, newOffset, length } of matches) {
    const isDivided = (index: number) =>
      isInsideCodePoint(oldText, oldOffset + index) ||
      isInsideCodePoint(newText, newOffset + index);
    const addRange = (from: number, to: number) => {
      if (to <= from) return;
      refined.push({ oldOffset: oldOffset + from, newOffset: newOffset + from, length: to - from });
    };
    let from = isDivided(0) ? 1 : 0;
    const matchedText = oldText.slice(oldOffset, oldOffset + length);
    for (const { index } of matchedText.matchAll(new RegExp(ATOM_CHARACTER, "g"))) {
      const oldAtom = oldNode.nodeAt(oldOffset + index)!;
      const newAtom = newNode.nodeAt(newOffset + index)!;
      if (oldAtom.hasMarkup(newAtom.type, newAtom.attrs, oldAtom.marks)) continue;
      addRange(from, index);
      from = index + 1;
    }
    addRange(from, isDivided(length) ? length - 1 : length);
  }
  return refined;
}

/** Trims the common ends by code point, then diffs the middle by word. */
export function diffTextblocks(oldNode: Node, newNode: Node): TextMatch[] {
  const oldText = getInlineText(oldNode);
  const newText = getInlineText(newNode);
  const oldCodePoints = [...oldText];
  const ends = measureCommonEnds(oldCodePoints, [...newText]);
  const prefix = oldCodePoints.slice(0, ends.prefix).join("").length;
  const suffix = oldCodePoints.slice(oldCodePoints.length - ends.suffix).join("").length;
  const [oldWords, newWords] = [oldText, newText].map((text) =>
    text.slice(prefix, text.length - suffix).match(WORD_OR_CHARACTER),
  );
  const changes =
    oldWords && newWords && diffArrays(oldWords, newWords, { maxEditLength: MAX_EDIT_LENGTH });

  const matches: TextMatch[] = [{ oldOffset: 0, newOffset: 0, length: prefix }];
  let oldOffset = prefix;
  let newOffset = prefix;
  for (const change of changes ?? []) {
    const { length } = change.value.join("");
    if (!change.added && !change.removed) matches.push({ oldOffset, newOffset, length });
    if (!change.added) oldOffset += length;
    if (!change.removed) newOffset += length;
  }
  matches.push({
    oldOffset: oldText.length - suffix,
    newOffset: newText.length - suffix,
    length: suffix,
  });
  return refineMatches(oldNode, newNode, matches);
}
