import type { VirtualElement } from "@floating-ui/react-dom";
import type { EditorView } from "prosemirror-view";

/** What a popover is placed beside. */
export type Anchor = Element | VirtualElement;

/** The text between two document positions, whose chunks must be rendered. */
export function createRangeAnchor(view: EditorView, from: number, to = from): VirtualElement {
  return {
    contextElement: view.dom,
    getBoundingClientRect() {
      if (view.isDestroyed) return new DOMRect();
      // React renders later than ProseMirror, so the document may have shrunk since.
      const { size } = view.state.doc.content;
      const start = view.coordsAtPos(Math.min(from, size));
      const end = from === to ? start : view.coordsAtPos(Math.min(to, size), -1);
      const left = Math.min(start.left, end.left);
      const right = Math.max(start.right, end.right);
      return new DOMRect(left, start.top, right - left, end.bottom - start.top);
    },
  };
}

/** Follows the selection through edits. */
export function createSelectionAnchor(view: EditorView): VirtualElement {
  return {
    contextElement: view.dom,
    getBoundingClientRect() {
      const { from, to } = view.state.selection;
      return createRangeAnchor(view, from, to).getBoundingClientRect();
    },
  };
}

/** A fixed rectangle in viewport coordinates, such as the point of a click. */
export function createFixedAnchor(rect: DOMRect): VirtualElement {
  return { getBoundingClientRect: () => rect };
}
