import type { ComponentType, ReactNode } from "react";
import { useIsScreenVisible } from "../../ui/screen-visibility";
import { CommentsPanel } from "../comments/comments-panel";
import { OutlinePanel } from "../outline/outline-panel";
import { useOpenPanel, type DocumentPanelProps } from "./side-panel-context";
import { useEditorRefocus } from "./use-editor-refocus";

/** Each renders a `SidePanel`. */
const SIDE_PANELS: Record<string, ComponentType<DocumentPanelProps>> = {
  comments: CommentsPanel,
  outline: OutlinePanel,
};

/** The open panel. It stays open from one document to the next, with fresh state. */
export function SidePanelSlot({
  documentId,
  fallback,
}: {
  documentId: string;
  fallback?: ReactNode;
}): ReactNode {
  const [name, setName] = useOpenPanel();
  const isVisible = useIsScreenVisible();
  const refocusEditor = useEditorRefocus();
  function closePanel(): void {
    setName(null);
    refocusEditor();
  }
  const Panel = name === null ? undefined : SIDE_PANELS[name];
  if (!Panel || !isVisible) return fallback;
  return <Panel key={documentId} documentId={documentId} onClose={closePanel} />;
}
