// Pages as self-contained HTML, with their images as data URLs.
import { listAssetReferences } from "@sheaf/core/assets";
import { type DocumentContent, getDisplayTitle } from "@sheaf/core/blocks";
import { encodeBase64 } from "@sheaf/core/encoding";
import { createBlock } from "../content/blocks";
import { readImageHeader } from "../content/image-header";
import type { WriteOptions } from "../content/options";
import { type Checkpoint, collectWithCheckpoints, forEachWithProgress } from "../progress";
import { serializePortableHtmlInChunks } from "../html/writer/clipboard";
import { renderElement } from "../html/writer/markup";
import { renderPageFragment } from "../html/writer/page";
import { serializeMarkdownInChunks } from "../markdown/writer/serialize-markdown";
import { PRINT_CONTENT_WIDTH, type PrintableDocument } from "../print";
import { toSafeFileName } from "./file-names";
import type { ExportSource } from "./types";

export interface MailBody {
  subject: string;
  html: string;
  /** Markdown, for mail programs that take only text. */
  text: string;
}

async function readPage(
  source: ExportSource,
  documentId: string,
  checkpoint: Checkpoint,
): Promise<{ content: DocumentContent; options: WriteOptions }> {
  const content = await source.readContent(documentId);
  const linkedPages = await source.findLinkedPages(content);
  const imageUrls = new Map<string, string>();
  for (const { assetId, kind } of listAssetReferences(content.blocks, content.page.cover)) {
    await checkpoint();
    const bytes = kind === "image" && (await source.readAsset({ documentId, assetId }, "display"));
    const header = bytes && readImageHeader(bytes);
    if (header) imageUrls.set(assetId, `data:${header.mediaType};base64,${encodeBase64(bytes)}`);
  }
  const options: WriteOptions = {
    resolveAsset: ({ assetId }) => imageUrls.get(assetId) ?? null,
    resolvePage: (target) => linkedPages.get(target.documentId) ?? null,
  };
  return { content, options };
}

/** A link to a page of the same export leads to that page's section. */
export async function renderPrintableDocument(
  source: ExportSource,
  checkpoint: Checkpoint,
): Promise<PrintableDocument> {
  const pageIds = new Set(source.pages.map(({ id }) => id));
  const printable = { title: "", bodyHtml: "" };
  await forEachWithProgress(source.pages, "writing", checkpoint, async ({ id }) => {
    const { content, options } = await readPage(source, id, checkpoint);
    const html = await renderPageFragment(
      content,
      {
        ...options,
        theme: "light",
        layout: "desktop",
        whiteboardWidth: PRINT_CONTENT_WIDTH,
        resolvePage(target) {
          const page = options.resolvePage?.(target) ?? null;
          return page && pageIds.has(target.documentId)
            ? { ...page, href: `#page-${target.documentId}` }
            : page;
        },
      },
      checkpoint,
    );
    printable.title ||= getDisplayTitle(content.title);
    printable.bodyHtml += renderElement(
      "section",
      { class: "printed-page", id: `page-${id}` },
      html,
    );
  });
  return { ...printable, fileStem: toSafeFileName(printable.title) };
}

/** Mail programs drop stylesheets, so this is the plain HTML that other apps get from a copy. */
export async function renderMailBody(
  source: ExportSource,
  checkpoint: Checkpoint,
): Promise<MailBody> {
  const body = { subject: "", html: "", text: "" };
  await forEachWithProgress(source.pages, "writing", checkpoint, async ({ id }) => {
    const { content, options } = await readPage(source, id, checkpoint);
    const title = getDisplayTitle(content.title);
    const blocks = [createBlock("heading", { level: 1 }, [{ insert: title }]), ...content.blocks];
    body.subject ||= title;
    const htmlChunks = serializePortableHtmlInChunks(blocks, options);
    const textChunks = serializeMarkdownInChunks(blocks, { resolvePage: options.resolvePage });
    body.html += (await collectWithCheckpoints(htmlChunks, checkpoint)).join("");
    body.text += `${(await collectWithCheckpoints(textChunks, checkpoint)).join("")}\n`;
  });
  return body;
}
