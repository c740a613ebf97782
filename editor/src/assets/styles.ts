import { SIZES } from "@sheaf/core/tokens";

const IMAGE = '.editor-scroller .block[data-type="image"]';
const EMPTY_CAPTION = "figcaption:has(> .ProseMirror-trailingBreak:only-child)";
const IMAGE_CONTROLS = ":is(.image-toolbar, .image-resize)";

export const ASSET_STYLES = `
.image-frame, .file-controls { --overlay-icon: ${SIZES.desktop.icon}px; --overlay-target: ${SIZES.desktop.iconTarget}px; }
.page[data-layout="phone"] :is(.image-frame, .file-controls) { --overlay-icon: ${SIZES.phone.icon}px; --overlay-target: ${SIZES.phone.iconTarget}px; }
:is(.image-frame, .file-controls) .overlay-button svg { width: var(--overlay-icon); height: var(--overlay-icon); }

${IMAGE} { padding-bottom: 2px; }
${IMAGE}::before { display: none; }
${IMAGE} figcaption { position: relative; }
${IMAGE} ${EMPTY_CAPTION}::before {
  content: "Add a caption" / "";
  position: absolute;
  inset-inline: 0;
  color: var(--ink3);
  opacity: 0;
  pointer-events: none;
  transition: opacity var(--motion-fade);
}
${IMAGE}:is(:focus [data-placeholder], :has([data-active])) ${EMPTY_CAPTION}::before { opacity: 1; }
${IMAGE}[data-align="center"] { text-align: center; }
${IMAGE}[data-align="left"] { text-align: left; }
${IMAGE}[data-align="right"] { text-align: right; }
${IMAGE}[data-align="left"] .image-frame { margin-left: 0; }
${IMAGE}[data-align="right"] .image-frame { margin-right: 0; }
${IMAGE}[data-selected] { background: none; box-shadow: none; clip-path: none; }
${IMAGE}[data-selected] .image-frame { outline: 2px solid var(--page-accent); outline-offset: 2px; }

.image-frame {
  position: relative;
  max-width: 100%;
  border-radius: var(--radius-card);
  cursor: default;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}
.image-frame:not(:has(.image-toolbar)) { cursor: zoom-in; }
.image-frame:not(:has(img[src])) { background: var(--page-tint); }
.block .image-frame > img { position: absolute; inset: 0; width: 100%; height: 100%; object-fit: contain; }
.block .image-frame > img:not([src]) { opacity: 0; }
.image-frame[data-message]::before {
  content: attr(data-message);
  position: absolute;
  inset: 8px;
  display: grid;
  place-items: center;
  color: var(--ink3);
  font: 400 var(--caption-type) var(--font-sans);
  text-align: center;
  overflow: hidden;
}

${IMAGE_CONTROLS} { position: absolute; visibility: hidden; opacity: 0; transition: opacity var(--motion-fade), visibility var(--motion-fade); }
.image-frame[data-active] > ${IMAGE_CONTROLS} { visibility: visible; opacity: 1; }
@media (hover: hover) {
  .image-frame:hover > ${IMAGE_CONTROLS} { visibility: visible; opacity: 1; }
  ${IMAGE}:hover:has(.image-toolbar) ${EMPTY_CAPTION}::before { opacity: 1; }
}
.image-toolbar {
  z-index: 1;
  bottom: max(100% - var(--overlay-target) - 16px, min(100%, 50% + 32px));
  left: 50%;
  display: flex;
  gap: 2px;
  padding: 3px;
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--raised);
  box-shadow: var(--shadow-float);
  translate: -50%;
}
[data-align="left"] .image-toolbar { left: max(50%, 2.5 * var(--overlay-target) + 8px); }
[data-align="right"] .image-toolbar { left: min(50%, 100% - 2.5 * var(--overlay-target) - 8px); }
.image-resize {
  top: calc(50% - 32px);
  width: var(--overlay-target);
  height: 64px;
  padding: 0;
  border: 0;
  background: none;
  cursor: ew-resize;
  touch-action: none;
}
.image-resize[data-side="left"] { left: calc(12px - var(--overlay-target) / 2); }
.image-resize[data-side="right"] { right: calc(12px - var(--overlay-target) / 2); }
[data-align="left"] .image-resize[data-side="left"], [data-align="right"] .image-resize[data-side="right"] { display: none; }
.image-resize::after {
  content: "";
  position: absolute;
  inset: 10px calc(50% - 3px);
  border-radius: var(--radius-full);
  background: var(--raised);
  box-shadow: 0 0 0 1px var(--control), var(--shadow-rest);
}

.upload-badge {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 28px;
  padding: 0 10px;
  border-radius: 14px;
  background: var(--fill);
  color: var(--ink2);
  font: 500 var(--caption-type) var(--font-sans);
  text-align: start;
  white-space: normal;
}
.upload-badge[hidden] { display: none; }
.upload-badge > svg { flex: none; width: 14px; height: 14px; }
.upload-badge > span { flex: 1; padding-block: 4px; }
.upload-badge progress { width: 56px; height: 4px; border: 0; border-radius: var(--radius-full); background: color-mix(in srgb, var(--ink) 16%, transparent); overflow: hidden; appearance: none; }
.upload-badge progress::-webkit-progress-bar { background: none; }
.upload-badge progress::-webkit-progress-value { background: var(--page-accent); }
.upload-badge progress::-moz-progress-bar { background: var(--page-accent); }
.image-frame > .upload-badge {
  position: absolute;
  bottom: 8px;
  left: 8px;
  width: max-content;
  max-width: max(100% - 16px, 180px);
  background: var(--raised);
  box-shadow: var(--shadow-rest);
}
[data-align="right"] .image-frame > .upload-badge { right: 8px; left: auto; }
.page-header > .upload-badge { position: absolute; top: 12px; right: calc(12px - var(--paper-padding)); max-width: 100%; background: var(--raised); box-shadow: var(--shadow-rest); }
.page .upload-badge[role="alert"] { padding-inline-end: 2px; background: var(--danger-soft); color: var(--danger); }
.upload-badge .paper-button { flex: none; color: inherit; font-weight: 600; text-decoration: underline; }

.editor-scroller .file-card { flex-wrap: wrap; -webkit-user-select: none; user-select: none; }
.file-controls { display: contents; }
.page[data-layout="phone"] .file-card .upload-badge[role="alert"] { order: 1; width: 100%; }
.page[data-layout="phone"] .file-card .upload-badge:not([role="alert"]) > span { position: absolute; width: 1px; height: 1px; clip-path: inset(50%); overflow: hidden; }
.file-download:disabled { animation: overlay-fade 0.6s infinite alternate; }
@media print { ${IMAGE_CONTROLS}, .upload-badge, .file-download { display: none; } }`;
