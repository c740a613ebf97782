// Loaded on demand, with the readers and their libraries.
import { getDailyNoteId } from "@sheaf/core/ids";
import {
  type Conversion,
  convertNotes,
  ImportLimitError,
  type ImportSources,
  type InputFile,
  readSources,
  SegmentedSpool,
  type Spool,
  UnreadableFileError,
} from "@sheaf/formats/importer";
import { ClientError } from "../api";
import type { BlobStore } from "../assets/blob-store";
import type { ClientContext } from "../context";
import { requireRoomForBlocks } from "../plans/limits";
import type { Job } from "./jobs";
import { downloadImages } from "./remote-images";
import { stagePages } from "./stage-pages";
import type { StagingArea } from "./staging-area";
import type { ImportChoices, ImportFile, ImportPreview, ImportResult } from "./types";

export interface ImportEnvironment {
  context: ClientContext;
  blobs: BlobStore;
  area: StagingArea;
  maxAssetBytes: number;
}

/** It holds names and counts. Content is in the chosen files and in `spool`. */
export interface PreparedImport {
  spool: Spool;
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
  { blobs, area, maxAssetBytes }: ImportEnvironment,
  files: readonly ImportFile[],
  { checkpoint }: Job,
): Promise<PreparedImport> {
  const inputs = files.map((file) => openInputFile(file, blobs));
  const spool = new SegmentedSpool(area);
  const sources = await readSources(inputs, { spool, checkpoint }).catch((error: unknown) => {
    throw error instanceof ImportLimitError ? new ClientError("too_large", error.message) : error;
  });
  const conversion = await convertNotes(sources, { maxAssetBytes }, { spool, checkpoint });
  return { spool, sources, conversion, maxAssetBytes };
}

export function createPreview({ pages, remoteImageUrls, report }: Conversion): ImportPreview {
  return {
    pages: pages.map(({ id, parentId, title, blockCount }) => ({
      id,
      parentId,
      title,
      blockCount,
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
  const { spool, sources, conversion } = prepared;
  const isDefault = !pageIds && !createsDailyNotes && !downloadsImages;
  if (isDefault && maxAssetBytes === prepared.maxAssetBytes) return conversion;
  const options = {
    maxAssetBytes,
    selectedPageIds: pageIds && new Set(pageIds),
    getDailyNoteId: createsDailyNotes
      ? (date: string) => getDailyNoteId(context.userId, date)
      : undefined,
    remoteImages: downloadsImages
      ? await downloadImages(conversion.remoteImageUrls, maxAssetBytes, { ...job, spool })
      : undefined,
  };
  return convertNotes(sources, options, { ...job, spool });
}

/** Writes every page and file to the staging area. */
export async function stageImport(
  environment: ImportEnvironment,
  prepared: PreparedImport,
  choices: ImportChoices,
  job: Job,
): Promise<ImportResult> {
  const { context, area } = environment;
  const { checkpoint } = job;
  const conversion = await applyChoices(environment, prepared, choices, job);
  const blockCount = conversion.pages.reduce((total, page) => total + page.blockCount, 0);
  await requireRoomForBlocks(context, context.userId, blockCount);
  const receipt = await stagePages(conversion, choices.spaceId, { context, area, checkpoint });
  return { report: conversion.report, receipt };
}
