// An ENEX file is one notebook as XML, with each note's attachments in Base64.
import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { getLocalDate } from "@sheaf/core/dates";
import { DomHandler, type Element } from "domhandler";
import { strToU8 } from "fflate";
import { DomUtils, Parser } from "htmlparser2";
import mime from "mime/lite";
import { getDirectory, joinPaths, removeExtension } from "../../content/paths";
import { splitText } from "../../content/slices";
import { normalizeSource } from "../../content/source";
import { UnreadableFileError } from "../errors";
import { hasFormat } from "../file-kinds";
import { createTextDecoder, decodeEmbeddedFile, detachStrings, forEachChunk } from "../input-files";
import { parseTimestamp } from "../names";
import { createPropertyTable } from "../property-table";
import type { InputFile, Note, Reader, ReaderContext } from "../types";
import { type EnmlNote, type EnmlResource, type EnmlTask, parseEnml } from "./enml";

function listElements(parent: Element, name: string): Element[] {
  return DomUtils.getElementsByTagName(name, parent.children, false);
}

/** The text of the element that `names` lead to, or "". */
function readField(parent: Element, ...names: string[]): string {
  let element: Element | undefined = parent;
  for (const name of names) element = element && listElements(element, name)[0];
  return element ? DomUtils.textContent(element).trim() : "";
}

function toPathSegment(name: string): string {
  return name.replace(/[/\\]|^\.+$/g, "-");
}

function readTask(task: Element): EnmlTask {
  const dueAt = parseTimestamp(readField(task, "dueDate"));
  return {
    groupId: readField(task, "taskGroupNoteLevelID"),
    text: readField(task, "title") + (dueAt ? ` 📅 ${getLocalDate(dueAt)}` : ""),
    isDone: readField(task, "taskStatus") === "completed",
  };
}

/** Decodes into the spool. Null if `base64` is damaged. */
async function storeResource(
  base64: string,
  { spool, checkpoint }: ReaderContext,
): Promise<{ file: InputFile; hash: string } | null> {
  const hasher = md5.create();
  /** Digits that haven't been decoded, because they don't fill a group of four or aren't valid. */
  let digits = "";
  const file = await spool.createFile("", async (append) => {
    for (const chunk of splitText(base64)) {
      await checkpoint();
      digits += chunk.replace(/\s+/g, "");
      const length = digits.length - (digits.length % 4);
      const bytes = decodeEmbeddedFile(digits.slice(0, length));
      if (!bytes) return;
      digits = digits.slice(length);
      hasher.update(bytes);
      await append(bytes);
    }
  });
  return digits === "" ? { file, hash: bytesToHex(hasher.digest()) } : null;
}

async function readResources(
  note: Element,
  notePath: string,
  context: ReaderContext,
): Promise<EnmlResource[]> {
  const resources: EnmlResource[] = [];
  for (const resource of listElements(note, "resource")) {
    const mediaType = readField(resource, "mime");
    const extension = mime.getExtension(mediaType) ?? "bin";
    const fileName = readField(resource, "resource-attributes", "file-name");
    const name = detachStrings(toPathSegment(fileName)) || `Attachment.${extension}`;
    const stored = await storeResource(readField(resource, "data"), context);
    if (!stored) {
      context.reportIssue({
        kind: "skipped",
        path: `${notePath}/${name}`,
        message: "It is damaged",
      });
      continue;
    }
    const { file, hash } = stored;
    context.addAttachment({ ...file, path: joinPaths(getDirectory(notePath), hash, name) });
    const href = `${hash}/${encodeURIComponent(name)}`;
    resources.push({ hash, href, name, isImage: mediaType.startsWith("image/") });
  }
  return resources;
}

function createParser(properties: string[][], note: EnmlNote): Note["parseBlocks"] {
  return function* parseBlocks(enml, options) {
    yield createPropertyTable(properties, options);
    yield* parseEnml(enml, note, options);
  };
}

async function readNote(element: Element, file: InputFile, context: ReaderContext): Promise<Note> {
  const title = detachStrings(readField(element, "title"));
  const name = toPathSegment(title) || "Untitled";
  const path = `${file.path}/${name}`;
  const enml = normalizeSource(readField(element, "content"));
  const textFile = await context.spool.createFile(path, async (append) => {
    for (const chunk of splitText(enml)) {
      await context.checkpoint();
      await append(strToU8(chunk));
    }
  });
  const resources = await readResources(element, path, context);
  const tasks = listElements(element, "task").map(readTask);
  if (enml.includes("<en-crypt")) {
    context.reportIssue({ kind: "changed", path, message: "Its encrypted text was left out" });
  }
  const properties = [
    [
      "Tags",
      listElements(element, "tag")
        .map((tag) => readField(tag))
        .join(", "),
    ],
    ["Source", readField(element, "note-attributes", "source-url")],
  ].filter(([, value]) => value);
  return {
    source: "Evernote",
    path,
    treePath: `${removeExtension(file.path)}/${name}`,
    title,
    aliases: [readField(element, "guid")],
    createdAt: parseTimestamp(readField(element, "created")),
    updatedAt: parseTimestamp(readField(element, "updated")),
    textFile,
    parseBlocks: createParser(detachStrings(properties), detachStrings({ resources, tasks })),
  };
}

export function createEvernoteReader(context: ReaderContext): Reader {
  return {
    acceptsFile: ({ path }) => hasFormat(path, "enex"),
    async readNotes(file) {
      const notes: Note[] = [];
      const closedElements: Element[] = [];
      const handler = new DomHandler(null, { xmlMode: true }, (element) => {
        if (element.name === "note") closedElements.push(element);
      });
      // Each note leaves the tree once it is read, so the XML is never in memory as a whole.
      async function readClosedNotes(): Promise<void> {
        for (const element of closedElements.splice(0)) {
          notes.push(await readNote(element, file, context));
          while (element.prev) DomUtils.removeElement(element.prev);
          element.children = [];
        }
      }

      const parser = new Parser(handler, { xmlMode: true });
      const decodeChunk = createTextDecoder();
      const totalCount = file.byteCount;
      await forEachChunk(file, context.checkpoint, async (chunk, end) => {
        parser.write(decodeChunk(chunk, end === totalCount));
        await readClosedNotes();
        await context.checkpoint({ stage: "reading", completedCount: end, totalCount });
      });
      const completeCount = notes.length;
      parser.end();
      await readClosedNotes();
      if (notes.length === 0) throw new UnreadableFileError("It holds no Evernote notes");
      if (notes.length > completeCount) {
        const message = "The file is cut off, so its last note is incomplete";
        context.reportIssue({ kind: "changed", path: file.path, message });
      }
      return notes;
    },
  };
}
