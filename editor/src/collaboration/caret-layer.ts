import type { EditorView } from "prosemirror-view";
import { getRenderedChunks } from "../plugins/windowing";
import type { PageFrame } from "../session/page-frame";

export interface Caret {
  pos: number;
  name: string;
  color: string;
}

/** Draws other people's carets above the page. Inside the text, they would disturb input methods. */
export class CaretLayer {
  readonly #view: EditorView;
  readonly #listCarets: () => Caret[];
  readonly #element = Object.assign(document.createElement("div"), {
    className: "presence-layer",
    ariaHidden: "true",
  });
  readonly #resizeObserver = new ResizeObserver(() => this.scheduleDraw());
  #frameRequest = 0;

  constructor(view: EditorView, frame: PageFrame, listCarets: () => Caret[]) {
    this.#view = view;
    this.#listCarets = listCarets;
    frame.page.append(this.#element);
    this.#resizeObserver.observe(frame.page);
    this.#resizeObserver.observe(view.dom);
    // A table or a code block scrolls by itself.
    view.dom.addEventListener("scroll", () => this.scheduleDraw(), { capture: true });
  }

  scheduleDraw(): void {
    if (!this.#element.hasChildNodes() && this.#listCarets().length === 0) return;
    cancelAnimationFrame(this.#frameRequest);
    this.#frameRequest = requestAnimationFrame(() => this.#drawCarets());
  }

  destroy(): void {
    cancelAnimationFrame(this.#frameRequest);
    this.#resizeObserver.disconnect();
    this.#element.remove();
  }

  #drawCarets(): void {
    const chunks = getRenderedChunks(this.#view.state);
    const carets = this.#listCarets().filter(({ pos }) =>
      chunks.some((chunk) => chunk.pos < pos && pos < chunk.pos + chunk.node.nodeSize),
    );
    this.#element.replaceChildren(
      ...carets.flatMap((caret) => this.#createCaretElement(caret) ?? []),
    );
  }

  /** Null for a position in a folded toggle. */
  #createCaretElement({ pos, name, color }: Caret): HTMLElement | null {
    const { left, top, bottom } = this.#view.coordsAtPos(pos);
    if (bottom === top) return null;
    const layer = this.#element.getBoundingClientRect();
    const element = Object.assign(document.createElement("div"), { className: "presence-caret" });
    element.append(Object.assign(document.createElement("span"), { textContent: name }));
    element.toggleAttribute("data-flipped", left - layer.left > layer.width * 0.7);
    Object.assign(element.style, {
      left: `${left - layer.left}px`,
      top: `${top - layer.top}px`,
      height: `${bottom - top}px`,
      background: color,
    });
    return element;
  }
}
