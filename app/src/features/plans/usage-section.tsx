import { USAGE_TOPICS } from "@sheaf/client/api";
import { FLAGS } from "@sheaf/core/flags";
import { PLAN_LIMITS } from "@sheaf/core/limits";
import type { PlanLimitName } from "@sheaf/core/plans";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListGroup } from "../../ui/list";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { useLiveQuery } from "../session/use-live-query";
import { useUser } from "../session/use-user";
import { formatAmount, VISIBLE_LIMITS } from "./plan-comparison";
import { useEntitlement } from "./use-entitlement";

const USAGE_LABELS: Record<PlanLimitName, string> = {
  blocks: "Blocks",
  aiRequestsPerMonth: "AI requests this month",
  uploadBytes: "Largest upload",
  collaboratorsPerDocument: "Collaborators on a page",
  historyDays: "Version history",
};

/** `used` is undefined until the server has reported it. */
function UsageRow({ limit, used }: { limit: PlanLimitName; used?: number }): ReactNode {
  const styles = useStyles();
  const maximum = PLAN_LIMITS[useUser().plan][limit];
  const usedText = used === undefined ? "–" : formatAmount(limit, used);
  const text =
    maximum === Infinity
      ? `${usedText}, no limit`
      : `${usedText.replace(/ days?$/, "")} of ${formatAmount(limit, maximum)}`;
  const percent = Math.min((100 * (used ?? 0)) / maximum, 100);
  return (
    <View accessible role="group" aria-label={`${USAGE_LABELS[limit]}: ${text}`} style={styles.row}>
      <View style={styles.texts}>
        <Text weight={500}>{USAGE_LABELS[limit]}</Text>
        <Text variant="small" color={percent === 100 ? "gold" : "ink3"}>
          {text}
        </Text>
      </View>
      {maximum !== Infinity && (
        <View style={styles.track}>
          <View style={[styles.bar, percent === 100 && styles.fullBar, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

export function UsageSection(): ReactNode {
  const blocks = useLiveQuery(USAGE_TOPICS, ({ plans }) => plans.countBlocks()).data;
  const usage = { ...useEntitlement()?.usage, blocks };
  const aiNote = FLAGS.ai_enabled ? " AI requests start again on the 1st of each month." : "";
  return (
    <ListGroup title="Usage" footer={`Trash and untouched daily notes use no blocks.${aiNote}`}>
      {VISIBLE_LIMITS.map((limit) => (
        <UsageRow key={limit} limit={limit} used={usage[limit]} />
      ))}
    </ListGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: SPACE[8], paddingHorizontal: SPACE[16], paddingVertical: SPACE[12] },
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE[8],
  },
  track: { borderRadius: RADIUS.full, backgroundColor: colors.line },
  bar: { height: SPACE[4], borderRadius: RADIUS.full, backgroundColor: colors.accent },
  fullBar: { backgroundColor: colors.gold },
}));
