import type { TaskItem, TaskPage } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { getWeekStart, shiftDate } from "@sheaf/core/dates";
import { isAllowed } from "@sheaf/core/permissions";
import type { TaskChanges } from "@sheaf/core/tasks";
import CalendarArrowUp from "lucide-react-native/icons/calendar-arrow-up";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import EyeOff from "lucide-react-native/icons/eye-off";
import FileText from "lucide-react-native/icons/file-text";
import Sun from "lucide-react-native/icons/sun";
import Sunrise from "lucide-react-native/icons/sunrise";
import UserRound from "lucide-react-native/icons/user-round";
import { useAppNavigation } from "../../shell/navigation";
import { useActionToast } from "../../ui/action-toast";
import type { Anchor } from "../../ui/anchor";
import { useMenu, type MenuItem } from "../../ui/menu";
import { getToday } from "../../ui/use-today";
import { useClient } from "../session/client-context";
import { useSchedulePicker } from "./schedule-dialog";
import { useAssigneePicker } from "./use-assignee-picker";

interface TaskMenus {
  openTaskMenu(task: TaskItem, anchor: Anchor): void;
  openPageMenu(page: TaskPage, anchor: Anchor): void;
}

export function useTaskMenus(): TaskMenus {
  const client = useClient();
  const navigation = useAppNavigation();
  const openMenu = useMenu();
  const showActionToast = useActionToast();
  const pickSchedule = useSchedulePicker();
  const { pickAssignee } = useAssigneePicker();

  function listEditItems({ page, blockId, props }: TaskItem): MenuItem[] {
    const address = { documentId: page.id, blockId };
    const updateTask = (changes: TaskChanges | null) =>
      changes && client.tasks.update(address, changes);
    const today = getToday();
    const shortcuts = [
      { label: "Today", icon: Sun, dueDate: today },
      { label: "Tomorrow", icon: Sunrise, dueDate: shiftDate(today, 1) },
      { label: "Next Monday", icon: CalendarArrowUp, dueDate: shiftDate(getWeekStart(today), 7) },
    ];
    return [
      ...shortcuts
        .filter(({ dueDate }) => dueDate !== props.dueDate)
        .map(({ dueDate, ...item }) => ({
          ...item,
          run: () => updateTask({ dueDate, repeatDay: null }),
        })),
      { label: "Due date…", icon: CalendarDays, run: () => pickSchedule(props).then(updateTask) },
      {
        label: "Assign…",
        icon: UserRound,
        run: () => pickAssignee(address, props).then(updateTask),
      },
    ];
  }

  function listPageItems({ id, title }: TaskPage, blockId?: string): MenuItem[] {
    async function hideTasks(): Promise<void> {
      await client.tasks.setPageHidden(id, true);
      showActionToast({
        message: `The tasks of “${getDisplayTitle(title)}” are hidden. Its menu shows them again.`,
        action: { label: "Undo", run: () => client.tasks.setPageHidden(id, false) },
      });
    }
    return [
      {
        label: "Open page",
        icon: FileText,
        section: "page",
        run: () => navigation.openDocument(id, { blockId }),
      },
      { label: "Hide this page’s tasks", icon: EyeOff, section: "page", run: hideTasks },
    ];
  }

  return {
    openTaskMenu(task, anchor) {
      const editItems = isAllowed(task.page.role, "edit") ? listEditItems(task) : [];
      openMenu({
        title: task.text,
        anchor,
        items: [...editItems, ...listPageItems(task.page, task.blockId)],
      });
    },
    openPageMenu: (page, anchor) =>
      openMenu({ title: getDisplayTitle(page.title), anchor, items: listPageItems(page) }),
  };
}
