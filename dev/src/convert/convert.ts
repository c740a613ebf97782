import {
  closeSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readdirSync,
  readFileSync,
  readSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Block } from "@sheaf/core/blocks";
import { type ExportSource, writeMarkdownFiles } from "@sheaf/formats/exporter";
import {
  type Conversion,
  convertNotes,
  type ImportReport,
  type InputFile,
  readBytes,
  readSlice,
  readSources,
  SegmentedSpool,
  type Spool,
} from "@sheaf/formats/importer";

const ignoreProgress = async (): Promise<void> => {};

function openInputFile(filePath: string, rootDirectory: string): InputFile {
  return {
    path: path.relative(rootDirectory, filePath),
    byteCount: statSync(filePath).size,
    async readRange(start, end) {
      const bytes = new Uint8Array(end - start);
      const descriptor = openSync(filePath, "r");
      try {
        return bytes.subarray(0, readSync(descriptor, bytes, { position: start }));
      } finally {
        closeSync(descriptor);
      }
    },
  };
}

/** Doesn't follow symbolic links, which could lead outside `directory` or in a cycle. */
function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) return listFilePaths(entryPath);
    return entry.isFile() ? [entryPath] : [];
  });
}

/** The output directory stands for an input directory, unless that is a bundle with a meaning. */
function listInputFiles(inputPath: string): InputFile[] {
  const parentDirectory = path.dirname(inputPath);
  if (!statSync(inputPath).isDirectory()) return [openInputFile(inputPath, parentDirectory)];
  const rootDirectory = /\.(textbundle|bear2bk)$/i.test(inputPath) ? parentDirectory : inputPath;
  return listFilePaths(inputPath).map((filePath) => openInputFile(filePath, rootDirectory));
}

function createExportSource({ pages, attachments }: Conversion): ExportSource {
  const pagesById = new Map(pages.map((page) => [page.id, page]));
  const linkedPages = new Map(pages.map(({ id, title }) => [id, { title, href: null }]));
  return {
    pages: pages.map((page) => ({ ...page, name: page.title })),
    async readContent(pageId) {
      const { title, props, slices } = pagesById.get(pageId)!;
      const blocks: Block[] = [];
      for (const slice of slices) blocks.push(...(await readSlice(slice)));
      return { title, page: props, blocks };
    },
    async readAsset({ assetId }) {
      const attachment = attachments.get(assetId);
      return attachment ? readBytes(attachment.file) : null;
    },
    findLinkedPages: async () => linkedPages,
  };
}

function createSpool(directory: string): Spool {
  const getPath = (index: number) => path.join(directory, String(index));
  return new SegmentedSpool({
    writeSegment: async (index, bytes) => writeFileSync(getPath(index), bytes),
    readSegment: async (index) => readFileSync(getPath(index)),
  });
}

/** Runs the app's importer on a file or directory, and then its Markdown export. */
export async function convertToMarkdown(
  inputPath: string,
  outputDirectory: string,
): Promise<ImportReport> {
  if (path.relative(inputPath, outputDirectory) === "") {
    throw new Error("OUTDIR must differ from INPUT, whose notes it would overwrite");
  }
  const spoolDirectory = mkdtempSync(path.join(tmpdir(), "sheaf-convert-"));
  try {
    const job = { spool: createSpool(spoolDirectory), checkpoint: ignoreProgress };
    const sources = await readSources(listInputFiles(inputPath), job);
    const conversion = await convertNotes(sources, {}, job);
    await writeMarkdownFiles(createExportSource(conversion), {
      isArchive: true,
      checkpoint: ignoreProgress,
      writeFile(relativePath, content) {
        const filePath = path.join(outputDirectory, relativePath);
        if (filePath === inputPath) throw new Error(`The output would overwrite ${inputPath}`);
        mkdirSync(path.dirname(filePath), { recursive: true });
        writeFileSync(filePath, Array.isArray(content) ? content.join("") : content);
      },
    });
    return conversion.report;
  } finally {
    rmSync(spoolDirectory, { recursive: true });
  }
}
