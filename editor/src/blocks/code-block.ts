import { findLanguage } from "@sheaf/formats/highlight";
import { formatLineNumbers } from "@sheaf/formats/page";
import { chainCommands, newlineInCode } from "prosemirror-commands";
import type { Node } from "prosemirror-model";
import type { Command } from "prosemirror-state";
import { findBlockWithCaretAt } from "../commands/join";
import { insertParagraph, insertParagraphBelow } from "../commands/split";
import { findBlockAfter, getBlockEnd, getIndent } from "../document/block-queries";
import { createBlockView } from "./block-view";
import {
  createBlockSpec,
  createShorthandRule,
  describeBlockElement,
  type BlockDefinition,
} from "./definition";

const EXIT_SUFFIX = "\n\n";

/** Enter after two empty lines leaves the block, since a virtual keyboard has no other way out. */
const exitAfterEmptyLines: Command = (state, dispatch) => {
  const block = findBlockWithCaretAt(state, "end");
  if (!block?.node.lastChild?.text?.endsWith(EXIT_SUFFIX)) return false;
  const textEnd = state.selection.from - EXIT_SUFFIX.length;
  const tr = state.tr.delete(textEnd, state.selection.from);
  dispatch?.(insertParagraph(tr, textEnd + 1, getIndent(block.node)));
  return true;
};

/** Completes the shorthand "```js", whose backticks have already created the block. */
const applyTypedLanguage: Command = (state, dispatch) => {
  const block = findBlockWithCaretAt(state, "end");
  const language = block && !block.node.attrs.language && findLanguage(block.node.textContent);
  if (!language) return false;
  const tr = state.tr.delete(block.pos + 1, state.selection.from);
  dispatch?.(tr.setNodeAttribute(block.pos, "language", language.id));
  return true;
};

const exitLastBlock: Command = (state, dispatch) => {
  const block = findBlockWithCaretAt(state, "end");
  if (!block || findBlockAfter(state.doc, getBlockEnd(block))) return false;
  return insertParagraphBelow(state, dispatch);
};

const insertIndentation: Command = (state, dispatch) => {
  if (!state.selection.empty) return false;
  dispatch?.(state.tr.insertText("  ").scrollIntoView());
  return true;
};

function renderLineNumbers(dom: HTMLElement, node: Node): void {
  dom.querySelector("pre")?.setAttribute("data-lines", formatLineNumbers(node.textContent));
}

export const codeBlock: BlockDefinition = {
  spec: createBlockSpec("code_block", {
    code: true,
    marks: "",
    toDOM: (node) =>
      describeBlockElement(
        node,
        "div",
        { spellcheck: "false", autocorrect: "off", autocapitalize: "off" },
        ["div", { class: "code" }, ["pre", ["code", 0]]],
      ),
  }),
  keys: {
    Enter: chainCommands(applyTypedLanguage, exitAfterEmptyLines, newlineInCode),
    "Shift-Enter": newlineInCode,
    ArrowDown: exitLastBlock,
    Tab: insertIndentation,
  },
  inputRules: [createShorthandRule(/^```$/, "code_block")],
  createView: () => (node) => createBlockView(node, renderLineNumbers),
};
