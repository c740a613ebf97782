import type { Answer } from "@sheaf/core/assistant";
import type { AssistantScope } from "@sheaf/core/editor-messages";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import CircleStop from "lucide-react-native/icons/circle-stop";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useRef, type ReactNode } from "react";
import { ActivityIndicator, ScrollView, View } from "react-native";
import { getAnchor } from "../../ui/anchor";
import { getErrorMessage } from "../../ui/error-message";
import { Icon } from "../../ui/icon";
import { useMenu } from "../../ui/menu";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { AnswerView } from "./answer-view";
import type { Generation } from "./use-generation";

const SCOPE_LABELS = { selection: "Selection", document: "Whole document" };
const SCOPES: AssistantScope[] = ["selection", "document"];

interface ScopeProps {
  scope: AssistantScope;
  /** Absent when nothing is selected. */
  onScopeChange?: (scope: AssistantScope) => void;
}

function ScopeButton({ scope, onScopeChange }: ScopeProps): ReactNode {
  const styles = useStyles();
  const openMenu = useMenu();
  const label = (
    <Text variant="caption" color="ink2">
      {SCOPE_LABELS[scope]}
    </Text>
  );
  if (!onScopeChange) return <View style={styles.control}>{label}</View>;
  const items = SCOPES.map((each) => ({
    label: SCOPE_LABELS[each],
    isChecked: each === scope,
    run: () => each !== scope && onScopeChange(each),
  }));
  return (
    <Touchable
      aria-label={`Work on: ${SCOPE_LABELS[scope]}`}
      onPress={(event) => openMenu({ title: "Work on", items, anchor: getAnchor(event) })}
      style={styles.control}
    >
      {label}
      <Icon icon={ChevronsUpDown} color="ink3" size={SPACE[12]} />
    </Touchable>
  );
}

function isUnchanged(answer: Answer): boolean {
  return "rewrites" in answer && answer.rewrites.length === 0;
}

function describeStatus({ status }: Generation, answer: Answer | null): string {
  if (status === "running") return "Writing…";
  if (status === "stopped") return "Stopped";
  if (!answer) return "";
  return isUnchanged(answer) ? "Nothing to change" : "Done";
}

interface PreviewCardProps extends ScopeProps {
  generation: Generation | null;
  answer: Answer | null;
  /** Shown until there is a generation. */
  children: ReactNode;
  onStop: () => void;
  onRetry: () => void;
}

export function PreviewCard(props: PreviewCardProps): ReactNode {
  const { generation, answer, children, onStop, onRetry, ...scopeProps } = props;
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const isRunning = generation?.status === "running";
  return (
    <View role="group" aria-label="Preview" style={styles.card}>
      <View style={styles.bar}>
        <View style={styles.control}>
          <Icon icon={Sparkles} color="accent" size={sizes.smallIcon} />
          <Text variant="label" color="accent">
            Preview
          </Text>
        </View>
        <ScopeButton {...scopeProps} />
      </View>
      {answer && !isUnchanged(answer) ? (
        <ScrollView
          ref={scroller}
          nestedScrollEnabled
          tabIndex={0}
          style={styles.scroller}
          contentContainerStyle={styles.answer}
          onContentSizeChange={() =>
            isRunning && scroller.current?.scrollToEnd({ animated: false })
          }
        >
          <AnswerView answer={answer} />
        </ScrollView>
      ) : (
        <View style={[styles.placeholder, !generation && styles.idle]}>
          {!generation && children}
          {isRunning && <ActivityIndicator aria-hidden color={colors.accent} />}
          {generation?.status === "done" && (
            <Text color="ink3" align="center">
              The assistant would leave this text as it is.
            </Text>
          )}
          {generation?.status === "failed" && (
            <Text role="alert" color="danger" align="center">
              {getErrorMessage(generation.error)}
            </Text>
          )}
        </View>
      )}
      {generation && (
        <View style={styles.bar}>
          <Touchable onPress={isRunning ? onStop : onRetry} style={styles.control}>
            <Icon icon={isRunning ? CircleStop : RefreshCw} size={sizes.smallIcon} />
            <Text variant="label" color="ink2">
              {isRunning ? "Stop" : "Try again"}
            </Text>
          </Touchable>
          <Text role="status" variant="caption" color="ink3" style={styles.status}>
            {describeStatus(generation, answer)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, isPhone }) => ({
  card: {
    paddingHorizontal: SPACE[6],
    paddingVertical: isPhone ? 0 : SPACE[6],
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  bar: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  control: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[6],
    minHeight: sizes.iconTarget,
    paddingHorizontal: SPACE[10],
    borderRadius: RADIUS.row,
  },
  status: { paddingHorizontal: SPACE[10] },
  scroller: { minHeight: SPACE[64], maxHeight: SPACE[64] * (isPhone ? 3 : 5) },
  answer: { gap: SPACE[6], paddingHorizontal: SPACE[10], paddingVertical: SPACE[2] },
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: SPACE[64],
    paddingHorizontal: SPACE[10],
  },
  idle: { marginBottom: SPACE[24] },
}));
