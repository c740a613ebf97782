import { getBlockText } from "@sheaf/core/blocks";
import { strToU8, zipSync } from "fflate";
import { convertNotes, createMemoryFile, readSources } from "../src/importer";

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

export async function importFiles(files, options = {}) {
  const inputs = toEntries(files).map(([path, bytes]) => createMemoryFile(path, bytes));
  const conversion = await convertNotes(
    await readSources(inputs, ignoreProgress),
    options,
    ignoreProgress,
  );
  const { pages } = conversion;
  const getPage = (title) => pages.find(({ content }) => content.title === title);
  const formatPath = ({ parentId, content }) =>
    parentId
      ? `${formatPath(pages.find(({ id }) => id === parentId))} > ${content.title}`
      : content.title;
  return {
    ...conversion,
    issues: conversion.report.issues,
    paths: pages.map(formatPath),
    getPage,
    getBlocks: (title) => getPage(title).content.blocks,
    getTexts: (title) => getPage(title).content.blocks.map(getBlockText),
  };
}
