import { SPACE } from "@sheaf/core/tokens";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { openLink } from "../../platform/open-link";
import { useAppNavigation } from "../../shell/navigation";
import { ErrorBoundary } from "../../ui/error-boundary";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { runCommand, showErrorToast } from "../../ui/toast";
import { AssetEffects } from "../assets/asset-effects";
import { EditingEffects } from "../editing/editing-effects";
import { KeyboardArea } from "../keyboard-bar/keyboard-area";
import { usePageTools } from "../page-tools/use-page-tools";
import { useWhiteboardScreen } from "../whiteboard/use-whiteboard-screen";
import { useEditor, useEditorMessage, useEditorState } from "./editor-context";
import { EditorPlaceholder } from "./editor-placeholder";
import { EditorSurface } from "./host/editor-surface";

function PageToolEffects(): null {
  usePageTools();
  return null;
}

/** A constant element, so that these components and the pane don't render each other again. */
const EFFECTS = (
  <>
    <PageToolEffects />
    <EditingEffects />
    <AssetEffects />
  </>
);

function EditorCover(): ReactNode {
  const { status } = useEditorState();
  const styles = useStyles();
  if (status === "open" || status === "closed") return null;
  return (
    <View style={[StyleSheet.absoluteFill, status !== "loading" && styles.cover]}>
      <EditorPlaceholder />
    </View>
  );
}

/** The editor of the surrounding EditorContext, or the reason why it shows no document. */
export const EditorPane = memo(function EditorPane(): ReactNode {
  const host = useEditor();
  const { saveError } = useEditorState();
  const { openDocument } = useAppNavigation();
  const styles = useStyles();

  useWhiteboardScreen();
  useEditorMessage("openDocument", ({ target, isNew }) =>
    openDocument(target.documentId, {
      blockId: target.blockId,
      focusTarget: isNew ? "title" : undefined,
    }),
  );
  useEditorMessage("openUrl", ({ url }) => runCommand(() => openLink(url)));
  useEditorMessage("notice", ({ message }) => showErrorToast(message));

  return (
    <KeyboardArea>
      {EFFECTS}
      <ErrorBoundary>
        {saveError !== null && (
          <View role="alert" style={styles.saveError}>
            <Text color="danger" align="center">
              Your latest changes aren’t saved yet. Keep Sheaf open and check that this device has
              free space.
            </Text>
          </View>
        )}
        <View style={styles.pane}>
          <EditorSurface host={host} />
          <EditorCover />
        </View>
      </ErrorBoundary>
    </KeyboardArea>
  );
});

const useStyles = createStyles(({ colors }) => ({
  pane: { flex: 1 },
  cover: { backgroundColor: colors.surface },
  saveError: { padding: SPACE[8], backgroundColor: colors.dangerSoft },
}));
