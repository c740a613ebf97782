import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import type { EditorConfig } from "@sheaf/core/editor-messages";
import { PAGE_STYLESHEET } from "@sheaf/formats/page";
import { COLLABORATION_STYLES } from "../collaboration/styles";
import { DRAG_STYLES } from "../drag/styles";
import { MENU_STYLES } from "../menus/styles";
import { OVERLAY_STYLES } from "../overlays/styles";
import { EDITOR_STYLESHEET } from "./styles";

function appendElement(parent: HTMLElement, className: string): HTMLElement {
  return parent.appendChild(Object.assign(document.createElement("div"), { className }));
}

/** The scroll container, the backdrop and the paper. They outlive the documents shown in them. */
export class PageFrame {
  readonly scroller: HTMLElement;
  /** Defines the stylesheet's variables and is not zoomed, so overlays belong here. */
  readonly page: HTMLElement;
  readonly paper: HTMLElement;
  /** As last measured. The next document estimates its heights from it, before any layout. */
  bodyWidth = 640;
  readonly #style = document.createElement("style");

  constructor(parent: HTMLElement) {
    this.#style.textContent =
      PAGE_STYLESHEET +
      EDITOR_STYLESHEET +
      COLLABORATION_STYLES +
      OVERLAY_STYLES +
      MENU_STYLES +
      DRAG_STYLES;
    document.head.append(this.#style);
    this.scroller = appendElement(parent, "editor-scroller");
    this.scroller.tabIndex = -1;
    this.page = appendElement(this.scroller, "page");
    this.paper = appendElement(this.page, "page-paper");
    this.page.dataset.style = DEFAULT_PAGE_PROPS.style;
  }

  applyConfig({ theme, layout, zoom, bottomInset }: EditorConfig): void {
    Object.assign(this.page.dataset, { theme, layout });
    this.page.style.setProperty("--overlay-inset", `${bottomInset}px`);
    this.paper.style.zoom = String(zoom);
    this.paper.style.setProperty("--bottom-inset", `${bottomInset / zoom}px`);
  }

  destroy(): void {
    this.scroller.remove();
    this.#style.remove();
  }
}
