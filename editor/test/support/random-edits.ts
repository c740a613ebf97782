// Edits are chosen by block and offset, so a seed means the same edit for any chunk size.
import { createSeededRandom } from "@sheaf/core/model";
import { EditorState, TextSelection } from "prosemirror-state";
import { addColumnAfter, addRowAfter, deleteColumn, deleteRow } from "prosemirror-tables";
import { setBlockType } from "../../src/commands/block-type";
import { deleteSelection } from "../../src/commands/delete-selection";
import { indentBlocks, outdentBlocks } from "../../src/commands/indent";
import { replaceSelectionWithBlocks } from "../../src/commands/insert-blocks";
import { joinBackward, joinForward } from "../../src/commands/join";
import { splitBlock } from "../../src/commands/split";
import { getBlockEnd, listBlocks } from "../../src/document/block-queries";
import { getInlineText, isInsideCodePoint } from "../../src/document/inline-text";
import { schema } from "../../src/schema";

/** Each token is a unique code point. Every third one is a surrogate pair. */
export function createTokenGenerator(index) {
  return () => String.fromCodePoint((++index % 3 ? 0x4e00 : 0x20000) + index);
}

/** The occurrences of each token. Mentions and page links hold one as their `documentId`. */
export function countTokens(doc) {
  const counts = new Map();
  doc.descendants(({ text, attrs: { documentId } }) => {
    const tokens = text ?? (documentId ? String.fromCodePoint(Number(documentId)) : "");
    for (const token of tokens) counts.set(token, (counts.get(token) ?? 0) + 1);
  });
  counts.delete("\n");
  return counts;
}

export function addRandomEdit(tr, seed, createToken, allowsMoves) {
  const random = createSeededRandom(seed);
  const pickIndex = (length) => Math.floor(random() * length);
  const pickItem = (items) => items[pickIndex(items.length)];
  const createWord = () => Array.from({ length: 1 + pickIndex(4) }, createToken).join("");
  const createTarget = () => ({ documentId: String(createToken().codePointAt(0)) });
  const createParagraph = () => schema.node("paragraph", null, schema.text(createWord()));

  const blocks = listBlocks(tr.doc);
  const textblocks = blocks.filter(({ node }) => node.isTextblock);
  if (!textblocks.length) return tr.insert(1, createParagraph());
  const index = pickIndex(textblocks.length);
  const block = textblocks[index];
  const boundaries = [1, ...blocks.map(getBlockEnd)];

  function pickPos({ node, pos } = block) {
    const offset = pickIndex(node.content.size + 1);
    return pos + 1 + offset - Number(isInsideCodePoint(getInlineText(node), offset));
  }
  const pickRange = () =>
    [pickPos(), pickPos(pickItem(textblocks.slice(index, index + 3)))].sort((a, b) => a - b);
  const pickMark = () =>
    pickItem([schema.mark("bold"), schema.mark("link", { href: `tel:${pickIndex(3)}` })]);

  function applyCommand(command, from, to) {
    const state = EditorState.create({
      doc: tr.doc,
      selection: TextSelection.create(tr.doc, from, to),
    });
    command(state, ({ steps }) => steps.forEach((step) => tr.step(step)));
  }

  function editAnyNode(type, edit) {
    const entries = [];
    tr.doc.descendants(
      (node, pos) => void (node.type.name === type && entries.push({ node, pos })),
    );
    if (entries.length) edit(pickItem(entries));
  }

  function moveBlocks() {
    const first = pickIndex(blocks.length);
    const moved = blocks.slice(first, first + 1 + pickIndex(2));
    const target = pickItem(boundaries.toSpliced(first, moved.length + 1));
    if (!target) return;
    tr.delete(moved[0].pos, getBlockEnd(moved.at(-1)));
    tr.insert(
      tr.mapping.maps.at(-1).map(target),
      moved.map(({ node }) => node),
    );
  }

  function pasteBlocks(state, dispatch) {
    const createBlock = () => ({
      type: pickItem(["paragraph", "bullet"]),
      props: {},
      runs: [{ insert: createWord() }],
    });
    dispatch(
      replaceSelectionWithBlocks(state.tr, Array.from({ length: 1 + pickIndex(3) }, createBlock)),
    );
  }

  const tableCommands = [addColumnAfter, addRowAfter, deleteColumn, deleteRow];
  const blockTypes = ["paragraph", "heading", "checklist", "code_block"];
  const weightedEdits = [
    [20, () => tr.insertText(createWord(), pickPos())],
    [16, () => applyCommand(splitBlock, pickPos())],
    [11, () => applyCommand(joinBackward, block.pos + 1)],
    [4, () => applyCommand(joinForward, getBlockEnd(block) - 1)],
    [allowsMoves ? 13 : 0, moveBlocks],
    [4, () => applyCommand(setBlockType(pickItem(blockTypes)), ...pickRange())],
    [4, () => applyCommand(pasteBlocks, ...pickRange())],
    [4, () => applyCommand(deleteSelection, ...pickRange())],
    [
      3,
      () =>
        editAnyNode(pickItem(blocks).node.type.name, (entry) =>
          tr.delete(entry.pos, getBlockEnd(entry)),
        ),
    ],
    [2, () => tr.insert(pickItem(boundaries), createParagraph())],
    [3, () => applyCommand(pickItem([indentBlocks, outdentBlocks]), ...pickRange())],
    [5, () => tr.addMark(...pickRange(), pickMark())],
    [2, () => tr.removeMark(...pickRange(), pickMark().type)],
    [3, () => tr.insert(pickPos(), schema.node("page_mention", createTarget()))],
    [1, () => tr.insert(pickPos(), schema.node("hard_break"))],
    [
      1,
      () =>
        editAnyNode("page_mention", ({ pos }) =>
          tr.setNodeAttribute(pos, "documentId", createTarget().documentId),
        ),
    ],
    [2, () => tr.insert(pickItem(boundaries), schema.node("page_link", createTarget()))],
    [1, () => editAnyNode("page_link", ({ pos }) => tr.setNodeAttribute(pos, "display", "card"))],
    [8, () => editAnyNode("cell_text", (cell) => tr.insertText(createWord(), pickPos(cell)))],
    [
      8,
      () =>
        editAnyNode("cell_text", (cell) => applyCommand(pickItem(tableCommands), pickPos(cell))),
    ],
  ];
  pickItem(weightedEdits.flatMap(([weight, edit]) => Array(weight).fill(edit)))();
}
