import { createNumberingPlugin } from "../plugins/numbering";
import {
  createBlockSpec,
  createShorthandRule,
  describeBlockElement,
  type BlockDefinition,
} from "./definition";

export const numbered: BlockDefinition = {
  spec: createBlockSpec("numbered", {
    isListItem: true,
    toDOM: (node) => describeBlockElement(node, "div", {}, 0),
  }),
  getPlaceholder: () => "List",
  inputRules: [
    // At most three digits, so that a sentence can start with a year.
    createShorthandRule(/^(\d{1,3})[.)]\s$/, "numbered", ([, digits]) => ({
      start: digits === "1" ? null : Number(digits),
    })),
  ],
  createPlugins: () => [createNumberingPlugin()],
};
