import { formatDailyTitle, formatDate } from "@sheaf/core/dates";
import { SPACE } from "@sheaf/core/tokens";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../ui/icon-button";
import { useMenu } from "../../ui/menu";
import { Heading, Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { useDocument } from "../documents/use-document";
import { useDocumentMenu } from "../documents/use-document-actions";
import { TaskFilterBar, TaskSections } from "../tasks/task-sections";
import { useTaskList } from "../tasks/use-task-list";
import { DateStrip } from "./date-strip";
import { DayControls } from "./day-controls";
import { NoteCard } from "./note-card";
import { useDailyTemplateAction } from "./use-daily-template-action";
import type { SelectedDay } from "./use-selected-day";

export function PhoneDaily({ day, noteId }: { day: SelectedDay; noteId: string }): ReactNode {
  const { date, today } = day;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const list = useTaskList();
  const hasNote = useDocument(noteId) !== null;
  const openMenu = useMenu();
  const openDocumentMenu = useDocumentMenu();
  const items = [useDailyTemplateAction()];

  function openDayMenu(): void {
    if (hasNote) openDocumentMenu(noteId, undefined, items);
    else openMenu({ title: formatDailyTitle(date), items });
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Heading level={1} variant="title" numberOfLines={1} style={styles.title}>
          {/* Beside the Today button, a long month's name would not fit. */}
          {formatDate(date, date === today ? "MMMM " : "MMM ")}
          <Text variant="title" color="ink3">
            {formatDate(date, "yyyy")}
          </Text>
        </Heading>
        <DayControls day={day} />
        <IconButton
          icon={Ellipsis}
          label="More actions"
          aria-haspopup="menu"
          onPress={openDayMenu}
        />
      </View>
      <DateStrip day={day} />
      <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
        <NoteCard date={date} />
        <View role="region" aria-label="Tasks" style={styles.tasks}>
          <TaskFilterBar list={list} />
          <TaskSections list={list} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  screen: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.button,
    marginTop: SPACE[8],
    paddingLeft: sizes.screenPadding,
    paddingRight: SPACE[10],
  },
  // Newsreader sits high in its line.
  title: { flex: 1, paddingTop: SPACE[8] },
  scroller: { marginTop: SPACE[6] },
  content: { flexGrow: 1, gap: SPACE[16], padding: sizes.screenPadding, paddingTop: SPACE[16] },
  tasks: { flexGrow: 1, gap: SPACE[4] },
}));
