// The second pass of an import: turns notes into pages, with their links resolved.
import { formatAssetCover } from "@sheaf/core/assets";
import {
  type Block,
  DEFAULT_PAGE_PROPS,
  type DocumentContent,
  type PageProps,
} from "@sheaf/core/blocks";
import { type CalendarDate, formatDailyTitle } from "@sheaf/core/dates";
import { deriveId } from "@sheaf/core/ids";
import { LIMIT_MESSAGES, LIMITS } from "@sheaf/core/limits";
import { createBlock } from "../content/blocks";
import { type Checkpoint, forEachWithProgress } from "../content/progress";
import type { MarkdownReadOptions } from "../markdown";
import type { Attachment } from "./attachments";
import { buildHierarchy, type HierarchyOptions, type PageNode } from "./hierarchy";
import { LinkIndex } from "./link-index";
import { LinkResolver, type ResolverOptions } from "./link-resolver";
import { parseDateName } from "./names";
import type { ImportSources } from "./read-sources";
import { createReport, type ImportReport } from "./report";
import type { ImportIssue } from "./types";

export interface ImportedPage {
  /** Notes of one day that become daily notes share an id. */
  id: string;
  parentId: string | null;
  content: DocumentContent;
  /** The date that names the note. */
  date: CalendarDate | null;
  isDaily: boolean;
  createdAt?: number;
  updatedAt?: number;
}

export interface Conversion {
  /** Each page comes after its parent and its earlier siblings. */
  pages: ImportedPage[];
  /** What the pages' asset ids stand for. */
  attachments: ReadonlyMap<string, Attachment>;
  remoteImageUrls: string[];
  report: ImportReport;
}

type ConversionOptions = HierarchyOptions & ResolverOptions;

function readPageProps({ note }: PageNode, { resolveImage }: MarkdownReadOptions): PageProps {
  const page = { ...DEFAULT_PAGE_PROPS, ...note?.page };
  if (!page.cover?.includes("/")) return page;
  const image = resolveImage?.(page.cover);
  return { ...page, cover: image ? formatAssetCover(image.assetId) : null };
}

/** The readers attach an exported whiteboard as a file. */
function restoreWhiteboard(block: Block, { usedAttachments }: LinkResolver): Block {
  const whiteboard = usedAttachments.get(String(block.props.assetId))?.whiteboard;
  if (!whiteboard) return block;
  const props = { ...whiteboard.props, indent: block.props.indent ?? 0 };
  return { ...whiteboard, ...createBlock("whiteboard", props, null) };
}

function readContent(node: PageNode, resolver: LinkResolver): DocumentContent {
  const options = resolver.createReadOptions(node.note?.path ?? node.treePath);
  const blocks = (node.note?.readBlocks(options) ?? []).map((block) =>
    restoreWhiteboard(block, resolver),
  );
  const fullTitle = node.title.replaceAll("\n", " ");
  const dailyTitle = node.isDaily && node.date && formatDailyTitle(node.date);
  const title = dailyTitle || [...fullTitle].slice(0, LIMITS.titleLength).join("");
  // A title that the page can't have stays as its first heading.
  if (fullTitle && title !== fullTitle && !parseDateName(fullTitle)) {
    blocks.unshift(createBlock("heading", { level: 2 }, [{ insert: fullTitle }]));
  }
  return { title, page: readPageProps(node, options), blocks };
}

/** Blocks past the limit of one document continue in sub-pages. `idNamespace` must be unique. */
function splitPage(page: ImportedPage, idNamespace: string): ImportedPage[] {
  const { blocks } = page.content;
  const size = LIMITS.blocksPerDocument;
  return Array.from({ length: Math.ceil(blocks.length / size) || 1 }, (_value, index) => {
    const content = { ...page.content, blocks: blocks.slice(index * size, (index + 1) * size) };
    if (index === 0) return { ...page, content };
    const id = deriveId(idNamespace, `${page.id}/${index}`);
    content.title = `Part ${index + 1}`;
    return { ...page, id, parentId: page.id, content, date: null, isDaily: false };
  });
}

export async function convertNotes(
  sources: ImportSources,
  options: ConversionOptions,
  checkpoint: Checkpoint,
): Promise<Conversion> {
  const nodes = buildHierarchy(sources, options);
  const resolver = new LinkResolver(new LinkIndex(nodes, sources.attachments), options);
  const pages: ImportedPage[] = [];
  const issues: ImportIssue[] = [...sources.issues];

  await forEachWithProgress(nodes, "converting", checkpoint, (node) => {
    const { id, parentId, date, isDaily, note } = node;
    const times = { createdAt: note?.createdAt, updatedAt: note?.updatedAt };
    const content = readContent(node, resolver);
    const parts = splitPage({ id, parentId, content, date, isDaily, ...times }, sources.id);
    pages.push(...parts);
    if (note && parts.length > 1) {
      const message = `${LIMIT_MESSAGES.blocksPerDocument}, so it continues in sub-pages`;
      issues.push({ kind: "changed", path: note.path, message });
    }
  });

  for (const [url, path] of resolver.remoteImagePaths) {
    const reason = options.remoteImages ? "couldn’t be downloaded" : "is on the web";
    issues.push({
      kind: "unresolved",
      path,
      message: `Image “${url}” ${reason}, and stays a link`,
    });
  }
  return {
    pages,
    attachments: resolver.usedAttachments,
    remoteImageUrls: [...resolver.remoteImagePaths.keys()],
    report: createReport(nodes, pages, [...issues, ...resolver.listIssues(sources.attachments)]),
  };
}
