import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import { DomUtils, parseDocument } from "htmlparser2";
import { describe, expect, test } from "vitest";
import { parseHtml, renderPageFragment, renderPageHtml, serializeClipboardHtml } from "../src/html";
import { block, linkOptions, marked, mention, pageLink, paragraph, table } from "./notation";
import { generateBlocks } from "./random-document";

const unsafeLink = marked("a", { link: { href: "javascript:alert(1)" } });

describe("copied HTML", () => {
  const copyAndPaste = (blocks) => parseHtml(serializeClipboardHtml(blocks, linkOptions));

  test("reads back exactly for any document", () => {
    for (let seed = 1; seed <= 200; seed++) {
      const blocks = generateBlocks(seed);
      expect(copyAndPaste(blocks), `seed ${seed}`).toEqual(blocks);
    }
  });

  test("keeps unknown types and column widths", () => {
    const blocks = [block("future", { size: 2 }, "a"), table({}, [["b"]], [{ width: 200 }])];
    expect(copyAndPaste(blocks)).toEqual(blocks);
  });

  test("drops block ids", () => {
    expect(copyAndPaste([{ id: "1", ...paragraph("a") }])).toEqual([paragraph("a")]);
  });

  test("can't carry an unsafe link", () => {
    expect(copyAndPaste([paragraph(unsafeLink)])).toEqual([paragraph("a")]);
  });

  test("falls back to its markup when its payload is malformed", () => {
    expect(parseHtml('<div data-sheaf-blocks="[{"><p>a</p></div>')).toEqual([paragraph("a")]);
  });

  test("nests lists for other apps", () => {
    const blocks = [block("bullet", {}, "a"), block("numbered", { indent: 1, start: 3 }, "b")];
    expect(serializeClipboardHtml(blocks)).toContain(
      '<ul><li>a<ol start="3"><li>b</li></ol></li></ul>',
    );
  });
});

describe("a rendered page", () => {
  const createContent = (blocks) => ({ title: "Title", page: DEFAULT_PAGE_PROPS, blocks });
  const findElements = (html, matches) => DomUtils.findAll(matches, parseDocument(html).children);

  test("keeps markup in every field as text", async () => {
    const text = '"></title><script>alert(1)</script>';
    const blocks = [
      { id: text, ...paragraph(text, mention("a")) },
      paragraph(marked("a", { link: { href: `https://${text}` }, highlight: { color: text } })),
      block("callout", { icon: text }, text),
      block("code_block", { language: text }, text),
      block("code_block", { language: "html" }, text),
      block(text, {}, text),
      table({}, [[text]], [{ align: text, width: text }]),
      pageLink({ documentId: "a", display: "card" }),
    ];
    const html = await renderPageHtml(
      { title: text, page: { icon: text, cover: text, style: text }, blocks },
      { resolvePage: () => ({ title: text, href: text, icon: text, preview: [{ text }] }) },
    );
    expect(html).not.toContain("<script");
  });

  test("has no unsafe link", async () => {
    expect(await renderPageHtml(createContent([paragraph(unsafeLink)]))).not.toContain(
      "javascript:",
    );
  });

  test("has no inline style when the stylesheet is linked", async () => {
    const blocks = Array.from({ length: 30 }, (_value, seed) => generateBlocks(seed)).flat();
    const html = await renderPageHtml(createContent(blocks), { stylesheetHref: "/page.css" });
    expect(
      findElements(html, ({ name, attribs }) => name === "style" || "style" in attribs),
    ).toEqual([]);
  });

  test("reveals nothing of a linked page by default", async () => {
    const blocks = [paragraph(mention("secret")), pageLink({ documentId: "secret" })];
    const html = await renderPageFragment(createContent(blocks));
    expect(html).not.toContain("secret");
    expect(html.match(/Unavailable page/g)).toHaveLength(2);
  });

  test("puts only a toggle's children in its details element", async () => {
    const blocks = [block("toggle", {}, "a"), block("bullet", { indent: 1 }, "b"), paragraph("c")];
    const html = await renderPageFragment(createContent(blocks));
    expect(DomUtils.textContent(findElements(html, ({ name }) => name === "details"))).toBe("ab");
  });

  test("pairs adjacent cards", async () => {
    const card = pageLink({ documentId: "a", display: "card" });
    const html = await renderPageFragment(createContent([card, card, card]));
    const cards = findElements(html, ({ attribs }) => "data-display" in attribs);
    expect(cards.map(({ attribs }) => attribs["data-pair"])).toEqual(["start", "end", undefined]);
  });

  test("highlights code", async () => {
    const html = await renderPageFragment(
      createContent([block("code_block", { language: "js" }, "let a")]),
    );
    expect(html).toContain('<code><span class="token-keyword">let</span> a</code>');
  });
});
