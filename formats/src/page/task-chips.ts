// The chips after a task's text. The editor and the HTML renderer draw the same list.
import { buildLucideSvg } from "@lucide/icons/build";
import BellIcon from "@lucide/icons/icons/bell";
import CalendarIcon from "@lucide/icons/icons/calendar";
import RepeatIcon from "@lucide/icons/icons/repeat";
import type { Assignee } from "@sheaf/core/blocks";
import type { CalendarDate } from "@sheaf/core/dates";
import { formatDue, formatRepeat, type TaskProps } from "@sheaf/core/tasks";
import { getPresenceColorIndex, PRESENCE_COLORS } from "@sheaf/core/tokens";
import { escapeUTF8 } from "entities/escape";
import "../icons/lucide-modules";

export interface TaskChip {
  field: "due" | "repeat" | "assignee";
  label: string;
  iconHtml: string;
  tone?: "today" | "overdue";
}

function renderIcon(icon: typeof CalendarIcon): string {
  return buildLucideSvg(icon, { strokeWidth: 2, includeDefaultClasses: false });
}

function renderAvatar({ id, name }: Assignee): string {
  const [initial = ""] = name.toUpperCase();
  const colorIndex = getPresenceColorIndex(id ?? name);
  return `<span class="task-avatar" data-color="${colorIndex}" aria-hidden="true">${escapeUTF8(initial)}</span>`;
}

function getDueTone(dueDate: CalendarDate, today: CalendarDate | null): TaskChip["tone"] {
  if (today === null || dueDate > today) return undefined;
  return dueDate === today ? "today" : "overdue";
}

/** Without `today`, as in a file that is read later, dates are absolute and have no tone. */
export function listTaskChips(
  { checked, dueDate, dueTime, repeat, assignee }: TaskProps,
  today: CalendarDate | null,
): TaskChip[] {
  const chips: TaskChip[] = [];
  if (dueDate) {
    chips.push({
      field: "due",
      label: formatDue({ dueDate, dueTime }, today),
      iconHtml: renderIcon(dueTime ? BellIcon : CalendarIcon),
      tone: checked ? undefined : getDueTone(dueDate, today),
    });
  }
  if (repeat)
    chips.push({ field: "repeat", label: formatRepeat(repeat), iconHtml: renderIcon(RepeatIcon) });
  if (assignee) {
    chips.push({ field: "assignee", label: assignee.name, iconHtml: renderAvatar(assignee) });
  }
  return chips;
}

const AVATAR_COLOR_RULES = PRESENCE_COLORS.light.map(
  (_color, index) => `.task-avatar[data-color="${index}"] { background: var(--person-${index}); }`,
);

export const TASK_CHIP_STYLES = `
${AVATAR_COLOR_RULES.join("\n")}
.block[data-chips] > .block-text { display: inline; margin-inline-end: 8px; }
.task-chip {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  height: 22px;
  margin-inline-end: 4px;
  padding: 0 8px;
  border: 0;
  border-radius: 11px;
  background: var(--page-tint);
  color: var(--ink2);
  font: 500 12px/16px var(--font-sans);
  white-space: nowrap;
  vertical-align: top;
  position: relative;
  top: calc((var(--body-line) - 22px) / 2 - var(--text-drop));
}
.task-chip[data-tone="today"] { background: var(--mark); color: var(--gold); }
.task-chip[data-tone="overdue"] { background: var(--danger-soft); color: var(--danger); }
.task-chip svg { width: 12px; height: 12px; }
.task-avatar {
  width: 16px;
  margin-inline-start: -5px;
  border-radius: 8px;
  color: var(--on-accent);
  font-size: 10px;
  font-weight: 600;
  text-align: center;
}`;
