import Calendar from "@lucide/icons/icons/calendar";
import UserRound from "@lucide/icons/icons/user-round";
import type { Node } from "prosemirror-model";
import type { EditorAction } from "../actions/action";
import type { EditorContext } from "../context";
import { findSelectedTask, pickAssignee, pickSchedule } from "./commands";

function defineTaskAction(
  description: Pick<EditorAction, "id" | "label" | "icon" | "keywords">,
  openPicker: (context: EditorContext, node: Node) => void,
): EditorAction {
  return {
    ...description,
    group: "Task",
    surfaces: ["slash", "context"],
    isEnabled: (state) => findSelectedTask(state) !== null,
    run(context) {
      const task = findSelectedTask(context.binding.state);
      if (task) openPicker(context, task.node);
    },
  };
}

export const TASK_ACTIONS = [
  defineTaskAction(
    {
      id: "task.schedule",
      label: "Due date…",
      icon: Calendar,
      keywords: ["remind", "repeat", "schedule"],
    },
    pickSchedule,
  ),
  defineTaskAction({ id: "task.assign", label: "Assign…", icon: UserRound }, pickAssignee),
];
