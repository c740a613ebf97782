// Compares two texts by word.
import { diffArrays } from "diff";
import { getRunLength, type Run } from "../blocks";
import { stringifyCanonically } from "../encoding";
import { measureCommonEnds } from "../sequences";

export interface TextChange {
  kind: "kept" | "removed" | "added";
  /** From the old text if removed, otherwise from the new one. */
  runs: Run[];
}

interface Word {
  key: string;
  from: number;
  to: number;
}

/** Bounds the quadratic diff. A text with more changed words is replaced as a whole. */
const MAX_EDIT_LENGTH = 1000;
const ATOM_CHARACTER = "\ufffc";
/** Kana and Han, written without spaces, count singly. Spaces never outweigh a word's match. */
const WORD_OR_SYMBOL = /(?:(?![\u3040-\u9fff])[\p{L}\p{N}\p{M}])+|\S/gu;

export function sliceRuns(runs: readonly Run[], from: number, to: number): Run[] {
  const slice: Run[] = [];
  let offset = 0;
  for (const run of runs) {
    const start = Math.max(from - offset, 0);
    const end = Math.min(to - offset, getRunLength(run));
    offset += getRunLength(run);
    if (start >= end) continue;
    slice.push(
      typeof run.insert === "string" ? { ...run, insert: run.insert.slice(start, end) } : run,
    );
  }
  return slice;
}

function splitWords(runs: readonly Run[]): { text: string; words: Word[] } {
  const text = runs
    .map(({ insert }) => (typeof insert === "string" ? insert : ATOM_CHARACTER))
    .join("");
  const words = [...text.matchAll(WORD_OR_SYMBOL)].map(({ 0: word, index: from }) => {
    const to = from + word.length;
    const isAtom = word === ATOM_CHARACTER;
    return {
      key: isAtom ? stringifyCanonically(sliceRuns(runs, from, to)[0]?.insert) : word,
      from,
      to,
    };
  });
  return { text, words };
}

/** Pairs the words that both lists have, in order. */
function matchWords(oldWords: Word[], newWords: Word[]): [Word, Word][] {
  const comparator = (left: Word, right: Word) => left.key === right.key;
  const { prefix, suffix } = measureCommonEnds(oldWords, newWords, comparator);
  const getMiddle = (words: Word[]) => words.slice(prefix, words.length - suffix);
  const options = { comparator, maxEditLength: MAX_EDIT_LENGTH };

  const pairs: [Word, Word][] = [];
  const addPairs = (oldStart: number, newStart: number, count: number) => {
    for (let index = 0; index < count; index++) {
      pairs.push([oldWords[oldStart + index]!, newWords[newStart + index]!]);
    }
  };
  addPairs(0, 0, prefix);
  let oldIndex = prefix;
  let newIndex = prefix;
  for (const change of diffArrays(getMiddle(oldWords), getMiddle(newWords), options) ?? []) {
    if (!change.added && !change.removed) addPairs(oldIndex, newIndex, change.count);
    if (!change.added) oldIndex += change.count;
    if (!change.removed) newIndex += change.count;
  }
  addPairs(oldWords.length - suffix, newWords.length - suffix, suffix);
  return pairs;
}

/** The steps that turn `oldRuns` into `newRuns`. Marks are ignored. */
export function diffWords(oldRuns: readonly Run[], newRuns: readonly Run[]): TextChange[] {
  const before = splitWords(oldRuns);
  const after = splitWords(newRuns);
  const getEnd = ({ length }: string): Word => ({ key: "", from: length, to: length });
  const pairs = matchWords(before.words, after.words);
  pairs.push([getEnd(before.text), getEnd(after.text)]);

  const changes: TextChange[] = [];
  let oldOffset = 0;
  let newOffset = 0;
  let keptFrom = 0;
  for (const [oldWord, newWord] of pairs) {
    const oldGap = before.text.slice(oldOffset, oldWord.from);
    const newGap = after.text.slice(newOffset, newWord.from);
    const { prefix, suffix } = measureCommonEnds(
      [...oldGap],
      [...newGap],
      (left, right) => left === right && /\s/.test(left),
    );
    if (prefix + suffix < Math.max(oldGap.length, newGap.length)) {
      changes.push(
        { kind: "kept", runs: sliceRuns(newRuns, keptFrom, newOffset + prefix) },
        { kind: "removed", runs: sliceRuns(oldRuns, oldOffset + prefix, oldWord.from - suffix) },
        { kind: "added", runs: sliceRuns(newRuns, newOffset + prefix, newWord.from - suffix) },
      );
      keptFrom = newWord.from - suffix;
    }
    oldOffset = oldWord.to;
    newOffset = newWord.to;
  }
  changes.push({ kind: "kept", runs: sliceRuns(newRuns, keptFrom, newOffset) });
  return changes.filter(({ runs }) => runs.length > 0);
}
