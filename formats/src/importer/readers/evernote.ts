// An ENEX file is one notebook as XML, with each note's attachments in Base64.
import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { getLocalDate } from "@sheaf/core/dates";
import { DomHandler, type Element } from "domhandler";
import { DomUtils, Parser } from "htmlparser2";
import mime from "mime/lite";
import { getDirectory, joinPaths, removeExtension } from "../../content/paths";
import { normalizeSource } from "../../content/source";
import { UnreadableFileError } from "../errors";
import { hasFormat } from "../file-kinds";
import { createMemoryFile, createTextDecoder, decodeEmbeddedFile } from "../input-files";
import { parseTimestamp } from "../names";
import { createPropertyTable } from "../plain-runs";
import type { InputFile, Note, Reader, ReaderContext } from "../types";
import { type EnmlResource, type EnmlTask, parseEnml } from "./enml";

const CHUNK_BYTES = 256 * 1024;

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

function readResources(
  note: Element,
  notePath: string,
  context: ReaderContext,
): Map<string, EnmlResource> {
  const resources = new Map<string, EnmlResource>();
  for (const resource of listElements(note, "resource")) {
    const mediaType = readField(resource, "mime");
    const extension = mime.getExtension(mediaType) ?? "bin";
    const fileName = readField(resource, "resource-attributes", "file-name");
    const name = toPathSegment(fileName) || `Attachment.${extension}`;
    const bytes = decodeEmbeddedFile(readField(resource, "data"));
    if (!bytes) {
      context.reportIssue({
        kind: "skipped",
        path: `${notePath}/${name}`,
        message: "It is damaged",
      });
      continue;
    }
    const hash = bytesToHex(md5(bytes));
    const path = joinPaths(getDirectory(notePath), hash, name);
    context.addAttachment(createMemoryFile(path, bytes));
    resources.set(hash, {
      href: `${hash}/${encodeURIComponent(name)}`,
      name,
      isImage: mediaType.startsWith("image/"),
    });
  }
  return resources;
}

function readNote(element: Element, file: InputFile, context: ReaderContext): Note {
  const title = readField(element, "title");
  const name = toPathSegment(title) || "Untitled";
  const path = `${file.path}/${name}`;
  const content = {
    enml: normalizeSource(readField(element, "content")),
    resources: readResources(element, path, context),
    tasks: listElements(element, "task").map(readTask),
  };
  if (content.enml.includes("<en-crypt")) {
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
    readBlocks: (options) => [
      ...createPropertyTable(properties, options),
      ...parseEnml(content, options),
    ],
  };
}

export function createEvernoteReader(context: ReaderContext): Reader {
  return {
    acceptsFile: ({ path }) => hasFormat(path, "enex"),
    async readNotes(file) {
      const notes: Note[] = [];
      // Each note leaves the tree as it closes, so the XML is never in memory as a whole.
      const handler = new DomHandler(null, { xmlMode: true }, (element) => {
        if (element.name !== "note") return;
        notes.push(readNote(element, file, context));
        element.children = [];
      });
      const parser = new Parser(handler, { xmlMode: true });
      const decodeChunk = createTextDecoder();
      const totalCount = file.byteCount;
      for (let start = 0; start < totalCount; start += CHUNK_BYTES) {
        await context.checkpoint({ stage: "reading", completedCount: start, totalCount });
        const end = Math.min(start + CHUNK_BYTES, totalCount);
        parser.write(decodeChunk(await file.readRange(start, end), end === totalCount));
      }
      const completeCount = notes.length;
      parser.end();
      if (notes.length === 0) throw new UnreadableFileError("It holds no Evernote notes");
      if (notes.length > completeCount) {
        const message = "The file is cut off, so its last note is incomplete";
        context.reportIssue({ kind: "changed", path: file.path, message });
      }
      return notes;
    },
  };
}
