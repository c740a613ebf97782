import { getBlockText } from "@sheaf/core/blocks";
import { expect, test } from "vitest";
import { readBytes } from "../src/importer";
import { parseMarkdown, serializeMarkdown } from "../src/markdown";
import { parseMarkdownInBatches } from "../src/markdown/reader/parse-markdown";
import { createZip, importFiles } from "./import-fixtures";

const listLines = (length, format) => Array.from({ length }, (_value, index) => format(index));

test.each([
  ["paragraphs", "Some words\n\n"],
  ["one list", "- Some words\n"],
  ["one list item", "  - Some words\n"],
  ["one quote", "> Some words\n>\n"],
])("Markdown of %s is read in small batches", (_name, line) => {
  const batches = [...parseMarkdownInBatches(`- Start\n\n${line.repeat(5000)}`, {})];
  expect(batches.flat()).toHaveLength(5001);
  expect(Math.max(...batches.map(({ length }) => length))).toBeLessThan(500);
});

test("a long list whose items are all numbered 1 stays one list", () => {
  const blocks = parseMarkdown("1. Some words\n".repeat(5000));
  expect(blocks.filter(({ props }) => "start" in props)).toEqual([]);
});

test("a long list is written without a gap", () => {
  const markdown = listLines(2000, (index) => `${index + 1}. Some words\n`).join("");
  expect(serializeMarkdown(parseMarkdown(markdown))).toBe(markdown);
});

test("a long table keeps each row once", () => {
  const rows = listLines(3000, (index) => `Row ${index}\tSome words`);
  const markdown = ["A | B", "-|-", ...rows].join("\n").replaceAll("\t", " | ");
  expect(parseMarkdown(markdown).map(getBlockText).join("\n")).toBe(["A\tB", ...rows].join("\n"));
});

test("a long code block with blank lines stays one block", () => {
  const code = "# Not a heading\n\n".repeat(5000).trim();
  expect(parseMarkdown(`\`\`\`\n${code}\n\`\`\``).map(getBlockText)).toEqual([code]);
});

test("a link can be defined at the end of a long note", () => {
  const markdown = `[Map]\n\n${"Some words\n\n".repeat(5000)}[map]: https://a.example`;
  expect(parseMarkdown(markdown)[0].runs).toEqual([
    { insert: "Map", attributes: { link: { href: "https://a.example" } } },
  ]);
});

test("a long CSV with line breaks in its cells keeps each row", async () => {
  const names = listLines(2500, (index) => `Row\n${index}`);
  const csv = ["Name,Count", ...names.map((name) => `"${name}",1`)].join("\n");
  const tables = (await importFiles({ "a.csv": csv })).getTexts("a");
  expect(tables.join("\n").replaceAll("Name\tCount\n", "")).toBe(`${names.join("\t1\n")}\t1`);
});

test("an attachment of several megabytes in a zipped ENEX keeps its bytes", async () => {
  const bytes = Buffer.from(listLines(350_000, String).join());
  const data = bytes.toString("base64").replace(/.{75}/g, "$&\n");
  const enex = `<en-export><note><title>A</title><resource><data>${data}</data></resource></note></en-export>`;
  const { attachments } = await importFiles({ "a.zip": createZip({ "a.enex": enex }) });
  expect(bytes.equals(await readBytes([...attachments.values()][0].file))).toBe(true);
});
