import { BLOCK_TYPES, HIGHLIGHT_COLORS } from "@sheaf/core/blocks";
import { createBlock, createCodeBlock, createTableBlocks } from "../src/content/blocks";
import { appendText } from "../src/content/runs";
import { createImpliedStartRemover } from "../src/html/reader/lists";
import { mention } from "./notation";

/** The other types are written as separate files. */
const SELF_CONTAINED_TYPES = BLOCK_TYPES.filter(
  (type) => !["image", "file", "whiteboard"].includes(type),
);

const FRAGMENTS = [
  ...["word", "two words", "é", "日本語", "שלום", "😀", "7", " ", "  ", "\t", "\n", "a\u00a0b"],
  ..."* ** _ __ ~ ~~ = == ` `` ``` | \\ \\| # > - + 1. 1) --- === ! [ ] ( ) < & \" ' : . $".split(
    " ",
  ),
  ...["[ ] ", "[x] ", "[!note]", "[a](b)", "![a](b)", "[a]: b", "[^1]", "# ", "- ", "    "],
  ...["<b>", "</details>", "<!--", "&amp;", "&#32;", "https://a.example", "www.a.com", "a@b.com"],
];
const HREFS = [
  "https://a.example",
  "https://a.example/a b(c)?d==e&amp;|é",
  "mailto:a@b.com",
  "tel:+1",
];

/** A linear congruential generator, so that a seed names one document. */
function createRandom(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  const nextInteger = (bound) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * bound);
  };
  return { nextInteger, pick: (values) => values[nextInteger(values.length)] };
}

export function generateBlocks(seed) {
  const { nextInteger, pick } = createRandom(seed);
  const repeat = (length, generate) => Array.from({ length }, generate);
  const generateText = () => repeat(1 + nextInteger(3), () => pick(FRAGMENTS)).join("");

  function generateMarks() {
    const entries = [
      ...["bold", "italic", "underline", "strike", "code"].map((name) => [name, true]),
      ["highlight", { color: pick(HIGHLIGHT_COLORS) }],
      ["link", { href: pick(HREFS) }],
    ];
    return Object.fromEntries(entries.filter(() => nextInteger(6) === 0));
  }

  function generateRuns() {
    const runs = [];
    for (let count = nextInteger(5); count > 0; count--) {
      if (nextInteger(12) === 0) runs.push(mention("target", pick([null, "block"])));
      else appendText(runs, generateText(), generateMarks());
    }
    return runs;
  }

  function generateTable(indent) {
    const columns = repeat(1 + nextInteger(3), () =>
      pick([{}, { align: "center" }, { align: "right" }]),
    );
    const rows = repeat(1 + nextInteger(3), () => columns.map(generateRuns));
    return createTableBlocks({ columns, rows, hasHeader: pick([true, false]) }, indent)[0];
  }

  function generateBlock() {
    const type = pick(SELF_CONTAINED_TYPES);
    const props = {
      indent: pick([0, 0, 0, 1, 1, 2, 3, 20]),
      level: pick([1, 2, 3]),
      start: pick([null, null, 0, 1, 12]),
      checked: pick([true, false]),
      icon: pick(["💡", "ℹ️", "⚠️", "🎉", "👩‍💻", "1️⃣", "🇵🇹", "‼️"]),
      language: pick(["", "python", "c++"]),
      documentId: "target",
      display: pick(["row", "card"]),
    };
    if (type === "table") return generateTable(props.indent);
    if (type === "code_block")
      return createCodeBlock(props, repeat(nextInteger(4), generateText).join("\n"));
    const hasText = type !== "divider" && type !== "page_link";
    return createBlock(type, props, hasText ? generateRuns() : null);
  }

  return repeat(1 + nextInteger(8), generateBlock).map(createImpliedStartRemover());
}

/** `blocks` with one run per character, and no bold or italic on whitespace, where neither shows. */
export function toVisibleForm(blocks) {
  const splitRun = ({ insert, attributes = {} }) => {
    if (typeof insert !== "string") return [{ insert, attributes }];
    const { bold, italic, ...whitespaceMarks } = attributes;
    return [...insert].map((character) => ({
      insert: character,
      attributes: /\s/.test(character) ? whitespaceMarks : attributes,
    }));
  };
  return blocks.map(({ runs, table, ...block }) => ({
    ...block,
    runs: runs?.flatMap(splitRun),
    columns: table?.columns,
    rows: table?.rows.map(({ cells }) => cells.map((cell) => cell.flatMap(splitRun))),
  }));
}
