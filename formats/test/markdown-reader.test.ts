import { getBlockText } from "@sheaf/core/blocks";
import { describe, expect, test } from "vitest";
import { parseDelimitedText, parseMarkdown } from "../src/markdown";
import {
  block,
  hardBreak,
  linkOptions,
  marked,
  mention,
  pageLink,
  paragraph,
  table,
} from "./notation";

const link = { href: "https://a.example" };

test.each([
  ["a deep heading as level 3", "##### a", [block("heading", { level: 3 }, "a")]],
  ["tasks", "- [X] a\n- [ ]", [block("checklist", { checked: true }, "a"), block("checklist", {})]],
  [
    "a list's start",
    "3. a\n4. b",
    [block("numbered", { start: 3 }, "a"), block("numbered", {}, "b")],
  ],
  [
    "nesting as indent",
    "- a\n\n  b",
    [block("bullet", {}, "a"), block("paragraph", { indent: 1 }, "b")],
  ],
  ["a highlight", "==a==", [paragraph(marked("a", { highlight: { color: "yellow" } }))]],
  ["a callout", "> [!warning]\n> a", [block("callout", { icon: "⚠️" }, "a")]],
  ["a callout with a blank line", "> [!TIP]\n>\n> a", [block("callout", {}, "a")]],
  ["a callout's title", "> [!faq]- a\n> b", [block("callout", {}, "a", hardBreak, "b")]],
  [
    "a toggle",
    "<details>\n<summary>a</summary>\n\nb\n\n</details>",
    [block("toggle", {}, "a"), block("paragraph", { indent: 1 }, "b")],
  ],
  ["a bare URL", link.href, [paragraph(marked(link.href, { link }))]],
  ["an image as a link", `![a](${link.href})`, [paragraph(marked("a", { link }))]],
  ["an unsafe link as text", "[a](javascript:alert(1))", [paragraph("a")]],
  ["an unknown tag as text", "a List<String> b", [paragraph("a List<String> b")]],
  ["an unclosed script as text", "a <script>\n\nb", [paragraph("a <script>"), paragraph("b")]],
  ["a footnote as text", "a[^1]\n\n[^1]: b", [paragraph("a[^1]"), paragraph("[^1]: b")]],
  ["a malformed comment as text", "a <!-- b -- c -->", [paragraph("a <!-- b -- c -->")]],
  ["a wrapped line as a space", "a\nb", [paragraph("a b")]],
])("reads %s", (_name, markdown, expected) => {
  expect(parseMarkdown(markdown)).toEqual(expected);
});

test("preserveLineBreaks reads a newline as a break", () => {
  expect(parseMarkdown("a\nb", { preserveLineBreaks: true })).toEqual([
    paragraph("a", hardBreak, "b"),
  ]);
});

test("a resolved link is a mention in text and a page link alone", () => {
  expect(parseMarkdown("See [A](a.md)\n\n[B](b.md)", linkOptions)).toEqual([
    paragraph("See ", mention("a")),
    pageLink({ documentId: "b" }),
  ]);
});

test("a byte-order mark and CRLF change nothing", () => {
  const markdown = "# a\n\n```\nb\nc\n```\n";
  expect(parseMarkdown(`\uFEFF${markdown.replaceAll("\n", "\r\n")}`)).toEqual(
    parseMarkdown(markdown),
  );
});

describe("a list of 200 levels", () => {
  const words = Array.from({ length: 200 }, (_value, index) => `word${index}`);
  const lines = words.map((word, index) => `${"  ".repeat(index)}- ${word}`);
  const blocks = parseMarkdown(lines.join("\n"));

  test("keeps every word", () => {
    expect(
      blocks
        .map(getBlockText)
        .join(" ")
        .match(/word\d+/g),
    ).toEqual(words);
  });

  test("is flattened at indent 20", () => {
    expect(blocks.at(-1).props.indent).toBe(20);
  });
});

test("a table of 60 × 60 becomes four tables", () => {
  const row = `${"|a".repeat(60)}|\n`;
  const blocks = parseMarkdown(`${row}${"|-".repeat(60)}|\n${row.repeat(59)}`);
  const sizes = blocks.map(({ table }) => `${table.rows.length}x${table.columns.length}`);
  expect(sizes).toEqual(["50x50", "50x10", "10x50", "10x10"]);
});

describe("parseDelimitedText", () => {
  test("unquotes a cell with a line break", () => {
    expect(parseDelimitedText('a\t"b\r\n""c"""\r\nd\t\r\n')).toEqual([
      table({ hasHeader: false }, [
        ["a", ["b", hardBreak, '"c"']],
        ["d", ""],
      ]),
    ]);
  });

  test("keeps typed quotes", () => {
    const text = '"a"\t"b" c\n5" nail\td';
    expect(getBlockText(parseDelimitedText(text)[0])).toBe(text);
  });

  test.each(["a\nb", "a\tb", "a\tb\nc", "\ta\n\tb"])("returns null for %j", (text) => {
    expect(parseDelimitedText(text)).toBeNull();
  });
});
