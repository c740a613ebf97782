/** Removes a byte-order mark and null characters, and makes every line end "\n". */
export function normalizeSource(text: string): string {
  return text
    .replace(/^\uFEFF/, "")
    .replaceAll("\0", "")
    .replace(/\r\n?/g, "\n");
}
