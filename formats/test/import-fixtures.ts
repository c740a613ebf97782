import { getBlockText } from "@sheaf/core/blocks";
import { strToU8, zipSync } from "fflate";
import {
  convertNotes,
  createMemoryFile,
  readSlice,
  readSources,
  SegmentedSpool,
} from "../src/importer";

export const PNG_BASE64 =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";
export const PNG = new Uint8Array(Buffer.from(PNG_BASE64, "base64"));

export const ignoreProgress = async () => {};

const toEntries = (files) =>
  Object.entries(files).map(([path, data]) => [
    path,
    typeof data === "string" ? strToU8(data) : data,
  ]);

/** `files` maps paths to text or bytes. */
export const createZip = (files) => zipSync(Object.fromEntries(toEntries(files)));

async function loadPage(page) {
  const blocks = (await Promise.all(page.slices.map(readSlice))).flat();
  return {
    ...page,
    blockIds: blocks.map(({ id }) => id),
    content: {
      title: page.title,
      page: page.props,
      blocks: blocks.map(({ id, ...block }) => block),
    },
  };
}

export async function importFiles(files, options = {}) {
  const inputs = toEntries(files).map(([path, bytes]) => createMemoryFile(path, bytes));
  const segments = [];
  const spool = new SegmentedSpool({
    writeSegment: async (index, bytes) => void (segments[index] = bytes),
    readSegment: async (index) => segments[index],
  });
  const job = { spool, checkpoint: ignoreProgress };
  const conversion = await convertNotes(await readSources(inputs, job), options, job);
  const pages = await Promise.all(conversion.pages.map(loadPage));
  const getPage = (title) => pages.find(({ content }) => content.title === title);
  const formatPath = ({ parentId, content }) =>
    parentId
      ? `${formatPath(pages.find(({ id }) => id === parentId))} > ${content.title}`
      : content.title;
  return {
    ...conversion,
    pages,
    issues: conversion.report.issues,
    paths: pages.map(formatPath),
    getPage,
    getBlocks: (title) => getPage(title).content.blocks,
    getTexts: (title) => getPage(title).content.blocks.map(getBlockText),
  };
}
