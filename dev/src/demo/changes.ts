// The sync changes that create the demo account's documents and comments.
import { getBlockText, readProps, type Block } from "@sheaf/core/blocks";
import { encodeBase64 } from "@sheaf/core/encoding";
import { createId, deriveId, getPersonalSpaceId, getPreferenceId } from "@sheaf/core/ids";
import { createAnchor, encodeContent, openDocumentModel, readContent } from "@sheaf/core/model";
import type { Change, RecordChange } from "@sheaf/core/protocol";
import type { CommentAnchor, WritableEntity, WritableFields } from "@sheaf/core/records";
import { parseMarkdown } from "@sheaf/formats/markdown";
import type { DemoPage } from "./pages";

const HOUR_MS = 60 * 60 * 1000;

/** By display name. Maya owns the documents. */
export type UserIds = Record<string, string> & { Maya: string };

export function getDocumentId(userIds: UserIds, pageKey: string): string {
  return deriveId(userIds.Maya, `demo/${pageKey}`);
}

export function createRecordChange<Entity extends WritableEntity>(
  entity: Entity,
  id: string,
  fields: WritableFields<Entity>,
): RecordChange<Entity> {
  return { entity, op: "upsert", id, changeId: createId(), version: 0, fields };
}

/** Sets the props that Markdown can't express: page links as cards, and assignees' ids. */
function completeProps(block: Block, userIds: UserIds): Block {
  if (block.type === "page_link") return { ...block, props: { ...block.props, display: "card" } };
  const name = readProps("checklist", block.props).assignee?.name;
  if (!name) return block;
  const assignee = { id: userIds[name] ?? null, name, assignerId: userIds.Maya };
  return { ...block, props: { ...block.props, assignee } };
}

export function encodePage(page: DemoPage, userIds: UserIds): Uint8Array {
  const { title, icon, cover, style, markdown, whiteboard } = page;
  const blocks = parseMarkdown(markdown, {
    resolveLink: (pageKey) => ({ documentId: getDocumentId(userIds, pageKey), blockId: null }),
  }).map((block) => completeProps(block, userIds));
  if (whiteboard) blocks.push({ type: "whiteboard", props: {}, runs: null, elements: whiteboard });
  return encodeContent({ title, page: { icon, cover, style }, blocks });
}

/** `index` orders the page among its siblings, and is below 36. */
export function createPageChanges(
  page: DemoPage,
  index: number,
  update: Uint8Array,
  userIds: UserIds,
): Change[] {
  const id = getDocumentId(userIds, page.key);
  const editedAt = Date.now() - page.hoursSinceEdit * HOUR_MS;
  const changes: Change[] = [
    createRecordChange("document", id, {
      spaceId: getPersonalSpaceId(userIds.Maya),
      parentId: page.parentKey ? getDocumentId(userIds, page.parentKey) : null,
      sortKey: `a${index.toString(36)}`,
      createdAt: editedAt,
      editedAt,
    }),
    { entity: "content", op: "upsert", id, changeId: createId(), update: encodeBase64(update) },
  ];
  if (page.isFavourite) {
    const key = `favourite/${id}`;
    changes.push(
      createRecordChange("preference", getPreferenceId(userIds.Maya, key), { key, value: index }),
    );
  }
  return changes;
}

/** Anchors a thread to the first occurrence of `quote`, which no inline atom may precede. */
export function findCommentAnchor(update: Uint8Array, quote: string): CommentAnchor {
  const model = openDocumentModel([update]);
  const block = readContent(model).blocks.find((candidate) =>
    getBlockText(candidate).includes(quote),
  );
  if (!block?.id) throw new Error(`No block contains the quote "${quote}"`);
  const offset = getBlockText(block).indexOf(quote);
  const range = JSON.stringify([
    createAnchor(model, { id: block.id, offset }, "after"),
    createAnchor(model, { id: block.id, offset: offset + quote.length }, "before"),
  ]);
  return { blockId: block.id, range, quote };
}
