// Runs in the phone's WebView, whose object URLs the app can't read.
import type { EditorMessage, RequestParams, TransferredFile } from "@sheaf/core/editor-messages";
import { encodeBase64 } from "@sheaf/core/encoding";

/** The bridge holds a message in memory several times over. */
const MAX_INLINE_BYTES = 20 * 1024 * 1024;

async function inlineFile(file: TransferredFile): Promise<TransferredFile> {
  const bytes = new Uint8Array(await (await fetch(file.url)).arrayBuffer());
  URL.revokeObjectURL(file.url);
  return { ...file, url: `data:;base64,${encodeBase64(bytes)}` };
}

/** Passes `message` to `send`, with the content of its pasted files in place of their URLs. */
export async function sendWithFiles(
  message: EditorMessage,
  send: (message: EditorMessage) => void,
): Promise<void> {
  if (message.type !== "request" || message.name !== "storeFiles") return send(message);
  const { files } = message.params as RequestParams<"storeFiles">;
  if (files.reduce((total, { byteCount }) => total + byteCount, 0) > MAX_INLINE_BYTES) {
    const notice = "That is too large to paste. Add it with Image or File in the + menu";
    return send({ type: "notice", sessionId: message.sessionId, message: notice });
  }
  send({ ...message, params: { files: await Promise.all(files.map(inlineFile)) } });
}
