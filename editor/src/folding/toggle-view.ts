import type { Decoration, NodeViewConstructor } from "prosemirror-view";
import { addControls, createBlockView } from "../blocks/block-view";
import { toggleFold } from "./fold-commands";
import { FOLDED_SPEC } from "./plugins";

export const createToggleView: NodeViewConstructor = (
  initialNode,
  view,
  getPos,
  initialDecorations,
) => {
  const blockView = createBlockView(initialNode, ({ firstElementChild }, node) => {
    firstElementChild?.setAttribute("aria-label", node.textContent || "Toggle");
  });
  const button = blockView.dom.querySelector("button")!;
  button.addEventListener("click", () => toggleFold(getPos())(view.state, view.dispatch));

  function showFoldState(decorations: readonly Decoration[]): void {
    const isOpen = decorations.every(({ spec }) => spec !== FOLDED_SPEC);
    blockView.dom.toggleAttribute("data-open", isOpen);
    button.setAttribute("aria-expanded", String(isOpen));
  }

  showFoldState(initialDecorations);
  return {
    ...addControls(blockView, button),
    update(node, decorations, innerDecorations) {
      if (!blockView.update?.(node, decorations, innerDecorations)) return false;
      showFoldState(decorations);
      return true;
    },
  };
};
