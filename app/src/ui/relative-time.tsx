import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { useEffect, useReducer, type ReactNode } from "react";

const MINUTE_MS = 60_000;

/** "just now", "24 min ago", "3 hours ago", "yesterday", "Sunday", "2 Jan" or "2 Jan 2025". */
export function formatRelativeTime(time: number, now: number): string {
  const minutes = Math.floor((now - time) / MINUTE_MS);
  if (minutes < 1) return "just now";
  if (minutes < 60) return `${minutes} min ago`;
  const days = differenceInCalendarDays(now, time);
  const hours = Math.floor(minutes / 60);
  if (days === 0) return hours === 1 ? "1 hour ago" : `${hours} hours ago`;
  if (days === 1) return "yesterday";
  if (days < 7) return format(time, "EEEE");
  return format(time, isSameYear(time, now) ? "d MMM" : "d MMM yyyy");
}

interface RelativeTimeProps {
  time: number;
  /** Continues a sentence, so it does not start with a capital. */
  isInline?: boolean;
}

/** A string for inside a `Text`, kept current as time passes. */
export function RelativeTime({ time, isInline }: RelativeTimeProps): ReactNode {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  const text = formatRelativeTime(time, Date.now());
  return isInline ? text : text.charAt(0).toUpperCase() + text.slice(1);
}
