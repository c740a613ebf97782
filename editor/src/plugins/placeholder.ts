import { isBlockType } from "@sheaf/core/blocks";
import type { Node } from "prosemirror-model";
import { Plugin } from "prosemirror-state";
import { Decoration, DecorationSet } from "prosemirror-view";
import { BLOCK_DEFINITIONS } from "../blocks";
import { countBlocks } from "../document/block-queries";
import { FILTER_HINT, suggestionKey } from "../suggestions/match";

function getPlaceholder(doc: Node, node: Node): string | undefined {
  const type = node.type.name;
  if (!isBlockType(type) || node.content.size) return undefined;
  if (type === "paragraph") return countBlocks(doc) === 1 ? "Start writing…" : "Type / for blocks";
  return BLOCK_DEFINITIONS[type].getPlaceholder?.(node);
}

/** Shows a hint in the empty block that has the caret. */
export function createPlaceholderPlugin(): Plugin {
  return new Plugin({
    props: {
      decorations(state) {
        const { doc } = state;
        const { $from, empty } = state.selection;
        const text = empty && getPlaceholder(doc, $from.parent);
        if (!text) return null;
        const hint = suggestionKey.getState(state) ? FILTER_HINT : text;
        return DecorationSet.create(doc, [
          Decoration.node($from.before(), $from.after(), { "data-placeholder": hint }),
        ]);
      },
    },
  });
}
