import { isSafeHref, parseDocumentUrl } from "@sheaf/core/blocks";
import { Plugin } from "prosemirror-state";
import type { EditorContext } from "../context";

function findHref({ target }: Event): string | null {
  return target instanceof Element ? (target.closest("a")?.getAttribute("href") ?? null) : null;
}

export function openHref(context: EditorContext, href: string): void {
  const target = parseDocumentUrl(href, href.startsWith("/") ? "" : context.config.origin);
  if (target) context.send({ type: "openDocument", target });
  else if (isSafeHref(href)) context.send({ type: "openUrl", url: href });
}

/** Hands a clicked link to the host. The editor's own page never navigates. */
export function createLinkClicksPlugin(context: EditorContext): Plugin {
  return new Plugin({
    props: {
      handleDOMEvents: {
        // The default action would focus the editor and raise the keyboard.
        mousedown(_view, event) {
          if (event.button === 0 && !event.shiftKey && findHref(event)) event.preventDefault();
          return event.defaultPrevented;
        },
        click(_view, event) {
          const href = findHref(event);
          if (!href) return false;
          event.preventDefault();
          if (event.shiftKey) return false; // It extends the selection.
          openHref(context, href);
          return true;
        },
      },
    },
  });
}
