/** Removes a byte-order mark and null characters, and makes every line end "\n". */
export function normalizeSource(text: string): string {
  return text.replace(/^\uFEFF|\0/g, "").replace(/\r\n?/g, "\n");
}
