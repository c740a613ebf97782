import { PAGE_STYLESHEET } from "@sheaf/formats/page";
import { useLayoutEffect, useRef, type MouseEvent, type ReactNode } from "react";
import type { HtmlViewProps } from "./html-view-props";

/** A shadow root keeps the stylesheet and the ids apart from the editor's, and shares the fonts. */
export function HtmlView({ html, onOpenLink }: HtmlViewProps): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const root =
      elementRef.current?.shadowRoot ?? elementRef.current?.attachShadow({ mode: "open" });
    if (root) root.innerHTML = `<style>${PAGE_STYLESHEET}</style>${html}`;
  }, [html]);

  function handleClick(event: MouseEvent): void {
    const link = event.nativeEvent.composedPath().find((node) => node instanceof HTMLAnchorElement);
    if (!link) return;
    event.preventDefault();
    onOpenLink(link.href);
  }

  return (
    <div
      ref={elementRef}
      role="document"
      aria-label="Preview"
      tabIndex={0}
      onClick={handleClick}
      style={{ position: "absolute", inset: 0, overflow: "auto" }}
    />
  );
}
