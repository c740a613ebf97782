import { isSameJson } from "@sheaf/core/model";
import { DOMSerializer, type Node } from "prosemirror-model";
import type { NodeView } from "prosemirror-view";
import type { DomAttributes } from "./definition";

type ElementSpec = [tag: string, attributes: DomAttributes, ...children: unknown[]];

function describeNode(node: Node): ElementSpec {
  return node.type.spec.toDOM!(node) as ElementSpec;
}

/** Returns false if the elements of the two nodes differ in more than the root's attributes. */
function updateRootAttributes(dom: HTMLElement, oldNode: Node, newNode: Node): boolean {
  const [oldTag, oldAttributes, ...oldChildren] = describeNode(oldNode);
  const [tag, attributes, ...children] = describeNode(newNode);
  if (tag !== oldTag || !isSameJson(children, oldChildren)) return false;
  for (const [name, value] of Object.entries(attributes)) {
    if (value === null) dom.removeAttribute(name);
    else if (value !== oldAttributes[name]) dom.setAttribute(name, String(value));
  }
  return true;
}

/**
 * Renders a block's `toDOM` and keeps the element when attributes change. A block can get its id
 * during a composition, which a new element would interrupt. `onRender` runs for each new node.
 */
export function createBlockView(
  initialNode: Node,
  onRender?: (dom: HTMLElement, node: Node) => void,
): NodeView {
  let node = initialNode;
  const { dom, contentDOM } = DOMSerializer.renderSpec(document, describeNode(node));
  onRender?.(dom, node);
  return {
    dom,
    contentDOM,
    update(newNode) {
      if (newNode === node) return true;
      if (!newNode.sameMarkup(node) && !updateRootAttributes(dom, node, newNode)) return false;
      node = newNode;
      onRender?.(dom, node);
      return true;
    },
  };
}

/** Leaves the events and DOM changes inside `controls` to the block's own code. */
export function addControls(view: NodeView, controls: Element): NodeView {
  // The default action would move the focus, which raises or dismisses the keyboard.
  controls.addEventListener("mousedown", (event) => event.preventDefault());
  return {
    ...view,
    stopEvent: (event) => event.composedPath().includes(controls),
    ignoreMutation: ({ type, target }) => type !== "selection" && controls.contains(target),
  };
}
