import { formatByteCount } from "@sheaf/core/assets";
import { FLAGS } from "@sheaf/core/flags";
import { PLAN_LIMITS } from "@sheaf/core/limits";
import type { PlanLimitName } from "@sheaf/core/plans";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "../../ui/format-count";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";

const LIMIT_LABELS: Record<PlanLimitName, string> = {
  blocks: "Blocks",
  aiRequestsPerMonth: "AI requests a month",
  uploadBytes: "Upload size",
  collaboratorsPerDocument: "Collaborators a page",
  historyDays: "Version history",
};

export const VISIBLE_LIMITS = (Object.keys(LIMIT_LABELS) as PlanLimitName[]).filter(
  (limit) => FLAGS.ai_enabled || limit !== "aiRequestsPerMonth",
);

export function formatAmount(limit: PlanLimitName, amount: number): string {
  if (amount === Infinity) return "Unlimited";
  if (limit === "uploadBytes") return formatByteCount(amount);
  return limit === "historyDays" ? formatCount(amount, "day") : amount.toLocaleString("en");
}

export function PlanComparison({ reachedLimit }: { reachedLimit?: PlanLimitName }): ReactNode {
  const styles = useStyles();
  return (
    <View role="table" aria-label="Plans">
      <View role="row" style={styles.row}>
        <Text role="columnheader" variant="label" color="ink3" style={styles.label}>
          Plan
        </Text>
        <Text role="columnheader" variant="label" color="ink3" style={styles.amount}>
          Free
        </Text>
        <Text role="columnheader" variant="label" color="gold" style={styles.amount}>
          Pro
        </Text>
      </View>
      {VISIBLE_LIMITS.map((limit) => (
        <View key={limit} role="row" style={[styles.row, limit === reachedLimit && styles.reached]}>
          <Text role="rowheader" variant="small" style={styles.label}>
            {LIMIT_LABELS[limit]}
          </Text>
          <Text role="cell" variant="small" color="ink2" style={styles.amount}>
            {formatAmount(limit, PLAN_LIMITS.free[limit])}
          </Text>
          <Text role="cell" variant="small" weight={600} style={styles.amount}>
            {formatAmount(limit, PLAN_LIMITS.pro[limit])}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -SPACE[8],
    paddingHorizontal: SPACE[8],
    paddingVertical: SPACE[6],
    borderRadius: RADIUS.row,
  },
  reached: { backgroundColor: colors.mark },
  label: { flex: 2 },
  amount: { flex: 1, textAlign: "right" },
}));
