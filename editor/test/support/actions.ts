// User actions, as functions of a replica. Most find their position by a word in the text.
import { TextSelection } from "prosemirror-state";
import { pasteContent } from "../../src/clipboard/paste";
import { groupIntoChunks } from "../../src/document/chunks";
import { schema } from "../../src/schema";
import { findText } from "./replica";

const MOD_KEY = /Mac/.test(globalThis.navigator?.platform ?? "") ? "metaKey" : "ctrlKey";

/** A replica has the `state` and `dispatch` that these handlers need from a view. */
function runHandlers(replica, name, ...args) {
  return replica.state.plugins.some(({ props }) => props[name]?.(replica, ...args));
}

export const pressKey = (shortcut) => (replica) => {
  const parts = shortcut.split("-");
  runHandlers(replica, "handleKeyDown", {
    key: parts.at(-1),
    shiftKey: parts.includes("Shift"),
    altKey: parts.includes("Alt"),
    [MOD_KEY]: parts.includes("Mod"),
  });
};

export const typeText = (text) => (replica) => {
  for (const character of text) {
    const { selection, tr } = replica.state;
    if (runHandlers(replica, "handleTextInput", selection.from, selection.to, character)) continue;
    replica.dispatch(tr.insertText(character).setMeta("uiEvent", "input"));
  }
};

export const pasteClipboard = (content, options) => (replica) =>
  replica.dispatch(
    pasteContent(
      replica.state.tr,
      { text: "", html: "", ...content },
      { origin: "https://sheaf.test", ...options },
    ),
  );

export const runCommand = (command) => (replica) => command(replica.state, replica.dispatch);
export const undoEdit = (replica) => replica.applyHistoryStep("undo");
export const redoEdit = (replica) => replica.applyHistoryStep("redo");

export const editAt = (text, build) => (replica) =>
  replica.dispatch(build(replica.state.tr, findText(replica.state.doc, text)));

export const runAt = (text, action) => (replica) => {
  editAt(text, (tr, $pos) => tr.setSelection(new TextSelection($pos)))(replica);
  action(replica);
};

export const splitAt = (text) => runAt(text, pressKey("Enter"));
export const joinAt = (text) => runAt(text, pressKey("Backspace"));

export const insertAfter = (text, content) =>
  editAt(text, (tr, { pos }) =>
    typeof content === "string"
      ? tr.insertText(content, pos + text.length)
      : tr.insert(pos + text.length, content),
  );

/** Without `precedingText`, moves the block to the start. */
export const moveBlock = (text, precedingText) =>
  editAt(text, (tr, $pos) => {
    const target = precedingText ? findText(tr.doc, precedingText).after() : 1;
    return tr.delete($pos.before(), $pos.after()).insert(tr.mapping.map(target), $pos.parent);
  });

export const deleteBlock = (text) =>
  editAt(text, (tr, $pos) => tr.delete($pos.before(), $pos.after()));

/** Replaces the whole textblock, as a restore or an assistant does. */
export const rewriteBlock = (text, newText) =>
  editAt(text, (tr, $pos) =>
    tr.replaceWith(
      $pos.before(),
      $pos.after(),
      $pos.parent.type.create($pos.parent.attrs, schema.text(newText)),
    ),
  );

export const addMark = (text, name, attrs) =>
  editAt(text, (tr, { pos }) => tr.addMark(pos, pos + text.length, schema.mark(name, attrs)));

export const restoreBlocks = (blocks) => (replica) => {
  const { tr, doc } = replica.state;
  replica.dispatch(tr.replaceWith(0, doc.content.size, groupIntoChunks(schema, blocks)));
};
