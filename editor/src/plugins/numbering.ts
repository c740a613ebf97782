// Numbers list items. CSS counters cannot, because the items before may not be rendered.
import { readIndent, type Block } from "@sheaf/core/blocks";
import { isSameJson } from "@sheaf/core/model";
import { computeListNumbers, formatListNumber } from "@sheaf/formats/page";
import type { Node } from "prosemirror-model";
import { Plugin } from "prosemirror-state";
import { Decoration, DecorationSet } from "prosemirror-view";
import { getIndent } from "../document/block-queries";
import { getRenderedChunks } from "./windowing";

type ListItem = Pick<Block, "type" | "props">;

interface ChunkNumbering {
  /** The last item of each list that is open before the chunk, with its number as `start`. */
  openBefore: ListItem[];
  openAfter: ListItem[];
  numbers: (number | null)[];
}

function numberChunk(chunk: Node, openBefore: ListItem[]): ChunkNumbering {
  const items = [
    ...openBefore,
    ...chunk.children.map(({ type, attrs }) => ({ type: type.name, props: attrs })),
  ];
  const numbers = computeListNumbers(items);
  let openAfter: ListItem[] = [];
  numbers.forEach((start, index) => {
    const indent = readIndent(items[index]!);
    openAfter = openAfter.filter((item) => readIndent(item) < indent);
    if (start !== null) openAfter.push({ type: "numbered", props: { indent, start } });
  });
  return { openBefore, openAfter, numbers: numbers.slice(openBefore.length) };
}

/**
 * Returns a function that gives the block numbers of each of `chunks`, which start the document.
 * It renumbers a chunk only if the chunk, or the lists that are open before it, changed.
 */
export function createListNumberer(): (chunks: readonly Node[]) => (number | null)[][] {
  const cache = new WeakMap<Node, ChunkNumbering>();
  return (chunks) => {
    let openItems: ListItem[] = [];
    return chunks.map((chunk) => {
      let numbering = cache.get(chunk);
      if (!numbering || !isSameJson(numbering.openBefore, openItems)) {
        cache.set(chunk, (numbering = numberChunk(chunk, openItems)));
      }
      numbering.openBefore = openItems; // The next comparison is then by identity.
      openItems = numbering.openAfter;
      return numbering.numbers;
    });
  };
}

export function createNumberingPlugin(): Plugin {
  const numberChunks = createListNumberer();
  return new Plugin({
    props: {
      decorations(state) {
        const chunks = getRenderedChunks(state).filter(({ node }) =>
          node.children.some(({ type }) => type.name === "numbered"),
        );
        const lastChunk = chunks.at(-1);
        if (!lastChunk) return null;
        const numbers = numberChunks(state.doc.children.slice(0, lastChunk.index + 1));
        const decorations: Decoration[] = [];
        for (const chunk of chunks) {
          chunk.node.forEach((node, offset, index) => {
            const number = numbers[chunk.index]?.[index] ?? null;
            if (number === null) return;
            const pos = chunk.pos + 1 + offset;
            const label = formatListNumber(number, getIndent(node));
            decorations.push(Decoration.node(pos, pos + node.nodeSize, { "data-number": label }));
          });
        }
        return DecorationSet.create(state.doc, decorations);
      },
    },
  });
}
