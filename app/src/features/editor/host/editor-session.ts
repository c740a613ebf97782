import type { Client, OpenResult } from "@sheaf/client";
import type { ClientEvent } from "@sheaf/client/api";
import type { EditorMessage, HostMessage } from "@sheaf/core/editor-messages";
import { createId } from "@sheaf/core/ids";
import { readFoldedBlockIds } from "../../page-tools/folded-blocks";
import { EditWriter } from "./edit-writer";

interface EditorSessionOptions {
  client: Client;
  documentId: string;
  postMessage(message: HostMessage): void;
  /** Called before the editor receives the bytes. */
  onResult(result: OpenResult): void;
  /** The stored bytes were replaced, so the document needs a new session. */
  onReset(): void;
  onOpenError(error: unknown): void;
  onSaveError(error: unknown): void;
}

/** One opening of one document: stored updates go to the editor, and its edits to the client. */
export class EditorSession {
  readonly id = createId();
  private readonly writer: EditWriter;
  private readonly unsubscribe: () => void;
  /** Identifies the stored bytes that the editor holds. Null until it has them. */
  private generation: string | null = null;
  /** Updates that were reported while the stored bytes were being read. */
  private earlyUpdates: Uint8Array[] = [];
  private isClosed = false;

  constructor(private readonly options: EditorSessionOptions) {
    const { client, postMessage, onSaveError } = options;
    this.writer = new EditWriter({
      client,
      onSaveError,
      onStored: (sequence) => postMessage({ type: "editStored", sessionId: this.id, sequence }),
    });
    this.unsubscribe = client.subscribe((event) => this.receiveEvent(event));
    void this.loadContent();
  }

  /** Also works after `close`: on the phone, the last edits may still be crossing the bridge. */
  storeEdit({ sequence, updates, projection }: Extract<EditorMessage, { type: "edit" }>): void {
    const { id: sessionId, generation } = this;
    if (generation === null) return;
    const { documentId } = this.options;
    void this.writer.writeEdit(sequence, {
      sessionId,
      sequence,
      documentId,
      generation,
      updates,
      projection,
    });
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribe();
    this.options.postMessage({ type: "close", sessionId: this.id });
    // This rejects only if the client is closed, which ends its sessions anyway.
    this.options.client.content.close({ sessionId: this.id }).catch(() => {});
  }

  private async loadContent(): Promise<void> {
    const { client, documentId, onOpenError } = this.options;
    try {
      const [result, foldedBlockIds] = await Promise.all([
        client.content.open({ sessionId: this.id, documentId }),
        readFoldedBlockIds(client, documentId),
      ]);
      if (this.isClosed) return;
      if (this.generation === null) this.openEditor(result, foldedBlockIds);
      else this.mergeContent(result);
    } catch (error) {
      if (!this.isClosed) onOpenError(error);
    }
  }

  private openEditor(result: OpenResult, foldedBlockIds: string[]): void {
    this.options.onResult(result);
    if (result.status !== "ready") return;
    this.generation = result.generation;
    this.options.postMessage({
      type: "open",
      sessionId: this.id,
      documentId: this.options.documentId,
      updates: [...result.updates, ...this.earlyUpdates.splice(0)],
      isEditable: result.isEditable,
      foldedBlockIds,
    });
  }

  /** Merging, unlike opening again, keeps the caret and the undo history. */
  private mergeContent(result: OpenResult): void {
    const isSameContent = result.status === "ready" && result.generation === this.generation;
    if (isSameContent) this.forwardUpdates(result.updates);
    else this.options.onReset();
  }

  private forwardUpdates(updates: Uint8Array[]): void {
    if (this.generation === null) this.earlyUpdates = this.earlyUpdates.concat(updates);
    else this.options.postMessage({ type: "remoteUpdates", sessionId: this.id, updates });
  }

  private receiveEvent(event: ClientEvent): void {
    if (event.type === "reconnected") return void this.loadContent();
    if (!("documentId" in event) || event.documentId !== this.options.documentId) return;
    if (event.type === "reset") this.options.onReset();
    if (event.type === "updates" && event.sourceSessionId !== this.id) {
      this.forwardUpdates(event.updates);
    }
  }
}
