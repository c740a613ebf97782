// Paper can't scroll, so code wraps (which rules out line numbers) and tables shrink to fit.
export const PRINT_STYLES = `
@media print {
  @page { margin: 18mm 12mm; }
  .page {
    display: block;
    padding: 0;
    background: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body.page { min-height: 0; }
  .page-paper { max-width: none; padding: 0 6mm; background: none; box-shadow: none; }
  .page-paper[data-leaves]::before, .page-paper[data-leaves]::after { content: none; }
  .page-cover { margin: 0 0 24px; border-radius: var(--radius-card); }
  .block[data-type="heading"], .code-header { break-after: avoid; }
  .block[data-type="checklist"], .block tr, .callout, .page-link, .file-card { break-inside: avoid; }
  .code[data-short] { break-inside: avoid; }
  .page details::details-content { content-visibility: visible; }
  .block .block-toggle { --chevron-angle: 135deg; }
  .code pre { display: block; padding-inline: 16px; }
  .code pre::before { content: none; }
  .block .code pre > code { padding: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
  .table-scroll { min-width: min-content; border-radius: 0; overflow: visible; }
  .block col { width: auto; }
  .block td, .block th { min-width: 0; padding-inline: 6px; overflow-wrap: anywhere; }
  .block table[data-density="1"] { font-size: 11px; line-height: 15px; }
  .block table[data-density="2"] { font-size: 7.5px; line-height: 11px; }
  .block table[data-density="2"] tr > * { padding: 4px 1.5px; }
  .page-link-title, .file-text > .file-name { white-space: normal; }
}`;
