import { getDisplayTitle } from "@sheaf/core/blocks";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useEffect, useState, type ReactNode } from "react";
import { getAnchor, type Anchor } from "../../ui/anchor";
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
  const [pressedAnchor, setPressedAnchor] = useState<Anchor | null>(null);

  // A press waits for the document, because most of its actions are registered only then.
  useEffect(() => {
    if (!pressedAnchor || !document) return;
    setPressedAnchor(null);
    const actions = registry.listActions().filter(({ group }) => group === DOCUMENT_GROUP);
    const title = getDisplayTitle(document.title);
    openMenu({ title, anchor: pressedAnchor, items: sortDestructiveLast(actions) });
  }, [pressedAnchor, document, registry, openMenu]);

  if (document === null) return null;
  return (
    <IconButton
      icon={Ellipsis}
      label="More actions"
      aria-haspopup="menu"
      onPress={(event) => setPressedAnchor(getAnchor(event))}
    />
  );
}
