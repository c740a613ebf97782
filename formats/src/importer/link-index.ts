// Finds what a link refers to, in each source's way of linking.
import { foldName, getDirectory, joinPaths } from "../content/paths";
import type { Checkpoint } from "../progress";
import type { Attachment } from "./attachments";
import type { PageNode } from "./hierarchy";
import { decodePercentEscapes, parseDateName } from "./names";

type LinkTarget = { page: PageNode; attachment?: never } | { attachment: Attachment; page?: never };

const URL_SCHEME = /^([a-z][a-z\d+.-]*:|\/\/)/i;
/** Exports omit the ids in these links, so a link's text is often all that names its target. */
const APP_LINK =
  /^((craftdocs|evernote|bear|obsidian|day):|https:\/\/(www|share)\.evernote\.com\/(shard|note)\/)/i;
const NOTION_URL = /^https:\/\/(www\.)?notion\.so\//i;
const ID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|[\da-f]{32}(?![\da-f])/gi;

function isExternalUrl(href: string): boolean {
  return URL_SCHEME.test(href);
}

export class LinkIndex {
  readonly #byPath = new Map<string, LinkTarget>();
  /** By title, alias, id and each ending of the path, which is how wiki links name a note. */
  readonly #byName = new Map<string, LinkTarget>();

  async addTargets(
    pages: readonly PageNode[],
    attachments: readonly Attachment[],
    checkpoint: Checkpoint,
  ): Promise<void> {
    const entries: [string, LinkTarget][] = [];
    for (const attachment of attachments) entries.push([attachment.file.path, { attachment }]);
    for (const page of pages) {
      if (page.note) entries.push([page.note.path, { page }], [page.treePath, { page }]);
    }
    // Of two files with one name, the one nearer the root wins.
    entries.sort(([left], [right]) => left.length - right.length);
    for (const [path, target] of entries) {
      await checkpoint();
      this.#addPath(path, target);
    }
    for (const page of pages) {
      await checkpoint();
      const names = page.note ? [page.title, page.date, ...(page.note.aliases ?? [])] : [];
      for (const name of names) if (name) this.#addName(name, { page });
    }
  }

  /** `fromPath` is the path of the note that holds the link. */
  findTarget(href: string, text: string, fromPath: string): LinkTarget | undefined {
    if (APP_LINK.test(href)) {
      const name = /[?&](?:title|file)=([^&]+)/.exec(href)?.[1] ?? "";
      const date = parseDateName(href.replace("day://", ""));
      return this.#findById(href) ?? this.#findByName([decodePercentEscapes(name), date ?? text]);
    }
    if (NOTION_URL.test(href)) return this.#findById(href);
    if (isExternalUrl(href)) return undefined;

    const path = href.replace(/[#?].*/s, "");
    // Some apps don't escape their links, so "%" and "#" can be part of a name.
    const spellings = [decodePercentEscapes(path), path, decodePercentEscapes(href)];
    for (const spelling of spellings) {
      const fullPath = joinPaths(getDirectory(fromPath), spelling);
      const target = this.#byPath.get(fullPath) ?? this.#byPath.get(foldName(fullPath));
      if (target) return target;
    }
    return (
      this.#findByName(spellings.map((spelling) => joinPaths(spelling))) ??
      this.#findById(path.slice(path.lastIndexOf("/") + 1))
    );
  }

  #findById(text: string): LinkTarget | undefined {
    return this.#findByName(text.match(ID_PATTERN) ?? []);
  }

  #findByName(names: string[]): LinkTarget | undefined {
    return names.map((name) => this.#byName.get(foldName(name))).find(Boolean);
  }

  #addPath(path: string, target: LinkTarget): void {
    const foldedPath = foldName(decodePercentEscapes(path));
    this.#byPath.set(path, target);
    if (!this.#byPath.has(foldedPath)) this.#byPath.set(foldedPath, target);
    const segments = foldedPath.split("/");
    segments.forEach((_segment, index) => this.#addName(segments.slice(index).join("/"), target));
  }

  #addName(name: string, target: LinkTarget): void {
    const key = foldName(name);
    if (key && !this.#byName.has(key)) this.#byName.set(key, target);
  }
}
