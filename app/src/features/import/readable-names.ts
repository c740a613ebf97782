/** What Notion appends to a name: a page's id, or a short form of it. */
const NAME_ID = / [\da-f]{32}(_all)?| [\da-f]{4}-[\da-f]{4}(?=\/)/g;
/** Notion's wrapping directories and archives, and the hash under which Evernote keeps a file. */
const ID_DIRECTORY = /^[\da-f]{32}$|(^|_)Export(Block)?-[\da-f-]{36}/;
const LONG_URL = /https?:\/\/([^/”]+)\/[^?#”]*\/([^/?#”]{0,40})[^”]*/g;

/** The file and its directory, without the ids that exports add. */
export function shortenPath(path: string): string {
  const segments = path.split("/");
  const directories = segments.slice(0, -1).filter((name) => !ID_DIRECTORY.test(name));
  const shortPath = [...directories.slice(-1), segments.at(-1)].join("/");
  return shortPath.replace(NAME_ID, "");
}

export function shortenMessage(message: string): string {
  return message.replace(LONG_URL, "$1/…/$2").replace(NAME_ID, "");
}
