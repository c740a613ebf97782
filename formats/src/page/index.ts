// The page stylesheet, shared by the editor, the public page, print and version previews.
//
// Its markup contract, as selectors (`?` marks what is optional):
//
//   .page[data-theme=light|dark|auto][data-layout=phone|desktop|auto][data-style=<PageStyle>]
//     .page-paper[data-leaves?]
//       .page-cover? > svg
//       .page-icon?[data-emoji?] > svg, or an emoji
//       .page-title
//       .block[data-type=<BlockType>][data-indent=1..20?][dir=auto] ...
//
// Blocks are a flat list. They may sit in any wrappers, since no rule relates two blocks and no
// block has a vertical margin. The tag of a `.block` is free.
//
//   paragraph, bullet, quote   inline content
//   heading      [data-level=1|2|3], inline content
//   numbered     [data-number=<formatListNumber>], inline content
//   checklist    [data-checked?][data-chips?] > .block-checkbox + .block-text + .task-chips?
//                  > .task-chip[data-tone=today|overdue?] > (svg | .task-avatar) + label
//   toggle       [data-open?] > .block-toggle + .block-text; or the summary of a details element
//   callout      > .callout > .callout-icon + .block-text
//   code_block   > .code > .code-header? + pre[data-lines=<formatLineNumbers>] > code
//                tokens are span.token-<TokenKind>
//   divider      > hr
//   table        [data-header?] > .table-scroll > table[data-fixed?] > tr > td|th[data-align?]
//   page_link    [data-display=row|card][data-pair=start|end?] > .page-link[data-missing?]
//                  > .page-link-icon + .page-link-text
//                    > .page-link-title + .page-link-preview? + .page-link-caption?
//                data-pair sets two adjacent cards side by side on a desktop
//   whiteboard   > .whiteboard > svg.whiteboard-drawing > g[data-element-color=<ElementColor>]
//   (unknown)    > .block-placeholder
//
// Inline content: strong, em, u, s, code, a, br, mark[data-color=<HighlightColor>], .commented,
// and .page-mention[data-missing?] > svg? + title. A title or text with [data-placeholder] shows
// that attribute, so set it only while the element is empty.
//
// `.page` defines each token as a variable: --ink, --accent-soft, --page-accent, --radius-card,
// --shadow-float, --font-sans, --motion-fade and so on. The host loads "Inter" and "Newsreader".
import { BLOCK_STYLES } from "./block-styles";
import { INLINE_STYLES } from "./inline-styles";
import { PAPER_STYLES } from "./paper-styles";
import { PRINT_STYLES } from "./print-styles";
import { TASK_CHIP_STYLES } from "./task-chips";
import { VARIABLE_STYLES } from "./variables";

export * from "./numbering";
export { listTaskChips, type TaskChip } from "./task-chips";

export const PAGE_STYLESHEET: string = [
  VARIABLE_STYLES,
  PAPER_STYLES,
  BLOCK_STYLES,
  INLINE_STYLES,
  TASK_CHIP_STYLES,
  PRINT_STYLES,
].join("\n");
