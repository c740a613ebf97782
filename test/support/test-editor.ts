import { getBlockText } from "@sheaf/core/blocks";
import { createId } from "@sheaf/core/ids";
import { captureUpdate, openDocumentModel, trackProjection } from "@sheaf/core/model";

/** An editor without a view: one model, connected to a client as the app's editor host does it. */
export class TestEditor {
  sessionId = createId();
  wasReset = false;
  /** A remote update threw, after which the app opens the document again. */
  hasFailed = false;
  /** The last edit that was handed to the client. */
  lastEdit = { sequence: 0 };

  /** Resolves with null unless the document is ready. */
  static async open(client, documentId, modelOptions?) {
    const editor = Object.assign(new TestEditor(), { client, documentId });
    const earlyEvents = [];
    editor.unsubscribe = client.subscribe((event) =>
      editor.model ? editor.#receive(event) : earlyEvents.push(event),
    );
    const opened = await client.content.open({ sessionId: editor.sessionId, documentId });
    if (opened.status !== "ready") {
      await editor.close();
      return null;
    }
    editor.generation = opened.generation;
    editor.isEditable = opened.isEditable;
    editor.model = openDocumentModel(opened.updates, modelOptions);
    editor.takeProjection = trackProjection(editor.model);
    for (const event of earlyEvents) editor.#receive(event);
    return editor;
  }

  get blockTexts() {
    return this.model.getBlockIds().map((id) => getBlockText(this.model.readBlock(id)));
  }

  async edit(write) {
    const update = captureUpdate(this.model, () => write(this.model));
    if (update) await this.#sendEdit([update]);
  }

  /** Types at the end of a block. */
  type(text, blockIndex = 0) {
    const offset = this.blockTexts[blockIndex].length;
    return this.edit((model) => model.insertText(model.getBlockIds()[blockIndex], offset, text));
  }

  async close() {
    this.unsubscribe();
    await this.client.content.close({ sessionId: this.sessionId });
  }

  #sendEdit(updates) {
    const { sessionId, documentId, generation } = this;
    this.lastEdit = {
      sessionId,
      sequence: this.lastEdit.sequence + 1,
      documentId,
      generation,
      updates,
      projection: this.takeProjection(),
    };
    return this.client.content.applyEdit(this.lastEdit);
  }

  #receive(event) {
    if (event.documentId !== this.documentId) return;
    if (event.type === "reset") this.wasReset = true;
    if (event.type !== "updates" || event.sourceSessionId === this.sessionId) return;
    this.hasFailed ||= !event.updates.every((update) => this.model.applyUpdate(update));
    if (this.hasFailed) return;
    // The client may be closing, and a lost projection is rebuilt.
    this.#sendEdit([]).catch(() => undefined);
  }
}
