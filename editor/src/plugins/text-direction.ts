import { Plugin } from "prosemirror-state";
import { Decoration, DecorationSet } from "prosemirror-view";
import { BLOCK_DEPTH, findBlockBefore } from "../document/block-queries";

const RIGHT_TO_LEFT_LETTER = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}]/u;

/** The direction of the first letter, as `dir="auto"` chooses it. Null without a letter. */
export function getTextDirection(text: string): "ltr" | "rtl" | null {
  const letter = /\p{L}/u.exec(text)?.[0];
  if (!letter) return null;
  return RIGHT_TO_LEFT_LETTER.test(letter) ? "rtl" : "ltr";
}

/** Keeps the caret on the right in a new block below right-to-left text, until it has a letter. */
export function createTextDirectionPlugin(): Plugin {
  return new Plugin({
    props: {
      decorations({ doc, selection: { $from } }) {
        if ($from.depth !== BLOCK_DEPTH || getTextDirection($from.parent.textContent)) return null;
        const previous = findBlockBefore(doc, $from.before());
        if (!previous || getTextDirection(previous.node.textContent) !== "rtl") return null;
        return DecorationSet.create(doc, [
          Decoration.node($from.before(), $from.after(), { style: "direction: rtl" }),
        ]);
      },
    },
  });
}
