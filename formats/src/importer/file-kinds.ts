import { ASSET_DIRECTORY, getExtension } from "../content/paths";

const NOTE_EXTENSIONS = {
  markdown: ["md", "markdown", "mdown", "mkd"],
  text: ["txt", "text"],
  html: ["html", "htm"],
  csv: ["csv", "tsv"],
  enex: ["enex"],
};

const ATTACHMENT_DIRECTORY = new RegExp(
  `(^|/)${ASSET_DIRECTORY}/|\\.text(bundle|pack)/assets/|\\.assets/`,
  "i",
);

/** Whether the file is an attachment whatever its type. */
export function isAttachmentPath(path: string): boolean {
  return ATTACHMENT_DIRECTORY.test(path);
}

export function hasFormat(path: string, format: keyof typeof NOTE_EXTENSIONS): boolean {
  return NOTE_EXTENSIONS[format].includes(getExtension(path));
}

export function isNotePath(path: string): boolean {
  return Object.values(NOTE_EXTENSIONS).flat().includes(getExtension(path));
}
