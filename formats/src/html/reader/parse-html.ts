import type { Block } from "@sheaf/core/blocks";
import { type ChildNode, DomHandler, type Element } from "domhandler";
import { Parser } from "htmlparser2";
import type { BlockBatches } from "../../content/blocks";
import type { ReadOptions } from "../../content/options";
import { normalizeSource } from "../../content/source";
import { ROOT_CONTEXT } from "./context";
import { createImpliedStartRemover } from "./lists";
import { TreeReader } from "./tree-reader";

interface HtmlDialect {
  recognizeSelfClosing?: boolean;
  /** Called when an element closes, before it or its ancestors are read. */
  rewriteElement?: (element: Element) => void;
}

/** Reads the visible content of untrusted HTML. A link with an unsafe target keeps only its text. */
export function parseHtml(html: string, options: ReadOptions = {}): Block[] {
  return [...parseHtmlChunks([normalizeSource(html)], options)].flat();
}

/** Like `parseHtml`, for the consecutive `chunks` of one normalized source. */
export function* parseHtmlChunks(
  chunks: Iterable<string>,
  options: ReadOptions,
  { recognizeSelfClosing, rewriteElement }: HtmlDialect = {},
): BlockBatches {
  const handler = new DomHandler(null, null, rewriteElement);
  const parser = new Parser(handler, { recognizeSelfClosing });
  const reader = new TreeReader(options);
  const removeImpliedStart = createImpliedStartRemover();

  function* readNodes(nodes: ChildNode[]): BlockBatches {
    const steps = reader.visitNodes(nodes, ROOT_CONTEXT);
    while (!steps.next().done) yield reader.takeFinishedBlocks().map(removeImpliedStart);
    // Otherwise the next node would keep all earlier ones in memory.
    for (const node of nodes) node.prev = null;
  }

  const { children } = handler.root;
  for (const chunk of chunks) {
    parser.write(chunk);
    yield [];
    // The last node may continue in the next chunk.
    yield* readNodes(children.splice(0, children.length - 1));
  }
  parser.end();
  yield* readNodes(children);
  yield reader.finish().map(removeImpliedStart);
}
