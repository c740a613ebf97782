import type { TaskChanges, TaskProps } from "../tasks";

export interface AssigneeCandidate {
  id: string;
  name: string;
  email: string;
  /** They can edit the task's page, or will once they accept their invitation. */
  canEdit: boolean;
}

/** A null result leaves the task as it is. */
export interface TaskRequests {
  listAssignees: { params: Record<string, never>; result: AssigneeCandidate[] };
  pickSchedule: { params: { task: TaskProps }; result: TaskChanges | null };
  /** A null `userId` lets the user choose. */
  pickAssignee: {
    params: { blockId: string; task: TaskProps; userId: string | null };
    result: TaskChanges | null;
  };
}
