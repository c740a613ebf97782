import { PAGE_STYLE_TOKENS } from "@sheaf/core/tokens";
import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import { useImperativeHandle, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";
import { useIsScreenVisible } from "../../ui/screen-visibility";
import { useTheme } from "../../ui/theme";
import { CommenterNotice } from "../comments/comments-button";
import { CommentsProvider } from "../comments/comments-context";
import { DailyEditorEffects } from "../daily/daily-editor-effects";
import { useLiveQuery } from "../session/use-live-query";
import { TabsBar } from "../tabs/tabs-bar";
import { SidePanelProvider, useOpenPanel } from "../toolbar/side-panel-context";
import { SidePanelSlot } from "../toolbar/side-panel-slot";
import { TrashNotice } from "../trash/trash-notice";
import { HiddenInFullScreen, useIsFullScreen } from "../whiteboard/full-screen";
import { useWorkspace } from "../workspace/workspace-store";
import { DocumentToolbar, EmptyToolbar } from "./document-toolbar";
import { EditorContext, useEditor } from "./editor-context";
import { EditorPane } from "./editor-pane";
import type { EditorHost } from "./host/editor-host";
import { useEditorHost, type EditorTarget } from "./use-editor-host";

// It shares the editor's renderer, so it is in this bundle.
export { PagePreview } from "../preview/page-preview";

interface DocumentScreenProps extends EditorTarget {
  /** Holds the host while a preloaded document would be drawn at its final size and position. */
  editorRef?: Ref<EditorHost>;
  breadcrumbs?: ReactNode;
  /** Above the editor. */
  header?: ReactNode;
  /** Beside the editor, while no side panel is open. */
  aside?: ReactNode;
}

/** Stays mounted between documents, with a null `documentId` before the first one. */
export function DocumentScreen(props: DocumentScreenProps): ReactNode {
  const { editorRef, breadcrumbs, header, aside, ...target } = props;
  const { documentId } = target;
  const { host, isZoomUniform } = useEditorHost(target);
  const isVisible = useIsScreenVisible();
  const { name: themeName, isPhone, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { data: pageStyle = DEFAULT_PAGE_PROPS.style } = useLiveQuery(
    ["documents"],
    async (client) => (documentId ? (await client.documents.get(documentId))?.style : undefined),
    [documentId],
  );
  const { backdrop } = PAGE_STYLE_TOKENS[pageStyle][themeName];
  const backgroundColor = useIsFullScreen() ? colors.surface : backdrop;

  return (
    <EditorContext value={host}>
      <SidePanelProvider>
        {isZoomUniform && !isPhone && <PreloadHandle ref={editorRef} />}
        <CommentsProvider documentId={documentId}>
          <View style={[styles.screen, { backgroundColor, paddingTop: isPhone ? insets.top : 0 }]}>
            <HiddenInFullScreen>
              {documentId === null ? (
                <EmptyToolbar />
              ) : (
                <DocumentToolbar documentId={documentId} breadcrumbs={breadcrumbs} />
              )}
              {isPhone && <TabsBar />}
              {isPhone && <CommenterNotice documentId={documentId} />}
              {isVisible && <TrashNotice documentId={documentId} />}
            </HiddenInFullScreen>
            <View style={styles.columns}>
              <View style={styles.screen}>
                <HiddenInFullScreen>{header}</HiddenInFullScreen>
                <EditorPane />
              </View>
              <HiddenInFullScreen>
                {documentId !== null && <SidePanelSlot documentId={documentId} fallback={aside} />}
              </HiddenInFullScreen>
            </View>
          </View>
          {documentId !== null && <DailyEditorEffects documentId={documentId} />}
        </CommentsProvider>
      </SidePanelProvider>
    </EditorContext>
  );
}

function PreloadHandle({ ref }: { ref?: Ref<EditorHost> }): null {
  const host = useEditor();
  const [panelName] = useOpenPanel();
  const { isSidebarHidden } = useSnapshot(useWorkspace().state);
  useImperativeHandle(panelName === null && !isSidebarHidden ? ref : null, () => host, [host]);
  return null;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  columns: { flex: 1, flexDirection: "row" },
});
