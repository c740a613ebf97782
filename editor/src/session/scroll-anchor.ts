import { findPartitionIndex } from "@sheaf/core/sequences";

/** With three anchors, the median shift ignores one that was itself moved elsewhere. */
const ANCHOR_COUNT = 3;
const BLOCK_SELECTOR = ".block[data-id]";

/** The block with the caret if it is visible, otherwise the first visible blocks. */
function findAnchors(scroller: HTMLElement): HTMLElement[] {
  const viewport = scroller.getBoundingClientRect();
  const isVisible = (element: Element) => {
    const { top, bottom } = element.getBoundingClientRect();
    return bottom > viewport.top && top < viewport.bottom;
  };
  const focusNode = getSelection()?.focusNode;
  const focusElement = focusNode instanceof Element ? focusNode : focusNode?.parentElement;
  const caretBlock = focusElement?.closest<HTMLElement>(BLOCK_SELECTOR);
  if (caretBlock && scroller.contains(caretBlock) && isVisible(caretBlock)) return [caretBlock];

  const blocks = Array.from(
    scroller.querySelectorAll<HTMLElement>(`${BLOCK_SELECTOR}:not([hidden])`),
  );
  const index = findPartitionIndex(
    blocks,
    (block) => block.getBoundingClientRect().bottom > viewport.top,
  );
  return blocks.slice(index, index + ANCHOR_COUNT).filter(isVisible);
}

/**
 * Runs `change` and scrolls so that the visible blocks stay where they were. Native scroll
 * anchoring is missing in WebKit, and elsewhere it loses an anchor whose element is replaced.
 */
export function preserveScrollPosition(scroller: HTMLElement, change: () => void): void {
  if (scroller.scrollTop <= 0) return change();
  const anchors = findAnchors(scroller).map((element) => ({
    selector: `.block[data-id="${element.dataset.id}"]`,
    top: element.getBoundingClientRect().top,
  }));
  change();
  const shifts = anchors.flatMap(({ selector, top }) => {
    const element = scroller.querySelector(selector);
    return element ? element.getBoundingClientRect().top - top : [];
  });
  const medianShift = shifts.sort((left, right) => left - right)[shifts.length >> 1] ?? 0;
  if (Math.abs(medianShift) >= 1) scroller.scrollTop += medianShift;
}
