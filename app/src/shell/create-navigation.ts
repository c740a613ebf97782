import type { NavigationContainerRef } from "@react-navigation/native";
import type { RefObject } from "react";
import type { EditorHost } from "../features/editor/host/editor-host";
import type { TabStore } from "../features/tabs/tab-store";
import type { AppNavigation, RouteParams } from "./navigation";
import { openEditorFirst } from "./open-editor-first";
import { getDocumentParams, removePreviousVisit, type NavigationState } from "./routing";

/** `editorRef` holds the Document route's editor while that can preload a document. */
export function createAppNavigation(
  container: NavigationContainerRef<RouteParams>,
  tabs: TabStore,
  editorRef: RefObject<EditorHost | null>,
): AppNavigation {
  let cancelOpening: (() => void) | undefined;
  return {
    goTo(name) {
      cancelOpening?.();
      container.navigate(name);
    },
    openDocument(documentId, { blockId, threadId, focusTarget } = {}) {
      cancelOpening?.();
      const navigate = (): void =>
        container.navigate("Document", {
          documentId,
          block: blockId ?? undefined,
          thread: threadId ?? undefined,
          focusTarget,
        });
      const editor = editorRef.current;
      // The route scrolls to a block and places the caret, so those need it in the first frame.
      const needsRoute = blockId || threadId || focusTarget;
      if (editor?.state.status !== "closed" || needsRoute) return navigate();
      cancelOpening = openEditorFirst(editor, documentId, navigate);
    },
    closeDocuments(documentIds) {
      tabs.closeTabs(documentIds);
      const shown = getDocumentParams(container.getCurrentRoute());
      if (!shown || !documentIds.includes(shown.documentId)) return;
      if (tabs.state.activeId) container.navigate("Document", { documentId: tabs.state.activeId });
      else container.navigate("Home");
      // Otherwise Back would reopen the closed document.
      container.reset(removePreviousVisit(container.getRootState() as NavigationState));
    },
    goBack() {
      cancelOpening?.();
      if (container.canGoBack()) container.goBack();
      else container.navigate("Home");
    },
  };
}
