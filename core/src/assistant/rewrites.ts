// Reads an answer of numbered lines as word changes to the passages that were sent.
import { getRunLength, type Marks, type Run } from "../blocks";
import { diffWords, sliceRuns, type TextChange } from "../model/word-diff";
import { listProse, type Passage } from "./passages";
import { maskRuns, parseMaskedText, unmaskRuns } from "./placeholders";
import type { AiAction } from "./protocol";

const NUMBERED_LINE = /^\[(\d+)\](.*)$/s;

export interface Rewrite {
  passage: Passage;
  changes: TextChange[];
}

function listLines(answer: string): string[] {
  return answer
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter((line) => line !== "" && !line.startsWith("```"));
}

/** By zero-based index. A line without a number continues the one before it. */
function readNumberedLines(lines: string[]): Map<number, string> {
  const texts = new Map<number, string>();
  let index: number | null = null;
  for (const line of lines) {
    const [, number, text = line] = NUMBERED_LINE.exec(line) ?? [];
    if (number) index = Number(number) - 1;
    if (index !== null) texts.set(index, `${texts.get(index) ?? ""} ${text.trim()}`);
  }
  return texts;
}

/** Kept words keep their marks, and new words take those of the words that they replace. */
function diffPassage(oldRuns: Run[], text: string, isComplete: boolean): TextChange[] {
  const masked = maskRuns(oldRuns);
  const changes: TextChange[] = [];
  let offset = 0;
  let marks: Marks | undefined;
  for (const change of diffWords(masked.runs, parseMaskedText(text, masked, isComplete))) {
    let runs: Run[];
    if (change.kind === "added") {
      runs = change.runs.map((run) => (marks ? { ...run, attributes: marks } : run));
    } else {
      const end = change.runs.reduce((sum, run) => sum + getRunLength(run), offset);
      runs = sliceRuns(masked.runs, offset, end);
      marks = runs.at(-1)?.attributes;
      offset = end;
    }
    changes.push({ kind: change.kind, runs: unmaskRuns(runs, masked) });
  }
  return changes;
}

/** The passages that the answer changes, or null if its lines can't be matched to them. */
export function parseRewrites(
  passages: readonly Passage[],
  action: AiAction,
  { text, isComplete }: { text: string; isComplete: boolean },
): Rewrite[] | null {
  const prose = listProse(passages);
  const lines = listLines(text);
  let texts = readNumberedLines(lines);
  if (texts.size === 0) {
    // Small models leave the numbers out.
    if (action === "custom" || lines.length !== prose.length) return null;
    texts = new Map(lines.entries());
  }
  return prose.flatMap((passage, index) => {
    const newText = texts.get(index)?.trim();
    const changes = newText ? diffPassage(passage.runs, newText, isComplete) : [];
    return changes.some(({ kind }) => kind !== "kept") ? { passage, changes } : [];
  });
}
