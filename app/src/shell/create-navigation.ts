import type { NavigationContainerRef } from "@react-navigation/native";
import type { TabStore } from "../features/tabs/tab-store";
import type { AppNavigation, RouteParams } from "./navigation";
import { getDocumentParams, removePreviousVisit, type NavigationState } from "./routing";

export function createAppNavigation(
  container: NavigationContainerRef<RouteParams>,
  tabs: TabStore,
): AppNavigation {
  const navigation: AppNavigation = {
    goTo: (name) => container.navigate(name),
    openDocument(documentId, { blockId, threadId, focusTarget } = {}) {
      container.navigate("Document", {
        documentId,
        block: blockId ?? undefined,
        thread: threadId ?? undefined,
        focusTarget,
      });
    },
    closeDocuments(documentIds) {
      tabs.closeTabs(documentIds);
      const shown = getDocumentParams(container.getCurrentRoute());
      if (!shown || !documentIds.includes(shown.documentId)) return;
      if (tabs.state.activeId) navigation.openDocument(tabs.state.activeId);
      else navigation.goTo("Home");
      // Otherwise Back would reopen the closed document.
      container.reset(removePreviousVisit(container.getRootState() as NavigationState));
    },
    goBack: () => (container.canGoBack() ? container.goBack() : navigation.goTo("Home")),
  };
  return navigation;
}
