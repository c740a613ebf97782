import type { Block } from "@sheaf/core/blocks";
import { LIMIT_MESSAGES, LIMITS } from "@sheaf/core/limits";
import { insertBlocks, type DocumentModel } from "@sheaf/core/model";
import { ClientError } from "../api";
import { readDeviceValue, writeDeviceValue } from "../database/device-values";
import type { Transaction } from "../database/store";
import { editDocument } from "./headless-edit";

const LAST_APPEND_KEY = "lastAppendId";

export interface BlockAppend {
  /** Makes a repeated call harmless. */
  id: string;
  documentId: string;
  blocks: Block[];
}

export async function appendBlocks(
  tx: Transaction,
  { id, documentId, blocks }: BlockAppend,
  now: number,
): Promise<void> {
  if ((await readDeviceValue(tx.db, LAST_APPEND_KEY)) === id) return;
  writeDeviceValue(tx, LAST_APPEND_KEY, id);
  await editDocument(tx, documentId, now, (model) => appendToModel(model, blocks));
}

/** Returns the new blocks' ids. */
function appendToModel(model: DocumentModel, blocks: readonly Block[]): string[] {
  if (model.getBlockCount() + blocks.length > LIMITS.blocksPerDocument) {
    throw new ClientError("too_large", LIMIT_MESSAGES.blocksPerDocument);
  }
  return insertBlocks(model, blocks, model.getBlockIds().at(-1) ?? null);
}
