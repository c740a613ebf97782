// Craft exports Markdown files or TextBundles, with no manifest.

export const CRAFT_CREATOR_PREFIX = "com.lukilabs";

export const CRAFT_DIALECT = { source: "Craft", hasIndentedBlocks: true } as const;

export function hasCraftLinks(markdown: string): boolean {
  return /\]\((craftdocs:\/\/|day:\/\/|https:\/\/res\.craft\.do\/)/.test(markdown);
}
