// Reads dates as people type them. chrono-node is large, so load this module with `import()`.
import { GB as parser } from "chrono-node/en";
import { format } from "date-fns/format";
import type { RepeatInterval } from "../blocks";
import { getLocalDate, isCalendarDate, type ClockTime } from "../dates";
import type { TaskSchedule } from "../tasks";

const REPEAT_PATTERNS: [RegExp, RepeatInterval][] = [
  [/^every weekday\b/i, "weekday"],
  [/^(every day|daily)\b/i, "day"],
  [/^(every week|weekly)\b/i, "week"],
  [/^(every month|monthly)\b/i, "month"],
  [/^(every year|yearly)\b/i, "year"],
  [/^every(?= (mon|tue|wed|thu|fri|sat|sun))/i, "week"],
];

/**
 * Reads "tomorrow 9am", "fri", "3 March" or "every monday" as their next occurrence.
 * Null unless all of `text` is understood.
 */
export function parseSchedule(text: string, now: Date): TaskSchedule | null {
  const phrase = text.trim().replace(/\s+/g, " ");
  const [pattern, repeat = null] = REPEAT_PATTERNS.find(([each]) => each.test(phrase)) ?? [];
  const datePhrase = pattern ? phrase.replace(pattern, "").trim() || "today" : phrase;
  const [result] = parser.parse(datePhrase, now, { forwardDate: true });
  if (result?.text !== datePhrase || result.end) return null;

  const hasTime = result.start.isCertain("hour");
  // Without a time, chrono assumes noon, and would move today's own date forward after noon.
  const startOfToday = new Date(now.getFullYear(), now.getMonth(), now.getDate());
  const instant = hasTime
    ? result.date()
    : parser.parseDate(datePhrase, startOfToday, { forwardDate: true });
  if (!instant || Number.isNaN(instant.getTime())) return null;
  const dueDate = getLocalDate(instant);
  if (!isCalendarDate(dueDate)) return null;
  return { dueDate, dueTime: hasTime ? format(instant, "HH:mm") : null, repeat };
}

/** Separates "Call Rita @fri 9am" into its text and its schedule. Null if it ends in no date. */
export function splitTypedSchedule(
  line: string,
  now: Date,
): { text: string; schedule: TaskSchedule } | null {
  const match = /\s@([^@]+)$/.exec(line);
  const schedule = match?.[1] ? parseSchedule(match[1], now) : null;
  return match && schedule ? { text: line.slice(0, match.index).trimEnd(), schedule } : null;
}

/** Reads "9", "9.30", "09:30" or "2pm". Null for anything else. */
export function parseTime(text: string): ClockTime | null {
  const phrase = text
    .trim()
    .replace(/^\d\d?$/, "$&:00")
    .replace(/(?<=\d)\.(?=\d)/, ":");
  // On this day no zone changes its clocks, so every time exists.
  return parseSchedule(phrase, new Date(2027, 0, 7))?.dueTime ?? null;
}
