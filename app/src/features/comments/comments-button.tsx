import { SPACE } from "@sheaf/core/tokens";
import MessageCircle from "lucide-react-native/icons/message-circle";
import MessageCircleMore from "lucide-react-native/icons/message-circle-more";
import type { ReactNode } from "react";
import { Chip } from "../../ui/chip";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { useDocument } from "../documents/use-document";
import { useSidePanel } from "../toolbar/side-panel-context";
import { ToolbarButton } from "../toolbar/toolbar-button";
import { useComments } from "./comments-context";

export function CommentsButton(): ReactNode {
  const { isPhone } = useTheme();
  const panel = useSidePanel("comments");
  const openCount = useComments().threads?.filter(({ resolved }) => !resolved).length ?? 0;
  // The phone has no room for the count.
  const icon = isPhone && openCount > 0 ? MessageCircleMore : MessageCircle;
  return (
    <ToolbarButton
      action={{ id: "document.comments", label: "Comments", icon, run: panel.toggle }}
      text={openCount > 0 ? String(openCount) : undefined}
      isActive={panel.isOpen}
    />
  );
}

/** Tells a commenter why the page takes no typing. */
export function CommenterChip({ documentId }: { documentId: string }): ReactNode {
  const { isPhone } = useTheme();
  const role = useDocument(documentId)?.role;
  return role === "commenter" && !isPhone && <Chip label="You can comment" />;
}

/** The same for the phone, whose toolbar has no room for the chip. */
export function CommenterNotice({ documentId }: { documentId: string | null }): ReactNode {
  if (useDocument(documentId)?.role !== "commenter") return null;
  return (
    <Text variant="caption" color="ink2" align="center" style={{ paddingBottom: SPACE[6] }}>
      You can comment. Select some text to start.
    </Text>
  );
}
