import { useEditorRequest } from "../editor/use-editor-request";
import { useSchedulePicker } from "./schedule-dialog";
import { useAssigneePicker } from "./use-assignee-picker";

/** Lends the editor the task list's pickers. */
export function useTaskRequests(documentId: string): void {
  const pickSchedule = useSchedulePicker();
  const { listCandidates, pickAssignee } = useAssigneePicker();
  useEditorRequest("listAssignees", () => listCandidates(documentId));
  useEditorRequest("pickSchedule", ({ task }) => pickSchedule(task));
  useEditorRequest("pickAssignee", ({ blockId, task, userId }) =>
    pickAssignee({ documentId, blockId }, task, userId),
  );
}
