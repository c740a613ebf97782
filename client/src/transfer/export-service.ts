import type { AssetAddress, AssetVariant } from "@sheaf/core/assets";
import { type DocumentContent, formatDocumentPath } from "@sheaf/core/blocks";
import { findLinkedDocumentIds } from "@sheaf/core/model";
import type {
  ExportedFile,
  ExportSource,
  MailBody,
  PrintableDocument,
} from "@sheaf/formats/exporter";
import type { ResolvedPage } from "@sheaf/formats/html";
import type { Checkpoint } from "@sheaf/formats/progress";
import { ClientError } from "../api";
import type { AssetService } from "../assets/asset-service";
import type { ClientContext } from "../context";
import type { Database, Store } from "../database/store";
import { readDocumentsWithPaths } from "../documents/queries";
import { createContentReader } from "./content-reader";
import { listAllPages, listDocumentPages } from "./export-pages";
import { JobRunner } from "./jobs";

const loadExporter = () => import("@sheaf/formats/exporter");

export interface ExportRequest {
  jobId: string;
  /** Links to pages outside the export lead to this server. */
  serverUrl: string;
}

export interface DocumentExportRequest extends ExportRequest {
  documentId: string;
  includesSubPages?: boolean;
}

export interface ExportResult<Output> {
  output: Output;
  /** Images and files that were left out, because they aren't on the device and didn't download. */
  missingAssetCount: number;
}

async function findLinkedPages(
  db: Database,
  { blocks }: DocumentContent,
  serverUrl: string,
): Promise<Map<string, ResolvedPage>> {
  const ids = [...new Set(blocks.flatMap(findLinkedDocumentIds))];
  const pages = ids.length > 0 ? await readDocumentsWithPaths(db, ids) : [];
  const getHref = (documentId: string) =>
    serverUrl + formatDocumentPath({ documentId, blockId: null });
  return new Map(pages.map((page) => [page.id, { ...page, href: getHref(page.id) }]));
}

/** Each export emits "progress" events for its job id. */
export class ExportService {
  readonly #store: Store;
  readonly #assets: AssetService;
  readonly #jobs: JobRunner;

  constructor(context: ClientContext, assets: AssetService) {
    this.#store = context.store;
    this.#assets = assets;
    this.#jobs = new JobRunner(context);
  }

  /** One Markdown file, or a zip if there are files or sub-pages. */
  async createMarkdown(request: DocumentExportRequest): Promise<ExportResult<ExportedFile>> {
    return this.#runExport(request, async (source, checkpoint) => {
      const options = { name: source.pages[0]?.name ?? "", isArchive: false, checkpoint };
      return (await loadExporter()).createMarkdownExport(source, options);
    });
  }

  /** A zip of every page. `name` is without its extension. */
  async createArchive(
    request: ExportRequest & { name: string },
  ): Promise<ExportResult<ExportedFile>> {
    return this.#runExport(request, async (source, checkpoint) => {
      if (source.pages.length === 0)
        throw new ClientError("invalid", "There are no pages to export yet");
      const options = { name: request.name, isArchive: true, checkpoint };
      return (await loadExporter()).createMarkdownExport(source, options);
    });
  }

  /** The HTML for printing and for a PDF. */
  async renderPrintable(request: DocumentExportRequest): Promise<ExportResult<PrintableDocument>> {
    return this.#runExport(request, async (source, checkpoint) =>
      (await loadExporter()).renderPrintableDocument(source, checkpoint),
    );
  }

  async renderMailBody(request: DocumentExportRequest): Promise<ExportResult<MailBody>> {
    return this.#runExport(request, async (source, checkpoint) =>
      (await loadExporter()).renderMailBody(source, checkpoint),
    );
  }

  async cancel(jobId: string): Promise<void> {
    this.#jobs.cancelJob(jobId);
  }

  #runExport<Output>(
    {
      jobId,
      serverUrl,
      documentId,
      includesSubPages = false,
    }: ExportRequest & Partial<DocumentExportRequest>,
    createOutput: (source: ExportSource, checkpoint: Checkpoint) => Promise<Output>,
  ): Promise<ExportResult<Output>> {
    const { db } = this.#store;
    return this.#jobs.runJob(jobId, async ({ checkpoint }) => {
      // Waits for the edits that are still being stored.
      await this.#store.write(() => {});
      const missingAssetIds = new Set<string>();
      const pages = await (documentId
        ? listDocumentPages(db, documentId, includesSubPages)
        : listAllPages(db));
      const source: ExportSource = {
        pages,
        readContent: createContentReader(
          db,
          pages.map(({ id }) => id),
          checkpoint,
        ),
        findLinkedPages: (content) => findLinkedPages(db, content, serverUrl),
        readAsset: async (address, variant) => {
          const bytes = await this.#readAsset(address, variant);
          if (!bytes) missingAssetIds.add(address.assetId);
          return bytes;
        },
      };
      const output = await createOutput(source, checkpoint);
      return { output, missingAssetCount: missingAssetIds.size };
    });
  }

  /** Offline, the device may have only an image's display copy. */
  async #readAsset(address: AssetAddress, variant: AssetVariant): Promise<Uint8Array | null> {
    try {
      return await this.#assets.readBytes({ ...address, variant });
    } catch {
      return variant === "original" ? this.#readAsset(address, "display") : null;
    }
  }
}
