// The title, the page props and whole documents as plain JSON.
import { DEFAULT_PAGE_PROPS, PAGE_STYLES } from "../blocks";
import type { Block, DocumentContent, PageProps } from "../blocks";
import type { DocumentModel } from "./document-model";
import { readStreamText, replaceStreamText } from "./streams";
import { openDocumentModel, type ModelOptions } from "./updates";

export function readTitle(model: DocumentModel): string {
  return readStreamText(model.title);
}

export function setTitle(model: DocumentModel, title: string): void {
  model.transact(() => replaceStreamText(model.title, title));
}

export function readPageProps({ page }: DocumentModel): PageProps {
  const icon = page.get("icon");
  const cover = page.get("cover");
  return {
    icon: typeof icon === "string" ? icon : null,
    cover: typeof cover === "string" ? cover : null,
    style: PAGE_STYLES.find((style) => style === page.get("style")) ?? DEFAULT_PAGE_PROPS.style,
  };
}

export function setPageProps(model: DocumentModel, props: Partial<PageProps>): void {
  const current = readPageProps(model);
  model.transact(() => {
    for (const name of Object.keys(current) as (keyof PageProps)[]) {
      const value = props[name];
      if (value !== undefined && value !== current[name]) model.page.set(name, value);
    }
  });
}

/** Inserts copies of `blocks` after the block `afterId` (null: first). Returns their new ids. */
export function insertBlocks(
  model: DocumentModel,
  blocks: readonly Block[],
  afterId: string | null,
): string[] {
  return model.placeBlocks(blocks, afterId);
}

export function readContent(model: DocumentModel): DocumentContent {
  return {
    title: readTitle(model),
    page: readPageProps(model),
    blocks: model.getBlockIds().map((id) => model.readBlock(id)),
  };
}

/** The first update of a new document. */
export function encodeContent(content: DocumentContent, options?: ModelOptions): Uint8Array {
  const model = openDocumentModel([], options);
  model.transact(() => {
    setTitle(model, content.title);
    setPageProps(model, content.page);
    insertBlocks(model, content.blocks, null);
  });
  const update = model.encodeState();
  model.destroy();
  return update;
}
