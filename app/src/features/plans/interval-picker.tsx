import {
  BILLING_INTERVALS,
  type BillingInterval,
  type Price,
  type Prices,
} from "@sheaf/core/plans";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { moveFocusByArrowKey } from "../../ui/arrow-keys";
import { Chip } from "../../ui/chip";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";

const LABELS = {
  monthly: { title: "Monthly", period: "a month" },
  yearly: { title: "Yearly", period: "a year" },
};

function formatPrice({ amount, currency }: Price): string {
  const format = new Intl.NumberFormat("en", { style: "currency", currency });
  const { maximumFractionDigits = 2 } = format.resolvedOptions();
  return format.format(amount / 10 ** maximumFractionDigits);
}

interface IntervalPickerProps {
  prices: Prices;
  value: BillingInterval;
  onChange: (value: BillingInterval) => void;
}

export function IntervalPicker({ prices, value, onChange }: IntervalPickerProps): ReactNode {
  const styles = useStyles();
  const savedPercent = Math.floor(
    100 - (100 * prices.yearly.amount) / (12 * prices.monthly.amount),
  );
  return (
    <View
      role="radiogroup"
      aria-label="Billing period"
      onKeyDown={(event) => moveFocusByArrowKey(event, "radio", "horizontal")?.click()}
      style={styles.group}
    >
      {BILLING_INTERVALS.map((interval) => (
        <Touchable
          key={interval}
          role="radio"
          aria-checked={interval === value}
          tabIndex={interval === value ? 0 : -1}
          feedback={interval === value ? "opacity" : "fill"}
          onPress={() => onChange(interval)}
          style={[styles.option, interval === value && styles.selected]}
        >
          <View style={styles.header}>
            <Text variant="label" color={interval === value ? "accent" : "ink2"}>
              {LABELS[interval].title}
            </Text>
            {interval === "yearly" && savedPercent > 0 && (
              <Chip tone="gold" label={`Save ${savedPercent}%`} />
            )}
          </View>
          <Text variant="heading">{formatPrice(prices[interval])}</Text>
          <Text variant="caption" color="ink2">
            {LABELS[interval].period}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: "row", gap: SPACE[8] },
  option: {
    flex: 1,
    padding: SPACE[12],
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: SPACE[20],
    marginBottom: SPACE[8],
  },
}));
