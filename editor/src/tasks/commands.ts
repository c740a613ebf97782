import { readProps } from "@sheaf/core/blocks";
import { getLocalDate } from "@sheaf/core/dates";
import { getTickChanges, type TaskChanges, type TaskProps } from "@sheaf/core/tasks";
import type { Node } from "prosemirror-model";
import type { EditorState } from "prosemirror-state";
import type { EditorContext } from "../context";
import { findBlockAt, findBlockById, getBlockId, type BlockEntry } from "../document/block-queries";
import { changeAttrs, replaceBlocks } from "../document/patch";

export function readTaskProps(node: Node): TaskProps {
  return readProps("checklist", node.attrs);
}

export function findSelectedTask({ selection }: EditorState): BlockEntry | null {
  const block = findBlockAt(selection.$from);
  return block?.node.type.name === "checklist" ? block : null;
}

/** A copy of `task`, ticked or unticked. A repeating task moves to its next date instead. */
export function tickTask(task: BlockEntry, isDone: boolean): BlockEntry {
  return changeAttrs(
    task,
    getTickChanges(readTaskProps(task.node), isDone, getLocalDate(Date.now())),
  );
}

/** Finds the task by id, since the document can change while the host asks the user. */
export function changeTask({ binding }: EditorContext, node: Node, changes: TaskChanges): void {
  const { doc, tr } = binding.state;
  const task = findBlockById(doc, getBlockId(node) ?? "");
  if (task?.node.type.name !== "checklist") return;
  replaceBlocks(tr, [changeAttrs(task, changes)]);
  binding.dispatch(tr);
}

function applyChoice(
  context: EditorContext,
  node: Node,
  choice: Promise<TaskChanges | null>,
): void {
  const hadFocus = context.view.hasFocus();
  choice.then(
    (changes) => {
      if (changes) changeTask(context, node, changes);
      if (hadFocus) context.focusBody();
    },
    ({ message }: Error) => context.send({ type: "notice", message }),
  );
}

/** The pickers are the host's, which also uses them in its task list. */
export function pickSchedule(context: EditorContext, node: Node): void {
  applyChoice(
    context,
    node,
    context.host.sendRequest("pickSchedule", { task: readTaskProps(node) }),
  );
}

/** Without `userId`, the host asks who. */
export function pickAssignee(
  context: EditorContext,
  node: Node,
  userId: string | null = null,
): void {
  const params = { blockId: getBlockId(node) ?? "", task: readTaskProps(node), userId };
  applyChoice(context, node, context.host.sendRequest("pickAssignee", params));
}
