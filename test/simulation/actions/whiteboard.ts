import { getBlockText } from "@sheaf/core/blocks";
import { insertBlocks } from "@sheaf/core/model";
import { ELEMENT_COLORS } from "@sheaf/core/whiteboard";
import { createBox, createWhiteboard } from "../../support/whiteboards";
import { defineEdit } from "./text";

/** An action on a random sticky note. It first adds a whiteboard or a note if there is none. */
function defineNoteEdit(name, weight, write) {
  return defineEdit(name, weight, (edit) => {
    const { model, blockId, createWord, random } = edit;
    const boardId = model.getBlockIds().find((id) => model.readBlock(id).elements);
    const board = model.getWhiteboard(
      boardId ?? insertBlocks(model, [createWhiteboard([])], blockId)[0],
    );
    const addNote = () =>
      board.putElement(createBox(board.createElementId(), 0, 0, { text: createWord() }));
    const note = random.pickItem(board.listElements());
    if (note) write({ ...edit, board, note, addNote });
    else addNote();
  });
}

export const WHITEBOARD_ACTIONS = [
  defineNoteEdit("add note", 2, ({ addNote }) => addNote()),
  defineNoteEdit("type in note", 4, ({ board, note, createWord }) =>
    board.setText(note.id, note.text + createWord()),
  ),
  defineNoteEdit("move note", 1, ({ board, note, random }) =>
    board.updateElement(note.id, { position: { x: random.getInteger(900), y: 0 } }),
  ),
  defineNoteEdit("recolour note", 1, ({ board, note, random }) =>
    board.updateElement(note.id, { color: random.pickItem(ELEMENT_COLORS) }),
  ),
  defineNoteEdit("send note to back", 1, ({ board, note }) => board.sendToBack(note.id)),
  defineNoteEdit("delete note", 1, ({ board, note, ledger }) => {
    ledger.markDeleted(note.text);
    board.deleteElement(note.id);
  }),
  defineNoteEdit("delete whiteboard", 1, ({ model, board, ledger }) => {
    ledger.markDeleted(getBlockText(model.readBlock(board.id)));
    model.deleteBlock(board.id);
  }),
];
