// Pages as Markdown: "Trips.md" beside a directory "Trips" of its sub-pages, and one of assets.
import { type AssetReference, getCoverAssetId, listAssetReferences } from "@sheaf/core/assets";
import {
  type Block,
  DEFAULT_PAGE_PROPS,
  type DocumentContent,
  getDisplayTitle,
  type PageProps,
  readProps,
} from "@sheaf/core/blocks";
import { stringify } from "yaml";
import { formatBlockFragment } from "../content/block-links";
import { createBlock } from "../content/blocks";
import { readImageHeader } from "../content/image-header";
import {
  ASSET_DIRECTORY,
  getDirectory,
  getNameSortKey,
  removeExtension,
  WHITEBOARD_SUFFIX,
} from "../content/paths";
import { type Checkpoint, collectWithCheckpoints, forEachWithProgress } from "../progress";
import { embedWhiteboard } from "../content/whiteboard-file";
import { getFileName } from "../html/writer/media";
import { serializeMarkdownInChunks } from "../markdown/writer/serialize-markdown";
import { formatRelativeUrl, PathAllocator } from "./file-names";
import type { ExportPage, ExportSource, WriteFile } from "./types";

export interface MarkdownFilesOptions {
  /** An archive is always a zip, and adds each page's dates and position to its front matter. */
  isArchive: boolean;
  writeFile: WriteFile;
  checkpoint: Checkpoint;
}

/** Each page's path without ".md", by id. */
function allocateStems(
  pages: readonly ExportPage[],
  allocator: PathAllocator,
): Map<string, string> {
  const directoryNames = new Set(pages.flatMap(({ directoryName }) => directoryName ?? []));
  const directories = new Map(
    [...directoryNames].map((name) => [name, allocator.allocatePath("", name)]),
  );
  const stems = new Map<string, string>();
  for (const { id, parentId, name, directoryName = "" } of pages) {
    const directory = stems.get(parentId ?? "") ?? directories.get(directoryName) ?? "";
    stems.set(id, allocator.allocatePath(directory, name));
  }
  return stems;
}

/** The position from 1 of each stem whose siblings are not in the order of their names. */
function findPositions(stems: Iterable<string>): Map<string, number> {
  const stemsByDirectory = new Map<string, string[]>();
  for (const stem of stems) {
    const siblings = stemsByDirectory.get(getDirectory(stem)) ?? [];
    stemsByDirectory.set(getDirectory(stem), siblings);
    siblings.push(stem);
  }
  const unsortedGroups = [...stemsByDirectory.values()].filter((siblings) =>
    siblings.map(getNameSortKey).some((key, index, keys) => (keys[index - 1] ?? "") >= key),
  );
  return new Map(
    unsortedGroups.flatMap((siblings) => siblings.map((stem, index) => [stem, index + 1])),
  );
}

function formatFrontMatter(
  props: PageProps,
  { createdAt, updatedAt, position }: { createdAt?: number; updatedAt?: number; position?: number },
): string {
  const formatTime = (time?: number) => (time ? new Date(time).toISOString() : undefined);
  const ownFields = {
    icon: props.icon ?? undefined,
    cover: props.cover ?? undefined,
    style: props.style === DEFAULT_PAGE_PROPS.style ? undefined : props.style,
    position,
  };
  const fields = {
    created: formatTime(createdAt),
    updated: formatTime(updatedAt),
    sheaf: Object.values(ownFields).some(Boolean) ? ownFields : undefined,
  };
  return Object.values(fields).some(Boolean) ? `---\n${stringify(fields)}---\n\n` : "";
}

/** The pages that hold the blocks which `block` links to. */
function listBlockLinkPageIds({ runs, table }: Block): string[] {
  return (runs ?? table?.rows.flatMap(({ cells }) => cells.flat()) ?? []).flatMap(({ insert }) =>
    typeof insert === "object" && insert.attrs.blockId ? String(insert.attrs.documentId) : [],
  );
}

class MarkdownWriter {
  readonly #allocator = new PathAllocator();
  readonly #assetPaths = new Map<string, string>();
  /** By page id and block id, for the pages that a link to a block leads to. */
  readonly #blockIndexes = new Map<string, Map<string | undefined, number>>();
  readonly #stems: Map<string, string>;
  readonly #positions: Map<string, number>;
  readonly #source: ExportSource;
  readonly #options: MarkdownFilesOptions;

