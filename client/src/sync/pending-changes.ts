import { eq } from "drizzle-orm";
import { pendingChanges } from "../database/schema";
import type { Transaction } from "../database/store";

export function insertPendingChange(
  tx: Transaction,
  change: typeof pendingChanges.$inferInsert,
): void {
  tx.addCached("insert change", change, (row) => tx.db.insert(pendingChanges).values(row));
  tx.markChanged("sync");
}

export function deletePendingChange(tx: Transaction, changeId: string): void {
  tx.addCached("delete change", { id: changeId }, ({ id }) =>
    tx.db.delete(pendingChanges).where(eq(pendingChanges.id, id)),
  );
  tx.markChanged("sync");
}
