// Turns the part of a document that the assistant works on into the text that it is sent.
import { getRunsText, readIndent, readProps, type JsonObject, type Run } from "../blocks";
import { maskRuns } from "./placeholders";
import type { AiAction } from "./protocol";

/** A block, or the selected part of one. */
export interface Passage {
  blockId: string;
  type: string;
  props: JsonObject;
  /** Where `runs` start in the block's text. */
  offset: number;
  runs: Run[];
  isWholeBlock: boolean;
}

const PROSE_TYPES = [
  "paragraph",
  "heading",
  "bullet",
  "numbered",
  "checklist",
  "toggle",
  "quote",
  "callout",
];

/** The passages that the assistant may change. Code, tables, images and the like always stay. */
export function listProse(passages: readonly Passage[]): Passage[] {
  return passages.filter(
    ({ type, runs }) => PROSE_TYPES.includes(type) && getRunsText(runs).trim(),
  );
}

export function usesNumberedLines(action: AiAction): boolean {
  return action === "rewrite" || action === "grammar" || action === "custom";
}

/** The numbers let each line of the answer be written back into its own block. */
function formatNumberedLines(passages: readonly Passage[]): string[] {
  return listProse(passages).map(
    ({ runs }, index) => `[${index + 1}] ${maskRuns(runs).text.trim()}`,
  );
}

function getMarker({ type, props }: Passage): string {
  if (type === "heading") return `${"#".repeat(readProps(type, props).level)} `;
  if (type === "checklist") return readProps(type, props).checked ? "- [x] " : "- [ ] ";
  return type === "bullet" || type === "numbered" ? "- " : "";
}

function formatOutline(passages: readonly Passage[]): string[] {
  return passages
    .filter(({ runs }) => getRunsText(runs).trim())
    .map((each) => "  ".repeat(readIndent(each)) + getMarker(each) + getRunsText(each.runs));
}

export function formatPassages(passages: readonly Passage[], action: AiAction): string {
  return (usesNumberedLines(action) ? formatNumberedLines : formatOutline)(passages).join("\n");
}
