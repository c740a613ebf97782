// A short notation for the built-in templates. In a text, **stars** mark bold words.
import type { Block, BlockType, JsonObject, Run } from "../blocks";

function createRuns(text: string): Run[] {
  return text
    .split("**")
    .map((insert, index): Run => (index % 2 ? { insert, attributes: { bold: true } } : { insert }))
    .filter(({ insert }) => insert !== "");
}

export function createTextBlock(type: BlockType, text: string, props: JsonObject = {}): Block {
  return { type, props, runs: createRuns(text) };
}

/** A heading, then one block of `type` for each text. */
export function createSection(heading: string, type: BlockType, ...texts: string[]): Block[] {
  return [
    createTextBlock("heading", heading, { level: 3 }),
    ...texts.map((text) => createTextBlock(type, text)),
  ];
}

/** A heading, then a table. Rows may be shorter than `header`. */
export function createTableSection(
  heading: string,
  header: string[],
  ...rows: string[][]
): Block[] {
  const table = {
    columns: header.map(() => ({})),
    rows: [header, ...rows].map((texts) => ({
      cells: header.map((_name, index) => createRuns(texts[index] ?? "")),
    })),
  };
  return [
    createTextBlock("heading", heading, { level: 3 }),
    { type: "table", props: {}, runs: null, table },
  ];
}
