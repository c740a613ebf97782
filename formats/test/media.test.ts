import { DEFAULT_PAGE_PROPS, type Block } from "@sheaf/core/blocks";
import { expect, test } from "vitest";
import { parseHtml, renderPageHtml, type ReadOptions, type WriteOptions } from "../src/html";
import { parseMarkdown, serializeMarkdown } from "../src/markdown";

const assetId = "0b9f3c52-6f0e-4a53-9d0c-2f6f1f1c7a11";
const photo = { assetId, pixelWidth: 800, pixelHeight: 600 };
const ticket = { assetId, name: "ticket [1].pdf", byteCount: 2048 };
const writeOptions: WriteOptions = {
  resolveAsset: ({ kind }) => (kind === "image" ? "files/a b.png" : "files/ticket.pdf"),
};
const readOptions: ReadOptions = {
  resolveImage: (source) => (source === "files/a b.png" ? photo : null),
  resolveFile: (href) => (href === "files/ticket.pdf" ? ticket : null),
};

test.each<[string, Block]>([
  ["an image", { type: "image", props: { ...photo, alt: "A tram" }, runs: [{ insert: "Lisbon" }] }],
  ["a resized image", { type: "image", props: { ...photo, width: 200, align: "left" }, runs: [] }],
  [
    "a styled caption",
    { type: "image", props: photo, runs: [{ insert: "Lisbon", attributes: { bold: true } }] },
  ],
  ["a file", { type: "file", props: ticket, runs: null }],
])("Markdown round-trips %s", (_name, block) => {
  expect(parseMarkdown(serializeMarkdown([block], writeOptions), readOptions)).toEqual([block]);
});

test("an image inside a paragraph splits it", () => {
  const blocks = parseHtml('<p>before <img src="files/a b.png"> after</p>', readOptions);
  expect(blocks.map(({ type }) => type)).toEqual(["paragraph", "image", "paragraph"]);
});

test("a page reserves a resized image's space and shows an image cover", async () => {
  const blocks = [{ type: "image", props: { ...photo, width: 200, alt: '"><b>' }, runs: [] }];
  const page = { ...DEFAULT_PAGE_PROPS, cover: `asset:${assetId}` };
  const html = await renderPageHtml({ title: "", page, blocks }, writeOptions);
  expect(html).toContain('alt="&quot;&gt;&lt;b&gt;" width="200" height="150"');
  expect(html).toContain('aria-hidden="true"><img src="files/a b.png" alt="">');
});
