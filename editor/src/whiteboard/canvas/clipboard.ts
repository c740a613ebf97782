// Copied elements travel as a whiteboard block, so they can also be pasted into a page.
import type { ClipboardContent } from "@sheaf/core/editor-messages";
import { getElementsText, type Point } from "@sheaf/core/whiteboard";
import { parseHtml, serializeClipboardHtml } from "@sheaf/formats/html";
import { createFreeText } from "../tools/box";
import type { Canvas } from "./canvas";
import { listSelectedElements, pasteElements } from "./edits";

/** Also keeps the elements for the Paste button, which cannot read the system's clipboard. */
export function copySelection(canvas: Canvas): ClipboardContent {
  const elements = listSelectedElements(canvas);
  canvas.setState({ copiedElements: elements });
  return {
    html: serializeClipboardHtml([{ type: "whiteboard", props: {}, runs: null, elements }]),
    text: getElementsText(elements),
  };
}

/** Anything but whiteboard elements is pasted as text. */
export function pasteContent(
  canvas: Canvas,
  { html, text }: ClipboardContent,
  center: Point,
): void {
  const elements = parseHtml(html).flatMap((block) => block.elements ?? []);
  if (elements.length > 0) return pasteElements(canvas, elements, center);
  const plainText = text.replace(/\r\n?/g, "\n").trim();
  if (!plainText) return;
  pasteElements(canvas, [{ ...createFreeText(canvas, center), text: plainText }], center);
}
