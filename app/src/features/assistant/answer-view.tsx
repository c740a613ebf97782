// Draws an answer as text only, so nothing in it can load or run.
import type { Answer, Rewrite } from "@sheaf/core/assistant";
import { getBlockText, getRunsText, readIndent, type Block } from "@sheaf/core/blocks";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { Text as NativeText, View } from "react-native";
import { Icon } from "../../ui/icon";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";

function RewriteView({ changes }: Pick<Rewrite, "changes">): ReactNode {
  const styles = useStyles();
  const renderWithout = (omittedKind: "added" | "removed") =>
    changes.map(
      ({ kind, runs }, index) =>
        kind !== omittedKind && (
          <NativeText key={index} style={kind === "added" && styles.added}>
            {getRunsText(runs)}
          </NativeText>
        ),
    );
  return (
    <View style={styles.rewrite}>
      <Text font="serif" color="ink3" style={styles.original}>
        {renderWithout("added")}
      </Text>
      <Text selectable variant="serifBody">
        {renderWithout("removed")}
      </Text>
    </View>
  );
}

function getListNumber(blocks: Block[], index: number): number {
  return index - blocks.slice(0, index).findLastIndex(({ type }) => type !== "numbered");
}

export function AnswerView({ answer }: { answer: Answer }): ReactNode {
  const styles = useStyles();
  if ("rewrites" in answer) {
    return answer.rewrites.map(({ passage, changes }) => (
      <RewriteView key={passage.blockId} changes={changes} />
    ));
  }
  return answer.blocks.map((block, index, blocks) => (
    <View key={index} style={[styles.block, { marginLeft: readIndent(block) * SPACE[20] }]}>
      {block.type === "bullet" && <Text variant="serifBody">•</Text>}
      {block.type === "numbered" && (
        <Text variant="serifBody">{getListNumber(blocks, index)}.</Text>
      )}
      {block.type === "checklist" && (
        <View style={styles.checkbox}>
          <Icon icon={Square} color="control" />
        </View>
      )}
      <Text
        selectable
        variant="serifBody"
        weight={block.type === "heading" ? 600 : 400}
        style={styles.blockText}
      >
        {getBlockText(block)}
      </Text>
    </View>
  ));
}

const useStyles = createStyles(({ colors }) => ({
  rewrite: { gap: SPACE[6], marginBottom: SPACE[4] },
  original: { textDecorationLine: "line-through" },
  added: { borderRadius: RADIUS.small, backgroundColor: colors.accentSoft },
  block: { flexDirection: "row", gap: SPACE[8] },
  blockText: { flex: 1 },
  checkbox: { paddingTop: SPACE[2] },
}));
