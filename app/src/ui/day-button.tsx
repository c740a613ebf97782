import { formatDate, type CalendarDate } from "@sheaf/core/dates";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";
import { createStyles } from "./theme";
import { Touchable } from "./touchable";

interface DayButtonProps {
  date: CalendarDate;
  isToday: boolean;
  isSelected: boolean;
  /** Draws a dot, and ends the accessible name. */
  markLabel?: string;
  hasWeekday?: boolean;
  /** It belongs to a neighbouring month. */
  isMuted?: boolean;
  onPress: () => void;
}

/** One day of a date strip or a month. */
export function DayButton(props: DayButtonProps): ReactNode {
  const { date, isToday, isSelected, markLabel, hasWeekday, isMuted, onPress } = props;
  const styles = useStyles();
  const emphasis = isSelected ? "onAccent" : isToday ? "accent" : null;
  return (
    <Touchable
      role="radio"
      aria-label={[formatDate(date, "EEEE, d MMMM yyyy"), isToday && "today", markLabel]
        .filter(Boolean)
        .join(", ")}
      aria-checked={isSelected}
      feedback={isSelected ? "opacity" : "fill"}
      onPress={onPress}
      style={[
        styles.day,
        hasWeekday && styles.tall,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      {hasWeekday && (
        <Text variant="chip" weight={emphasis ? 600 : 400} color={emphasis ?? "ink3"}>
          {formatDate(date, "EEE")}
        </Text>
      )}
      <Text
        variant={hasWeekday ? "numeral" : "body"}
        weight={isMuted ? 400 : 500}
        color={emphasis ?? (isMuted ? "ink3" : "ink")}
      >
        {formatDate(date, "d")}
      </Text>
      {!!markLabel && (
        <View
          style={[styles.dot, hasWeekday && styles.tallDot, isSelected && styles.selectedDot]}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, isPhone }) => ({
  day: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: isPhone ? sizes.iconTarget : sizes.field,
    borderRadius: RADIUS.row,
  },
  tall: { gap: SPACE[4], minHeight: SPACE[64], paddingBottom: SPACE[4], borderRadius: RADIUS.card },
  today: { backgroundColor: colors.accentSoft },
  selected: { backgroundColor: colors.accent },
  dot: {
    position: "absolute",
    bottom: SPACE[4],
    width: SPACE[4],
    height: SPACE[4],
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  tallDot: { bottom: SPACE[8] },
  selectedDot: { backgroundColor: colors.onAccent },
}));
