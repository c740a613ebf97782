import { DEFAULT_PAGE_PROPS, type DocumentContent } from "@sheaf/core/blocks";
import { LIMIT_MESSAGES, LIMITS } from "@sheaf/core/limits";
import { setTitle } from "@sheaf/core/model";
import { isAllowed } from "@sheaf/core/permissions";
import { ClientError } from "../api";
import { editDocument } from "../content/headless-edit";
import type { ClientContext } from "../context";
import { emptyDailyNote } from "../daily/empty-note";
import type { Transaction } from "../database/store";
import { requireRoomForBlocks } from "../plans/limits";
import { loadRecord } from "../records/local-record";
import type { SyncEngine } from "../sync/sync-engine";
import { insertDocument } from "./create";
import { duplicateSubtree } from "./duplicate";
import { planMove } from "./move";
import { resolvePosition, type Destination } from "./position";
import {
  findDocumentRow,
  readDocumentsWithPaths,
  requireDocument,
  type DocumentWithPath,
} from "./queries";

function assertTitleLength(title: string): void {
  if ([...title].length > LIMITS.titleLength)
    throw new ClientError("too_large", LIMIT_MESSAGES.titleLength);
}

async function requireTrashable(tx: Transaction, id: string): Promise<DocumentWithPath> {
  const document = await requireDocument(tx.db, id);
  if (!isAllowed(document.role, "trash", { isSharedRoot: document.isSharedRoot })) {
    throw new ClientError("forbidden", "Only the owner can delete or restore this page");
  }
  return document;
}

/** Commands on one page. Callers choose new ids, so repeating a call is harmless. */
export class DocumentService {
  readonly #context: ClientContext;
  readonly #sync: SyncEngine;

  constructor(context: ClientContext, sync: SyncEngine) {
    this.#context = context;
    this.#sync = sync;
  }

  /** Topic: documents. */
  async get(id: string): Promise<DocumentWithPath | null> {
    const [document] = await readDocumentsWithPaths(this.#context.store.db, [id]);
    return document ?? null;
  }

  /** In the order of `ids`, without those that are gone. Topic: documents. */
  async getMany(ids: string[]): Promise<DocumentWithPath[]> {
    return readDocumentsWithPaths(this.#context.store.db, ids);
  }

  async create({
    id,
    content,
    ...destination
  }: { id: string; content?: Partial<DocumentContent> } & Destination): Promise<void> {
    const { store, userId, clock } = this.#context;
    assertTitleLength(content?.title ?? "");
    if ((content?.blocks?.length ?? 0) > LIMITS.blocksPerDocument) {
      throw new ClientError("too_large", LIMIT_MESSAGES.blocksPerDocument);
    }
    await store.write(async (tx) => {
      if (await findDocumentRow(tx.db, id)) return;
      const position = await resolvePosition(tx.db, userId, destination, { id, height: 1 });
      await requireRoomForBlocks(this.#context, position.ownerId, content?.blocks?.length ?? 0);
      const fullContent = content && {
        title: "",
        page: DEFAULT_PAGE_PROPS,
        blocks: [],
        ...content,
      };
      insertDocument(tx, { id, position, content: fullContent }, clock.now());
    });
  }

  async rename({ id, title }: { id: string; title: string }): Promise<void> {
    const { store, clock } = this.#context;
    assertTitleLength(title);
    await store.write((tx) => editDocument(tx, id, clock.now(), (model) => setTitle(model, title)));
  }

  async duplicate({ id, copyId }: { id: string; copyId: string }): Promise<void> {
    await this.#context.store.write(async (tx) => {
      if (await findDocumentRow(tx.db, copyId)) return;
      await duplicateSubtree(tx, this.#context, id, copyId);
    });
  }

  /** Throws what `move` would. Ask the user before a move that changes access. */
  async checkMove({
    id,
    ...destination
  }: { id: string } & Destination): Promise<{ changesAccess: boolean }> {
    const { store, userId } = this.#context;
    const { changesAccess } = await planMove(store.db, userId, id, destination);
    return { changesAccess };
  }

  async move({ id, ...destination }: { id: string } & Destination): Promise<void> {
    const { store, userId, clock } = this.#context;
    await store.write(async (tx) => {
      const { spaceId, parentId, sortKey } = (await planMove(tx.db, userId, id, destination))
        .position;
      const record = await loadRecord(tx, "document", id);
      record.update({ spaceId, parentId, sortKey }, clock.now());
    });
  }

  /** Moves the page and its subtree to Trash. A daily note is emptied, and a copy goes there. */
  async trash(id: string): Promise<void> {
    const { store, clock } = this.#context;
    await store.write(async (tx) => {
      const document = await requireTrashable(tx, id);
      if (document.dailyDate) return emptyDailyNote(tx, this.#context, id, document.dailyDate);
      if (document.deletedAt !== null) return;
      const record = await loadRecord(tx, "document", id);
      record.update({ isTrashed: true }, clock.now());
    });
  }

  /** A page whose parent is still in Trash goes to the top level. */
  async restore(id: string): Promise<void> {
    const { store, userId, clock } = this.#context;
    await store.write(async (tx) => {
      const document = await requireTrashable(tx, id);
      if (!document.isInTrash) return;
      const record = await loadRecord(tx, "document", id);
      if (document.path.every((ancestor) => ancestor.deletedAt === null)) {
        record.update({ isTrashed: false }, clock.now());
        return;
      }
      const { spaceId, parentId, sortKey } = (await planMove(tx.db, userId, id, {})).position;
      record.update({ isTrashed: false, spaceId, parentId, sortKey }, clock.now());
    });
  }

  /** Deletes a trashed subtree for good. Needs the server. */
  async purge(id: string): Promise<void> {
    await this.#sync.runCommand({ method: "DELETE", path: `/documents/${id}` }, id);
  }
}
