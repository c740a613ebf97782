import { formatDate } from "@sheaf/core/dates";
import { SPACE } from "@sheaf/core/tokens";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../ui/icon";
import { Text } from "../../ui/text";
import { DayControls } from "./day-controls";
import type { SelectedDay } from "./use-selected-day";

export function DayBreadcrumbs({ day }: { day: SelectedDay }): ReactNode {
  return (
    <>
      <View style={styles.crumbs}>
        {["Daily", formatDate(day.date, "MMMM yyyy")].map((label) => (
          <Fragment key={label}>
            <Text variant="small" color="ink2" numberOfLines={1} style={styles.label}>
              {label}
            </Text>
            <Icon icon={ChevronRight} color="ink3" size={SPACE[12]} />
          </Fragment>
        ))}
        <Text variant="small" weight={600} numberOfLines={1} style={styles.label}>
          {formatDate(day.date, "EEEE d")}
        </Text>
      </View>
      <DayControls day={day} />
    </>
  );
}

const styles = StyleSheet.create({
  crumbs: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[6],
    overflow: "hidden",
    paddingHorizontal: SPACE[6],
  },
  label: { flexShrink: 1 },
});
