// Paths inside an archive or a chosen directory. They are relative, with "/" as the separator.

/** Where an export keeps images and attachments. Nothing in it is imported as a note. */
export const ASSET_DIRECTORY = "_files";
/** An exported whiteboard: a picture that also holds the elements, so that it imports as one. */
export const WHITEBOARD_SUFFIX = ".whiteboard.svg";

export function getDirectory(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf("/"), 0));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

const EXTENSION = /\.([a-z\d]{1,10})$/i;

/** In lower case, without the dot. */
export function getExtension(path: string): string {
  return EXTENSION.exec(path)?.[1]?.toLowerCase() ?? "";
}

export function removeExtension(path: string): string {
  return path.replace(EXTENSION, "");
}

export function getStem(path: string): string {
  return removeExtension(getBaseName(path));
}

/** Resolves "." and "..", which can't leave the root. */
export function joinPaths(...paths: string[]): string {
  const segments: string[] = [];
  for (const segment of paths.join("/").split(/[/\\]/)) {
    if (segment === "..") segments.pop();
    else if (segment !== "" && segment !== ".") segments.push(segment);
  }
  return segments.join("/");
}

/** Equal for names that a case-insensitive file system treats as one. */
export function foldName(name: string): string {
  return name.normalize("NFC").toLowerCase().replace(/\s+/g, " ").trim();
}

/** Orders "Note 2" before "Note 10". A collator would hold the phone's thread for a long list. */
export function getNameSortKey(name: string): string {
  return name
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/\d+/g, (digits) => digits.padStart(16, "0"));
}

/** Stable. Computes each item's key once. */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getNameSortKey(getName(item)) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}
