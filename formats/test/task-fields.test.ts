import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import { expect, test } from "vitest";
import { renderPageFragment } from "../src/html";
import { parseMarkdown, serializeMarkdown } from "../src/markdown";

const schedule = { dueDate: "2027-02-01", dueTime: "09:00", repeat: "month" };
const createTask = (props) => ({ type: "checklist", props, runs: [{ insert: "Pay the rent" }] });

test("a task's date, time, repeat and assignee's name survive Markdown", () => {
  const task = createTask({
    ...schedule,
    assignee: { id: null, name: "Jonas Berg", assignerId: null },
  });
  const markdown = serializeMarkdown([task]);
  expect(markdown).toBe("- [ ] Pay the rent 👤 Jonas Berg 🔁 every month ⏰ 09:00 📅 2027-02-01\n");
  expect(parseMarkdown(markdown)).toEqual([task]);
});

test("fields are read in any order and letter case", () => {
  expect(parseMarkdown("- [ ] Pay the rent 📅2027-02-01 ⏰ 09:00 🔁 Every Month")).toEqual([
    createTask(schedule),
  ]);
});

test("a date that doesn't exist stays text", () => {
  expect(parseMarkdown("- [ ] Pay 📅 2027-02-30")[0].runs).toEqual([
    { insert: "Pay 📅 2027-02-30" },
  ]);
});

test("HTML shows the chips, with the assignee's name as text and without their id", async () => {
  const blocks = [createTask({ ...schedule, assignee: { id: "user-id", name: "<Jonas>" } })];
  const html = await renderPageFragment({ title: "", page: DEFAULT_PAGE_PROPS, blocks });
  expect(html).toMatch(/1 Feb 2027, 09:00.*Every month.*&lt;Jonas&gt;/s);
  expect(html).not.toContain("user-id");
});
