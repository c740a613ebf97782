import { createId } from "@sheaf/core/ids";
import { SPACE, WIDTHS } from "@sheaf/core/tokens";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { getErrorMessage } from "../../ui/error-message";
import { TextField } from "../../ui/text-field";
import { createStyles } from "../../ui/theme";
import { getToday } from "../../ui/use-today";
import { useClient } from "../session/client-context";
import { TaskFilterBar, TaskSections } from "../tasks/task-sections";
import { useTaskList } from "../tasks/use-task-list";
import { createCaptureBlocks } from "./capture-blocks";
import { useScheduleHint } from "./use-schedule-hint";

/** The column beside the daily note on the desktop. */
export function TasksPanel(): ReactNode {
  const styles = useStyles();
  const list = useTaskList();
  return (
    <View role="complementary" aria-label="Tasks" style={styles.panel}>
      <View style={styles.header}>
        <TaskFilterBar list={list} />
      </View>
      <ScrollView contentContainerStyle={styles.list}>
        <TaskSections list={list} />
      </ScrollView>
      <View style={styles.footer}>
        <AddTaskField />
      </View>
    </View>
  );
}

function AddTaskField(): ReactNode {
  const client = useClient();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  async function addTask(): Promise<void> {
    if (!text.trim()) return;
    // Cleared first, so that the next task can be typed at once.
    setText("");
    setError(undefined);
    try {
      await client.daily.capture({
        id: createId(),
        date: getToday(),
        blocks: await createCaptureBlocks(text, "task"),
      });
    } catch (captureError) {
      setText((laterText) => `${text} ${laterText}`.trimEnd());
      setError(getErrorMessage(captureError));
    }
  }

  return (
    <TextField
      label="Add a task to today"
      isLabelHidden
      placeholder="Add a task to today"
      icon={Plus}
      blurOnSubmit={false}
      value={text}
      hint={useScheduleHint(text, "task")}
      error={error}
      onChangeText={setText}
      onSubmitEditing={addTask}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    width: WIDTHS.sidePanel,
    maxWidth: "42%",
    borderLeftWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: SPACE[16], paddingTop: SPACE[12], paddingBottom: SPACE[10] },
  list: { flexGrow: 1, paddingHorizontal: SPACE[16] },
  footer: { padding: SPACE[16], paddingTop: SPACE[8] },
}));
