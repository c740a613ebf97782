// What the name of a file says about its note.
import { type CalendarDate, isCalendarDate } from "@sheaf/core/dates";
import { getStem, removeExtension } from "../content/paths";
import type { InputFile, Note } from "./types";

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );

/** Only spellings that can't be misread: 01/02/2027 is not among them. */
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-._/ ](?<month>\d\d?)[-._/ ](?<day>\d\d?)$/,
  /^(?<year>(?:19|20)\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?:[a-z]+day,? )?(?<month>[a-z]{3,})\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})$/,
  /^(?:[a-z]+day,? )?(?<day>\d\d?)(?:st|nd|rd|th)?[ -](?<month>[a-z]{3,}),?[ -](?<year>\d{4})$/,
];

/** Notion ends the name of each file and directory with the page's id. */
export const NOTION_ID_SUFFIX = /(?:^| )([\da-f]{32})(?:_all)?$/;

export function parseDateName(name: string): CalendarDate | null {
  // Notion writes "@" before a date.
  const text = name.trim().toLowerCase().replace(/^@/, "");
  const groups = DATE_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  if (!groups) return null;
  const { year = "", month = "", day = "" } = groups;
  const monthNumber = Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1;
  const date = `${year}-${String(monthNumber).padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isCalendarDate(date) ? date : null;
}

/** An ISO 8601 time, or a date, which stands for noon UTC so that it is that day in most zones. */
export function parseTimestamp(value: unknown): number | undefined {
  if (typeof value !== "string") return undefined;
  const date = parseDateName(value);
  if (date) return Date.parse(`${date}T12:00:00Z`);
  const isoText = value
    .trim()
    .replace(/^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)/, "$1-$2-$3T$4:$5:")
    .replace(" ", "T");
  return (/^\d{4}-\d\d-\d\dT/.test(isoText) && Date.parse(isoText)) || undefined;
}

/** Leaves a "%" that starts no valid escape, as in "100%.md". */
export function decodePercentEscapes(text: string): string {
  return text.replace(/(%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

export function convertNameToTitle(name: string): string {
  return decodePercentEscapes(name).replace(NOTION_ID_SUFFIX, "").trim();
}

/** The fields of a note that is one file. */
export function describeFile(
  file: InputFile,
): Pick<Note, "path" | "treePath" | "title" | "updatedAt" | "textFile"> {
  const { path, modifiedAt } = file;
  const title = convertNameToTitle(getStem(path));
  return { path, treePath: removeExtension(path), title, updatedAt: modifiedAt, textFile: file };
}
