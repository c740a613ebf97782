import {
  getBlockText,
  getRunsText,
  readIndent,
  readProps,
  type Block,
  type PageStyle,
  type Run,
} from "@sheaf/core/blocks";
import type { CalendarDate } from "@sheaf/core/dates";
import { getTickChanges } from "@sheaf/core/tasks";
import { PAGE_STYLE_TOKENS, RADIUS, SPACE } from "@sheaf/core/tokens";
import Plus from "lucide-react-native/icons/plus";
import SquarePen from "lucide-react-native/icons/square-pen";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAppNavigation, type OpenDocumentOptions } from "../../shell/navigation";
import { Checkbox } from "../../ui/checkbox";
import { Icon } from "../../ui/icon";
import { ErrorState, LoadingState } from "../../ui/states";
import { Text, type TextProps } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { runCommand } from "../../ui/toast";
import { Touchable } from "../../ui/touchable";
import { getToday } from "../../ui/use-today";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";
import { useQuickCapture } from "./quick-capture";

const MAX_LINE_COUNT = 8;

/** The day's note on the phone: its first lines, which open the editor. */
export function NoteCard({ date }: { date: CalendarDate }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const client = useClient();
  const navigation = useAppNavigation();
  const openCapture = useQuickCapture();
  const {
    data: excerpt,
    error,
    retry,
  } = useLiveQuery(
    ["documents", "blocks", "preferences"],
    () => client.daily.readExcerpt(date, MAX_LINE_COUNT),
    [date],
  );
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!excerpt) return <LoadingState label="Opening the note" />;

  const addToDay = (): void => openCapture("", date);
  function openNote(options?: OpenDocumentOptions): void {
    runCommand(async () => navigation.openDocument(await client.daily.createNote(date), options));
  }
  async function tickTask({ id: blockId = "", props }: Block, isDone: boolean): Promise<void> {
    const task = readProps("checklist", { dueDate: date, ...props });
    const documentId = await client.daily.createNote(date);
    await client.tasks.update({ documentId, blockId }, getTickChanges(task, isDone, getToday()));
  }

  const { style } = excerpt.page;
  const { paper, accent } = PAGE_STYLE_TOKENS[style][theme.name];
  const paperStyle = { backgroundColor: paper };
  return (
    <View role="region" aria-label="Daily note">
      <View style={[styles.leaf, styles.backLeaf, paperStyle]} />
      <View style={[styles.leaf, styles.frontLeaf, paperStyle]} />
      <View style={[styles.card, paperStyle]}>
        <Touchable
          aria-label={`Write in ${excerpt.title}`}
          feedback="opacity"
          onPress={() => openNote({ focusTarget: "blank" })}
          style={styles.row}
        >
          <Text variant="heading" style={styles.title}>
            {excerpt.title}
          </Text>
          <Icon icon={SquarePen} color="ink3" size={theme.sizes.smallIcon} />
        </Touchable>
        {excerpt.blocks.map((block) => (
          <View
            key={block.id}
            style={[styles.line, { paddingLeft: Math.min(readIndent(block), 2) * SPACE[16] }]}
          >
            {block.type === "checklist" && (
              <View style={styles.checkbox}>
                <Checkbox
                  label={getBlockText(block)}
                  value={block.props.checked === true}
                  tint={accent}
                  onChange={(isDone) => runCommand(() => tickTask(block, isDone))}
                />
              </View>
            )}
            <Touchable
              feedback="opacity"
              onPress={() => openNote()}
              style={block.type === "checklist" ? styles.taskText : styles.lineText}
            >
              <BlockText block={block} pageStyle={style} />
            </Touchable>
          </View>
        ))}
        {excerpt.hasMore && (
          <Touchable feedback="opacity" onPress={() => openNote()} style={styles.row}>
            <Text variant="small" weight={600} color="accent">
              Read the whole note
            </Text>
          </Touchable>
        )}
        <Touchable feedback="opacity" onPress={addToDay} style={[styles.row, styles.addRow]}>
          <Icon icon={Plus} color="ink3" />
          <Text color="ink3">Add a note or task</Text>
        </Touchable>
      </View>
    </View>
  );
}

function BlockText({ block, pageStyle }: { block: Block; pageStyle: PageStyle }): ReactNode {
  const styles = useStyles();
  const { accent } = PAGE_STYLE_TOKENS[pageStyle][useTheme().name];
  if (block.type === "heading") {
    return (
      <Text variant="label" numberOfLines={2} style={[styles.heading, { color: accent }]}>
        {getBlockText(block)}
      </Text>
    );
  }
  const isDone = block.props.checked === true;
  const variant = PAGE_STYLE_TOKENS[pageStyle].font === "serif" ? "serifBody" : "query";
  const getRunProps = ({ attributes: marks }: Run): TextProps => ({
    weight: marks?.bold ? 600 : 400,
    isItalic: marks?.italic || block.type === "quote",
    color: isDone ? "ink3" : marks?.link && "accent",
    style: (isDone || marks?.strike) && styles.struck,
  });
  return (
    <Text variant={variant} numberOfLines={3}>
      {(block.type === "bullet" || block.type === "numbered") && "•  "}
      {block.runs?.map((run, index) => (
        <Text key={index} variant={variant} {...getRunProps(run)}>
          {getRunsText([run])}
        </Text>
      ))}
    </Text>
  );
}

const useStyles = createStyles(({ colors, shadows, sizes }) => ({
  card: {
    paddingHorizontal: SPACE[20],
    paddingTop: SPACE[8],
    paddingBottom: SPACE[4],
    borderRadius: RADIUS.page,
    boxShadow: shadows.paper,
  },
  leaf: {
    position: "absolute",
    inset: 0,
    maxHeight: SPACE[64] * 3,
    borderRadius: RADIUS.page,
    boxShadow: shadows.rest,
    transformOrigin: "bottom",
  },
  backLeaf: { opacity: 0.55, transform: [{ rotate: "-1.5deg" }] },
  frontLeaf: { opacity: 0.7, transform: [{ rotate: "1.2deg" }] },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE[12], minHeight: sizes.iconTarget },
  title: { flex: 1, paddingTop: SPACE[4] },
  line: { flexDirection: "row", alignItems: "flex-start" },
  checkbox: { marginLeft: (sizes.checkbox - sizes.iconTarget) / 2 },
  lineText: { flex: 1, paddingVertical: SPACE[4] },
  taskText: {
    flex: 1,
    justifyContent: "center",
    minHeight: sizes.iconTarget,
    paddingVertical: SPACE[8],
  },
  heading: { paddingTop: SPACE[4] },
  struck: { textDecorationLine: "line-through" },
  addRow: {
    minHeight: sizes.button,
    marginTop: SPACE[4],
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
