// A minimal host that runs in the test page. It stores edits in memory and acts as a collaborator.
import { DEFAULT_PAGE_PROPS, getBlockText } from "@sheaf/core/blocks";
import { captureUpdate, encodeContent, openDocumentModel, readContent } from "@sheaf/core/model";
import { createEditor } from "@sheaf/editor";
import { getFirstBoard } from "../../support/whiteboards";

const CONFIG = {
  theme: "light",
  layout: "desktop",
  zoom: 1,
  rendersAllBlocks: false,
  origin: "",
  bottomInset: 0,
};

const createBlock = (block) =>
  typeof block === "string" ? { type: "paragraph", props: {}, runs: [{ insert: block }] } : block;

class EditorHost {
  messages = [];
  #updates = [];
  #sessionId = "";
  #editor = createEditor(document.body, (message) => {
    this.messages.push(message);
    if (message.type !== "edit") return;
    const { sessionId, sequence, updates } = message;
    if (sessionId === this.#sessionId) this.#updates.push(...updates);
    this.#editor.receive({ type: "editStored", sessionId, sequence });
  });

  sendMessage(message) {
    this.#editor.receive({ sessionId: this.#sessionId, ...message });
  }

  runCommand(command) {
    this.sendMessage({ type: "command", command });
  }

  setConfig(config) {
    this.sendMessage({ type: "configure", config: { ...CONFIG, ...config } });
  }

  /** A string in `blocks` is a paragraph. A number for `blocks` is a count of paragraphs. */
  openDocument(blocks, { title = "", isEditable = true } = {}) {
    const list = Array.isArray(blocks)
      ? blocks
      : Array.from({ length: blocks }, (_, index) => `Block ${index}.`);
    this.#updates = [
      encodeContent({ title, page: DEFAULT_PAGE_PROPS, blocks: list.map(createBlock) }),
    ];
    this.#sessionId += "s";
    this.sendMessage({
      type: "open",
      documentId: "document",
      updates: [...this.#updates],
      isEditable,
    });
  }

  readStoredText() {
    const { title, blocks } = readContent(openDocumentModel(this.#updates));
    return [title, ...blocks.map(getBlockText)];
  }

  getBlockId(blockIndex) {
    return openDocumentModel(this.#updates).getBlockIds()[blockIndex];
  }

  /** Inserts `text` at the start of a block, as another device. */
  typeRemotely(blockIndex, text) {
    this.#editRemotely((model) => model.insertText(model.getBlockIds()[blockIndex], 0, text));
  }

  /** Calls a method of the whiteboard that is the first block, as another device. */
  editBoardRemotely(method, ...args) {
    this.#editRemotely((model) => getFirstBoard(model)[method](...args));
  }

  #editRemotely(write) {
    const model = openDocumentModel(this.#updates);
    const update = captureUpdate(model, () => write(model));
    this.#updates.push(update);
    this.sendMessage({ type: "remoteUpdates", updates: [update] });
  }

  /** Returns the plain text that the event holds afterwards. */
  dispatchClipboardEvent(type, contentByFormat = {}) {
    const clipboardData = new DataTransfer();
    for (const [format, content] of Object.entries(contentByFormat))
      clipboardData.setData(format, content);
    document.activeElement.dispatchEvent(
      new ClipboardEvent(type, { clipboardData, bubbles: true, cancelable: true }),
    );
    return clipboardData.getData("text/plain");
  }

  listMessages(type) {
    return this.messages.filter((message) => message.type === type);
  }
}

window.editorHost = new EditorHost();
