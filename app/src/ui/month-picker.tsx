import {
  formatDate,
  getLocalDate,
  getLocalInstant,
  getWeekStart,
  listDates,
  shiftDate,
  type CalendarDate,
} from "@sheaf/core/dates";
import { SPACE } from "@sheaf/core/tokens";
import { addMonths } from "date-fns/addMonths";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DayButton } from "./day-button";
import { IconButton } from "./icon-button";
import { Heading, Text } from "./text";
import { createStyles } from "./theme";
import { useToday } from "./use-today";

/** Every month gets as many rows, so the arrows stay under the pointer. */
const WEEK_COUNT = 6;

interface MonthPickerProps {
  /** Any date of the month that is shown. */
  month: CalendarDate;
  onChangeMonth: (month: CalendarDate) => void;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  getMarkLabel?: (date: CalendarDate) => string | undefined;
}

/** The first and last date that the picker shows for `month`. */
export function getMonthRange(month: CalendarDate): [from: CalendarDate, to: CalendarDate] {
  const from = getWeekStart(formatDate(month, "yyyy-MM-01"));
  return [from, shiftDate(from, WEEK_COUNT * 7 - 1)];
}

export function MonthPicker({
  month,
  onChangeMonth,
  value,
  onChange,
  getMarkLabel,
}: MonthPickerProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const [from] = getMonthRange(month);
  const weeks = Array.from({ length: WEEK_COUNT }, (_value, index) =>
    listDates(shiftDate(from, index * 7), 7),
  );
  const shiftMonth = (count: number): void =>
    onChangeMonth(getLocalDate(addMonths(getLocalInstant(month), count)));
  return (
    <View>
      <View style={styles.row}>
        <Heading level={3} variant="panelTitle" aria-live="polite" style={styles.title}>
          {formatDate(month, "MMMM yyyy")}
        </Heading>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => shiftMonth(-1)} />
        <IconButton icon={ChevronRight} label="Next month" onPress={() => shiftMonth(1)} />
      </View>
      <View aria-hidden style={styles.row}>
        {listDates(from, 7).map((date) => (
          <Text key={date} variant="chip" color="ink3" align="center" style={styles.weekday}>
            {formatDate(date, "EEE")}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Days of the month">
        {weeks.map((dates) => (
          <View key={dates[0]} style={styles.row}>
            {dates.map((date) => (
              <DayButton
                key={date}
                date={date}
                isToday={date === today}
                isSelected={date === value}
                isMuted={date.slice(0, 7) !== month.slice(0, 7)}
                markLabel={getMarkLabel?.(date)}
                onPress={() => onChange(date)}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE[2] },
  title: { flex: 1 },
  weekday: { flex: 1, paddingVertical: SPACE[6] },
}));
