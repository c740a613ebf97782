import type { Json } from "@sheaf/core/blocks";
import { getPreferenceId } from "@sheaf/core/ids";
import { and, between, eq, isNotNull } from "drizzle-orm";
import type { ClientContext } from "../context";
import { readDeviceValue, writeDeviceValue } from "../database/device-values";
import { preferences } from "../database/schema";
import type { Database } from "../database/store";
import { loadRecord } from "../records/local-record";

/** One preference per page, so that favourites added on two devices merge. */
const FAVOURITE_PREFIX = "favourite/";

export async function listFavouriteIds(db: Database): Promise<string[]> {
  const rows = await db
    .select({ key: preferences.key })
    .from(preferences)
    .where(
      and(
        between(preferences.key, FAVOURITE_PREFIX, `${FAVOURITE_PREFIX}~`),
        isNotNull(preferences.value),
      ),
    )
    .orderBy(preferences.value, preferences.key);
  return rows.map(({ key }) => key.slice(FAVOURITE_PREFIX.length));
}

/** Settings, synced or for this device only. Null means unset. Topics: preferences, localPreferences. */
export class PreferenceService {
  readonly #context: ClientContext;

  constructor(context: ClientContext) {
    this.#context = context;
  }

  async get(key: string): Promise<Json> {
    const [row] = await this.#context.store.db
      .select()
      .from(preferences)
      .where(eq(preferences.key, key));
    return row?.value ?? null;
  }

  async set(key: string, value: Json): Promise<void> {
    const { store, userId, clock } = this.#context;
    const id = getPreferenceId(userId, key);
    await store.write(async (tx) => {
      const record = await loadRecord(tx, "preference", id);
      if (JSON.stringify(record.current?.value ?? null) === JSON.stringify(value)) return;
      if (record.current) record.update({ key, value }, clock.now());
      else record.create({ id, version: 0, key, value }, { key, value }, clock.now());
    });
  }

  async setFavourite(documentId: string, isFavourite: boolean): Promise<void> {
    await this.set(FAVOURITE_PREFIX + documentId, isFavourite ? this.#context.clock.now() : null);
  }

  async getLocal(key: string): Promise<Json> {
    return readDeviceValue<Json>(this.#context.store.db, `preference/${key}`);
  }

  async setLocal(key: string, value: Json): Promise<void> {
    await this.#context.store.write((tx) => {
      writeDeviceValue(tx, `preference/${key}`, value);
      tx.markChanged("localPreferences");
    });
  }
}
