import { formatByteCount } from "@sheaf/core/assets";
import { getDisplayTitle, isSafeHref } from "@sheaf/core/blocks";
import { parseBlockIndex } from "../content/block-links";
import { foldName, getBaseName, getExtension } from "../content/paths";
import type { MarkdownReadOptions } from "../markdown";
import { type Attachment, createAttachment } from "./attachments";
import { getBlockId, type PageNode } from "./hierarchy";
import { createMemoryFile, decodeEmbeddedFile } from "./input-files";
import type { LinkIndex } from "./link-index";
import { decodePercentEscapes } from "./names";
import type { ImportIssue } from "./types";

const DATA_URL_PREFIX = /^data:image\/([a-z]+)[^,]*;base64,/i;
const MAX_QUOTED_LENGTH = 200;

export interface ResolverOptions {
  /** A larger attachment is skipped. */
  maxAssetBytes?: number;
  /** Downloaded images by URL. Any other remote image stays a link. */
  remoteImages?: ReadonlyMap<string, Attachment>;
}

/** Whether a link's text says no more than the mention that replaces it. */
function namesPage(text: string, { title, treePath, note }: PageNode): boolean {
  const name = foldName(text);
  const isPathEnding = (path: string) => `/${foldName(path)}`.endsWith(`/${name}`);
  return (
    !name ||
    name === foldName(getDisplayTitle(title)) ||
    [treePath, note?.path ?? ""].some(isPathEnding)
  );
}

function readDataUrl(url: string): Attachment | undefined {
  const [prefix, extension] = DATA_URL_PREFIX.exec(url) ?? [];
  const bytes = prefix && decodeEmbeddedFile(url.slice(prefix.length));
  return bytes ? createAttachment(createMemoryFile(`Image.${extension}`, bytes), bytes) : undefined;
}

/** Resolves the links and images of one conversion, and records what they used and missed. */
export class LinkResolver {
  /** By asset id. */
  readonly usedAttachments = new Map<string, Attachment>();
  /** The path of a note that shows each remote image that wasn't downloaded, by URL. */
  readonly remoteImagePaths = new Map<string, string>();
  /** Decoded from data URLs, and in memory until the caller takes them. */
  readonly embeddedAttachments: Attachment[] = [];
  readonly #issues = new Map<string, ImportIssue>();
  readonly #index: LinkIndex;
  readonly #options: ResolverOptions;

  constructor(index: LinkIndex, options: ResolverOptions) {
    this.#index = index;
    this.#options = options;
  }

  /** For the note at `path`. */
  createReadOptions(path: string): MarkdownReadOptions {
    return {
      resolveWikiLink: (name) => {
        // "#" starts a heading or block in Obsidian, and "/" a heading in Bear.
        const href = [name, name.replace(/#.*/, ""), name.replace(/\/[^/]*$/, "")]
          .map(encodeURIComponent)
          .find((href) => href && this.#index.findTarget(href, "", path));
        if (!href && !name.startsWith("#")) this.#reportUnresolved(path, "Link", name);
        return href ?? null;
      },
      resolveLink: (href, text) => {
        if (href.startsWith("#")) return null;
        const target = this.#index.findTarget(href, text, path);
        if (!target && !isSafeHref(href)) {
          // An app's own URL is only an id, which tells the user nothing.
          this.#reportUnresolved(path, "Link", href.includes("://") ? text || href : href);
        }
        if (!target?.page) return null;
        const keepsText = text !== href && !namesPage(text, target.page);
        const blockIndex = parseBlockIndex(href);
        const blockId = blockIndex === null ? null : getBlockId(target.page, blockIndex);
        return { documentId: target.page.id, blockId, keepsText };
      },
      resolveImage: (url) => {
        const attachment = this.#options.remoteImages?.get(url) ?? this.#findAttachment(url, path);
        if (!attachment && /^https?:/i.test(url)) this.remoteImagePaths.set(url, path);
        else if (!attachment) this.#reportUnresolved(path, "Image", url);
        if (!attachment?.pixelSize || !this.#useAttachment(attachment)) return null;
        return { assetId: attachment.assetId, ...attachment.pixelSize };
      },
      resolveFile: (href, text) => {
        const attachment = this.#findAttachment(href, path);
        if (!attachment || !this.#useAttachment(attachment)) return null;
        const { assetId, file } = attachment;
        // Exports rename files, and keep the original name as the link's text.
        const isFileName = getExtension(text) === getExtension(file.path) && text !== href;
        const name = isFileName ? text : decodePercentEscapes(getBaseName(file.path));
        return { assetId, name, byteCount: file.byteCount };
      },
    };
  }

  /** The unresolved links, and those of `attachments` that no page holds. */
  listIssues(attachments: readonly Attachment[]): ImportIssue[] {
    const limit = formatByteCount(this.#options.maxAssetBytes ?? 0);
    const skipped = attachments
      .filter(({ assetId }) => !this.usedAttachments.has(assetId))
      .map((attachment): ImportIssue => {
        const message = this.#isTooLarge(attachment)
          ? `It is larger than the ${limit} that your plan allows`
          : "It isn’t a note, and no note shows it";
        return { kind: "skipped", path: attachment.file.path, message };
      });
    return [...skipped, ...this.#issues.values()];
  }

  #findAttachment(href: string, path: string): Attachment | undefined {
    const embedded = readDataUrl(href);
    if (embedded) this.embeddedAttachments.push(embedded);
    return embedded ?? this.#index.findTarget(href, "", path)?.attachment;
  }

  #isTooLarge({ file }: Attachment): boolean {
    return file.byteCount > (this.#options.maxAssetBytes ?? Infinity);
  }

  /** Returns false if the attachment can't be imported. */
  #useAttachment(attachment: Attachment): boolean {
    if (this.#isTooLarge(attachment)) return false;
    this.usedAttachments.set(attachment.assetId, attachment);
    return true;
  }

  #reportUnresolved(path: string, noun: "Link" | "Image", target: string): void {
    const name = decodePercentEscapes(target.slice(0, MAX_QUOTED_LENGTH));
    const message = `${noun} “${name}” leads to nothing in this import`;
    this.#issues.set(`${path}\n${message}`, { kind: "unresolved", path, message });
  }
}
