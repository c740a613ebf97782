import { findLanguage } from "@sheaf/formats/highlight";
import { chainCommands, newlineInCode } from "prosemirror-commands";
import type { Command } from "prosemirror-state";
import { createCodeView } from "../code/code-view";
import { createHighlightingPlugin } from "../code/highlighting";
import { indentLines, insertIndentedLine, outdentLines } from "../code/indentation";
import { findBlockWithCaretAt } from "../commands/join";
import { insertParagraph, insertParagraphBelow } from "../commands/split";
import { findBlockAfter, getBlockEnd, getIndent } from "../document/block-queries";
import {
  createBlockSpec,
  createShorthandRule,
  describeBlockElement,
  type BlockDefinition,
} from "./definition";

const TWO_BLANK_LINES = /\n[ \t]*\n[ \t]*$/;

/** Enter after two empty lines leaves the block, since a virtual keyboard has no other way out. */
const exitAfterEmptyLines: Command = (state, dispatch) => {
  const block = findBlockWithCaretAt(state, "end");
  const suffix = block && TWO_BLANK_LINES.exec(block.node.lastChild?.text ?? "")?.[0];
  if (!suffix) return false;
  const textEnd = state.selection.from - suffix.length;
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

export const codeBlock: BlockDefinition = {
  spec: createBlockSpec("code_block", {
    code: true,
    marks: "",
    toDOM: (node) =>
      describeBlockElement(
        node,
        "div",
        { spellcheck: "false", autocorrect: "off", autocapitalize: "off" },
        [
          "div",
          { class: "code" },
          ["div", { class: "code-header", contenteditable: "false" }],
          ["pre", ["code", 0]],
        ],
      ),
  }),
  keys: {
    Enter: chainCommands(applyTypedLanguage, exitAfterEmptyLines, insertIndentedLine),
    "Shift-Enter": newlineInCode,
    ArrowDown: exitLastBlock,
    Tab: indentLines,
    "Shift-Tab": outdentLines,
  },
  inputRules: [createShorthandRule(/^```$/, "code_block")],
  createView: (context) => (node) => createCodeView(context, node),
  createPlugins: () => [createHighlightingPlugin()],
};
