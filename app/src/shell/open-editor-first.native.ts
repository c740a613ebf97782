import type { EditorHost } from "../features/editor/host/editor-host";

/** The WebView has its own thread, so the editor gains nothing if the navigation waits for it. */
export function openEditorFirst(
  _host: EditorHost,
  _documentId: string,
  navigate: () => void,
): () => void {
  navigate();
  return () => {};
}
