import type { Node } from "prosemirror-model";
import type { Decoration, NodeView } from "prosemirror-view";
import type { PageFrame } from "../session/page-frame";
import { ChunkHeights } from "./chunk-heights";

const VIEWPORT_MARGIN = "600px 0px";
/** From the top of the editor to the first block, in the phone layout. */
const MIN_HEADER_HEIGHT = 76;

/** The spec of the node decoration that makes a chunk render its blocks. */
export const RENDERED_SPEC = { isRendered: true };

function hasRenderedSpec(decorations: readonly Decoration[]): boolean {
  return decorations.some(({ spec }) => spec === RENDERED_SPEC);
}

interface ChunkState {
  node: Node;
  getPos: () => number | undefined;
  isRendered: boolean;
  isNearViewport: boolean;
}

/** Creates the node views of chunks, and observes their size and their distance to the viewport. */
export class ChunkViews {
  readonly #chunks = new Map<Element, ChunkState>();
  readonly #heights: ChunkHeights;
  readonly #viewportObserver: IntersectionObserver;
  readonly #sizeObserver = new ResizeObserver((entries) => this.#recordSizes(entries));

  constructor(frame: PageFrame, onViewportChange: () => void) {
    this.#heights = new ChunkHeights(frame);
    this.#viewportObserver = new IntersectionObserver(
      (entries) => {
        for (const { target, isIntersecting } of entries) {
          const chunk = this.#chunks.get(target);
          if (chunk) chunk.isNearViewport = isIntersecting;
        }
        onViewportChange();
      },
      { root: frame.scroller, rootMargin: VIEWPORT_MARGIN },
    );
  }

  /** A position inside each chunk that is estimated to be visible before any scrolling. */
  getInitialPositions(doc: Node): number[] {
    const positions: number[] = [];
    let remainingHeight = window.innerHeight - MIN_HEADER_HEIGHT;
    doc.forEach((chunk, pos) => {
      if (remainingHeight <= 0) return;
      positions.push(pos + 1);
      remainingHeight -= this.#heights.getHeight(chunk);
    });
    return positions;
  }

  /** The first and last position inside each chunk near the viewport, ascending. */
  getViewportPositions(): number[] {
    const positions: number[] = [];
    for (const { node, getPos, isNearViewport } of this.#chunks.values()) {
      const pos = isNearViewport ? getPos() : undefined;
      if (pos !== undefined) positions.push(pos + 1, pos + node.nodeSize - 1);
    }
    return positions.sort((left, right) => left - right);
  }

  createView(
    node: Node,
    getPos: () => number | undefined,
    decorations: readonly Decoration[],
  ): NodeView {
    const isRendered = hasRenderedSpec(decorations);
    const chunk: ChunkState = { node, getPos, isRendered, isNearViewport: isRendered };
    const dom = document.createElement("div");
    dom.className = isRendered ? "editor-chunk" : "editor-spacer";
    this.#chunks.set(dom, chunk);
    this.#viewportObserver.observe(dom);
    if (isRendered) this.#sizeObserver.observe(dom);
    else this.#resizeSpacer(dom, node);
    return {
      dom,
      contentDOM: isRendered ? dom : null,
      update: (newNode, newDecorations) => {
        if (hasRenderedSpec(newDecorations) !== isRendered) return false;
        if (!isRendered && newNode !== chunk.node) this.#resizeSpacer(dom, newNode);
        chunk.node = newNode;
        return true;
      },
      destroy: () => {
        this.#chunks.delete(dom);
        this.#viewportObserver.unobserve(dom);
        this.#sizeObserver.unobserve(dom);
      },
    };
  }

  #resizeSpacer(dom: Element, node: Node): void {
    if (dom instanceof HTMLElement) dom.style.height = `${this.#heights.getHeight(node)}px`;
  }

  #recordSizes(entries: ResizeObserverEntry[]): void {
    for (const { target, contentRect } of entries) {
      const chunk = this.#chunks.get(target);
      if (!chunk || !contentRect.width) continue; // A hidden editor has no size.
      if (this.#heights.setWidth(contentRect.width)) {
        this.#chunks.forEach(
          ({ node, isRendered }, dom) => isRendered || this.#resizeSpacer(dom, node),
        );
      }
      this.#heights.recordHeight(chunk.node, contentRect.height);
    }
  }
}
