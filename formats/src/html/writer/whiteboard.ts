import { type Block, getBlockText } from "@sheaf/core/blocks";
import { renderLayeredWhiteboard, renderWhiteboardSvg } from "../../whiteboard";
import { renderElement } from "./markup";

/** For screen readers, and wherever the picture can't be shown. */
export function describeWhiteboard(block: Block): string {
  const text = getBlockText(block).trim().replace(/\n+/g, "; ");
  return text ? `Whiteboard: ${text}` : "Whiteboard";
}

/** `pdfWidth` is as `whiteboardWidth` in `WriteOptions`. */
export function renderWhiteboardFrame(block: Block, pdfWidth?: number): string {
  const attributes = { class: "whiteboard", role: "img", "aria-label": describeWhiteboard(block) };
  const drawing = pdfWidth
    ? renderLayeredWhiteboard(block.elements, pdfWidth)
    : renderWhiteboardSvg(block.elements);
  return renderElement("div", attributes, drawing);
}
