import { eq } from "drizzle-orm";
import { deviceValues } from "./schema";
import type { Database, Transaction } from "./store";

export async function readDeviceValue<Value>(db: Database, key: string): Promise<Value | null> {
  const [row] = await db.select().from(deviceValues).where(eq(deviceValues.key, key));
  return (row?.value ?? null) as Value | null;
}

export function writeDeviceValue(tx: Transaction, key: string, value: unknown): void {
  tx.add(
    tx.db
      .insert(deviceValues)
      .values({ key, value })
      .onConflictDoUpdate({ target: deviceValues.key, set: { value } }),
  );
}
