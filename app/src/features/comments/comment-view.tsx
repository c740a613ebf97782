import type { Comment } from "@sheaf/client";
import { splitMentions } from "@sheaf/core/mentions";
import type { Mention } from "@sheaf/core/records";
import { SPACE } from "@sheaf/core/tokens";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { getAnchor } from "../../ui/anchor";
import { Avatar } from "../../ui/avatar";
import { useConfirm } from "../../ui/confirm";
import { IconButton } from "../../ui/icon-button";
import { useMenu } from "../../ui/menu";
import { RelativeTime } from "../../ui/relative-time";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { useClient } from "../session/client-context";
import { useSession } from "../session/session-context";
import { Composer } from "./composer";
import { Reactions } from "./reactions";

const PREVIEW_LINE_COUNT = 4;

function CommentMenuButton({
  commentId,
  onEdit,
}: {
  commentId: string;
  onEdit: () => void;
}): ReactNode {
  const styles = useStyles();
  const client = useClient();
  const confirm = useConfirm();
  const openMenu = useMenu();

  async function deleteComment(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete this comment?",
      message: "It goes for everyone. The rest of the thread stays.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await client.comments.delete(commentId);
  }

  const items = [
    { label: "Edit", icon: Pencil, run: onEdit },
    { label: "Delete", icon: Trash, isDestructive: true, run: deleteComment },
  ];
  return (
    <IconButton
      isCompact
      icon={Ellipsis}
      color="ink3"
      label="Comment actions"
      aria-haspopup="menu"
      onPress={(event) => openMenu({ title: "Your comment", items, anchor: getAnchor(event) })}
      style={styles.menuButton}
    />
  );
}

interface CommentViewProps {
  comment: Comment;
  people: Mention[];
  /** Shows the start of the text, and no controls. */
  isPreview?: boolean;
}

export function CommentView({ comment, people, isPreview }: CommentViewProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const client = useClient();
  const isOwn = useSession().session.user.id === comment.authorId;
  const [isEditing, setIsEditing] = useState(false);
  // An edit keeps the mention of someone who has left or changed their name.
  const formerPeople = comment.mentions.filter(
    ({ name }) => !people.some((person) => person.name === name),
  );

  return (
    <View style={styles.comment}>
      <Avatar
        id={comment.authorId}
        name={comment.authorName}
        size={isPhone ? SPACE[32] : SPACE[24]}
      />
      <View style={styles.content}>
        <View style={styles.header}>
          <Text weight={600} numberOfLines={1} style={styles.name}>
            {comment.authorName}
          </Text>
          <Text variant="caption" color="ink3" style={styles.time}>
            <RelativeTime time={comment.createdAt} />
            {comment.isEdited && " · edited"}
          </Text>
          {isOwn && !isPreview && (
            <CommentMenuButton commentId={comment.id} onEdit={() => setIsEditing(true)} />
          )}
        </View>
        {isEditing ? (
          <Composer
            autoFocus
            label="Edit comment"
            placeholder="Your comment"
            submitLabel="Save comment"
            draftKey={`edit/${comment.id}`}
            initialText={comment.body}
            people={[...people, ...formerPeople]}
            onSubmit={async (text) => {
              await client.comments.edit(comment.id, text);
              setIsEditing(false);
            }}
            onCancel={() => setIsEditing(false)}
          />
        ) : (
          <Text selectable={!isPreview} numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}>
            {splitMentions(comment.body, comment.mentions).map(({ text, mention }, index) =>
              mention ? (
                <Text key={index} weight={600} color="accent">
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        )}
        {!isPreview && <Reactions comment={comment} people={people} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ isPhone }) => ({
  comment: { flexDirection: "row", gap: SPACE[10] },
  content: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE[6], minHeight: SPACE[24] },
  name: { flexShrink: 1 },
  time: { flexGrow: 1, flexShrink: 0 },
  menuButton: { margin: isPhone ? -SPACE[10] : 0, marginRight: isPhone ? -SPACE[12] : -SPACE[4] },
}));
