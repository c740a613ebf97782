import { splitIntoChunks } from "@sheaf/core/sequences";
import { editDocument } from "../content/headless-edit";
import type { ClientContext } from "../context";
import { loadRecords } from "../records/local-record";
import { yieldToEventLoop } from "./jobs";
import type { ImportReceipt } from "./types";

const PAGES_PER_TRANSACTION = 200;

/** Pages go to Trash rather than away, since the user may have edited them since. */
export async function undoImport(
  { store, clock }: ClientContext,
  { rootIds, dailyNotes }: ImportReceipt,
): Promise<void> {
  for (const ids of splitIntoChunks(rootIds, PAGES_PER_TRANSACTION)) {
    await store.write(async (tx) => {
      const getRecord = await loadRecords(tx, ids);
      for (const id of ids) {
        const record = getRecord("document", id);
        if (record.current?.deletedAt === null) record.update({ isTrashed: true }, clock.now());
      }
    });
    await yieldToEventLoop();
  }
  for (const { id, blockIds } of dailyNotes) {
    await store.write((tx) =>
      editDocument(tx, id, clock.now(), (model) => {
        for (const blockId of blockIds) if (model.hasBlock(blockId)) model.deleteBlock(blockId);
      }),
    );
    await yieldToEventLoop();
  }
}
