import type { ReactNode } from "react";
import { createStyles } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { NotSyncedChip } from "./not-synced-chip";
import { useSyncDialog } from "./sync-dialog";

/** Opens the sync dialog, which says why. */
export function NotSyncedButton({ documentId }: { documentId: string }): ReactNode {
  const styles = useStyles();
  const openSyncDialog = useSyncDialog();
  return (
    <Touchable feedback="opacity" onPress={openSyncDialog} style={styles.target}>
      <NotSyncedChip documentId={documentId} />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  target: { justifyContent: "center", minHeight: sizes.iconTarget },
}));
