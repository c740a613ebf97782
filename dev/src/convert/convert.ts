import {
  closeSync,
  mkdirSync,
  openSync,
  readdirSync,
  readSync,
  statSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { type ExportSource, writeMarkdownFiles } from "@sheaf/formats/exporter";
import {
  type Conversion,
  convertNotes,
  type ImportReport,
  type InputFile,
  readBytes,
  readSources,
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
  const contents = new Map(pages.map(({ id, content }) => [id, content]));
  const linkedPages = new Map(
    pages.map(({ id, content }) => [id, { title: content.title, href: null }]),
  );
  return {
    pages: pages.map((page) => ({ ...page, name: page.content.title })),
    readContent: async (pageId) => contents.get(pageId)!,
    async readAsset({ assetId }) {
      const attachment = attachments.get(assetId);
      return attachment ? readBytes(attachment.file) : null;
    },
    findLinkedPages: async () => linkedPages,
  };
}

/** Runs the app's importer on a file or directory, and then its Markdown export. */
export async function convertToMarkdown(
  inputPath: string,
  outputDirectory: string,
): Promise<ImportReport> {
  if (path.relative(inputPath, outputDirectory) === "") {
    throw new Error("OUTDIR must differ from INPUT, whose notes it would overwrite");
  }
  const sources = await readSources(listInputFiles(inputPath), ignoreProgress);
  const conversion = await convertNotes(sources, {}, ignoreProgress);
  await writeMarkdownFiles(createExportSource(conversion), {
    hasFrontMatter: true,
    checkpoint: ignoreProgress,
    writeFile(relativePath, content) {
      const filePath = path.join(outputDirectory, relativePath);
      if (filePath === inputPath) throw new Error(`The output would overwrite ${inputPath}`);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    },
  });
  return conversion.report;
}
