// The dates and people of the "@" menu.
import Bell from "@lucide/icons/icons/bell";
import Calendar from "@lucide/icons/icons/calendar";
import CalendarDays from "@lucide/icons/icons/calendar-days";
import UserRound from "@lucide/icons/icons/user-round";
import { describeSchedule, getScheduleChanges } from "@sheaf/core/tasks";
import { matchSorter, rankings } from "match-sorter";
import { setBlockType } from "../commands/block-type";
import type { EditorContext } from "../context";
import type { Suggestion, SuggestionSource } from "../suggestions/source";
import {
  changeTask,
  findSelectedTask,
  pickAssignee,
  pickSchedule,
  readTaskProps,
} from "./commands";

/** Offered while their beginning is typed. */
const COMMON_PHRASES = ["Today", "Tomorrow", "Next week"];
const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

async function suggestDates(
  query: string,
  context: EditorContext,
  group: string,
): Promise<Suggestion[]> {
  const { parseSchedule } = await import("@sheaf/core/typed-dates");
  const completions = [...COMMON_PHRASES, ...(query ? WEEKDAYS : [])].filter((phrase) =>
    phrase.toLowerCase().startsWith(query.toLowerCase()),
  );
  return (completions.length > 0 ? completions : [query]).flatMap((phrase) => {
    const schedule = parseSchedule(phrase, new Date());
    if (!schedule) return [];
    const isCompletion = completions.length > 0;
    return {
      group,
      label: isCompletion ? phrase : describeSchedule(schedule),
      detail: isCompletion ? describeSchedule(schedule) : undefined,
      icon: schedule.dueTime ? Bell : Calendar,
      run() {
        const { binding } = context;
        if (!findSelectedTask(binding.state))
          setBlockType("checklist")(binding.state, binding.dispatch);
        const task = findSelectedTask(binding.state);
        if (!task) return;
        const repeat = schedule.repeat ?? readTaskProps(task.node).repeat;
        changeTask(context, task.node, getScheduleChanges({ ...schedule, repeat }));
      },
    };
  });
}

const dueDateSource: SuggestionSource = {
  trigger: "@",
  label: "Mentions",
  async getItems(query, context) {
    const task = findSelectedTask(context.binding.state);
    if (!task) return [];
    const group = "Due date";
    const dates = await suggestDates(query, context, group);
    const run = () => pickSchedule(context, task.node);
    return query ? dates : [...dates, { group, label: "Pick a date…", icon: CalendarDays, run }];
  },
};

const assigneeSource: SuggestionSource = {
  trigger: "@",
  label: "Mentions",
  async getItems(query, context) {
    const task = findSelectedTask(context.binding.state);
    if (!task) return [];
    const people = await context.host.sendRequest("listAssignees", {});
    const options = { keys: ["name"], threshold: rankings.WORD_STARTS_WITH };
    return (query ? matchSorter(people, query, options) : people).map(({ id, name, canEdit }) => ({
      group: "Assign to",
      label: name,
      detail: canEdit ? undefined : "Can’t edit this page",
      icon: UserRound,
      run: () => pickAssignee(context, task.node, id),
    }));
  },
};

/** For the caret in a task. */
export const TASK_SOURCES = [dueDateSource, assigneeSource];

/** For the caret in plain text, which a typed date turns into a task. */
export const newTaskSource: SuggestionSource = {
  trigger: "@",
  label: "Mentions",
  getItems(query, context) {
    const { name } = context.binding.state.selection.$from.parent.type;
    const isOffered = query !== "" && (name === "paragraph" || name === "bullet");
    return isOffered ? suggestDates(query, context, "Make this a task, due") : [];
  },
};
