import { isTextBlockType, readProps, type BlockType, type JsonObject } from "@sheaf/core/blocks";
import { InputRule } from "prosemirror-inputrules";
import type { DOMOutputSpec, Node, NodeSpec } from "prosemirror-model";
import type { Command, EditorState, Plugin } from "prosemirror-state";
import type { NodeViewConstructor } from "prosemirror-view";
import type { EditorContext } from "../context";
import {
  BLOCK_DEPTH,
  findBlockAt,
  getBlockId,
  getIndent,
  type BlockEntry,
} from "../document/block-queries";

/** Everything that the editor knows about one block type. */
export interface BlockDefinition {
  /**
   * With `isListItem`, Enter continues with a block of the same type. With `hasCaption`, its text
   * only accompanies other content.
   */
  spec: NodeSpec;
  /** Shown while the block is empty and has the caret. */
  getPlaceholder?(node: Node): string;
  /** Tried before the general keys, while the selection starts in a block of this type. */
  keys?: Record<string, Command>;
  inputRules?: InputRule[];
  /** The default is `createBlockView`. */
  createView?(context: EditorContext): NodeViewConstructor;
  createPlugins?(context: EditorContext): Plugin[];
}

/** A null value omits the attribute. */
export type DomAttributes = Record<string, string | number | null>;

/** The root element of a block, as the page stylesheet expects it. 0 marks the content. */
export function describeBlockElement(
  node: Node,
  tag: string,
  attributes: DomAttributes,
  ...children: (DOMOutputSpec | 0)[]
): DOMOutputSpec {
  const common: DomAttributes = {
    class: "block",
    dir: "auto",
    "data-type": node.type.name,
    "data-id": getBlockId(node),
    "data-indent": getIndent(node) || null,
  };
  return [tag, { ...common, ...attributes }, ...children];
}

/**
 * Derives the attributes from the type's props. Every text block, even code, accepts every inline
 * atom: a concurrent change of type can put one there, and hiding it would shift later offsets.
 */
export function createBlockSpec(type: BlockType, spec: NodeSpec): NodeSpec {
  const defaults = Object.entries({ id: null, ...readProps(type) });
  return {
    group: "block",
    attrs: Object.fromEntries(defaults.map(([name, value]) => [name, { default: value }])),
    // Virtual keyboards split a block by cloning its element, which ProseMirror then parses.
    ...(isTextBlockType(type) && {
      content: "inline*",
      parseDOM: [{ tag: `[data-type="${type}"]` }],
    }),
    ...spec,
  };
}

/** The block whose text starts at `pos`. Null in a table cell. */
export function findBlockStartingAt({ doc }: EditorState, pos: number): BlockEntry | null {
  const $pos = doc.resolve(pos);
  return $pos.depth === BLOCK_DEPTH && $pos.parentOffset === 0 ? findBlockAt($pos) : null;
}

/**
 * Markdown shorthand at the start of a paragraph or list item that turns it into `type`.
 * Other blocks keep the text, so that a heading can start with "1. ".
 */
export function createShorthandRule(
  pattern: RegExp,
  type: BlockType,
  getProps: (match: RegExpMatchArray) => JsonObject = () => ({}),
): InputRule {
  return new InputRule(pattern, (state, match, start, end) => {
    const block = findBlockStartingAt(state, start);
    if (!block) return null;
    const { name, spec } = block.node.type;
    if (name === type || (name !== "paragraph" && !spec.isListItem)) return null;
    const nodeType = state.schema.nodes[type]!;
    const attrs = { ...getProps(match), id: getBlockId(block.node), indent: getIndent(block.node) };
    return state.tr.delete(start, end).setBlockType(start, start, nodeType, attrs);
  });
}
