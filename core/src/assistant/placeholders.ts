// Links, inline code, mentions and line breaks reach the model as placeholders, "{{1:words}}",
// and come back unchanged whatever it makes of them.
import { getRunsText, type Run } from "../blocks";

const PLACEHOLDER_PATTERN = /\{\{(\d+)(?::[^{}]*)?\}\}/;

interface MaskedRuns {
  /** With a placeholder for each protected run. */
  text: string;
  /** With an atom for each protected run, so that a diff treats it as one word. */
  runs: Run[];
  protectedRuns: Run[];
}

function isProtected({ insert, attributes }: Run): boolean {
  if (typeof insert !== "string" || PLACEHOLDER_PATTERN.test(insert)) return true;
  return Boolean(attributes?.link ?? attributes?.code);
}

function createAtom(index: number): Run {
  return { insert: { inline: "placeholder", attrs: { index } } };
}

export function maskRuns(runs: readonly Run[]): MaskedRuns {
  const masked: MaskedRuns = { text: "", runs: [], protectedRuns: [] };
  for (const run of runs) {
    const text = getRunsText([run]);
    if (isProtected(run)) {
      const number = masked.protectedRuns.push(run);
      masked.runs.push(createAtom(number - 1));
      masked.text += `{{${number}:${text.replace(/[{}\n]/g, "")}}}`;
    } else {
      masked.runs.push(run);
      masked.text += text;
    }
  }
  return masked;
}

/**
 * Reads the model's version of `original.text` as masked runs, with the original's outer spaces.
 * If `isComplete`, the placeholders that it dropped are added at the end.
 */
export function parseMaskedText(text: string, original: MaskedRuns, isComplete: boolean): Run[] {
  const missingIndexes = new Set(original.protectedRuns.keys());
  const runs = text
    .trim()
    .split(PLACEHOLDER_PATTERN)
    .map((part, partIndex): Run => {
      if (partIndex % 2 === 0) return { insert: part };
      const index = Number(part) - 1;
      if (missingIndexes.delete(index)) return createAtom(index);
      return { insert: getRunsText(original.protectedRuns.slice(index, index + 1)).trim() };
    });
  if (isComplete) {
    for (const index of missingIndexes) runs.push({ insert: " " }, createAtom(index));
  }
  const leadingSpace = original.text.slice(0, -original.text.trimStart().length);
  const trailingSpace = original.text.slice(original.text.trimEnd().length);
  return [{ insert: leadingSpace }, ...runs, { insert: trailingSpace }].filter(
    ({ insert }) => insert !== "",
  );
}

export function unmaskRuns(runs: readonly Run[], { protectedRuns }: MaskedRuns): Run[] {
  return runs.flatMap((run) =>
    typeof run.insert === "string" ? run : (protectedRuns[Number(run.insert.attrs.index)] ?? []),
  );
}
