import { RADIUS, SPACE } from "@sheaf/core/tokens";
import type { Progress } from "@sheaf/formats/progress";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";

const STAGE_LABELS: Record<Progress["stage"], string> = {
  unpacking: "Opening archives",
  reading: "Reading files",
  converting: "Converting notes",
  downloading: "Downloading images",
  saving: "Saving pages and files",
  publishing: "Adding pages",
  writing: "Preparing pages",
};

export function JobProgress({ progress }: { progress: Progress | null }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const label = progress ? STAGE_LABELS[progress.stage] : "Starting";
  // The item in progress counts as half done, so that a job of one page doesn't look stalled.
  const fraction = progress ? (progress.completedCount + 0.5) / progress.totalCount : 0;
  const percent = Math.min(Math.round(fraction * 100), 100);
  return (
    <View style={styles.progress}>
      <View style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text weight={500} aria-live="polite">{`${label}…`}</Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  progress: { gap: SPACE[12], paddingVertical: SPACE[16] },
  status: { flexDirection: "row", alignItems: "center", gap: SPACE[10] },
  track: { height: SPACE[6], borderRadius: RADIUS.full, backgroundColor: colors.fill },
  fill: { flex: 1, borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
