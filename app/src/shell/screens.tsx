import { useRoute, type RouteProp } from "@react-navigation/native";
import { useEffect, useState, type ComponentType, type ReactNode, type Ref } from "react";
import { useRegisterActions } from "../features/actions/action-registry";
import { DailyScreen } from "../features/daily/daily-screen";
import { useDocument } from "../features/documents/use-document";
import { useDocumentActions } from "../features/documents/use-document-actions";
import type { EditorHost } from "../features/editor/host/editor-host";
import { importDocumentScreen } from "../features/editor/import-document-screen";
import { HomeScreen } from "../features/home/home-screen";
import { InboxScreen } from "../features/inbox/inbox-screen";
import { SearchScreen } from "../features/search/search-screen";
import { SettingsScreen } from "../features/settings/settings-screen";
import { SharedScreen } from "../features/sharing/shared-screen";
import { TemplatesScreen } from "../features/templates/templates-screen";
import { TrashScreen } from "../features/trash/trash-screen";
import { useWorkspace } from "../features/workspace/workspace-store";
import { useIsScreenVisible } from "../ui/screen-visibility";
import { useLazyModule } from "../ui/use-lazy-module";
import type { DestinationName } from "./destinations";
import type { RouteParams } from "./navigation";

export const SCREENS: Record<DestinationName, ComponentType> = {
  Home: HomeScreen,
  Daily: DailyScreen,
  Templates: TemplatesScreen,
  Search: SearchScreen,
  Inbox: InboxScreen,
  Shared: SharedScreen,
  Trash: TrashScreen,
  Settings: SettingsScreen,
};

/** Loads the editor once the first screen is drawn, so that a new document takes keys at once. */
export function preloadDocumentScreen(onLoaded: () => void): void {
  // Safari has no requestIdleCallback. The route reports a failed load when it is opened.
  const schedule = globalThis.requestIdleCallback ?? setTimeout;
  schedule(() => void importDocumentScreen().then(onLoaded, () => {}));
}

/** Stays mounted while the document changes, so the phone keeps one warm editor. */
export function DocumentRoute({ editorRef }: { editorRef: Ref<EditorHost> }): ReactNode {
  const { params } = useRoute<RouteProp<RouteParams, "Document">>();
  const documentId = params?.documentId ?? null;
  const focusTarget = params?.focusTarget;
  const isFirstVisit = useIsFirstVisit(documentId);
  const { module, fallback } = useLazyModule(importDocumentScreen);
  if (!module) return fallback;
  return (
    <>
      <module.DocumentScreen
        editorRef={editorRef}
        documentId={documentId}
        blockId={params?.block ?? null}
        focusTarget={isFirstVisit || focusTarget === "blank" ? focusTarget : undefined}
      />
      {documentId !== null && <DocumentEffects documentId={documentId} />}
    </>
  );
}

/** Going back restores a route's params, and a new page must not be focused again. */
function useIsFirstVisit(documentId: string | null): boolean {
  const isVisible = useIsScreenVisible();
  const [leftIds] = useState(() => new Set<string | null>());
  useEffect(() => {
    if (isVisible) return () => void leftIds.add(documentId);
  }, [documentId, isVisible, leftIds]);
  return !leftIds.has(documentId);
}

/** Offers the document's actions, and reveals it in the tree. */
function DocumentEffects({ documentId }: { documentId: string }): ReactNode {
  const workspace = useWorkspace();
  const document = useDocument(documentId);
  const getDocumentActions = useDocumentActions();
  useRegisterActions(document ? getDocumentActions(document) : []);

  const path = document?.path;
  useEffect(() => workspace.expandPages(path?.map(({ id }) => id) ?? []), [workspace, path]);
  return null;
}
