import { REPEAT_INTERVALS } from "@sheaf/core/blocks";
import {
  describeSchedule,
  formatRepeat,
  getScheduleChanges,
  type TaskChanges,
  type TaskProps,
  type TaskSchedule,
} from "@sheaf/core/tasks";
import { SPACE, WIDTHS } from "@sheaf/core/tokens";
import Bell from "lucide-react-native/icons/bell";
import Repeat from "lucide-react-native/icons/repeat";
import { useState, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { getAnchor } from "../../ui/anchor";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { useMenu } from "../../ui/menu";
import { MonthPicker } from "../../ui/month-picker";
import { useOverlay } from "../../ui/overlay";
import { TextField } from "../../ui/text-field";
import { createStyles, useTheme } from "../../ui/theme";
import { getToday } from "../../ui/use-today";
import { useTypedDates } from "./use-typed-dates";

/** Returns a function that asks for a task's date, time and repeat. Null means no change. */
export function useSchedulePicker(): (task: TaskProps) => Promise<TaskChanges | null> {
  const showOverlay = useOverlay();
  return async (task) =>
    (await showOverlay<TaskChanges>((close) => <ScheduleDialog task={task} onClose={close} />)) ??
    null;
}

interface ScheduleDialogProps {
  task: TaskProps;
  onClose: (changes?: TaskChanges) => void;
}

function ScheduleDialog({ task, onClose }: ScheduleDialogProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const openMenu = useMenu();
  const typedDates = useTypedDates();
  const [dueDate, setDueDate] = useState(task.dueDate ?? getToday());
  const [month, setMonth] = useState(dueDate);
  const [repeat, setRepeat] = useState(task.repeat);
  const [phrase, setPhrase] = useState("");
  const [timeText, setTimeText] = useState(task.dueTime ?? "");
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const dueTime = timeText === task.dueTime ? timeText : (typedDates?.parseTime(timeText) ?? null);
  const schedule: TaskSchedule = { dueDate, dueTime, repeat };
  const isPhraseValid = !phrase.trim() || Boolean(typedDates?.parseSchedule(phrase, new Date()));
  const isTimeValid = !timeText.trim() || dueTime !== null;

  function handlePhraseChange(text: string): void {
    setPhrase(text);
    const typed = typedDates?.parseSchedule(text, new Date());
    if (!typed) return;
    setDueDate(typed.dueDate);
    setMonth(typed.dueDate);
    setTimeText(typed.dueTime ?? task.dueTime ?? "");
    if (typed.repeat) setRepeat(typed.repeat);
  }

  function openRepeatMenu(event: GestureResponderEvent): void {
    const items = [null, ...REPEAT_INTERVALS].map((interval) => ({
      label: interval ? formatRepeat(interval) : "Never",
      isChecked: interval === repeat,
      run: () => setRepeat(interval),
    }));
    openMenu({ title: "Repeat", items, anchor: getAnchor(event) });
  }

  function submitSchedule(): void {
    setWasSubmitted(true);
    if (isPhraseValid && isTimeValid) onClose(getScheduleChanges(schedule));
  }

  return (
    <Dialog
      title="Due date"
      subtitle={describeSchedule(schedule)}
      width={WIDTHS.form}
      onClose={() => onClose()}
      footer={
        <View style={styles.row}>
          {task.dueDate !== null && (
            <Button label="Remove date" onPress={() => onClose(getScheduleChanges(null))} />
          )}
          <Button
            variant="primary"
            label="Save"
            onPress={submitSchedule}
            style={isPhone && styles.fill}
          />
        </View>
      }
    >
      <TextField
        label="Type a date"
        isLabelHidden
        placeholder="Try “fri”, “3 March” or “tomorrow 9am”"
        autoFocus={!isPhone}
        autoCapitalize="none"
        value={phrase}
        error={wasSubmitted && !isPhraseValid ? "That isn’t a date that Sheaf knows" : undefined}
        onChangeText={handlePhraseChange}
        onSubmitEditing={submitSchedule}
      />
      <MonthPicker
        month={month}
        onChangeMonth={setMonth}
        value={dueDate}
        onChange={(date) => {
          setDueDate(date);
          setPhrase("");
        }}
      />
      <View style={styles.row}>
        <View style={styles.fill}>
          <TextField
            label="Reminder time"
            isLabelHidden
            placeholder="Remind at…"
            icon={Bell}
            autoCapitalize="none"
            keyboardType="numbers-and-punctuation"
            value={timeText}
            error={wasSubmitted && !isTimeValid ? "Enter a time like 9:30 or 2pm" : undefined}
            onChangeText={setTimeText}
            onSubmitEditing={submitSchedule}
          />
        </View>
        <Button
          icon={Repeat}
          label={repeat ? formatRepeat(repeat) : "Repeat"}
          aria-haspopup="menu"
          onPress={openRepeatMenu}
          style={styles.repeat}
        />
      </View>
    </Dialog>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACE[8] },
  fill: { flex: 1 },
  repeat: { minHeight: sizes.field },
}));
