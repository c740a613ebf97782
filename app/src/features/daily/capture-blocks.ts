import type { Block, JsonObject, Run } from "@sheaf/core/blocks";
import { importTypedDates } from "../tasks/use-typed-dates";

export type CaptureKind = "note" | "task";

const CHECKBOX_SHORTHAND = /^(?:[-*+] )?\[ ?\] /;
/** Punctuation after an address belongs to the sentence. */
const WEB_ADDRESS = /(https?:\/\/\S*[^\s.,;:!?"'])/;

function createRuns(text: string): Run[] {
  return text
    .split(WEB_ADDRESS)
    .map((insert, index): Run =>
      index % 2 ? { insert, attributes: { link: { href: insert } } } : { insert },
    )
    .filter(({ insert }) => insert !== "");
}

export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
}

/** The text of a line that becomes a task, or null for one that becomes a paragraph. */
export function getTaskText(line: string, kind: CaptureKind): string | null {
  return kind === "task" || CHECKBOX_SHORTHAND.test(line)
    ? line.replace(CHECKBOX_SHORTHAND, "")
    : null;
}

/** One block for each line. A date at the end of a task becomes its due date. */
export async function createCaptureBlocks(text: string, kind: CaptureKind): Promise<Block[]> {
  const { splitTypedSchedule } = await importTypedDates();
  return splitLines(text).map((line) => {
    const taskText = getTaskText(line, kind);
    if (taskText === null) return { type: "paragraph", props: {}, runs: createRuns(line) };
    const typed = splitTypedSchedule(taskText, new Date());
    const props: JsonObject = typed?.schedule ?? {};
    return { type: "checklist", props, runs: createRuns(typed?.text ?? taskText) };
  });
}
