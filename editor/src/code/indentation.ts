import { TextSelection, type Command, type EditorState } from "prosemirror-state";
import { getInlineText } from "../document/inline-text";

const INDENT_UNIT = "  ";

interface Line {
  pos: number;
  text: string;
}

/** The lines that the selection touches. None unless it is within one block. */
function listSelectedLines({ selection }: EditorState): Line[] {
  const { $from, $to, from, to, empty } = selection;
  if (!(selection instanceof TextSelection) || !$from.sameParent($to)) return [];
  const lines: Line[] = [];
  let pos = $from.start();
  for (const text of getInlineText($from.parent).split("\n")) {
    if (pos + text.length >= from && (empty ? pos <= to : pos < to)) lines.push({ pos, text });
    pos += text.length + 1;
  }
  return lines;
}

export const indentLines: Command = (state, dispatch) => {
  const lines = listSelectedLines(state);
  if (!lines.length) return false;
  const { tr, selection, schema } = state;
  const positions = selection.empty ? [selection.from] : lines.map(({ pos }) => pos);
  for (const pos of positions.reverse()) tr.insert(pos, schema.text(INDENT_UNIT));
  dispatch?.(tr.scrollIntoView());
  return true;
};

/** Does not apply to lines at the margin, so that the key then outdents the block. */
export const outdentLines: Command = (state, dispatch) => {
  const { tr } = state;
  for (const { pos, text } of listSelectedLines(state).reverse()) {
    tr.delete(pos, pos + (/^(?:\t| {1,2})/.exec(text)?.[0].length ?? 0));
  }
  if (tr.docChanged) dispatch?.(tr.scrollIntoView());
  return tr.docChanged;
};

export const insertIndentedLine: Command = (state, dispatch) => {
  const [line] = listSelectedLines(state);
  if (!line) return false;
  const textBeforeCaret = line.text.slice(0, state.selection.from - line.pos);
  const indentation = /^[ \t]*/.exec(textBeforeCaret)?.[0];
  dispatch?.(state.tr.insertText(`\n${indentation}`).scrollIntoView());
  return true;
};
