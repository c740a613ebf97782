export const PAPER_STYLES = `
.page, .page *, .page ::before, .page ::after { box-sizing: border-box; }
.page {
  isolation: isolate;
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100%;
  padding: var(--backdrop-padding);
  background: var(--page-backdrop);
  color: var(--ink);
  font: 400 var(--body-size)/var(--body-line) var(--page-font);
  -webkit-font-smoothing: antialiased;
  -webkit-text-size-adjust: 100%;
}
body.page { min-height: 100vh; margin: 0; }
.page-paper {
  position: relative;
  flex: 1 0 auto;
  width: 100%;
  max-width: 768px;
  padding: var(--paper-top) var(--paper-padding) 64px;
  border-radius: var(--radius-page);
  background: var(--page-paper);
  box-shadow: var(--shadow-paper);
  caret-color: var(--page-accent);
}
.page-paper[data-leaves]::before, .page-paper[data-leaves]::after {
  content: "";
  position: absolute;
  z-index: -1;
  inset: 0;
  max-height: 640px;
  border-radius: inherit;
  background: inherit;
  box-shadow: var(--shadow-rest);
  transform-origin: bottom center;
  animation: page-leaf var(--motion-sheet) var(--motion-easing);
}
.page-paper[data-leaves]::before { opacity: 0.55; transform: var(--back-leaf-transform); }
.page-paper[data-leaves]::after { opacity: 0.7; transform: var(--front-leaf-transform); }
@keyframes page-leaf { from { transform: none; } }
@media (prefers-reduced-motion: reduce) {
  @keyframes page-leaf { from { opacity: 0; } }
}

.page-cover {
  height: var(--cover-height);
  margin: calc(-1 * var(--paper-top)) calc(-1 * var(--paper-padding)) 24px;
  border-radius: var(--radius-page) var(--radius-page) 0 0;
  overflow: hidden;
}
.page-cover svg { display: block; }
.page-icon {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  width: var(--icon-size);
  height: var(--icon-size);
  margin: 0 0 var(--icon-gap);
  padding: 0;
  border: 0;
  border-radius: var(--icon-radius);
  background: var(--page-accent);
  box-shadow: 0 0 0 4px var(--page-paper);
  color: var(--on-accent);
  font: 400 calc(var(--icon-size) * 0.58)/1 var(--font-sans);
  overflow: hidden;
}
.page-icon[data-emoji] { background: var(--page-tint); color: var(--ink); }
.page-icon svg { width: 54%; height: 54%; }
.page-cover + .page-icon { margin-top: calc(-24px - var(--icon-size) / 2); }
.page-title {
  position: relative;
  margin: 0;
  padding: 4px 0 var(--title-gap);
  font: 500 var(--title-type) var(--font-serif);
  letter-spacing: -0.02em;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}`;
