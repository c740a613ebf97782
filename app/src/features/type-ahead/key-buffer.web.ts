// Collects the keys that are typed between asking for a document and its editor being ready.
import type { BufferedKey } from "@sheaf/core/editor-messages";
import { flushSync } from "react-dom";

/** Ends the buffering if no document opens, so that Enter and Space reach buttons again. */
const BUFFER_TIMEOUT_MS = 15_000;
const EDITING_KEYS = ["Enter", "Backspace"];
const KEY_OWNER_SELECTOR = 'input, textarea, [aria-modal="true"], [role="menu"], [role="dialog"]';

const bufferedKeys: BufferedKey[] = [];
const unhandledKeyListeners = new Set<(keys: BufferedKey[]) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
/** A document is opening, and will take the buffered keys. */
let isDocumentOpening = false;
/** A query has been submitted, so keys are buffered even if a field or a dialog has the focus. */
let isActionPending = false;
/** The keys typed while a query waits for its results. They are dropped unless its action runs. */
let queryKeys: BufferedKey[] | null = null;

function isTyping(event: KeyboardEvent): boolean {
  // Windows reports AltGr, which types characters, as Ctrl+Alt.
  const isShortcut = event.metaKey || (event.ctrlKey && !event.getModifierState("AltGraph"));
  return !isShortcut && !event.isComposing;
}

function hasKeyOwner({ target }: Event): boolean {
  return target instanceof Element && target.closest(KEY_OWNER_SELECTOR) !== null;
}

function isTypedOutsideFields(event: KeyboardEvent): boolean {
  return isTyping(event) && !hasKeyOwner(event);
}

function isDialogOpen(): boolean {
  return document.querySelector('[aria-modal="true"]') !== null;
}

function isCharacter(key: string): boolean {
  return [...key].length === 1;
}

function bufferKey(event: KeyboardEvent): void {
  const { key } = event;
  const isBufferable = isActionPending ? isTyping(event) : isTypedOutsideFields(event);
  if (!isBufferable || !(isCharacter(key) || EDITING_KEYS.includes(key))) return;
  event.preventDefault();
  event.stopPropagation();
  // The key that opened the document may still be held down.
  if (!event.repeat || bufferedKeys.length > 0) (queryKeys ?? bufferedKeys).push(key);
}

function bufferPaste(event: ClipboardEvent): void {
  const { clipboardData } = event;
  if (!clipboardData || (!isActionPending && hasKeyOwner(event))) return;
  event.preventDefault();
  event.stopPropagation();
  const html = clipboardData.getData("text/html");
  (queryKeys ?? bufferedKeys).push({ html, text: clipboardData.getData("text/plain") });
}

/** Releasing Space clicks a focused button that is still pressed, as after a tap. */
function preventSpaceClick(event: KeyboardEvent): void {
  if (event.key === " " && isTypedOutsideFields(event)) event.preventDefault();
}

function listenForKeys(): void {
  window.addEventListener("keyup", preventSpaceClick, { capture: true });
  window.addEventListener("keydown", bufferKey, { capture: true });
  window.addEventListener("paste", bufferPaste, { capture: true });
  clearTimeout(timer);
  timer = setTimeout(stopKeyBuffer, BUFFER_TIMEOUT_MS);
}

export function startKeyBuffer(): void {
  discardQueryKeys();
  isDocumentOpening = true;
  listenForKeys();
}

/** Returns the buffered keys, as values of `KeyboardEvent.key`. */
export function stopKeyBuffer(): BufferedKey[] {
  window.removeEventListener("keyup", preventSpaceClick, { capture: true });
  window.removeEventListener("keydown", bufferKey, { capture: true });
  window.removeEventListener("paste", bufferPaste, { capture: true });
  clearTimeout(timer);
  isDocumentOpening = false;
  isActionPending = false;
  queryKeys = null;
  return bufferedKeys.splice(0);
}

/** Call on Enter in a query field. Buffers every key until `runActionWithBufferedKeys`. */
export function bufferKeysUntilAction(): void {
  isActionPending = true;
  queryKeys = [];
  listenForKeys();
}

/** Call when the user abandons a query. Does nothing once its action has started. */
export function discardQueryKeys(): void {
  if (!queryKeys) return;
  queryKeys = null;
  isActionPending = false;
  if (!isDocumentOpening) stopKeyBuffer();
}

function releaseBufferedKeys(): void {
  if (!isActionPending) return;
  isActionPending = false;
  const field = document.activeElement?.closest<HTMLElement>("input, textarea");
  // A field of the previous screen would take the keys that follow.
  if (isDocumentOpening) return field?.blur();

  const keys = stopKeyBuffer();
  if (field) {
    // No other API edits a field as typing does. Enter is dropped: it would submit an unseen form.
    for (const key of keys.filter((key) => key !== "Enter")) {
      const text = typeof key === "string" ? key : key.text;
      document.execCommand(key === "Backspace" ? "delete" : "insertText", false, text);
    }
  } else if (!isDialogOpen()) {
    for (const listener of unhandledKeyListeners) listener(keys);
  }
}

/** Runs `action`, and passes the buffered keys to the document or field that it leads to. */
export async function runActionWithBufferedKeys(action: () => unknown): Promise<unknown> {
  bufferedKeys.push(...(queryKeys ?? []));
  queryKeys = null;
  // The caller may be an effect, inside which React can't flush.
  await Promise.resolve();
  try {
    return flushSync(action);
  } finally {
    // This timer follows the one in which a field that `action` focused selects its text.
    setTimeout(releaseBufferedKeys);
  }
}

/** Reports each character that is typed while nothing has a caret. Space still scrolls. */
export function subscribeToUnhandledKeys(listener: (keys: BufferedKey[]) => void): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    const { key, target } = event;
    if (event.defaultPrevented || (target instanceof HTMLElement && target.isContentEditable))
      return;
    if (event.altKey || key === " " || !isCharacter(key) || !isTypedOutsideFields(event)) return;
    // The focus falls out of a dialog when its focused control is removed.
    if (isDialogOpen()) return;
    event.preventDefault();
    listener([key]);
  }
  window.addEventListener("keydown", handleKeyDown);
  unhandledKeyListeners.add(listener);
  return () => {
    window.removeEventListener("keydown", handleKeyDown);
    unhandledKeyListeners.delete(listener);
  };
}
