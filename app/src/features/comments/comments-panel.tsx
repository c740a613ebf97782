import { COMMENT_ACTION } from "@sheaf/core/editor-messages";
import { SPACE } from "@sheaf/core/tokens";
import CircleCheck from "lucide-react-native/icons/circle-check";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Plus from "lucide-react-native/icons/plus";
import { useRef, useState, type ReactNode } from "react";
import { ScrollView, View, type LayoutChangeEvent } from "react-native";
import { Button } from "../../ui/button";
import { KeyHint } from "../../ui/key-hint";
import { SegmentedControl } from "../../ui/segmented-control";
import { SidePanel } from "../../ui/side-panel";
import { EmptyState, ErrorState, LoadingState } from "../../ui/states";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import type { DocumentPanelProps } from "../toolbar/side-panel-context";
import { useEditorRefocus } from "../toolbar/use-editor-refocus";
import { useComments, type Comments } from "./comments-context";
import { NewThreadCard, ThreadCard } from "./thread-card";
import { useMentionablePeople } from "./use-mentionable-people";

const FILTERS = [
  { value: "open", label: "Open" },
  { value: "resolved", label: "Resolved" },
] as const;
const BATCH_SIZE = 40;

type Filter = (typeof FILTERS)[number]["value"];

/** The filter follows a thread that is activated from outside, but not one that is being resolved. */
function useFilter({ threads, activeId, newThread }: Comments): [Filter, (filter: Filter) => void] {
  const [filter, setFilter] = useState<Filter>("open");
  const [followedId, setFollowedId] = useState<string | null>(null);
  const activeThread = threads?.find(({ id }) => id === activeId);
  if (activeId !== followedId && (activeThread || newThread)) {
    setFollowedId(activeId);
    setFilter(activeThread?.resolved ? "resolved" : "open");
  }
  return [filter, setFilter];
}

export function CommentsPanel({ documentId, onClose }: DocumentPanelProps): ReactNode {
  const comments = useComments();
  const { activeId, newThread, activateThread } = comments;
  const { isPhone } = useTheme();
  const styles = useStyles();
  const people = useMentionablePeople(documentId);
  const refocusEditor = useEditorRefocus();
  const [filter, setFilter] = useFilter(comments);
  const [shownCount, setShownCount] = useState(BATCH_SIZE);
  const scrollView = useRef<ScrollView>(null);
  const revealedId = useRef<string | null>(null);
  const threads = comments.threads?.filter(
    ({ id, resolved }) => resolved === (filter === "resolved") && id !== newThread?.id,
  );

  function revealCard(id: string, { nativeEvent }: LayoutChangeEvent): void {
    if (id !== activeId || id === revealedId.current) return;
    revealedId.current = id;
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y - SPACE[44] });
  }

  const pageCommentButton = filter === "open" && !newThread && (
    <Button
      variant="link"
      icon={Plus}
      label="Comment on the page"
      onPress={() => comments.startThread({ blockId: null, range: null, quote: "" })}
    />
  );

  return (
    <SidePanel
      hasOwnScrolling
      title="Comments"
      accessory={
        <SegmentedControl label="Threads" options={FILTERS} value={filter} onChange={setFilter} />
      }
      onClose={onClose}
    >
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      >
        {comments.error ? (
          <ErrorState error={comments.error} onRetry={comments.retry} />
        ) : (
          !threads && <LoadingState />
        )}
        {newThread && (
          <View key={newThread.id} onLayout={(event) => revealCard(newThread.id, event)}>
            <NewThreadCard
              documentId={documentId}
              anchor={newThread}
              people={people}
              onClose={(threadId) => {
                revealedId.current = null;
                activateThread(threadId);
                refocusEditor();
              }}
            />
          </View>
        )}
        {threads
          ?.filter(({ id }, index) => index < shownCount || id === activeId)
          .map((thread) => (
            <View key={thread.id} onLayout={(event) => revealCard(thread.id, event)}>
              <ThreadCard
                documentId={documentId}
                thread={thread}
                people={people}
                isActive={thread.id === activeId}
                isDetached={thread.blockId !== null && comments.detachedIds.includes(thread.id)}
                onActivate={() => activateThread(thread.id)}
              />
            </View>
          ))}
        {threads && threads.length > shownCount && (
          <Button label="Show more" onPress={() => setShownCount(shownCount + BATCH_SIZE)} />
        )}
        {threads?.length === 0 && !newThread ? (
          <NoThreads filter={filter}>{pageCommentButton}</NoThreads>
        ) : (
          threads && pageCommentButton
        )}
      </ScrollView>
      {!isPhone && (
        <View style={styles.hint}>
          <Text variant="caption" color="ink3">
            Select text to comment
          </Text>
          <KeyHint shortcut={COMMENT_ACTION.shortcut} />
        </View>
      )}
    </SidePanel>
  );
}

function NoThreads({ filter, children }: { filter: Filter; children: ReactNode }): ReactNode {
  if (filter === "resolved")
    return (
      <EmptyState
        icon={CircleCheck}
        title="Nothing resolved"
        message="Resolved threads stay here, and can be reopened."
      />
    );
  return (
    <EmptyState
      icon={MessageCircle}
      title="No open comments"
      message="Select some words or a block, and choose Comment."
    >
      {children}
    </EmptyState>
  );
}

const useStyles = createStyles(({ isPhone }) => ({
  list: {
    flexGrow: 1,
    gap: SPACE[12],
    paddingHorizontal: isPhone ? SPACE[16] : SPACE[12] + SPACE[2],
    paddingTop: SPACE[2],
    paddingBottom: SPACE[24],
  },
  hint: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE[8],
    padding: SPACE[16],
  },
}));
