import { AI_LIMITS, AI_MESSAGES, type GenerateRequest } from "./protocol";

/** A section ends at a separator only if that is within this many characters of the cap. */
const SEPARATOR_SEARCH_LENGTH = 3_000;
const SEPARATORS = ["\n#", "\n", ". ", " "];

function findSectionLength(candidate: string): number {
  for (const separator of SEPARATORS) {
    const index = candidate.lastIndexOf(separator);
    if (index >= candidate.length - SEPARATOR_SEARCH_LENGTH) return index + 1;
  }
  const endsInsideSurrogatePair = /[\ud800-\udbff]$/.test(candidate);
  return endsInsideSurrogatePair ? candidate.length - 1 : candidate.length;
}

/** Splits at headings, lines, sentences or words. The sections concatenate to `text`. */
export function splitIntoSections(text: string): string[] {
  const sections: string[] = [];
  let start = 0;
  while (text.length - start > AI_LIMITS.inputLength) {
    const end = start + findSectionLength(text.slice(start, start + AI_LIMITS.inputLength));
    sections.push(text.slice(start, end));
    start = end;
  }
  return [...sections, text.slice(start)];
}

/** Why the assistant cannot work on the request's text, or null if it can. */
export function findTextProblem({
  action,
  text,
}: GenerateRequest): { code: "invalid" | "too_large"; message: string } | null {
  if (action !== "custom" && !text.trim()) return { code: "invalid", message: AI_MESSAGES.noText };
  if (text.length <= AI_LIMITS.inputLength) return null;
  if (action !== "summarise") return { code: "too_large", message: AI_MESSAGES.textTooLong };
  if (splitIntoSections(text).length <= AI_LIMITS.sectionCount) return null;
  return { code: "too_large", message: AI_MESSAGES.summaryTooLong };
}
