import { planInsertion, planReplacement } from "@sheaf/core/assistant";
import type { Answer, AssistantEdit } from "@sheaf/core/assistant";
import { SPACE } from "@sheaf/core/tokens";
import { useEffect, useRef, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { Button } from "../../ui/button";
import { createStyles } from "../../ui/theme";
import type { Generation } from "./use-generation";

/** An edit is absent if the answer does not allow it. */
function planEdits(
  { request: { task, scope, source }, status }: Generation,
  answer: Answer,
): { insertion?: AssistantEdit; replacement?: AssistantEdit } {
  const goesOnTop = task.action === "summarise" && scope === "document";
  const insertion = planInsertion(answer, goesOnTop ? null : source.afterBlockId);
  if (status === "running" || insertion.blocks.length === 0) return {};
  // A rewrite that lost its line numbers can't be matched to the links and tasks it must keep.
  const isUnmatched = "blocks" in answer && ["rewrite", "grammar"].includes(task.action);
  if (status === "stopped" || isUnmatched) return { insertion };
  return { insertion, replacement: planReplacement(answer, source.passages) };
}

interface AnswerButtonsProps {
  generation: Generation | null;
  answer: Answer | null;
  onApply: (edit: AssistantEdit) => void;
  onDiscard: () => void;
}

export function AnswerButtons(props: AnswerButtonsProps): ReactNode {
  const { generation, answer, onApply, onDiscard } = props;
  const styles = useStyles();
  const { insertion, replacement } = generation && answer ? planEdits(generation, answer) : {};
  const isRewrite = answer !== null && "rewrites" in answer;
  const primaryButton = useRef<View>(null);
  // Enter then accepts the answer. An instruction's field keeps the focus, for another try.
  const takesFocus = insertion !== undefined && generation?.request.task.action !== "custom";
  useEffect(() => {
    if (takesFocus && Platform.OS === "web") primaryButton.current?.focus();
  }, [takesFocus]);

  const renderButton = (label: string, edit: AssistantEdit | undefined, isPrimary: boolean) => (
    <Button
      ref={isPrimary ? primaryButton : undefined}
      label={label}
      variant={isPrimary ? "primary" : "secondary"}
      disabled={!edit}
      onPress={edit && (() => onApply(edit))}
      style={styles.button}
    />
  );
  return (
    <View style={styles.row}>
      <Button variant="ghost" label="Discard" onPress={onDiscard} />
      {renderButton("Insert", insertion, !isRewrite)}
      {renderButton("Replace", replacement, isRewrite)}
    </View>
  );
}

const useStyles = createStyles(({ isPhone }) => ({
  row: { flexDirection: "row", gap: SPACE[8] },
  button: isPhone ? { flex: 1 } : {},
}));
