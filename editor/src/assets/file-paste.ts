import { isSafeHref } from "@sheaf/core/blocks";
import type { Plugin } from "prosemirror-state";
import type { EditorContext } from "../context";
import { createListenerPlugin } from "../plugins/listeners";
import { insertAtCaret, storeFiles } from "./requests";

/**
 * Word and Excel add a picture of the copied text. A copied image has at most its address as text,
 * and a copied file has its name but no HTML.
 */
function hasRichText(data: DataTransfer): boolean {
  const text = data.getData("text/plain").trim();
  const isAddress = isSafeHref(text) && !/\s/.test(text);
  return data.types.includes("text/html") && text !== "" && !isAddress;
}

/** Also takes a paste in the title, where the caret of a new page is. */
export function createFilePastePlugin(context: EditorContext): Plugin {
  function pasteFiles(event: ClipboardEvent): void {
    const data = event.clipboardData;
    if (!context.isEditable || !data?.files.length || hasRichText(data)) return;
    event.preventDefault();
    event.stopPropagation();
    void storeFiles(context, data.files).then((blocks) => insertAtCaret(context, blocks));
  }
  return createListenerPlugin((signal) =>
    context.frame.paper.addEventListener("paste", pasteFiles, { signal, capture: true }),
  );
}
