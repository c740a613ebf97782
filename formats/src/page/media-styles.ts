export const IMAGE_STYLES = `
.block[data-type="image"] { padding-block: 10px; }
.block figure { margin: 0; break-inside: avoid; }
.block figure img {
  display: block;
  max-width: 100%;
  height: auto;
  border-radius: var(--radius-card);
}
.block figure > :first-child { margin-inline: auto; }
.block figure[data-align="left"] > :first-child { margin-left: 0; }
.block figure[data-align="right"] > :first-child { margin-right: 0; }
.block figcaption {
  padding-top: 8px;
  color: var(--ink2);
  font: 400 0.85em/1.45 var(--font-sans);
}
.page-cover img { display: block; width: 100%; height: 100%; object-fit: cover; }`;

export const FILE_STYLES = `
.block[data-type="file"] { padding-block: 6px; }
.block .file-card {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px;
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  color: var(--ink);
  text-decoration: none;
}
.file-icon {
  flex: none;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-row);
  background: var(--page-tint);
  color: var(--page-accent);
}
.file-icon svg { width: 20px; height: 20px; }
.file-text { flex: 1; min-width: 0; }
.file-text > * { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.file-name { font: 600 var(--interface-type) var(--font-sans); }
.file-detail { color: var(--ink3); font: 400 var(--caption-type) var(--font-sans); }`;
