import { getPersonalSpaceId } from "@sheaf/core/ids";
import { nameSchema } from "@sheaf/core/records";
import { sql } from "drizzle-orm";
import { ClientError } from "../api";
import type { ClientContext } from "../context";
import { documents, spaces } from "../database/schema";
import { isChildOf } from "../documents/tree";
import { loadRecord, loadRecords } from "../records/local-record";
import { parseInput } from "../validation";

export interface SpaceItem {
  id: string;
  name: string;
  isPersonal: boolean;
}

export class SpaceService {
  readonly #context: ClientContext;
  readonly #personalSpaceId: string;

  constructor(context: ClientContext) {
    this.#context = context;
    this.#personalSpaceId = getPersonalSpaceId(context.userId);
  }

  /** The personal space, then the others by name. Topic: spaces. */
  async list(): Promise<SpaceItem[]> {
    const rows = await this.#context.store.db
      .select()
      .from(spaces)
      .orderBy(
        sql`${spaces.id} <> ${this.#personalSpaceId}`,
        sql`${spaces.name} collate nocase`,
        spaces.id,
      );
    return rows.map((row) => ({ ...row, isPersonal: row.id === this.#personalSpaceId }));
  }

  async create(space: { id: string; name: string }): Promise<void> {
    const { store, userId, clock } = this.#context;
    const name = parseInput(nameSchema, space.name);
    await store.write(async (tx) => {
      const record = await loadRecord(tx, "space", space.id);
      if (record.current) return;
      record.create({ id: space.id, version: 0, ownerId: userId, name }, { name }, clock.now());
    });
  }

  async rename(space: { id: string; name: string }): Promise<void> {
    const { store, clock } = this.#context;
    const name = parseInput(nameSchema, space.name);
    await store.write(async (tx) => {
      const record = await loadRecord(tx, "space", space.id);
      if (!record.current) throw new ClientError("gone", "This space no longer exists");
      record.update({ name }, clock.now());
    });
  }

  /** Its pages go to Trash, and restore into the personal space. */
  async delete(id: string): Promise<void> {
    const { store, clock } = this.#context;
    if (id === this.#personalSpaceId) {
      throw new ClientError("forbidden", "Your personal space can’t be deleted");
    }
    await store.write(async (tx) => {
      const roots = await tx.db
        .select({ id: documents.id })
        .from(documents)
        .where(isChildOf(null, id));
      const getRecord = await loadRecords(tx, [id, ...roots.map((root) => root.id)]);
      if (!getRecord("space", id).current) return;
      for (const root of roots) {
        getRecord("document", root.id).update(
          { spaceId: this.#personalSpaceId, isTrashed: true },
          clock.now(),
        );
      }
      getRecord("space", id).delete(clock.now());
    });
  }
}

/** The server creates the personal space at sign-up. A draft lets the device write before its first sync. */
export async function ensurePersonalSpace({ store, userId }: ClientContext): Promise<void> {
  const id = getPersonalSpaceId(userId);
  await store.write(async (tx) => {
    const record = await loadRecord(tx, "space", id);
    if (!record.current) record.receiveState({ id, version: 0, ownerId: userId, name: "Personal" });
  });
}
