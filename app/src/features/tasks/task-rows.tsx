import type { TaskItem, TaskSectionRow } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import type { CalendarDate } from "@sheaf/core/dates";
import { isAllowed } from "@sheaf/core/permissions";
import { formatDue, formatRepeat } from "@sheaf/core/tasks";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Repeat from "lucide-react-native/icons/repeat";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../shell/navigation";
import { getAnchor, type Anchor } from "../../ui/anchor";
import { Avatar } from "../../ui/avatar";
import { Checkbox } from "../../ui/checkbox";
import { Icon } from "../../ui/icon";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { formatCount } from "../../ui/format-count";
import { PageIcon } from "../documents/page-icon";

interface TaskRowProps {
  task: TaskItem;
  today: CalendarDate;
  isTicked: boolean;
  /** The row above names its page. */
  isInGroup: boolean;
  onTick: (task: TaskItem, isDone: boolean) => void;
  onOpenMenu: (task: TaskItem, anchor: Anchor) => void;
}

export const TaskRow = memo(function TaskRow(props: TaskRowProps) {
  const { task, today, isTicked, isInGroup, onTick, onOpenMenu } = props;
  const { page, blockId } = task;
  const { dueDate, dueTime, repeat, assignee } = task.props;
  const { isPhone, sizes } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const text = task.text.trim() || "Linked page";
  const dueLabel = dueDate === today ? dueTime : dueDate && formatDue({ dueDate, dueTime }, today);
  const isOverdue = dueDate !== null && dueDate < today && !task.props.checked;
  return (
    <View
      role="listitem"
      dataSet={{ hoverGroup: true }}
      style={[styles.row, isInGroup && styles.grouped]}
    >
      <Checkbox
        label={text}
        value={isTicked}
        disabled={!isAllowed(page.role, "edit")}
        onChange={(isDone) => onTick(task, isDone)}
      />
      <Touchable
        role="link"
        feedback="opacity"
        onPress={() => navigation.openDocument(page.id, { blockId })}
        onOpenMenu={(anchor) => onOpenMenu(task, anchor)}
        style={styles.body}
      >
        <Text numberOfLines={3} color={isTicked ? "ink3" : "ink"} style={isTicked && styles.ticked}>
          {text}
        </Text>
        {!isInGroup && (
          <View style={styles.source}>
            <PageIcon isSmall page={page} />
            <Text variant="caption" color="ink3" numberOfLines={1} style={styles.pageTitle}>
              {page.dailyDate === today ? "Daily note" : getDisplayTitle(page.title)}
            </Text>
            {repeat && (
              <View role="img" aria-label={formatRepeat(repeat)}>
                <Icon icon={Repeat} color="ink3" size={SPACE[12]} />
              </View>
            )}
          </View>
        )}
      </Touchable>
      <Touchable
        aria-label={[`Options for ${text}`, dueLabel, assignee?.name].filter(Boolean).join(", ")}
        aria-haspopup="menu"
        dataSet={dueLabel || assignee || isPhone ? undefined : { hoverReveal: true }}
        onPress={(event) => onOpenMenu(task, getAnchor(event))}
        style={styles.options}
      >
        {!!dueLabel && (
          <Text
            variant="caption"
            weight={isOverdue ? 500 : 400}
            color={isOverdue ? "danger" : "ink3"}
          >
            {dueLabel}
          </Text>
        )}
        {assignee && (
          <Avatar id={assignee.id ?? assignee.name} name={assignee.name} size={SPACE[20]} />
        )}
        {!dueLabel && !assignee && <Icon icon={Ellipsis} color="ink3" size={sizes.smallIcon} />}
      </Touchable>
    </View>
  );
});

interface GroupRowProps {
  group: Extract<TaskSectionRow, { type: "group" }>;
  onToggle: () => void;
  onOpenMenu: (anchor: Anchor) => void;
}

/** A page's undated tasks, folded into one row. */
export function GroupRow({
  group: { page, count, isExpanded },
  onToggle,
  onOpenMenu,
}: GroupRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="listitem">
      <Touchable
        aria-expanded={isExpanded}
        onPress={onToggle}
        onOpenMenu={onOpenMenu}
        style={styles.group}
      >
        <View style={styles.chevron}>
          <Icon icon={isExpanded ? ChevronDown : ChevronRight} color="ink3" />
        </View>
        <PageIcon page={page} />
        <Text weight={500} numberOfLines={1} style={styles.groupTitle}>
          {getDisplayTitle(page.title)}
        </Text>
        <Text variant="caption" color="ink3">
          {formatCount(count, "task")}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ sizes, isPhone }) => {
  // Aligns the checkbox, and not its larger target, with the section's icon.
  const targetMargin = (sizes.iconTarget - sizes.checkbox) / 2;
  return {
    row: { flexDirection: "row", alignItems: "flex-start", marginHorizontal: -targetMargin },
    grouped: { paddingLeft: sizes.iconTarget - targetMargin },
    body: {
      flex: 1,
      gap: SPACE[2],
      minHeight: sizes.iconTarget,
      paddingTop: isPhone ? SPACE[10] : SPACE[6],
      paddingLeft: isPhone ? 0 : SPACE[2],
    },
    ticked: { textDecorationLine: "line-through" },
    source: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACE[4],
      paddingBottom: isPhone ? SPACE[6] : SPACE[10],
    },
    pageTitle: { flexShrink: 1 },
    options: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "flex-end",
      gap: SPACE[6],
      minWidth: sizes.iconTarget,
      minHeight: sizes.iconTarget,
      paddingHorizontal: targetMargin,
      borderRadius: RADIUS.row,
    },
    group: {
      flexDirection: "row",
      alignItems: "center",
      minHeight: sizes.iconTarget,
      marginHorizontal: -targetMargin,
      marginBottom: SPACE[2],
      paddingRight: targetMargin,
      borderRadius: RADIUS.row,
    },
    chevron: { width: sizes.iconTarget, alignItems: "center" },
    groupTitle: { flex: 1, marginHorizontal: SPACE[6] },
  };
});
