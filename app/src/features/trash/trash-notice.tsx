import { isAllowed } from "@sheaf/core/permissions";
import { SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../ui/button";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { runCommand } from "../../ui/toast";
import { useDocument } from "../documents/use-document";
import { useClient } from "../session/client-context";

/** Warns that the open page is in Trash, where it can still be edited. */
export function TrashNotice({ documentId }: { documentId: string | null }): ReactNode {
  const styles = useStyles();
  const client = useClient();
  const document = useDocument(documentId);
  if (!document?.isInTrash) return null;
  const { id, role, isSharedRoot } = document;
  return (
    <View style={styles.notice}>
      <Text role="status" variant="small" color="danger" style={styles.message}>
        This page is in Trash. Unless it is restored, it will be deleted for good.
      </Text>
      {isAllowed(role, "trash", { isSharedRoot }) && (
        <Button label="Restore" onPress={() => runCommand(() => client.documents.restore(id))} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE[12],
    paddingHorizontal: SPACE[16],
    paddingVertical: SPACE[8],
    backgroundColor: colors.dangerSoft,
  },
  message: { flexShrink: 1 },
}));
