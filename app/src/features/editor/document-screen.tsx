import { PAGE_STYLE_TOKENS } from "@sheaf/core/tokens";
import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../ui/theme";
import { useLiveQuery } from "../session/use-live-query";
import { TabsBar } from "../tabs/tabs-bar";
import { SidePanelProvider } from "../toolbar/side-panel-context";
import { SidePanelSlot } from "../toolbar/side-panel-slot";
import { DocumentToolbar } from "./document-toolbar";
import { EditorContext } from "./editor-context";
import { EditorPane } from "./editor-pane";
import { useEditorHost, type EditorTarget } from "./use-editor-host";

/** Stays mounted between documents, with a null `documentId` before the first one. */
export function DocumentScreen(target: EditorTarget): ReactNode {
  const { documentId } = target;
  const host = useEditorHost(target);
  const { name: themeName, isPhone } = useTheme();
  const insets = useSafeAreaInsets();
  const { data: pageStyle = DEFAULT_PAGE_PROPS.style } = useLiveQuery(
    ["documents"],
    async (client) => (documentId ? (await client.documents.get(documentId))?.style : undefined),
    [documentId],
  );
  const backgroundColor = PAGE_STYLE_TOKENS[pageStyle][themeName].backdrop;

  return (
    <EditorContext value={host}>
      <SidePanelProvider>
        <View style={[styles.screen, { backgroundColor, paddingTop: isPhone ? insets.top : 0 }]}>
          {documentId !== null && <DocumentToolbar documentId={documentId} />}
          {isPhone && <TabsBar />}
          <View style={styles.columns}>
            <EditorPane />
            {documentId !== null && <SidePanelSlot documentId={documentId} />}
          </View>
        </View>
      </SidePanelProvider>
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  columns: { flex: 1, flexDirection: "row" },
});
