import type { ReactNode } from "react";
import { Chip } from "../../ui/chip";
import { createStyles } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { useSyncDialog } from "./sync-dialog";

/** Opens the sync dialog, which says why. */
export function NotSyncedChip(): ReactNode {
  const styles = useStyles();
  const openSyncDialog = useSyncDialog();
  return (
    <Touchable feedback="opacity" onPress={openSyncDialog} style={styles.target}>
      <Chip tone="danger" label="Not synced" />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  target: { justifyContent: "center", minHeight: sizes.iconTarget },
}));
