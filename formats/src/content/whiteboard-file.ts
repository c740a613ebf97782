// An exported whiteboard is an SVG picture that also carries its block, as copied HTML does.
import type { Block } from "@sheaf/core/blocks";
import { decodeXML } from "entities/decode";
import { decodePayload, encodePayload, PAYLOAD_ATTRIBUTE } from "../html/clipboard-payload";
import { escapeHtml } from "../html/writer/markup";

export function embedWhiteboard(svg: string, block: Block): string {
  return svg.replace(
    "<svg",
    () => `<svg ${PAYLOAD_ATTRIBUTE}="${escapeHtml(encodePayload([block]))}"`,
  );
}

export function extractWhiteboard(svg: string): Block | undefined {
  const payload = new RegExp(`${PAYLOAD_ATTRIBUTE}="([^"]*)"`).exec(svg)?.[1] ?? "";
  return decodePayload(decodeXML(payload))?.find(({ type }) => type === "whiteboard");
}
