import { getDisplayTitle } from "@sheaf/core/blocks";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { getAnchor } from "../../ui/anchor";
import { IconButton } from "../../ui/icon-button";
import { useMenu } from "../../ui/menu";
import { DOCUMENT_GROUP, useActionRegistry } from "../actions/action-registry";
import { useDocument } from "./use-document";
import { sortDestructiveLast } from "./use-document-actions";

/** Opens a menu of every action that is registered for the document on screen. */
export function DocumentMenuButton({ documentId }: { documentId: string }): ReactNode {
  const registry = useActionRegistry();
  const openMenu = useMenu();
  const document = useDocument(documentId);
  if (document === null) return null;
  return (
    <IconButton
      icon={Ellipsis}
      label="More actions"
      aria-haspopup="menu"
      onPress={(event) => {
        const actions = registry.listActions().filter(({ group }) => group === DOCUMENT_GROUP);
        const title = getDisplayTitle(document?.title ?? "");
        openMenu({ title, anchor: getAnchor(event), items: sortDestructiveLast(actions) });
      }}
    />
  );
}
