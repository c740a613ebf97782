import { areSequencesEqual } from "@sheaf/core/sequences";
import type { Node } from "prosemirror-model";
import { Plugin, type EditorState, type PluginView } from "prosemirror-state";
import { Decoration, DecorationSet, type EditorView } from "prosemirror-view";
import type { EditorContext } from "../context";
import { getIndent } from "../document/block-queries";
import { memoizeByNode } from "../document/chunks";
import { getRenderedChunks } from "../plugins/windowing";
import { createLinkView } from "./link-views";
import { RelatedPages } from "./related-pages";

const listLinkNodes = memoizeByNode((chunk) => {
  const nodes: Node[] = [];
  chunk.descendants((node) => {
    if (node.type.name === "page_link" || node.type.name === "page_mention") nodes.push(node);
  });
  return nodes;
});

function isCard(node: Node | null): node is Node {
  return node?.type.name === "page_link" && node.attrs.display === "card";
}

/** Sets two adjacent cards at the margin side by side. */
function decorateCardPairs(state: EditorState): DecorationSet | null {
  const canPair = (node: Node | null) => isCard(node) && getIndent(node) === 0;
  const decorations: Decoration[] = [];
  for (const chunk of getRenderedChunks(state)) {
    let side: "start" | "end" | null = null;
    chunk.node.forEach((node, offset, index) => {
      if (side === "start") side = "end";
      else side = canPair(node) && canPair(chunk.node.maybeChild(index + 1)) ? "start" : null;
      const pos = chunk.pos + 1 + offset;
      if (side) decorations.push(Decoration.node(pos, pos + node.nodeSize, { "data-pair": side }));
    });
  }
  return DecorationSet.create(state.doc, decorations);
}

/** Watches every linked page, rendered or not, because a copy needs all their titles at once. */
function createPluginView(context: EditorContext, view: EditorView): PluginView {
  const { pages, frame } = context;
  const relatedPages = new RelatedPages(context);
  let linkNodes: Node[] = [];
  let linkedIds = new Set<string>();
  let { relations } = pages;

  function updateLinks(): void {
    const nodes = view.state.doc.children.flatMap(listLinkNodes);
    if (areSequencesEqual(nodes, linkNodes)) return;
    linkNodes = nodes;
    linkedIds = new Set(nodes.map(({ attrs }) => attrs.documentId));
    context.send({ type: "watchPages", ids: [...linkedIds], needsPreviews: nodes.some(isCard) });
    relatedPages.renderLists(linkedIds);
  }

  const removeListener = pages.addListener(() => {
    if (relations === pages.relations) return;
    relations = pages.relations;
    frame.paper.toggleAttribute("data-leaves", relations.hasLeaves);
    relatedPages.renderLists(linkedIds);
  });
  view.dom.after(relatedPages.element);
  updateLinks();
  return {
    update: updateLinks,
    destroy() {
      removeListener();
      relatedPages.element.remove();
      frame.paper.removeAttribute("data-leaves");
    },
  };
}

export function createPageLinksPlugin(context: EditorContext): Plugin {
  return new Plugin({
    view: (view) => createPluginView(context, view),
    props: {
      decorations: decorateCardPairs,
      nodeViews: { page_mention: (node) => createLinkView(context, node) },
    },
  });
}