  constructor(source: ExportSource, options: MarkdownFilesOptions) {
    this.#source = source;
    this.#options = options;
    this.#stems = allocateStems(source.pages, this.#allocator);
    this.#positions = findPositions(this.#stems.values());
  }

  async writePage(page: ExportPage): Promise<void> {
    const { isArchive, writeFile, checkpoint } = this.#options;
    const stem = this.#stems.get(page.id) ?? "";
    const path = `${stem}.md`;
    const content = await this.#source.readContent(page.id);
    const linkedPages = await this.#source.findLinkedPages(content);
    await checkpoint();
    await this.#indexLinkedBlocks(content);
    await checkpoint();
    const { cover } = content.page;
    await this.#writeAssets(page.id, content, listAssetReferences(content.blocks, cover));

    const getAssetUrl = (assetId: string): string | null => {
      const assetPath = this.#assetPaths.get(assetId);
      return assetPath ? formatRelativeUrl(path, assetPath) : null;
    };
    const whiteboards = new Map<string, string>();
    const heading = createBlock("heading", { level: 1 }, [
      { insert: getDisplayTitle(content.title) },
    ]);
    const chunks = serializeMarkdownInChunks([heading, ...content.blocks], {
      keepsColumnWidths: true,
      resolveAsset: ({ assetId }) => getAssetUrl(assetId),
      resolvePage: ({ documentId, blockId }) => {
        const linkedPage = linkedPages.get(documentId) ?? null;
        const linkedStem = this.#stems.get(documentId);
        if (!linkedPage || !linkedStem) return linkedPage;
        const blockIndex = this.#blockIndexes.get(documentId)?.get(blockId ?? "");
        const fragment = blockIndex === undefined ? "" : formatBlockFragment(blockIndex);
        return { ...linkedPage, href: formatRelativeUrl(path, `${linkedStem}.md`) + fragment };
      },
      storeWhiteboard: (svg, block) => {
        const svgPath = this.#allocator.allocatePath(
          ASSET_DIRECTORY,
          content.title,
          WHITEBOARD_SUFFIX,
        );
        whiteboards.set(svgPath, embedWhiteboard(svg, block));
        return formatRelativeUrl(path, svgPath);
      },
    });
    const markdown = await collectWithCheckpoints(chunks, checkpoint);
    for (const [svgPath, svg] of whiteboards) await writeFile(svgPath, [svg]);

    const coverAssetId = getCoverAssetId(cover);
    const props = { ...content.page, cover: coverAssetId ? getAssetUrl(coverAssetId) : cover };
    const archiveFields = isArchive ? { ...page, position: this.#positions.get(stem) } : {};
    await writeFile(path, [formatFrontMatter(props, archiveFields), ...markdown]);
  }

  async #indexLinkedBlocks({ blocks }: DocumentContent): Promise<void> {
    for (const documentId of blocks.flatMap(listBlockLinkPageIds)) {
      if (this.#blockIndexes.has(documentId) || !this.#stems.has(documentId)) continue;
      const target = await this.#source.readContent(documentId);
      this.#blockIndexes.set(
        documentId,
        new Map(target.blocks.map(({ id }, index) => [id, index])),
      );
    }
  }

  /** An image has no name of its own, so it takes its page's. */
  async #writeAssets(
    documentId: string,
    content: DocumentContent,
    references: AssetReference[],
  ): Promise<void> {
    const files = content.blocks
      .filter(({ type }) => type === "file")
      .map(({ props }) => readProps("file", props));
    const fileNames = new Map(files.map((props) => [props.assetId, getFileName(props)]));
    for (const { assetId } of references) {
      if (this.#assetPaths.has(assetId)) continue;
      const bytes = await this.#source.readAsset({ documentId, assetId }, "original");
      if (!bytes) continue;
      const name =
        fileNames.get(assetId) ?? `${content.title}.${readImageHeader(bytes)?.extension ?? "bin"}`;
      const stem = removeExtension(name);
      const path = this.#allocator.allocatePath(ASSET_DIRECTORY, stem, name.slice(stem.length));
      this.#assetPaths.set(assetId, path);
      await this.#options.writeFile(path, bytes);
    }
  }
}

export function writeMarkdownFiles(
  source: ExportSource,
  options: MarkdownFilesOptions,
): Promise<void> {
  const writer = new MarkdownWriter(source, options);
  return forEachWithProgress(source.pages, "writing", options.checkpoint, (page) =>
    writer.writePage(page),
  );
}
