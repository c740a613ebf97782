import type { Html, PhrasingContent } from "mdast";

export function createHtml(value: string): Html {
  return { type: "html", value };
}

export function wrapNodes(
  nodes: PhrasingContent[],
  [start, end]: [string, string],
): PhrasingContent[] {
  return [createHtml(start), ...nodes, createHtml(end)];
}

interface TrimmedNodes {
  leading: string;
  inner: PhrasingContent[];
  trailing: string;
}

export function createText(value: string): PhrasingContent[] {
  return value === "" ? [] : [{ type: "text", value }];
}

/** Separates the whitespace at both ends of `nodes`. */
export function trimNodes(nodes: PhrasingContent[]): TrimmedNodes {
  const inner = [...nodes];
  const trimmed = { leading: "", inner, trailing: "" };
  const first = inner[0];
  if (first?.type === "text") {
    const value = first.value.trimStart();
    trimmed.leading = first.value.slice(0, first.value.length - value.length);
    inner.splice(0, 1, ...createText(value));
  }
  const last = inner.at(-1);
  if (last?.type === "text") {
    const value = last.value.trimEnd();
    trimmed.trailing = last.value.slice(value.length);
    inner.splice(-1, 1, ...createText(value));
  }
  return trimmed;
}

/** A table cell is trimmed when it is read, unless its whitespace is character references. */
export function encodeWhitespace(whitespace: string): PhrasingContent[] {
  return [...whitespace].map((character) => createHtml(`&#${character.charCodeAt(0)};`));
}

/** The serializer escapes one node at a time, so it would miss syntax that spans two. */
export function mergeText(nodes: PhrasingContent[]): PhrasingContent[] {
  const merged: PhrasingContent[] = [];
  for (const node of nodes) {
    const last = merged.at(-1);
    if (node.type === "text" && last?.type === "text") last.value += node.value;
    else merged.push(node);
  }
  return merged;
}
