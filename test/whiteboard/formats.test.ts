import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import { parseHtml, renderPageFragment, serializeClipboardHtml } from "@sheaf/formats/html";
import { serializeMarkdown } from "@sheaf/formats/markdown";
import { layOutBox, renderWhiteboardFile, resolveArrow } from "@sheaf/formats/whiteboard";
import { describe, expect, test, vi } from "vitest";
import { createArrow, createBox, createWhiteboard } from "../support/whiteboards";

const createNote = (text) => createBox("note", 0, 0, { text });
const BOARD = createWhiteboard([createNote("tram")]);

const renderPage = (block, options?) =>
  renderPageFragment({ title: "", page: DEFAULT_PAGE_PROPS, blocks: [block] }, options);

describe("layout", () => {
  test.each([
    ["take the tram", ["take the", "tram"]],
    ["one\n\ntwo", ["one", "", "two"]],
    ["mmmmmmm", ["mmmmm", "mm"]],
    ["東京から京都まで", ["東京から", "京都まで"]],
  ])("%j wraps", (text, expectedLines) => {
    expect(layOutBox(createNote(text)).lines).toEqual(expectedLines);
  });

  test("a box grows to hold its text", () => {
    expect(layOutBox(createNote("1\n2\n3\n4\n5")).height).toBe(138);
  });

  test("an attached arrow runs between the outlines of its boxes", () => {
    const boxes = { left: createBox("left", 0, 0), right: createBox("right", 300, 0) };
    const arrow = resolveArrow(createArrow("link", "left", "right"), (id) => boxes[id]);
    expect(arrow).toMatchObject({ start: { x: 106, y: 50 }, end: { x: 294, y: 50 } });
  });
});

describe("output", () => {
  test("a page draws the text in SVG, escaped", async () => {
    const html = await renderPage(createWhiteboard([createNote("<b>")]));
    expect(html).toMatch(/<svg .*>&lt;b&gt;<\/text>/);
    expect(html).not.toContain("<b>");
  });

  test("a page for a PDF lays the text over the SVG in HTML", async () => {
    const html = await renderPage(BOARD, { whiteboardWidth: 600 });
    expect(html).toMatch(/<\/svg><div style="position:absolute[^>]*>tram<\/div>/);
    expect(html).not.toContain("<text");
  });

  test("an SVG file has no characters that XML forbids", () => {
    expect(renderWhiteboardFile([createNote("a\u0001b")])).toContain(">a b</text>");
  });

  test("Markdown links to the stored SVG file", () => {
    const storeWhiteboard = vi.fn(() => "files/board.svg");
    const markdown = serializeMarkdown([BOARD], { storeWhiteboard });
    expect(markdown).toBe("![Whiteboard: tram](files/board.svg)\n");
    expect(storeWhiteboard.mock.calls).toEqual([[renderWhiteboardFile(BOARD.elements), BOARD]]);
  });

  test("Markdown without a file keeps the words", () => {
    expect(serializeMarkdown([BOARD])).toBe("Whiteboard: tram\n");
  });

  test("the clipboard carries the elements", () => {
    expect(parseHtml(serializeClipboardHtml([BOARD]))).toEqual([BOARD]);
  });
});
