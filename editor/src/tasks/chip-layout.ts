const TEXT_GAP = 8;
const CHIP_GAP = 4;

/** The share of the width of `text` that its last line fills, or null if it has only one line. */
function measureLastLineShare(text: HTMLElement): number | null {
  const range = document.createRange();
  range.selectNodeContents(text);
  const rects = Array.from(range.getClientRects());
  const lastRect = rects.at(-1);
  if (!lastRect) return null;
  const middleY = lastRect.top + lastRect.height / 2;
  const lastLineRects = rects.filter(({ bottom }) => bottom > middleY);
  if (lastLineRects.length === rects.length) return null;
  const right = Math.max(...lastLineRects.map((rect) => rect.right));
  const left = Math.min(...lastLineRects.map((rect) => rect.left));
  return (right - left) / text.getBoundingClientRect().width;
}

/** Wrapped text is as wide as its block, so CSS alone would always put `chips` on a new line. */
export function placeChipsOnLastLine(text: HTMLElement, chips: HTMLElement): void {
  const share = measureLastLineShare(text);
  const chipsWidth = Array.from(chips.querySelectorAll("button")).reduce(
    (width, chip) => width + chip.offsetWidth + CHIP_GAP,
    TEXT_GAP,
  );
  const fitsOnLastLine = share !== null && chipsWidth <= (1 - share) * text.offsetWidth;
  chips.toggleAttribute("data-on-last-line", fitsOnLastLine);
  chips.style.marginInlineStart = fitsOnLastLine ? `calc(${share * 100}% + ${TEXT_GAP}px)` : "";
}
