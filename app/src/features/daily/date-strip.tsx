import { getWeekStart, listDates, shiftDate, type CalendarDate } from "@sheaf/core/dates";
import { SPACE, WIDTHS } from "@sheaf/core/tokens";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactNode } from "react";
import { PanResponder, useWindowDimensions, View } from "react-native";
import { moveFocusByArrowKey } from "../../ui/arrow-keys";
import { DayButton } from "../../ui/day-button";
import { IconButton } from "../../ui/icon-button";
import { createStyles, useTheme } from "../../ui/theme";
import { useStableCallback } from "../../ui/use-stable-callback";
import { useNoteMarks } from "./use-note-marks";
import type { SelectedDay } from "./use-selected-day";

const WEEK_LENGTH = 7;
const WIDE_DAY_COUNT = 11;
const WIDE_WINDOW_WIDTH = WIDTHS.sidebar + WIDTHS.palette + WIDTHS.sidePanel + SPACE[64];

/** A week that swipes on the phone. On the desktop it has arrows, and more days where they fit. */
export function DateStrip({ day: { date, today, selectDate } }: { day: SelectedDay }): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const dayCount = useWindowDimensions().width >= WIDE_WINDOW_WIDTH ? WIDE_DAY_COUNT : WEEK_LENGTH;

  // The days stay in place until the selection leaves them.
  const [centerDate, setCenterDate] = useState(date);
  const from =
    dayCount === WEEK_LENGTH
      ? getWeekStart(date)
      : shiftDate(centerDate, -Math.floor(dayCount / 2));
  const to = shiftDate(from, dayCount - 1);
  if (date < from || date > to) setCenterDate(date);
  const getMarkLabel = useNoteMarks(from, to);

  const shiftWeek = useStableCallback((direction: number) => {
    const shiftByWeek = (each: CalendarDate): CalendarDate =>
      shiftDate(each, direction * WEEK_LENGTH);
    setCenterDate(shiftByWeek);
    selectDate(shiftByWeek(date));
  });
  const [panResponder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.max(SPACE[16], Math.abs(dy)),
      onPanResponderRelease: (_event, { dx }) => shiftWeek(-Math.sign(dx)),
    }),
  );

  return (
    <View style={styles.strip} {...(isPhone && panResponder.panHandlers)}>
      {!isPhone && (
        <IconButton icon={ChevronLeft} label="Previous week" onPress={() => shiftWeek(-1)} />
      )}
      <View
        role="radiogroup"
        aria-label="Day"
        onKeyDown={(event) => moveFocusByArrowKey(event, "radio", "horizontal")}
        style={styles.days}
      >
        {listDates(from, dayCount).map((each) => (
          <DayButton
            key={each}
            hasWeekday
            date={each}
            isToday={each === today}
            isSelected={each === date}
            markLabel={getMarkLabel(each)}
            onPress={() => selectDate(each)}
          />
        ))}
      </View>
      {!isPhone && (
        <IconButton icon={ChevronRight} label="Next week" onPress={() => shiftWeek(1)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ isPhone }) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: SPACE[10],
    width: "100%",
    maxWidth: WIDTHS.page + SPACE[24] * 2,
    paddingTop: isPhone ? SPACE[6] : SPACE[16],
    paddingHorizontal: isPhone ? SPACE[16] : SPACE[24],
  },
  days: { flex: 1, flexDirection: "row", gap: isPhone ? SPACE[4] : "1.6%" },
}));
