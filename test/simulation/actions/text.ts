import { getBlockText } from "@sheaf/core/blocks";
import { insertBlocks } from "@sheaf/core/model";
import { createParagraph } from "../../support/pages";
import { WORD_PATTERN } from "../word-ledger";
import { pickEditor } from "./selection";

/** An action that edits a random text block, at a random boundary between words. */
export function defineEdit(name, weight, write) {
  async function run(environment, device) {
    const { random, ledger } = environment;
    const editor = await pickEditor(environment, device);
    if (!editor) return;
    const { model, documentId } = editor;
    const createWord = () => `${ledger.createWord(device.session.user.id, documentId)} `;
    const blockIds = model.getBlockIds().filter((id) => model.readBlock(id).runs);
    const blockId = random.pickItem(blockIds);
    if (!blockId)
      return editor.edit(() => insertBlocks(model, [createParagraph(createWord())], null));

    const text = getBlockText(model.readBlock(blockId));
    const words = [...text.matchAll(WORD_PATTERN)];
    const offset = random.pickItem([...words.map((match) => match.index), text.length]);
    await editor.edit(() =>
      write({ model, blockId, blockIds, text, words, offset, createWord, random, ledger }),
    );
  }
  return { name, weight, run };
}

export const TEXT_ACTIONS = [
  defineEdit("type", 30, ({ model, blockId, offset, createWord }) =>
    model.insertText(blockId, offset, createWord()),
  ),
  defineEdit("split", 6, ({ model, blockId, offset }) => model.splitBlock(blockId, offset)),
  defineEdit("join", 3, ({ model, blockId, blockIds }) => {
    const previousId = model.getBlockIds()[model.getBlockIndex(blockId) - 1];
    if (blockIds.includes(previousId)) model.joinBlocks(previousId, blockId);
  }),
  defineEdit("move block", 4, ({ model, blockId, blockIds, random }) =>
    model.moveBlocks(
      [blockId],
      random.pickItem([null, ...blockIds.filter((id) => id !== blockId)]),
    ),
  ),
  defineEdit("delete word", 2, ({ model, blockId, words, random, ledger }) => {
    const match = random.pickItem(words);
    if (!match) return;
    ledger.markDeleted(match[0]);
    model.deleteText(blockId, match.index, match.index + match[0].length);
  }),
  defineEdit("delete block", 1, ({ model, blockId, text, ledger }) => {
    ledger.markDeleted(text);
    model.deleteBlock(blockId);
  }),
];
