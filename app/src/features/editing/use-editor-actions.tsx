import type { ActionDescription } from "@sheaf/core/editor-messages";
import { useMemo } from "react";
import { SvgXml } from "react-native-svg";
import type { Snapshot } from "valtio";
import type { IconSource } from "../../ui/icon";
import { useEditorState } from "../editor/editor-context";

export interface EditorAction extends Snapshot<ActionDescription> {
  icon: IconSource;
  isEnabled: boolean;
  isActive: boolean;
}

function createIcon(xml: string): IconSource {
  return ({ color, size }) => <SvgXml xml={xml} color={color} width={size} height={size} />;
}

/** The editor's actions, with their status for its current selection. */
export function useEditorActions(): EditorAction[] {
  const { actions, selection } = useEditorState();
  const actionsWithIcons = useMemo(
    () => actions.map((action) => ({ ...action, icon: createIcon(action.iconSvg) })),
    [actions],
  );
  return actionsWithIcons.map((action) => ({
    ...action,
    isEnabled: selection?.enabledActionIds.includes(action.id) ?? false,
    isActive: selection?.activeActionIds.includes(action.id) ?? false,
  }));
}
