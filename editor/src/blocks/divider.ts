import { InputRule } from "prosemirror-inputrules";
import { getIndent } from "../document/block-queries";
import {
  createBlockSpec,
  describeBlockElement,
  findBlockStartingAt,
  type BlockDefinition,
} from "./definition";

// iOS replaces the first two hyphens with a dash.
const shorthandRule = new InputRule(/^(?:---|—-|___\s|\*\*\*\s)$/, (state, _match, start, end) => {
  const block = findBlockStartingAt(state, start);
  if (block?.node.type.name !== "paragraph") return null;
  const node = state.schema.node("divider", { indent: getIndent(block.node) });
  return state.tr.delete(start, end).insert(block.pos, node);
});

export const divider: BlockDefinition = {
  spec: createBlockSpec("divider", {
    toDOM: (node) => describeBlockElement(node, "div", {}, ["hr"]),
  }),
  inputRules: [shorthandRule],
};
