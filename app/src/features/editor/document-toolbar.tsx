import { SPACE } from "@sheaf/core/tokens";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsScreenVisible } from "../../ui/screen-visibility";
import { createStyles } from "../../ui/theme";
import { DocumentLocation, type DocumentLocationProps } from "../documents/document-location";
import { DocumentMenuButton } from "../documents/document-menu-button";
import { useDocument } from "../documents/use-document";
import { TOOLBAR_ITEMS } from "../toolbar/toolbar-items";

export const DocumentToolbar = memo(function DocumentToolbar({
  documentId,
  breadcrumbs,
}: DocumentLocationProps): ReactNode {
  const styles = useStyles();
  const hasDocument = useDocument(documentId) !== null;
  return (
    <View role="toolbar" aria-label="Document" style={styles.toolbar}>
      <DocumentLocation documentId={documentId} breadcrumbs={breadcrumbs} />
      {hasDocument &&
        TOOLBAR_ITEMS.map((Item, index) => <Item key={index} documentId={documentId} />)}
      <DocumentMenuButton documentId={documentId} />
      <ToolbarCover />
    </View>
  );
});

/** A preloaded document is drawn while the screen still has the previous one's toolbar. */
function ToolbarCover(): ReactNode {
  const styles = useStyles();
  return !useIsScreenVisible() && <View style={[StyleSheet.absoluteFill, styles.cover]} />;
}

/** Reserves the toolbar's space, because the first document is drawn before its toolbar. */
export function EmptyToolbar(): ReactNode {
  return <View style={useStyles().toolbar} />;
}

const useStyles = createStyles(({ colors, sizes, isPhone }) => ({
  cover: { backgroundColor: colors.surface },
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.toolbar,
    paddingHorizontal: isPhone ? SPACE[4] : SPACE[8],
    ...(!isPhone && {
      gap: SPACE[4],
      backgroundColor: colors.surface,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.line,
    }),
  },
}));
