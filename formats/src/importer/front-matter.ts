import { type Block, PAGE_STYLES } from "@sheaf/core/blocks";
import { isMap, isNode, isScalar, isSeq, parseDocument } from "yaml";
import { createCodeBlock } from "../content/blocks";
import type { MarkdownReadOptions } from "../markdown";
import { parseTimestamp } from "./names";
import { createPropertyTable } from "./property-table";
import type { Note } from "./types";

/** The first line must look like a key or a comment, since "---" is also a divider. */
const FRONT_MATTER =
  /^\n*---[ \t]*\n(?=\n*(?:#.*\n)*[^\s:#][^:\n]*:\s)([^]*?)\n(?:---|\.\.\.)[ \t]*(?:\n|$)/;

interface FrontMatter {
  fields: Partial<
    Pick<Note, "title" | "aliases" | "createdAt" | "updatedAt" | "position" | "page">
  >;
  /** Shows what `fields` doesn't hold. */
  readBlocks(options: MarkdownReadOptions): Block[];
  body: string;
}

/** A nested mapping is kept as it was typed. */
function listValues(node: unknown, source: string): string[] {
  if (isScalar(node)) return node.value ? [String(node.value).trim()] : [];
  if (isSeq(node)) return node.items.flatMap((item) => listValues(item, source));
  return isNode(node) && node.range ? [source.slice(node.range[0], node.range[1]).trim()] : [];
}

/** Reads the `sheaf` key, which an export writes. */
function readOwnFields(node: unknown): FrontMatter["fields"] {
  if (!isMap(node)) return {};
  const getText = (key: string): string | null => {
    const value = node.get(key);
    return typeof value === "string" ? value : null;
  };
  const style = PAGE_STYLES.find((name) => name === getText("style"));
  return {
    position: Number(getText("position")) || undefined,
    page: { icon: getText("icon"), cover: getText("cover"), ...(style && { style }) },
  };
}

export function splitFrontMatter(text: string): FrontMatter {
  const [match, source] = FRONT_MATTER.exec(text) ?? [];
  if (!match || !source) return { fields: {}, readBlocks: () => [], body: text };
  const body = text.slice(match.length);
  // The failsafe schema leaves every value a string, so "007" and "no" stay as typed.
  const { contents, errors } = parseDocument(source, { schema: "failsafe", uniqueKeys: false });
  if (errors.length > 0 || !isMap(contents)) {
    return { fields: {}, readBlocks: () => [createCodeBlock({ language: "yaml" }, source)], body };
  }

  const fields: FrontMatter["fields"] = {};
  const properties: string[][] = [];
  for (const { key, value } of contents.items) {
    const label = listValues(key, source).join(", ");
    const name = label.toLowerCase();
    const values = listValues(value, source);
    const time = parseTimestamp(values.join());
    if (name === "aliases" || name === "alias") fields.aliases = values;
    if (name === "date" && time) fields.createdAt ??= time;

    if (name === "sheaf") Object.assign(fields, readOwnFields(value));
    else if (name === "title" && values.length === 1) fields.title = values[0];
    else if (name === "created" && time) fields.createdAt = time;
    else if ((name === "updated" || name === "modified") && time) fields.updatedAt = time;
    else properties.push([label, values.join(", ")]);
  }
  return { fields, readBlocks: (options) => createPropertyTable(properties, options), body };
}
