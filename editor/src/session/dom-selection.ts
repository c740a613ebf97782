/**
 * Makes ProseMirror read the DOM selection now. Browsers report a moved caret asynchronously, so a
 * transaction from a timer, an observer or the host could otherwise move it back.
 */
export function flushDomSelection(): void {
  document.dispatchEvent(new Event("selectionchange"));
}
