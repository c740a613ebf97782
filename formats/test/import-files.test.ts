import { LIMIT_MESSAGES } from "@sheaf/core/limits";
import { expect, test } from "vitest";
import { createZip, importFiles } from "./import-fixtures";

/** Changes the unpacked size that the directory declares for the last file. */
function declareSize(zip, byteCount) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf("PK\x01\x02") + 24);
  return bytes;
}

test.each([
  ["md", "---\ntags: a\n---\n# Café\n\n- [ ] one\n\n```\na\nb\n```\n"],
  ["csv", 'Name,Note\nCafé,"a\nb"\n'],
])(
  "a .%s file reads the same with a byte-order mark, CRLF and upper case",
  async (extension, text) => {
    const clean = await importFiles({ [`a.${extension}`]: text });
    const variant = await importFiles({
      [`a.${extension.toUpperCase()}`]: `\ufeff${text.replaceAll("\n", "\r\n")}`,
    });
    expect(variant.pages[0].content).toEqual(clean.pages[0].content);
  },
);

test.each(["a;b\n1,5;2\n", "a\tb\n1,5\t2", "sep=;\na;b\n1,5;2", "Prices, 2027\n\na;b\n1,5;2"])(
  "the CSV %j has two columns",
  async (text) => {
    const { rows } = (await importFiles({ "a.csv": text })).getBlocks("a").at(-1).table;
    expect(rows.map(({ cells }) => cells.map(([run]) => run.insert))).toEqual([
      ["a", "b"],
      ["1,5", "2"],
    ]);
  },
);

test("a zip may have non-Latin names, escaped names and macOS metadata", async () => {
  const zip = createZip({
    "日記/Привет.md": "",
    "Caf%C3%A9%20list.md": "",
    "100%.md": "",
    "__MACOSX/._a.md": "\0",
  });
  const { paths, issues } = await importFiles({ "Notes.ZIP": zip });
  expect(paths).toEqual(["100%", "Café list", "日記", "日記 > Привет"]);
  expect(issues).toEqual([]);
});

test.each([
  ["Latin-1", "old.md", Buffer.from("Café", "latin1"), "UTF-8"],
  ["UTF-16", "wide.txt", Buffer.from("Note", "utf16le"), "UTF-8"],
  ["a truncated zip", "cut.zip", createZip({ "a.md": "text" }).slice(0, 50), "damaged"],
  ["an unclosed quote", "list.csv", 'a,b\n"1,2\n3,4', "Row 2"],
])("%s is named, and the other files import", async (_name, path, data, cause) => {
  const { paths, issues } = await importFiles({ [path]: data, "Good.md": "" });
  expect(paths).toEqual(["Good"]);
  expect(issues).toEqual([{ kind: "skipped", path, message: expect.stringContaining(cause) }]);
});

test("an archive that declares more than 2 GB is refused, also inside another", async () => {
  const zip = createZip({ "inner.zip": declareSize(createZip({ "a.md": "text" }), 3e9) });
  await expect(importFiles({ "outer.zip": zip })).rejects.toThrow(LIMIT_MESSAGES.importBytes);
});

test("more than 50,000 files are refused", async () => {
  const empty = new Uint8Array();
  const files = Object.fromEntries(
    Array.from({ length: 50_001 }, (_value, index) => [`${index}.md`, empty]),
  );
  await expect(importFiles(files)).rejects.toThrow(LIMIT_MESSAGES.importFiles);
});

test("a file that inflates past its declared size is skipped", async () => {
  const zip = declareSize(createZip({ "a.md": "a".repeat(100_000) }), 10);
  expect((await importFiles({ "a.zip": zip })).issues).toMatchObject([
    { kind: "skipped", path: "a.zip/a.md" },
  ]);
});
