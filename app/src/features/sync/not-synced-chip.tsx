import type { ReactNode } from "react";
import { Chip } from "../../ui/chip";
import { useIsNotSynced } from "./sync-status";

export function NotSyncedChip({ documentId }: { documentId: string }): ReactNode {
  return useIsNotSynced(documentId) && <Chip tone="danger" label="Not synced" />;
}
