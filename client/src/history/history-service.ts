import type { DocumentContent } from "@sheaf/core/blocks";
import { decodeSnapshot, highlightChanges } from "@sheaf/core/history";
import { createId } from "@sheaf/core/ids";
import { readContent, restoreContent } from "@sheaf/core/model";
import { isAllowed } from "@sheaf/core/permissions";
import { eq } from "drizzle-orm";
import { ClientError } from "../api";
import { editDocument } from "../content/headless-edit";
import { readDocumentModel } from "../content/storage";
import type { ClientContext } from "../context";
import { findDocumentRow } from "../documents/queries";
import { versions } from "./schema";
import type { VersionRecorder } from "./version-recorder";
import { insertVersion, listVersions, type VersionItem } from "./versions";

export class HistoryService {
  readonly #context: ClientContext;
  readonly #recorder: VersionRecorder;

  constructor(context: ClientContext, recorder: VersionRecorder) {
    this.#context = context;
    this.#recorder = recorder;
  }

  /** Newest first. Of equal versions in a row, as two devices can take, only the newest. Topic: versions. */
  async list(documentId: string): Promise<VersionItem[]> {
    const { db } = this.#context.store;
    await this.#recorder.flushCaptures(documentId);
    const document = await findDocumentRow(db, documentId);
    if (!isAllowed(document?.role ?? null, "useHistory")) return [];
    const items = await listVersions(db, documentId);
    return items.filter((item, index) => item.contentHash !== items[index - 1]?.contentHash);
  }

  /** Puts the versions that would wait for an idle moment in the outbox. Call before signing out. */
  async flushVersions(): Promise<void> {
    await this.#recorder.flushAll();
  }

  /** Needs the server the first time, unless this device took the version. */
  async read(versionId: string): Promise<DocumentContent> {
    const [version] = await this.#context.store.db
      .select()
      .from(versions)
      .where(eq(versions.id, versionId));
    if (!version) throw new ClientError("gone", "This version is no longer kept");
    const content = decodeSnapshot(version.snapshot ?? (await this.#fetchSnapshot(versionId)));
    if (!content) throw new ClientError("invalid", "This version is damaged and can’t be shown");
    return content;
  }

  /** The version, with the words added and removed since `previousId` marked. */
  async readChanges(versionId: string, previousId: string): Promise<DocumentContent> {
    const [previous, current] = await Promise.all([this.read(previousId), this.read(versionId)]);
    return highlightChanges(previous, current);
  }

  /** Saves the present state as a version, then edits the document to match `versionId`. */
  async restore({
    documentId,
    versionId,
  }: {
    documentId: string;
    versionId: string;
  }): Promise<void> {
    const { store, clock } = this.#context;
    const content = await this.read(versionId);
    await this.#recorder.flushCaptures(documentId);
    await store.write(async (tx) => {
      const now = Math.floor(clock.now());
      const replaced = await readDocumentModel(tx.db, documentId, readContent);
      await insertVersion(
        tx,
        this.#context,
        { id: createId(), documentId, reason: "restore", createdAt: now },
        replaced,
      );
      await editDocument(tx, documentId, now, (model) => restoreContent(model, content));
    });
  }

  async #fetchSnapshot(versionId: string): Promise<string> {
    const { store, server } = this.#context;
    const { snapshot } = await server.request<{ snapshot: string }>({
      method: "GET",
      path: `/versions/${versionId}`,
    });
    await store.write((tx) =>
      tx.add(tx.db.update(versions).set({ snapshot }).where(eq(versions.id, versionId))),
    );
    return snapshot;
  }
}
