import type { AssetAddress, AssetVariant } from "@sheaf/core/assets";
import type { DocumentContent } from "@sheaf/core/blocks";
import type { ResolvedPage } from "../content/options";

export interface ExportPage {
  id: string;
  /** Null, or a page that isn't exported, puts it at the top level. */
  parentId: string | null;
  /** What its file is named after. */
  name: string;
  /** Groups pages of the top level, as "Daily notes" does. */
  directoryName?: string;
  createdAt?: number;
  updatedAt?: number;
}

/** Content is read one page at a time, so an export never holds all of it. */
export interface ExportSource {
  /** Each page comes after its parent and its earlier siblings. */
  pages: ExportPage[];
  readContent(pageId: string): Promise<DocumentContent>;
  /** Null if the file isn't available. */
  readAsset(address: AssetAddress, variant: AssetVariant): Promise<Uint8Array | null>;
  /** The pages that `content` links to, by id. An exported page gets another `href`. */
  findLinkedPages(content: DocumentContent): Promise<ReadonlyMap<string, ResolvedPage>>;
}

/** Text comes as its consecutive chunks. */
export type WriteFile = (path: string, content: string[] | Uint8Array) => void | Promise<void>;
