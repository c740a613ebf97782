import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from "@react-navigation/native";
import type { Thread } from "@sheaf/client";
import type { ThreadAnchor } from "@sheaf/core/editor-messages";
import { createId } from "@sheaf/core/ids";
import type { CommentAnchor } from "@sheaf/core/records";
import { useEffect, useState, type ReactNode } from "react";
import type { RouteParams } from "../../shell/navigation";
import { createRequiredContext } from "../../ui/required-context";
import { useStableCallback } from "../../ui/use-stable-callback";
import { useEditor, useEditorMessage, useEditorState } from "../editor/editor-context";
import { useLiveQuery } from "../session/use-live-query";
import { useSidePanel } from "../toolbar/side-panel-context";

interface Selection {
  activeId: string | null;
  /** The thread whose first comment is being written. */
  newThread: ThreadAnchor | null;
}

type Placement = Record<"attachedIds" | "detachedIds", string[]>;

export interface Comments extends Selection {
  /** In document order, and then those whose text is gone. Undefined while they load. */
  threads: Thread[] | undefined;
  error: unknown;
  retry(): void;
  detachedIds: string[];
  activateThread(threadId: string | null): void;
  startThread(anchor: CommentAnchor): void;
}

const NO_SELECTION: Selection = { activeId: null, newThread: null };

const [CommentsContext, useComments] = createRequiredContext<Comments>("CommentsContext");
export { useComments };

function sortThreads(threads: Thread[], { attachedIds }: Placement): Thread[] {
  const indexes = new Map(attachedIds.map((id, index) => [id, index]));
  const getIndex = ({ id, blockId }: Thread): number =>
    blockId === null ? -1 : (indexes.get(id) ?? indexes.size);
  return [...threads].sort((first, second) => getIndex(first) - getIndex(second));
}

/** Has the editor highlight the open threads, and returns where it found them. */
function useHighlights(
  threads: Thread[] | undefined,
  { activeId, newThread }: Selection,
): Placement {
  const editor = useEditor();
  const isReady = useEditorState().status === "open" && threads !== undefined;
  const [placement, setPlacement] = useState<Placement>({ attachedIds: [], detachedIds: [] });
  useEditorMessage("threadsPlaced", setPlacement);

  useEffect(() => {
    if (!isReady) return;
    const anchors = threads
      .filter(({ id, resolved }) => id !== newThread?.id && !resolved)
      .map(({ id, blockId, range, quote }) => ({ id, blockId, range, quote }));
    editor.runCommand({
      name: "setThreads",
      threads: newThread ? [...anchors, newThread] : anchors,
    });
  }, [editor, isReady, threads, newThread]);

  useEffect(() => {
    if (isReady) editor.runCommand({ name: "activateThread", threadId: activeId });
  }, [editor, isReady, activeId]);

  return placement;
}

/** Opens the thread that the route names, as a link in the Inbox or a mail does. */
function useLinkedThread(activateThread: (threadId: string) => void): void {
  const navigation = useNavigation<NavigationProp<RouteParams, "Document">>();
  const threadId = useRoute<RouteProp<RouteParams, "Document">>().params?.thread;
  useEffect(() => {
    if (!threadId) return;
    activateThread(threadId);
    navigation.setParams({ thread: undefined });
  }, [threadId, activateThread, navigation]);
}

export function CommentsProvider({
  documentId,
  children,
}: {
  documentId: string | null;
  children: ReactNode;
}): ReactNode {
  const panel = useSidePanel("comments");
  const [lastSelection, setSelection] = useState({ ...NO_SELECTION, documentId });
  const selection =
    panel.isOpen && lastSelection.documentId === documentId ? lastSelection : NO_SELECTION;
  const { data, isCurrent, error, retry } = useLiveQuery(
    ["comments", "members"],
    async ({ comments }) => (documentId === null ? [] : comments.listThreads(documentId)),
    [documentId],
  );
  const threads = isCurrent ? data : undefined;
  const placement = useHighlights(threads, selection);

  const activateThread = useStableCallback((threadId: string | null) => {
    setSelection({ documentId, activeId: threadId, newThread: null });
    panel.open();
  });

  function startThread(anchor: CommentAnchor): void {
    const id = createId();
    setSelection({ documentId, activeId: id, newThread: { ...anchor, id } });
    panel.open();
  }

  useEditorMessage("commentRequested", ({ anchor }) => startThread(anchor));
  useEditorMessage("threadPressed", ({ threadId }) => {
    if (threadId !== selection.newThread?.id) activateThread(threadId);
  });
  useLinkedThread(activateThread);

  const comments = {
    ...selection,
    threads: threads && sortThreads(threads, placement),
    detachedIds: placement.detachedIds,
    error,
    retry,
    activateThread,
    startThread,
  };
  return <CommentsContext value={comments}>{children}</CommentsContext>;
}
