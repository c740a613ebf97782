import {
  captureUpdate,
  projectDocument,
  trackProjection,
  type DocumentModel,
} from "@sheaf/core/model";
import { isAllowed } from "@sheaf/core/permissions";
import { ClientError } from "../api";
import { enqueueCopiedAssets } from "../assets/references";
import type { Transaction } from "../database/store";
import { captureBeforeEdit } from "../history/capture";
import { replaceProjections } from "./projection";
import { enqueueUpdate, readDocumentModel, updateDocumentRow } from "./storage";

/** Edits a document without an editor, once per transaction. Open editors receive the update. */
export async function editDocument(
  tx: Transaction,
  documentId: string,
  now: number,
  edit: (model: DocumentModel) => void,
): Promise<void> {
  const { document, update, delta, projection } = await readDocumentModel(
    tx.db,
    documentId,
    (model, row) => {
      if (!isAllowed(row.role, "edit"))
        throw new ClientError("forbidden", "You can’t edit this page");
      const takeDelta = trackProjection(model);
      return {
        document: row,
        update: captureUpdate(model, () => edit(model)),
        delta: takeDelta(),
        projection: projectDocument(model),
      };
    },
  );
  if (!update) return;
  await captureBeforeEdit(tx, document, now);
  enqueueUpdate(tx, { documentId, update }, now);
  updateDocumentRow(tx, documentId, { updatedAt: now });
  enqueueCopiedAssets(tx, documentId, delta);
  await replaceProjections(tx, [{ documentId, ...projection }]);
  tx.emit({ type: "updates", documentId, updates: [update], sourceSessionId: null });
}
