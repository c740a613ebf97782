import type { Marks, Run } from "@sheaf/core/blocks";

/** HTML and Markdown drop an empty block, so one is written with this as its only text. */
export const NO_BREAK_SPACE = "\u00a0";

/** In nesting order, outermost first. */
export const MARK_NAMES = [
  "link",
  "highlight",
  "underline",
  "strike",
  "bold",
  "italic",
  "code",
] as const satisfies (keyof Marks)[];

function createHardBreak(): Run {
  return { insert: { inline: "hard_break", attrs: {} } };
}

export function isHardBreak(run: Run | undefined): boolean {
  return typeof run?.insert === "object" && run.insert.inline === "hard_break";
}

export function createRun(insert: Run["insert"], marks: Marks): Run {
  return MARK_NAMES.some((name) => marks[name]) ? { insert, attributes: { ...marks } } : { insert };
}

function getMarkValue(marks: Marks | undefined, name: keyof Marks): string | true | undefined {
  if (name === "link") return marks?.link?.href;
  if (name === "highlight") return marks?.highlight?.color;
  return marks?.[name];
}

/** Extends the last run if its marks are equal. Each "\n" becomes a hard break. */
export function appendText(runs: Run[], text: string, marks: Marks = {}): void {
  text.split("\n").forEach((line, index) => {
    if (index > 0) runs.push(createHardBreak());
    if (line === "") return;
    const last = runs.at(-1);
    const hasEqualMarks = MARK_NAMES.every(
      (name) => getMarkValue(last?.attributes, name) === getMarkValue(marks, name),
    );
    if (typeof last?.insert === "string" && hasEqualMarks) last.insert += line;
    else runs.push(createRun(line, marks));
  });
}

/** Splits `runs` wherever the value of the mark `name` changes. */
export function groupRunsByMark(runs: readonly Run[], name: keyof Marks): [Run, ...Run[]][] {
  const groups: [Run, ...Run[]][] = [];
  for (const run of runs) {
    const group = groups.at(-1);
    const value = getMarkValue(run.attributes, name);
    if (group && getMarkValue(group[0].attributes, name) === value) group.push(run);
    else groups.push([run]);
  }
  return groups;
}
