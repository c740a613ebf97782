import { captureUpdate, openDocumentModel, readTitle, setTitle } from "@sheaf/core/model";

const decodeUpdates = (updates) => updates.map((update) => Buffer.from(update, "base64"));

/** Returns a function that sets the title of one Y.Doc, and returns that update in base64. */
export function createTitleWriter() {
  const model = openDocumentModel([]);
  return (title) =>
    Buffer.from(captureUpdate(model, () => setTitle(model, title))).toString("base64");
}

export const createUpdate = (title = "Text") => createTitleWriter()(title);

export const readPulledTitle = ({ updates }) =>
  readTitle(openDocumentModel(decodeUpdates(updates)));

/** The bytes of the updates as text, deleted characters included. */
export const readRawText = ({ updates }) => Buffer.concat(decodeUpdates(updates)).toString();
