import ListTree from "lucide-react-native/icons/list-tree";
import type { ReactNode } from "react";
import { SidePanel } from "../../ui/side-panel";
import { EmptyState } from "../../ui/states";
import { useTheme } from "../../ui/theme";
import { useLazyModule } from "../../ui/use-lazy-module";
import { useStableCallback } from "../../ui/use-stable-callback";
import { useEditor, useEditorState } from "../editor/editor-context";
import type { DocumentPanelProps } from "../toolbar/side-panel-context";
import { useOutline } from "./use-outline";

// In the browser, nothing else needs Reanimated and the gesture libraries.
const importOutlineList = () => import("./outline-list");

export function OutlinePanel({ onClose }: DocumentPanelProps): ReactNode {
  const editor = useEditor();
  const { isEditable } = useEditorState();
  const { isPhone } = useTheme();
  const { rows, moveRow } = useOutline();
  const { module, fallback } = useLazyModule(importOutlineList);

  const revealBlock = useStableCallback((blockId: string) => {
    editor.runCommand({ name: "revealBlock", blockId });
    if (isPhone) onClose();
  });

  function renderContent(): ReactNode {
    if (rows?.length === 0) {
      return (
        <EmptyState
          icon={ListTree}
          title="Nothing here yet"
          message="Headings and other blocks appear here as you write."
        />
      );
    }
    if (!rows || !module) return fallback;
    return (
      <module.OutlineList
        rows={rows}
        onPress={revealBlock}
        onMove={isEditable ? moveRow : undefined}
      />
    );
  }

  return (
    <SidePanel hasOwnScrolling title="Outline" onClose={onClose}>
      {renderContent()}
    </SidePanel>
  );
}
