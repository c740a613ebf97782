// Markdown has no block ids, so an export names a linked block by its number on the page, from 1.
// Other apps ignore the fragment and open the page.

const BLOCK_FRAGMENT = /#block-([1-9]\d{0,4})$/;

export function formatBlockFragment(blockIndex: number): string {
  return `#block-${blockIndex + 1}`;
}

/** Null if `href` names no block. */
export function parseBlockIndex(href: string): number | null {
  const number = BLOCK_FRAGMENT.exec(href)?.[1];
  return number ? Number(number) - 1 : null;
}
