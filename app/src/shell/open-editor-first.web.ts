import { flushSync } from "react-dom";
import type { EditorHost } from "../features/editor/host/editor-host";
import { startKeyBuffer, stopKeyBuffer } from "../features/type-ahead/key-buffer";

/** If the document takes longer to read, the press would seem to have had no effect. */
const MAX_NAVIGATION_DELAY_MS = 100;

/**
 * Draws a document in the hidden editor, and calls `navigate` after that frame or before any input.
 * Changing screens shares the editor's thread, and takes longer than drawing most documents.
 * Returns a function that cancels the opening, unless `navigate` has been called.
 */
export function openEditorFirst(
  host: EditorHost,
  documentId: string,
  navigate: () => void,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;

  function setEditorRevealed(isRevealed: boolean): void {
    document.documentElement.toggleAttribute("data-reveals-editor", isRevealed);
  }

  function finishOpening(): void {
    if (signal.aborted) return;
    controller.abort();
    flushSync(navigate);
    setEditorRevealed(false);
  }

  function cancelOpening(): void {
    if (signal.aborted) return;
    controller.abort();
    stopKeyBuffer();
    host.cancelPreload();
    setEditorRevealed(false);
  }

  function handleLoad(): void {
    if (signal.aborted || document.hidden) return;
    setEditorRevealed(true);
    clearTimeout(timer);
    requestAnimationFrame(() => setTimeout(finishOpening));
  }

  startKeyBuffer();
  // A page that is hidden or closing draws no frames.
  for (const type of ["keydown", "pointerdown", "visibilitychange"]) {
    window.addEventListener(type, finishOpening, { signal, capture: true });
  }
  window.addEventListener("popstate", cancelOpening, { signal, capture: true });
  const timer = setTimeout(finishOpening, MAX_NAVIGATION_DELAY_MS);
  host.preloadDocument(documentId, handleLoad);
  return cancelOpening;
}
