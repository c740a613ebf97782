/** Apps differ in which fields they fill, and often repeat the title or the address in the text. */
export function joinSharedFields(fields: {
  title?: string | null;
  text?: string | null;
  url?: string | null;
}): string {
  const text = fields.text ?? "";
  const omitRepeated = (field?: string | null) => (field && !text.includes(field) ? field : "");
  return [omitRepeated(fields.title), text, omitRepeated(fields.url)].filter(Boolean).join("\n");
}
