import { afterEach, describe, expect, test, vi } from "vitest";
import { readProps } from "../src/blocks";
import { getLocalDate, getLocalInstant, isCalendarDate, shiftDate } from "../src/dates";
import { getTickChanges } from "../src/tasks";
import { parseSchedule, parseTime, splitTypedSchedule } from "../src/typed-dates";

afterEach(() => vi.unstubAllEnvs());

describe("the device's date", () => {
  test.each([
    ["06:00 in Tokyo", "Asia/Tokyo", "2027-01-06T21:00Z", "2027-01-07"],
    ["23:30 in Los Angeles", "America/Los_Angeles", "2027-01-08T07:30Z", "2027-01-07"],
    ["23:30 on a day of 25 hours", "America/Los_Angeles", "2027-11-08T07:30Z", "2027-11-07"],
    ["00:30 after a day of 23 hours", "America/Los_Angeles", "2027-03-15T07:30Z", "2027-03-15"],
  ])("is right at %s", (_name, zone, instant, expected) => {
    vi.stubEnv("TZ", zone);
    expect(getLocalDate(new Date(instant))).toBe(expected);
  });

  test("steps through a day that has no midnight", () => {
    vi.stubEnv("TZ", "America/Santiago");
    expect([1, 2].map((count) => shiftDate("2027-09-04", count))).toEqual([
      "2027-09-05",
      "2027-09-06",
    ]);
  });

  test("keeps a reminder at 09:00 on a daylight-saving day", () => {
    vi.stubEnv("TZ", "America/Los_Angeles");
    expect(getLocalInstant("2027-03-14", "09:00")).toEqual(new Date("2027-03-14T16:00Z"));
  });
});

test.each(["2027-02-30", "2027-13-01", "2027-1-7", 20270107])("%s is no calendar date", (value) => {
  expect(isCalendarDate(value)).toBe(false);
});

describe("on Thursday 7 January at 15:00", () => {
  const now = new Date(2027, 0, 7, 15);

  test.each([
    ["today", "2027-01-07", null, null],
    ["Tomorrow ", "2027-01-08", null, null],
    ["fri", "2027-01-08", null, null],
    ["MON", "2027-01-11", null, null],
    ["3 March", "2027-03-03", null, null],
    ["march 3rd", "2027-03-03", null, null],
    ["7 jan", "2027-01-07", null, null],
    ["2 jan", "2028-01-02", null, null],
    ["2027-03-04", "2027-03-04", null, null],
    ["in 2 weeks", "2027-01-21", null, null],
    ["tomorrow 9am", "2027-01-08", "09:00", null],
    ["9:30", "2027-01-08", "09:30", null],
    ["every day", "2027-01-07", null, "day"],
    ["every monday 8am", "2027-01-11", "08:00", "week"],
  ])('"%s" means %s %s', (text, dueDate, dueTime, repeat) => {
    expect(parseSchedule(text, now)).toEqual({ dueDate, dueTime, repeat });
  });

  test.each(["", "rita", "31 february", "tomorrow with Rita"])('"%s" is no date', (text) => {
    expect(parseSchedule(text, now)).toBeNull();
  });

  test("an address in a line is no date", () => {
    expect(splitTypedSchedule("Write to team@friday", now)).toBeNull();
  });

  test.each([
    ["day", "2027-01-07", "2027-01-08"],
    ["day", "2027-01-02", "2027-01-08"],
    ["weekday", "2027-01-08", "2027-01-11"],
    ["week", "2026-12-21", "2027-01-11"],
    ["month", "2026-10-31", "2027-01-31"],
    ["year", "2028-02-29", "2029-02-28"],
  ])("ticking a task that repeats every %s from %s moves it to %s", (repeat, dueDate, expected) => {
    const changes = getTickChanges(readProps("checklist", { repeat, dueDate }), true, "2027-01-07");
    expect(changes).toMatchObject({ checked: false, dueDate: expected });
  });
});

test.each([
  ["9", "09:00"],
  ["9.30", "09:30"],
  [" 2 PM", "14:00"],
  ["00:15", "00:15"],
  ["25:00", null],
  ["soon", null],
])('the typed time "%s" is %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test("a monthly task returns to the 31st after February", () => {
  const task = readProps("checklist", { repeat: "month", dueDate: "2027-01-31" });
  const tickTask = () => Object.assign(task, getTickChanges(task, true, task.dueDate)).dueDate;
  expect([tickTask(), tickTask()]).toEqual(["2027-02-28", "2027-03-31"]);
});
