import { expect, test } from "vitest";
import { parseMarkdown, serializeMarkdown } from "../src/markdown";
import { block, hardBreak, linkOptions, marked, mention, paragraph, table } from "./notation";
import { generateBlocks, toVisibleForm } from "./random-document";

test("any document survives writing and reading", () => {
  for (let seed = 1; seed <= 500; seed++) {
    const blocks = generateBlocks(seed);
    const actual = parseMarkdown(serializeMarkdown(blocks, linkOptions), linkOptions);
    expect(toVisibleForm(actual), `seed ${seed}`).toEqual(toVisibleForm(blocks));
  }
});

test.each([
  "## Title\n\n**a** *b* ~~c~~ `d` ==e== [f](https://a.example)\\\ng\n",
  "- a\n  1. b\n  2. c\n- d\n",
  "- [x] a\n- [ ] b\n",
  "> [!TIP]\n> a\n",
  "<details>\n<summary>a</summary>\n\nb\n\n</details>\n",
  "```ts\nconst a = 1;\n```\n\n---\n",
  "| a |  b |\n| - | -: |\n| c |  d |\n",
])("writes %j as a person would", (markdown) => {
  expect(serializeMarkdown(parseMarkdown(markdown))).toBe(markdown);
});

test.each([
  ["a bold emoji after a word", paragraph("a", marked("😀", { bold: true }))],
  ["a last line of whitespace", paragraph("a", hardBreak, " ")],
  ["outer spaces in a cell", table({}, [[" a "]])],
  ["an escaped pipe in a cell's code", table({}, [[marked("a\\|b", { code: true })]])],
  ["a table without a header", table({ hasHeader: false }, [["a"]])],
  ["an empty header", table({}, [[""], ["a"]])],
])("%s reads back exactly", (_name, expected) => {
  expect(parseMarkdown(serializeMarkdown([expected]))).toEqual([expected]);
});

test("a trailing space moves out of bold text", () => {
  expect(serializeMarkdown([paragraph(marked("a ", { bold: true }), "b")])).toBe("**a** b\n");
});

test("an unsafe link is written as text", () => {
  const run = marked("a", { link: { href: "javascript:alert(1)" } });
  expect(serializeMarkdown([paragraph(run)])).toBe("a\n");
});

test("an unresolved mention reveals no id", () => {
  expect(serializeMarkdown([paragraph(mention("secret"))])).toBe("Unavailable page\n");
});

test("a block of unknown type keeps its text", () => {
  expect(serializeMarkdown([block("future", {}, "a")])).toBe("a\n");
});
