// Encodes an import's pages into its staging area, one slice of blocks at a time.
import { listAssetReferences } from "@sheaf/core/assets";
import type { Block } from "@sheaf/core/blocks";
import type { CalendarDate } from "@sheaf/core/dates";
import {
  captureUpdate,
  type DocumentModel,
  openDocumentModel,
  projectSummary,
  setPageProps,
  setTitle,
  trackProjection,
} from "@sheaf/core/model";
import {
  type Attachment,
  type Conversion,
  type ImportedPage,
  readBytes,
  readSlice,
} from "@sheaf/formats/importer";
import { type Checkpoint, forEachWithProgress } from "@sheaf/formats/progress";
import { generateKeyBetween } from "fractional-indexing";
import { mergeUpdates } from "yjs";
import { getBlobName } from "../assets/queries";
import { readStoredContent } from "../content/storage";
import type { ClientContext } from "../context";
import { getPositionOutsideTree, type NewDocument } from "../documents/create";
import { type Position, resolvePosition } from "../documents/position";
import { openModelInSteps } from "./content-reader";
import type { StagingArea } from "./staging-area";
import type { ImportReceipt, StagedPage } from "./types";

/** The notes that become one document. Only a day can have several. */
type PageGroup = [ImportedPage, ...ImportedPage[]];

interface StagingOptions {
  context: ClientContext;
  area: StagingArea;
  checkpoint: Checkpoint;
}

function groupPagesById(pages: readonly ImportedPage[]): PageGroup[] {
  const groups = new Map<string, PageGroup>();
  for (const page of pages) {
    const group = groups.get(page.id);
    if (group) group.push(page);
    else groups.set(page.id, [page]);
  }
  return [...groups.values()];
}

function readOriginalTimes(page: ImportedPage, now: number): NewDocument["originalTimes"] {
  const times = [page.createdAt, page.updatedAt].flatMap((time) =>
    time && time > 0 && time < now ? Math.round(time) : [],
  );
  if (times.length === 0) return undefined;
  return { createdAt: Math.min(...times), editedAt: Math.max(...times) };
}

class PageStager {
  readonly receipt: ImportReceipt = { rootIds: [], dailyNotes: [] };
  readonly #options: StagingOptions;
  readonly #topLevel: Position;
  readonly #unstagedAttachments: Map<string, Attachment>;
  /** By parent id. */
  readonly #lastSortKeys: Map<string | null, string>;
  /** Of the top level and of each new page. */
  readonly #spaceIds: Map<string | null, string>;

  constructor(options: StagingOptions, { attachments }: Conversion, topLevel: Position) {
    this.#options = options;
    this.#topLevel = topLevel;
    this.#unstagedAttachments = new Map(attachments);
    this.#lastSortKeys = new Map([[null, topLevel.sortKey]]);
    this.#spaceIds = new Map([[null, topLevel.spaceId]]);
  }

  async stagePage(page: ImportedPage): Promise<void> {
    const stagedPage = {
      position: this.#allocatePosition(page),
      originalTimes: readOriginalTimes(page, this.#options.context.clock.now()),
    };
    await this.#stageAssets([], page.props.cover);
    await this.#stageSlices(page, stagedPage, openDocumentModel([]));
  }

  /** The updates only add records, so they also apply if the note changes before they are published. */
  async stageDailyNote(page: ImportedPage, date: CalendarDate): Promise<void> {
    const { context, checkpoint } = this.#options;
    const { confirmedUpdates, pendingUpdates } = await readStoredContent(context.store.db, page.id);
    const model = await openModelInSteps([...confirmedUpdates, ...pendingUpdates], checkpoint);
    const blockIds = await this.#stageSlices(page, { date }, model);
    this.receipt.dailyNotes.push({ id: page.id, blockIds });
  }

  /** Appends the slices to `model`, stages at least one update, and returns the new blocks' ids. */
  async #stageSlices(
    { id: documentId, title, props, slices }: ImportedPage,
    page: StagedPage,
    model: DocumentModel,
  ): Promise<string[]> {
    const { area, checkpoint } = this.#options;
    const takeDelta = trackProjection(model);
    const blockIds: string[] = [];
    for (let index = 0; index === 0 || index < slices.length; index++) {
      const slice = slices[index];
      const blocks = slice ? await readSlice(slice) : [];
      await this.#stageAssets(blocks, null);
      const update = captureUpdate(model, () => {
        if (index === 0 && "position" in page) {
          setTitle(model, title);
          setPageProps(model, props);
        }
        blockIds.push(...model.appendBlocksWithIds(blocks));
      });
      const bytes = update ?? mergeUpdates([]);
      const delta = takeDelta();
      const projection = { ...delta, summary: delta.summary ?? projectSummary(model) };
      await area.addUpdate({ documentId, page: index === 0 ? page : null, bytes, projection });
      await checkpoint();
    }
    return blockIds;
  }

  async #stageAssets(blocks: Block[], cover: string | null): Promise<void> {
    for (const { assetId } of listAssetReferences(blocks, cover)) {
      const file = this.#unstagedAttachments.get(assetId)?.file;
      if (!file) continue;
      this.#unstagedAttachments.delete(assetId);
      await this.#options.area.writeFile(getBlobName(assetId, "original"), await readBytes(file));
      await this.#options.checkpoint();
    }
  }

  /** A parent that is not a new page is a daily note. */
  #allocatePosition({ id, parentId }: ImportedPage): NewDocument["position"] {
    const { ownerId, role } = this.#topLevel;
    const sortKey = generateKeyBetween(this.#lastSortKeys.get(parentId) ?? null, null);
    const spaceId = this.#spaceIds.get(parentId) ?? getPositionOutsideTree(ownerId).spaceId;
    if (parentId === null || !this.#spaceIds.has(parentId)) this.receipt.rootIds.push(id);
    this.#lastSortKeys.set(parentId, sortKey);
    this.#spaceIds.set(id, spaceId);
    return { parentId, spaceId, sortKey, ownerId, role };
  }
}

export async function stagePages(
  conversion: Conversion,
  spaceId: string | undefined,
  options: StagingOptions,
): Promise<ImportReceipt> {
  const { store, userId } = options.context;
  const topLevel = await resolvePosition(store.db, userId, { spaceId }, { id: "", height: 1 });
  const stager = new PageStager(options, conversion, topLevel);
  const groups = groupPagesById(conversion.pages);
  await forEachWithProgress(groups, "saving", options.checkpoint, (group) => {
    const [page] = group;
    if (!page.isDaily || !page.date) return stager.stagePage(page);
    const slices = group.flatMap((note) => note.slices);
    return stager.stageDailyNote({ ...page, slices }, page.date);
  });
  return stager.receipt;
}
