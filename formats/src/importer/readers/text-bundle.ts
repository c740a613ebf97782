// A TextBundle is a directory with text.md, info.json and assets/. A Bear backup is a zip of them.
import { getDirectory } from "../../content/paths";
import { UnreadableFileError } from "../errors";
import { readText } from "../input-files";
import { parseTimestamp } from "../names";
import type { InputFile, Note, Reader, ReaderContext } from "../types";
import { CRAFT_CREATOR_PREFIX, CRAFT_DIALECT, hasCraftLinks } from "./craft";
import { type NoteDialect, readMarkdownNote } from "./markdown";

const BUNDLE_FILE = /\.text(bundle|pack)\/(text\.\w+|info\.json)$|\.bear2bk\/\w+\.json$/i;
const BEAR_ID = "net.shinyfrog.bear";
const BEAR_DIALECT: NoteDialect = {
  source: "Bear",
  preserveLineBreaks: true,
  hasTildeUnderline: true,
};

type Metadata = Record<string, unknown>;

function readBearNote(bundle: InputFile, text: string, metadata: Metadata): Note {
  if (Number(metadata.encrypted)) {
    throw new UnreadableFileError("It is encrypted. Remove its password in Bear and export again");
  }
  if (Number(metadata.trashed)) throw new UnreadableFileError("It is in Bear’s trash");
  return {
    ...readMarkdownNote(bundle, text, BEAR_DIALECT),
    aliases: typeof metadata.uniqueIdentifier === "string" ? [metadata.uniqueIdentifier] : [],
    createdAt: parseTimestamp(metadata.creationDate),
    updatedAt: parseTimestamp(metadata.modificationDate),
  };
}

export function createTextBundleReader({
  findFile,
  reportIssue,
  checkpoint,
}: ReaderContext): Reader {
  async function readMetadata(bundlePath: string): Promise<Metadata> {
    const file = findFile(`${bundlePath}/info.json`);
    if (!file) return {};
    try {
      return { ...JSON.parse(await readText(file, checkpoint)) };
    } catch {
      reportIssue({ kind: "skipped", path: file.path, message: "It is damaged" });
      return {};
    }
  }

  return {
    acceptsFile: ({ path }) => BUNDLE_FILE.test(path),
    async readNotes(file) {
      if (/\.json$/i.test(file.path)) return [];
      // The bundle names the note, but links start from the text file inside it.
      const bundle = { ...file, path: getDirectory(file.path) };
      const metadata = await readMetadata(bundle.path);
      const text = await readText(file, checkpoint);
      const creator = String(metadata.creatorIdentifier);
      const isCraft = creator.startsWith(CRAFT_CREATOR_PREFIX) || hasCraftLinks(text);
      const note =
        creator === BEAR_ID || BEAR_ID in metadata
          ? readBearNote(bundle, text, Object(metadata[BEAR_ID]))
          : readMarkdownNote(bundle, text, isCraft ? CRAFT_DIALECT : { source: "TextBundle" });
      return [{ ...note, path: file.path }];
    },
  };
}
