import { createContext, Fragment, use, type ReactNode } from "react";
import { createRoot, type Root } from "react-dom/client";
import type { EditorContext } from "../context";

const ReactEditorContext = createContext<EditorContext | null>(null);

export function useEditorContext(): EditorContext {
  const context = use(ReactEditorContext);
  if (!context) throw new Error("useEditorContext was called outside an OverlayLayer.");
  return context;
}

/** Draws one document's menus and overlays with React, above the paper and outside its zoom. */
export class OverlayLayer {
  readonly #context: EditorContext;
  readonly #element = Object.assign(document.createElement("div"), { className: "overlay-layer" });
  readonly #nodesByKey = new Map<string, ReactNode>();
  #root: Root | null = null;
  #popupCount = 0;
  #returnsFocus = false;

  constructor(context: EditorContext) {
    this.#context = context;
    context.frame.page.append(this.#element);
  }

  get hasPopup(): boolean {
    return this.#nodesByKey.has("popup");
  }

  /** Shows, updates or, with null, removes the overlay `key`. Cheap enough for each state update. */
  setOverlay(key: string, node: ReactNode): void {
    if (node) this.#nodesByKey.set(key, node);
    else if (!this.#nodesByKey.delete(key)) return;
    if (!this.#element.parentNode) return;
    this.#element.toggleAttribute("data-has-popup", this.hasPopup);
    this.#root ??= createRoot(this.#element);
    this.#root.render(
      <ReactEditorContext value={this.#context}>
        {Array.from(this.#nodesByKey, ([each, overlay]) => (
          <Fragment key={each}>{overlay}</Fragment>
        ))}
      </ReactEditorContext>,
    );
  }

  /** Replaces the open menu or form. Plugins get an empty transaction when `hasPopup` changes. */
  showPopup(render: (close: () => void) => ReactNode): void {
    const { binding, view } = this.#context;
    const popupId = ++this.#popupCount;
    if (!this.hasPopup) this.#returnsFocus = view.hasFocus();
    const close = () => {
      if (popupId === this.#popupCount) this.closePopup();
    };
    this.setOverlay("popup", <Fragment key={popupId}>{render(close)}</Fragment>);
    binding.dispatch(binding.state.tr);
  }

  /** Returns the focus to the body if it came from there. */
  closePopup(): void {
    const { binding, view } = this.#context;
    if (!this.hasPopup || view.isDestroyed) return;
    this.#element.querySelector("dialog")?.close(); // The body is inert while a sheet is open.
    this.setOverlay("popup", null);
    if (this.#returnsFocus) this.#context.focusBody();
    binding.dispatch(binding.state.tr);
  }

  destroy(): void {
    this.#element.remove();
    // The host may close a document during its own React commit, where unmounting is not allowed.
    queueMicrotask(() => this.#root?.unmount());
  }
}
