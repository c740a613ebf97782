import type { TaskFilter, TaskSection, TaskSectionName } from "@sheaf/client";
import { SPACE, type ColorName } from "@sheaf/core/tokens";
import Calendar from "lucide-react-native/icons/calendar";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Sun from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../ui/button";
import { Icon, type IconSource } from "../../ui/icon";
import { IconButton } from "../../ui/icon-button";
import { SegmentedControl } from "../../ui/segmented-control";
import { EmptyState, ErrorState, LoadingState } from "../../ui/states";
import { Heading, Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { runCommand } from "../../ui/toast";
import { useStableCallback } from "../../ui/use-stable-callback";
import { useClient } from "../session/client-context";
import { GroupRow, TaskRow } from "./task-rows";
import { getTaskKey, type TaskListState } from "./use-task-list";
import { useTaskMenus } from "./use-task-menus";

const SECTIONS: Record<TaskSectionName, { label: string; icon: IconSource; color: ColorName }> = {
  overdue: { label: "Overdue", icon: CircleAlert, color: "danger" },
  today: { label: "Today", icon: Sun, color: "gold" },
  upcoming: { label: "Upcoming", icon: Calendar, color: "accent" },
  undated: { label: "No date", icon: CircleDashed, color: "ink2" },
  done: { label: "Done", icon: CircleCheck, color: "accent" },
};

const SCOPES = [
  { value: "mine", label: "Mine" },
  { value: "team", label: "Team" },
] as const;

export function TaskFilterBar({
  list: { filter, changeFilter },
}: {
  list: TaskListState;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.filterBar}>
      <Heading level={2} variant="panelTitle" style={styles.title}>
        Tasks
      </Heading>
      <IconButton
        icon={CircleCheck}
        label={filter.isDone ? "Show open tasks" : "Show done tasks"}
        isActive={filter.isDone}
        onPress={() => changeFilter({ isDone: !filter.isDone })}
      />
      <SegmentedControl
        label="Whose tasks"
        options={SCOPES}
        value={filter.scope}
        onChange={(scope) => changeFilter({ scope })}
      />
    </View>
  );
}

function describeEmptyList({ scope, isDone }: TaskFilter): { title: string; message: string } {
  if (isDone) return { title: "Nothing done yet", message: "Ticked tasks are listed here." };
  return scope === "team"
    ? { title: "No team tasks", message: "Open tasks in shared pages are listed here." }
    : { title: "All clear", message: "Checklist items from all your pages gather here." };
}

export function TaskSections({ list }: { list: TaskListState }): ReactNode {
  const { sections, error, retry, filter } = list;
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!sections) return <LoadingState label="Loading tasks" />;
  if (sections.length === 0)
    return <EmptyState icon={CircleCheck} {...describeEmptyList(filter)} />;
  return sections.map((section) => <Section key={section.name} section={section} list={list} />);
}

function Section({ section, list }: { section: TaskSection; list: TaskListState }): ReactNode {
  const { label, icon, color } = SECTIONS[section.name];
  const { sizes } = useTheme();
  const styles = useStyles();
  const client = useClient();
  const menus = useTaskMenus();
  const tickTask = useStableCallback(list.tickTask);
  const openTaskMenu = useStableCallback(menus.openTaskMenu);
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.icon}>
          <Icon icon={icon} color={color} size={sizes.smallIcon + SPACE[2]} />
        </View>
        <Heading level={3} variant="small" weight={600} color={color}>
          {label}
        </Heading>
        <Text variant="caption" color="ink3">
          {section.count.toLocaleString("en")}
        </Text>
        <View style={styles.rule} />
        {section.name === "overdue" && (
          <Button
            variant="link"
            label="Move to today"
            onPress={() => runCommand(() => client.tasks.moveOverdueToToday(list.filter))}
            style={styles.headerButton}
          />
        )}
      </View>
      <View role="list" aria-label={label}>
        {section.rows.map((row) =>
          row.type === "group" ? (
            <GroupRow
              key={row.page.id}
              group={row}
              onToggle={() => list.togglePage(row.page.id)}
              onOpenMenu={(anchor) => menus.openPageMenu(row.page, anchor)}
            />
          ) : (
            <TaskRow
              key={getTaskKey(row.task)}
              task={row.task}
              today={list.filter.today}
              isTicked={list.isTicked(row.task)}
              isInGroup={row.isInGroup}
              onTick={tickTask}
              onOpenMenu={openTaskMenu}
            />
          ),
        )}
      </View>
      {section.hasMore && (
        <Button
          variant="link"
          label="Show more"
          aria-label={`Show more of ${label}`}
          onPress={() => list.showMoreRows(section)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  filterBar: { flexDirection: "row", alignItems: "center", gap: SPACE[4] },
  title: { flex: 1 },
  section: { marginBottom: SPACE[8] },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE[8], minHeight: SPACE[32] },
  headerButton: { marginVertical: (SPACE[32] - sizes.button) / 2, marginHorizontal: -SPACE[8] },
  icon: { width: sizes.checkbox, alignItems: "center" },
  rule: { flex: 1, height: 1, marginLeft: SPACE[4], backgroundColor: colors.line },
}));
