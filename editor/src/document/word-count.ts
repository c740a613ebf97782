import type { TextCounts } from "@sheaf/core/editor-messages";
import type { Fragment } from "prosemirror-model";

/** Segments by Unicode's rules, so Chinese, Japanese and Thai have words, and an emoji is one character. */
export function countText(content: Fragment): TextCounts {
  const words = new Intl.Segmenter(undefined, { granularity: "word" });
  const graphemes = new Intl.Segmenter();
  const counts = { wordCount: 0, characterCount: 0 };
  for (const line of content.textBetween(0, content.size, "\n", "\n").split("\n")) {
    // The segmenter would divide "well-known", which word processors count once.
    for (const { isWordLike } of words.segment(line.replace(/(?<=\p{L})-(?=\p{L})/gu, ""))) {
      if (isWordLike) counts.wordCount++;
    }
    const isAscii = /^\p{ASCII}*$/u.test(line);
    counts.characterCount += isAscii ? line.length : [...graphemes.segment(line)].length;
  }
  return counts;
}
