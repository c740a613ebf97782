import { formatRelativeTime } from "../src/ui/relative-time";

const NOW = Date.parse("2027-01-14T15:00");

test.each([
  ["2027-01-14T16:00", "just now"],
  ["2027-01-14T14:36", "24 min ago"],
  ["2027-01-14T13:30", "1 hour ago"],
  ["2027-01-13T23:00", "yesterday"],
  ["2027-01-10T09:00", "Sunday"],
  ["2027-01-02T09:00", "2 Jan"],
  ["2026-12-28T09:00", "28 Dec 2026"],
])("%s reads as %s", (time, expected) => {
  expect(formatRelativeTime(Date.parse(time), NOW)).toBe(expected);
});
