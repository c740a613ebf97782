import type { Thread } from "@sheaf/client";
import { createId } from "@sheaf/core/ids";
import type { CommentAnchor, Mention } from "@sheaf/core/records";
import { COLORS, RADIUS, SPACE } from "@sheaf/core/tokens";
import CircleCheck from "lucide-react-native/icons/circle-check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "../../ui/icon-button";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { runCommand } from "../../ui/toast";
import { Touchable } from "../../ui/touchable";
import { useClient } from "../session/client-context";
import { useEditorRefocus } from "../toolbar/use-editor-refocus";
import { CommentView } from "./comment-view";
import { Composer } from "./composer";

function describeAnchor({ quote, blockId }: CommentAnchor): string {
  return quote.replace(/\s+/g, " ").trim() || (blockId ? "On a block" : "On this page");
}

function Quote({ anchor, isDetached }: { anchor: CommentAnchor; isDetached?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <View style={[styles.quoteBar, isDetached && styles.detachedBar]} />
      <View style={styles.quoteTexts}>
        <Text
          isItalic
          variant="panelTitle"
          font="serif"
          weight={400}
          color="ink2"
          numberOfLines={3}
        >
          {describeAnchor(anchor)}
        </Text>
        {isDetached && (
          <Text variant="caption" color="ink3">
            No longer in the page
          </Text>
        )}
      </View>
    </View>
  );
}

interface ThreadCardProps {
  documentId: string;
  thread: Thread;
  people: Mention[];
  isActive: boolean;
  isDetached: boolean;
  onActivate: () => void;
}

/** Reading a thread clears its notifications, also those that arrive meanwhile. */
function Conversation({ documentId, thread, people }: ThreadCardProps): ReactNode {
  const client = useClient();
  const threadId = thread.id;
  useEffect(() => {
    const markRead = (): void => void runCommand(() => client.inbox.markThreadRead(threadId));
    markRead();
    return client.subscribe((event) => {
      if (event.type === "changed" && event.topics.includes("notifications")) markRead();
    });
  }, [client, threadId]);

  return (
    <>
      {thread.comments.map((comment) => (
        <CommentView key={comment.id} comment={comment} people={people} />
      ))}
      <Composer
        label="Reply"
        placeholder="Reply…"
        submitLabel="Send reply"
        draftKey={`reply/${threadId}`}
        people={people}
        onSubmit={(text) => client.comments.add({ ...text, id: createId(), documentId, threadId })}
      />
    </>
  );
}

export function ThreadCard(props: ThreadCardProps): ReactNode {
  const { thread, people, isActive, isDetached, onActivate } = props;
  const styles = useStyles();
  const client = useClient();
  const refocusEditor = useEditorRefocus();
  const [firstComment, ...replies] = thread.comments;
  const quote = <Quote anchor={thread} isDetached={isDetached} />;

  return (
    <View
      role="article"
      aria-label={`Thread: ${describeAnchor(thread)}`}
      style={[styles.card, isActive && styles.activeCard]}
    >
      {isActive ? (
        <View style={styles.content}>
          {quote}
          <Conversation {...props} />
        </View>
      ) : (
        <Touchable aria-expanded={false} onPress={onActivate} style={styles.content}>
          {quote}
          {firstComment && <CommentView isPreview comment={firstComment} people={people} />}
          {replies.length > 0 && (
            <Text variant="small" weight={600} color="accent" style={styles.replyCount}>
              {replies.length} {replies.length === 1 ? "reply" : "replies"}
            </Text>
          )}
        </Touchable>
      )}
      <IconButton
        icon={thread.resolved ? RotateCcw : CircleCheck}
        label={thread.resolved ? "Reopen" : "Resolve"}
        onPress={() => {
          refocusEditor(); // The card leaves the list.
          void runCommand(() => client.comments.setResolved(thread.id, !thread.resolved));
        }}
        style={styles.resolve}
      />
    </View>
  );
}

interface NewThreadCardProps {
  documentId: string;
  anchor: CommentAnchor & { id: string };
  people: Mention[];
  /** With the new thread's id, or null if it was cancelled. */
  onClose: (threadId: string | null) => void;
}

export function NewThreadCard({
  documentId,
  anchor,
  people,
  onClose,
}: NewThreadCardProps): ReactNode {
  const styles = useStyles();
  const client = useClient();
  return (
    <View style={[styles.card, styles.activeCard, styles.content]}>
      <Quote anchor={anchor} />
      <Composer
        autoFocus
        label="Comment"
        placeholder="Add a comment…"
        submitLabel="Send comment"
        draftKey={`new/${documentId}`}
        people={people}
        onSubmit={async (text) => {
          await client.comments.add({ ...text, id: anchor.id, documentId, anchor });
          onClose(anchor.id);
        }}
        onCancel={() => onClose(null)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, isPhone }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  activeCard: { backgroundColor: colors.raised, boxShadow: shadows.paper },
  content: { gap: SPACE[12], padding: SPACE[12] + SPACE[2], borderRadius: RADIUS.card - 1 },
  quote: { flexDirection: "row", gap: SPACE[8], marginRight: SPACE[32] },
  // The light theme's gold is a text colour, too dark for a rule.
  quoteBar: { width: 3, borderRadius: RADIUS.full, backgroundColor: COLORS.dark.gold },
  detachedBar: { backgroundColor: colors.control },
  quoteTexts: { flex: 1, paddingTop: SPACE[2] },
  replyCount: { marginTop: -SPACE[6], marginLeft: (isPhone ? SPACE[32] : SPACE[24]) + SPACE[10] },
  resolve: {
    position: "absolute",
    top: isPhone ? SPACE[4] : SPACE[8],
    right: isPhone ? SPACE[2] : SPACE[6],
  },
}));
