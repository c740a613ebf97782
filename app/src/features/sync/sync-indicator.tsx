import type { SyncState } from "@sheaf/client";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import { memo, useEffect, useState, type ReactNode } from "react";
import { Icon } from "../../ui/icon";
import { IconButton } from "../../ui/icon-button";
import { RelativeTime } from "../../ui/relative-time";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { STATE_DESCRIPTIONS } from "./state-descriptions";
import { useSyncDialog } from "./sync-dialog";
import { useSyncStatus } from "./sync-status";

/** Every keystroke syncs for a moment. Drawing each of those would flicker. */
const SYNCING_DELAY_MS = 1500;

function useDrawnState(state: SyncState): SyncState {
  const [settledState, setSettledState] = useState(state);
  useEffect(() => {
    if (state !== "syncing") return setSettledState(state);
    const timer = setTimeout(() => setSettledState(state), SYNCING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state]);
  return state === "syncing" ? settledState : state;
}

const StatusText = memo(function StatusText({
  state,
  syncedAt,
}: {
  state: SyncState;
  syncedAt: number | null;
}) {
  const { label, icon, color } = STATE_DESCRIPTIONS[state];
  return (
    <>
      <Icon icon={icon} color={color} />
      <Text variant="caption" color={color === "danger" ? color : "ink3"} numberOfLines={1}>
        {label}{" "}
        {state === "synced" && syncedAt !== null && <RelativeTime isInline time={syncedAt} />}
      </Text>
    </>
  );
});

export function SyncIndicator({ hasText }: { hasText?: boolean }): ReactNode {
  const styles = useStyles();
  const openSyncDialog = useSyncDialog();
  const { state, syncedAt } = useSyncStatus();
  const drawnState = useDrawnState(state);
  const { icon, color } = STATE_DESCRIPTIONS[drawnState];
  const name = `Sync status: ${STATE_DESCRIPTIONS[state].label}`;
  if (!hasText)
    return <IconButton icon={icon} color={color} label={name} onPress={openSyncDialog} />;
  return (
    <Touchable aria-label={name} onPress={openSyncDialog} style={styles.row}>
      <StatusText state={drawnState} syncedAt={syncedAt} />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[8],
    minHeight: sizes.navigationRow,
    paddingHorizontal: SPACE[8],
    borderRadius: RADIUS.row,
  },
}));
