import type { DocumentContent } from "../blocks";
import { formatDate, shiftDate, type CalendarDate } from "../dates";
import { LIMITS } from "../limits";

const LONG_DATE = "d MMMM yyyy";

const PLACEHOLDERS = new Map<string, (date: CalendarDate) => string>([
  ["date", (date) => formatDate(date, LONG_DATE)],
  ["weekday", (date) => formatDate(date, "EEEE")],
  ["week", (date) => formatDate(date, "I")],
  ["month", (date) => formatDate(date, "MMMM")],
  ["year", (date) => formatDate(date, "yyyy")],
  ["yesterday", (date) => formatDate(shiftDate(date, -1), LONG_DATE)],
  ["tomorrow", (date) => formatDate(shiftDate(date, 1), LONG_DATE)],
]);

function fillText(text: string, date: CalendarDate): string {
  return text.replace(
    /\{\{ ?(\w+) ?\}\}/g,
    (placeholder, name: string) => PLACEHOLDERS.get(name.toLowerCase())?.(date) ?? placeholder,
  );
}

/** Replaces `{{date}}` and its kin in the title and in every run. Unknown names stay. */
export function fillPlaceholders(template: DocumentContent, date: CalendarDate): DocumentContent {
  const content = JSON.parse(JSON.stringify(template), (key, value: unknown) =>
    key === "insert" && typeof value === "string" ? fillText(value, date) : value,
  ) as DocumentContent;
  const title = [...fillText(content.title, date)].slice(0, LIMITS.titleLength).join("");
  return { ...content, title };
}
