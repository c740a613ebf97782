import { getDisplayTitle } from "@sheaf/core/blocks";
import { ASSET_DIRECTORY, foldName, getDirectory, joinPaths } from "../content/paths";

/** In code points. With a number and an extension, this stays under the usual 255 bytes. */
const MAX_NAME_LENGTH = 58;
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
/** Windows' device names, and directories that mean something else to the importer. */
const RESERVED_NAME = new RegExp(
  `^((con|prn|aux|nul|com\\d|lpt\\d)(?=\\.|$)|(${ASSET_DIRECTORY}|__MACOSX)$)`,
  "i",
);
/** A directory with such an ending would collide with a page's file, or pass for an archive. */
const RESERVED_EXTENSION = /\.(?=(md|zip|textbundle|textpack|bear2bk|assets)$)/i;

/** One path segment that is valid on Windows, macOS and Linux. */
export function toSafeFileName(title: string): string {
  const shortTitle = [...title.normalize("NFC")].slice(0, MAX_NAME_LENGTH).join("");
  const name = shortTitle.replace(UNSAFE_CHARACTERS, "-").replace(/^[\s.]+|[\s.]+$/g, "");
  return getDisplayTitle(name).replace(RESERVED_NAME, "$1-").replace(RESERVED_EXTENSION, "-");
}

/** Hands out paths that differ even on a case-insensitive file system. */
export class PathAllocator {
  /** For each path in use, the last number that was appended to it. */
  readonly #lastNumbers = new Map<string, number>();

  allocatePath(directory: string, title: string, suffix = ""): string {
    const stem = joinPaths(directory, toSafeFileName(title));
    const key = foldName(stem + suffix);
    let number = this.#lastNumbers.get(key) ?? 1;
    let path = stem + suffix;
    while (this.#lastNumbers.has(foldName(path))) path = `${stem} ${++number}${suffix}`;
    this.#lastNumbers.set(foldName(path), 1).set(key, number);
    return path;
  }
}

/** Escapes only what would break a link, so that names in any script stay readable. */
export function formatRelativeUrl(fromPath: string, toPath: string): string {
  const from = getDirectory(fromPath).split("/").filter(Boolean);
  const to = toPath.split("/");
  let sharedCount = 0;
  while (sharedCount < from.length && from[sharedCount] === to[sharedCount]) sharedCount++;
  const path = "../".repeat(from.length - sharedCount) + to.slice(sharedCount).join("/");
  return path.replace(/[\s#&[\]^`{}]/g, encodeURIComponent);
}
