import type { Comment } from "@sheaf/client";
import type { Mention } from "@sheaf/core/records";
import { RADIUS, SPACE, WIDTHS } from "@sheaf/core/tokens";
import SmilePlus from "lucide-react-native/icons/smile-plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { getAnchor, type Anchor } from "../../ui/anchor";
import { Dialog } from "../../ui/dialog";
import { IconButton } from "../../ui/icon-button";
import { useOverlay } from "../../ui/overlay";
import { Popover } from "../../ui/popover";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { runCommand } from "../../ui/toast";
import { setTooltip } from "../../ui/tooltip";
import { Touchable } from "../../ui/touchable";
import { useClient } from "../session/client-context";
import { useSession } from "../session/session-context";

const PICKER_TITLE = "Add a reaction";
const EMOJI = "👍 ❤️ 😄 🎉 🙏 👀 ✅ 🔥 👏 💡 🤔 😮 😂 😢 💯 🚀 ❓ 👎".split(" ");
const COLUMN_COUNT = 6;

function ReactionPicker({
  anchor,
  onClose,
}: {
  anchor: Anchor;
  onClose: (emoji?: string) => void;
}): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const grid = (
    <View style={styles.grid}>
      {EMOJI.map((emoji) => (
        <Touchable
          key={emoji}
          aria-label={emoji}
          onPress={() => onClose(emoji)}
          style={styles.choice}
        >
          <Text variant={isPhone ? "heading" : "query"} font="sans">
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
  if (isPhone)
    return (
      <Dialog title={PICKER_TITLE} onClose={() => onClose()}>
        {grid}
      </Dialog>
    );
  return (
    <Popover label={PICKER_TITLE} anchor={anchor} width={WIDTHS.menu} onClose={() => onClose()}>
      {grid}
    </Popover>
  );
}

export function Reactions({ comment, people }: { comment: Comment; people: Mention[] }): ReactNode {
  const styles = useStyles();
  const { comments } = useClient();
  const showOverlay = useOverlay();
  const ownId = useSession().session.user.id;

  async function pickReaction(anchor: Anchor): Promise<void> {
    const emoji = await showOverlay<string>((close) => (
      <ReactionPicker anchor={anchor} onClose={close} />
    ));
    if (emoji) await comments.setReaction(comment.id, emoji, true);
  }

  function getName(userId: string): string {
    return userId === ownId
      ? "You"
      : (people.find((person) => person.userId === userId)?.name ?? "Someone");
  }

  return (
    <View style={styles.reactions}>
      {comment.reactions.map(({ emoji, userIds }) => {
        const isOwn = userIds.includes(ownId);
        const names = userIds.map(getName).join(", ");
        return (
          <Touchable
            key={emoji}
            ref={(view) => setTooltip(view, names)}
            role="checkbox"
            aria-label={`${emoji} ${names}`}
            aria-checked={isOwn}
            feedback="opacity"
            onPress={() => runCommand(() => comments.setReaction(comment.id, emoji, !isOwn))}
            style={styles.target}
          >
            <View style={[styles.chip, isOwn && styles.ownChip]}>
              <Text variant="small">{emoji}</Text>
              <Text variant="chip" color={isOwn ? "accent" : "ink2"}>
                {userIds.length}
              </Text>
            </View>
          </Touchable>
        );
      })}
      <IconButton
        isCompact
        icon={SmilePlus}
        label={PICKER_TITLE}
        aria-haspopup="dialog"
        style={comment.reactions.length === 0 && styles.soleButton}
        onPress={(event) => runCommand(() => pickReaction(getAnchor(event)))}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, isPhone }) => ({
  reactions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE[4],
    marginTop: isPhone ? 0 : SPACE[4],
  },
  target: {
    justifyContent: "center",
    minHeight: isPhone ? sizes.iconTarget : SPACE[24] + SPACE[4],
    borderRadius: RADIUS.full,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[4],
    paddingHorizontal: isPhone ? SPACE[10] : SPACE[8],
    paddingVertical: isPhone ? SPACE[4] : SPACE[2],
    borderRadius: RADIUS.full,
    backgroundColor: colors.fill,
  },
  soleButton: { marginLeft: isPhone ? -SPACE[12] : -SPACE[4] },
  ownChip: { backgroundColor: colors.accentSoft },
  grid: { flexDirection: "row", flexWrap: "wrap", padding: isPhone ? 0 : SPACE[6] },
  choice: {
    width: `${Math.floor(100 / COLUMN_COUNT)}%`,
    flexGrow: 1,
    minHeight: sizes.largeButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.row,
  },
}));
