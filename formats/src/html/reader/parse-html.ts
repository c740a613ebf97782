import type { Block } from "@sheaf/core/blocks";
import type { ChildNode } from "domhandler";
import { parseDocument } from "htmlparser2";
import type { ReadOptions } from "../../content/options";
import { normalizeSource } from "../../content/source";
import { ROOT_CONTEXT } from "./context";
import { removeImpliedStarts } from "./lists";
import { TreeReader } from "./tree-reader";

/** Reads the visible content of untrusted HTML. A link with an unsafe target keeps only its text. */
export function parseHtml(html: string, options: ReadOptions = {}): Block[] {
  return readHtmlNodes(parseDocument(normalizeSource(html)).children, options);
}

export function readHtmlNodes(nodes: ChildNode[], options: ReadOptions): Block[] {
  return removeImpliedStarts(new TreeReader(options).readBlocks(nodes, ROOT_CONTEXT));
}
