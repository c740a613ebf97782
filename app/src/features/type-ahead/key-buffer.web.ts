// Collects the keys that are typed between asking for a document and its editor being ready.

/** Ends the buffering if no document opens, so that Enter and Space reach buttons again. */
const BUFFER_TIMEOUT_MS = 15_000;
const EDITING_KEYS = ["Enter", "Backspace"];
const KEY_OWNER_SELECTOR = 'input, textarea, [aria-modal="true"], [role="menu"], [role="dialog"]';

const bufferedKeys: string[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function isTypedOutsideFields(event: KeyboardEvent): boolean {
  // Windows reports AltGr, which types characters, as Ctrl+Alt.
  const isShortcut = event.metaKey || (event.ctrlKey && !event.getModifierState("AltGraph"));
  const owner = event.target instanceof Element && event.target.closest(KEY_OWNER_SELECTOR);
  return !isShortcut && !event.isComposing && !owner;
}

function isCharacter(key: string): boolean {
  return [...key].length === 1;
}

function bufferKey(event: KeyboardEvent): void {
  const { key } = event;
  if (!isTypedOutsideFields(event) || !(isCharacter(key) || EDITING_KEYS.includes(key))) return;
  event.preventDefault();
  event.stopPropagation();
  // The key that opened the document may still be held down.
  if (!event.repeat || bufferedKeys.length > 0) bufferedKeys.push(key);
}

/** Releasing Space clicks a focused button that is still pressed, as after a tap. */
function preventSpaceClick(event: KeyboardEvent): void {
  if (event.key === " " && isTypedOutsideFields(event)) event.preventDefault();
}

export function startKeyBuffer(): void {
  window.addEventListener("keyup", preventSpaceClick, { capture: true });
  window.addEventListener("keydown", bufferKey, { capture: true });
  clearTimeout(timer);
  timer = setTimeout(stopKeyBuffer, BUFFER_TIMEOUT_MS);
}

/** Returns the buffered keys, as values of `KeyboardEvent.key`. */
export function stopKeyBuffer(): string[] {
  window.removeEventListener("keyup", preventSpaceClick, { capture: true });
  window.removeEventListener("keydown", bufferKey, { capture: true });
  clearTimeout(timer);
  return bufferedKeys.splice(0);
}

/** Reports each character that is typed while nothing has a caret. Space still scrolls. */
export function subscribeToUnhandledKeys(listener: (key: string) => void): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    const { key, target } = event;
    if (event.defaultPrevented || (target instanceof HTMLElement && target.isContentEditable))
      return;
    if (event.altKey || key === " " || !isCharacter(key) || !isTypedOutsideFields(event)) return;
    // The focus falls out of a dialog when its focused control is removed.
    if (document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    listener(key);
  }
  window.addEventListener("keydown", handleKeyDown);
  return () => window.removeEventListener("keydown", handleKeyDown);
}
