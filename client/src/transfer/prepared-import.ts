// Loaded on demand, with the readers and their libraries.
import { listAssetReferences } from "@sheaf/core/assets";
import { getDailyNoteId } from "@sheaf/core/ids";
import {
  type Conversion,
  convertNotes,
  forEachWithProgress,
  ImportLimitError,
  type ImportReport,
  type ImportSources,
  type InputFile,
  readBytes,
  readSources,
  UnreadableFileError,
} from "@sheaf/formats/importer";
import { ClientError } from "../api";
import type { AssetService } from "../assets/asset-service";
import type { BlobStore, LocalFile } from "../assets/blob-store";
import { discardAssets } from "../assets/cleanup";
import type { ClientContext } from "../context";
import { requireRoomForBlocks } from "../plans/limits";
import { type ImportReceipt, writePages } from "./import-pages";
import type { Job } from "./jobs";
import { downloadImages } from "./remote-images";

export { removePages } from "./import-pages";

export interface ImportFile {
  /** Its name, after those of any directories that were chosen with it. */
  path: string;
  byteCount: number;
  modifiedAt?: number;
  source: LocalFile;
}

export interface ImportPreview {
  /** Each page comes after its parent. */
  pages: { id: string; parentId: string | null; title: string; blockCount: number }[];
  /** How many notes could become daily notes. */
  datedNoteCount: number;
  remoteImageCount: number;
  report: ImportReport;
}

export interface ImportChoices {
  /** The default is the personal space. */
  spaceId?: string;
  /** Ids from the preview; the default is all. An ancestor that is left out stays, empty. */
  pageIds?: string[];
  createsDailyNotes?: boolean;
  downloadsImages?: boolean;
}

export interface ImportResult {
  report: ImportReport;
  receipt: ImportReceipt;
}

export interface ImportEnvironment {
  context: ClientContext;
  blobs: BlobStore;
  assets: AssetService;
  maxAssetBytes: number;
}

export interface PreparedImport {
  sources: ImportSources;
  /** With the default choices, and the `maxAssetBytes` of that time. */
  conversion: Conversion;
  maxAssetBytes: number;
}

function openInputFile({ source, ...file }: ImportFile, blobs: BlobStore): InputFile {
  return {
    ...file,
    readRange: (start, end) =>
      blobs.readRange(source, start, end).catch(() => {
        throw new UnreadableFileError(`“${file.path}” couldn’t be opened`);
      }),
  };
}

export async function prepareImport(
  { blobs, maxAssetBytes }: ImportEnvironment,
  files: readonly ImportFile[],
  { checkpoint }: Job,
): Promise<PreparedImport> {
  const inputs = files.map((file) => openInputFile(file, blobs));
  const sources = await readSources(inputs, checkpoint).catch((error: unknown) => {
    throw error instanceof ImportLimitError ? new ClientError("too_large", error.message) : error;
  });
  const conversion = await convertNotes(sources, { maxAssetBytes }, checkpoint);
  return { sources, conversion, maxAssetBytes };
}

export function createPreview({ pages, remoteImageUrls, report }: Conversion): ImportPreview {
  return {
    pages: pages.map(({ id, parentId, content: { title, blocks } }) => ({
      id,
      parentId,
      title,
      blockCount: blocks.length,
    })),
    datedNoteCount: pages.filter(({ date }) => date).length,
    remoteImageCount: remoteImageUrls.length,
    report,
  };
}

/** Converts the notes again, unless the preview's conversion still applies. */
async function applyChoices(
  { context, maxAssetBytes }: ImportEnvironment,
  prepared: PreparedImport,
  { pageIds, createsDailyNotes, downloadsImages }: ImportChoices,
  job: Job,
): Promise<Conversion> {
  const { sources, conversion } = prepared;
  const isDefault = !pageIds && !createsDailyNotes && !downloadsImages;
  if (isDefault && maxAssetBytes === prepared.maxAssetBytes) return conversion;
  const options = {
    maxAssetBytes,
    selectedPageIds: pageIds && new Set(pageIds),
    getDailyNoteId: createsDailyNotes
      ? (date: string) => getDailyNoteId(context.userId, date)
      : undefined,
    remoteImages: downloadsImages
      ? await downloadImages(conversion.remoteImageUrls, maxAssetBytes, job)
      : undefined,
  };
  return convertNotes(sources, options, job.checkpoint);
}

export async function commitImport(
  environment: ImportEnvironment,
  prepared: PreparedImport,
  choices: ImportChoices,
  job: Job,
): Promise<ImportResult> {
  const { context, blobs, assets } = environment;
  const { pages, attachments, report } = await applyChoices(environment, prepared, choices, job);
  const blockCount = pages.reduce((total, { content }) => total + content.blocks.length, 0);
  await requireRoomForBlocks(context, context.userId, blockCount);
  const references = pages.flatMap(({ id: documentId, content }) =>
    listAssetReferences(content.blocks, content.page.cover).map((reference) => ({
      ...reference,
      documentId,
    })),
  );
  const storedIds = new Set<string>();
  try {
    // An asset uploads only once its document has synced, so these stay on the device until then.
    await forEachWithProgress(references, "copying", job.checkpoint, async (reference) => {
      const file = attachments.get(reference.assetId)?.file;
      if (!file || storedIds.has(reference.assetId)) return;
      storedIds.add(reference.assetId);
      await assets.add({ ...reference, source: await readBytes(file), byteCount: file.byteCount });
    });
    return { report, receipt: await writePages(context, pages, choices.spaceId, job.checkpoint) };
  } catch (error) {
    await discardAssets(context, blobs, [...storedIds]);
    throw error;
  }
}
