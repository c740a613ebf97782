// The second pass of an import: turns notes into pages, with their links resolved.
import { type AssetKind, formatAssetCover, listAssetReferences } from "@sheaf/core/assets";
import { type Block, DEFAULT_PAGE_PROPS, type PageProps } from "@sheaf/core/blocks";
import { type CalendarDate, formatDailyTitle } from "@sheaf/core/dates";
import { deriveId } from "@sheaf/core/ids";
import { LIMITS } from "@sheaf/core/limits";
import { createBlock } from "../content/blocks";
import { forEachWithProgress } from "../progress";
import type { MarkdownReadOptions } from "../markdown";
import type { Attachment } from "./attachments";
import { buildHierarchy, getBlockId, type HierarchyOptions, type PageNode } from "./hierarchy";
import { copyToSpool, readText } from "./input-files";
import { LinkIndex } from "./link-index";
import { LinkResolver, type ResolverOptions } from "./link-resolver";
import { parseDateName } from "./names";
import { type PagePart, PartWriter } from "./page-parts";
import type { ImportSources } from "./read-sources";
import { createReport, type ImportReport } from "./report";
import type { ImportIssue, ImportJob } from "./types";

export interface ImportedPage extends PagePart {
  /** Notes of one day that become daily notes share an id. */
  id: string;
  parentId: string | null;
  title: string;
  props: PageProps;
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

function readTitle(node: PageNode): { title: string; headings: Block[] } {
  const fullTitle = node.title.replaceAll("\n", " ");
  const dailyTitle = node.isDaily && node.date && formatDailyTitle(node.date);
  const title = dailyTitle || [...fullTitle].slice(0, LIMITS.titleLength).join("");
  // A title that the page can't have stays as its first heading.
  const isLost = fullTitle && title !== fullTitle && !parseDateName(fullTitle);
  const headings = isLost ? [createBlock("heading", { level: 2 }, [{ insert: fullTitle }])] : [];
  return { title, headings };
}

interface ConversionContext extends ImportJob {
  resolver: LinkResolver;
  /** Of the assets that pages hold, by asset id. */
  assetKinds: Map<string, AssetKind>;
}

/** The node's page and, for blocks that it can't hold, sub-pages. */
async function convertNode(node: PageNode, context: ConversionContext): Promise<ImportedPage[]> {
  const { id, noteId, parentId, date, isDaily, note } = node;
  const { resolver, assetKinds, checkpoint } = context;
  const options = resolver.createReadOptions(note?.path ?? node.treePath);
  const { title, headings } = readTitle(node);
  const props = readPageProps(node, options);
  const writer = new PartWriter(context);

  async function addBlocks(blocks: Block[]): Promise<void> {
    for (const { assetId, kind } of listAssetReferences(blocks, props.cover)) {
      assetKinds.set(assetId, kind);
    }
    for (const attachment of resolver.embeddedAttachments.splice(0)) {
      attachment.file = await copyToSpool(attachment.file, context);
    }
    await writer.addBlocks(blocks);
  }

  await addBlocks(headings);
  let blockIndex = 0;
  for (const batch of note?.parseBlocks(await readText(note.textFile, checkpoint), options) ?? []) {
    await checkpoint();
    if (batch.length === 0) continue;
    const blocks = batch.map((block) => restoreWhiteboard(block, resolver));
    await addBlocks(blocks.map((block) => ({ ...block, id: getBlockId(node, blockIndex++) })));
  }

  const times = { createdAt: note?.createdAt, updatedAt: note?.updatedAt };
  return (await writer.finish()).map((part, index) => {
    const page = { id, parentId, title, props, date, isDaily, ...times, ...part };
    if (index === 0) return page;
    const partId = deriveId(noteId, `part/${index}`);
    return {
      ...page,
      id: partId,
      parentId: id,
      title: `Part ${index + 1}`,
      date: null,
      isDaily: false,
    };
  });
}

export async function convertNotes(
  sources: ImportSources,
  options: ConversionOptions,
  job: ImportJob,
): Promise<Conversion> {
  const nodes = buildHierarchy(sources, options);
  await job.checkpoint();
  const index = new LinkIndex();
  await index.addTargets(nodes, sources.attachments, job.checkpoint);
  const resolver = new LinkResolver(index, options);
  const assetKinds = new Map<string, AssetKind>();
  const pages: ImportedPage[] = [];
  const issues: ImportIssue[] = [...sources.issues];

  await forEachWithProgress(nodes, "converting", job.checkpoint, async (node) => {
    const parts = await convertNode(node, { ...job, resolver, assetKinds });
    pages.push(...parts);
    if (node.note && parts.length > 1) {
      const message = "It is too long for one page, so it continues in sub-pages";
      issues.push({ kind: "changed", path: node.note.path, message });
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
    report: createReport(
      nodes,
      [...assetKinds.values()],
      [...issues, ...resolver.listIssues(sources.attachments)],
    ),
  };
}
