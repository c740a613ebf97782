import { getBlockText, readProps } from "@sheaf/core/blocks";
import type { DocumentModel } from "@sheaf/core/model";
import { MAX_BLOCK_ID_LENGTH } from "@sheaf/core/records";

/** As the document's content states it, so the ids are untrusted. */
export interface Assignment {
  blockId: string;
  userId: string;
  assignerId: string | null;
  text: string;
  isDone: boolean;
}

export function projectAssignments(model: DocumentModel): Assignment[] {
  return model.getBlockIds().flatMap((blockId) => {
    const block = model.readBlock(blockId);
    if (block.type !== "checklist" || blockId.length > MAX_BLOCK_ID_LENGTH) return [];
    const { assignee, checked: isDone } = readProps("checklist", block.props);
    if (!assignee?.id) return [];
    const { id: userId, assignerId } = assignee;
    return { blockId, userId, assignerId, text: getBlockText(block), isDone };
  });
}
