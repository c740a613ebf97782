// Copied HTML carries its blocks as JSON in one attribute, so that pasting it keeps what HTML can't
// express. Any web page can forge the attribute, so it is validated like other input.
import {
  type Block,
  HIGHLIGHT_COLORS,
  isBlockType,
  isSafeHref,
  isTextBlockType,
  type Json,
  type JsonObject,
  type Marks,
  readIndent,
  readProps,
  type Run,
  type TableContent,
} from "@sheaf/core/blocks";
import { parseElements } from "@sheaf/core/whiteboard";
import { createTableBlocks } from "../content/blocks";
import { appendText, createRun, MARK_NAMES } from "../content/runs";
import { parseAlignment } from "./reader/tables";

export const PAYLOAD_ATTRIBUTE = "data-sheaf-blocks";

const MAX_JSON_DEPTH = 32;

export function encodePayload(blocks: readonly Block[]): string {
  return JSON.stringify(blocks.map(({ id, ...block }) => block));
}

/** Null if `payload` is not a JSON list of blocks. */
export function decodePayload(payload: string): Block[] | null {
  let json: Json;
  try {
    json = JSON.parse(payload);
  } catch {
    return null;
  }
  if (!Array.isArray(json) || exceedsDepth(json, MAX_JSON_DEPTH)) return null;
  return json.flatMap(decodeBlock);
}

function exceedsDepth(json: Json, depth: number): boolean {
  if (typeof json !== "object" || json === null) return false;
  return depth === 0 || Object.values(json).some((child) => exceedsDepth(child, depth - 1));
}

function toObject(json: Json | undefined): JsonObject {
  return typeof json === "object" && json !== null && !Array.isArray(json) ? json : {};
}

function toArray(json: Json | undefined): Json[] {
  return Array.isArray(json) ? json : [];
}

function decodeBlock(json: Json): Block[] {
  const { type, runs, table, ...fields } = toObject(json);
  if (typeof type !== "string") return [];
  const props = toObject(fields.props);
  if (type === "table") return decodeTable(toObject(table), props);
  if (type === "whiteboard") {
    return [{ type, props, runs: null, elements: parseElements(fields.elements) }];
  }
  if (type === "code_block") return [{ type, props, runs: decodeCode(runs) }];
  const hasText = isBlockType(type) ? isTextBlockType(type) : Array.isArray(runs);
  return [{ type, props, runs: hasText ? decodeRuns(runs) : null }];
}

function decodeTable({ rows, columns }: JsonObject, props: JsonObject): Block[] {
  const grid = {
    rows: toArray(rows).map((row) => toArray(toObject(row).cells).map(decodeRuns)),
    columns: toArray(columns).map(decodeColumn),
    hasHeader: readProps("table", props).hasHeader,
  };
  return createTableBlocks(grid, readIndent({ props }));
}

function decodeColumn(json: Json): TableContent["columns"][number] {
  const { width, ...fields } = toObject(json);
  const align = parseAlignment(fields.align);
  return { ...(typeof width === "number" && { width }), ...(align && { align }) };
}

function decodeCode(json: Json | undefined): Run[] {
  const inserts = toArray(json).map((run) => toObject(run).insert);
  const code = inserts.filter((insert) => typeof insert === "string").join("");
  return code === "" ? [] : [{ insert: code }];
}

function decodeRuns(json: Json | undefined): Run[] {
  const runs: Run[] = [];
  for (const { insert, attributes } of toArray(json).map(toObject)) {
    const marks = decodeMarks(toObject(attributes));
    const { inline, attrs } = toObject(insert);
    if (typeof insert === "string") appendText(runs, insert, marks);
    if (typeof inline === "string") runs.push(createRun({ inline, attrs: toObject(attrs) }, marks));
  }
  return runs;
}

function decodeMarks(json: JsonObject): Marks {
  const marks: Marks = {};
  for (const name of MARK_NAMES) {
    if (name !== "link" && name !== "highlight" && json[name] === true) marks[name] = true;
  }
  const color = HIGHLIGHT_COLORS.find((name) => name === toObject(json.highlight).color);
  if (color) marks.highlight = { color };
  const { href } = toObject(json.link);
  if (typeof href === "string" && isSafeHref(href)) marks.link = { href };
  return marks;
}
