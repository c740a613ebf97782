import ListTree from "lucide-react-native/icons/list-tree";
import type { ReactNode } from "react";
import { useSidePanel } from "../toolbar/side-panel-context";
import { ToolbarButton } from "../toolbar/toolbar-button";

export function OutlineButton(): ReactNode {
  const { isOpen, toggle } = useSidePanel("outline");
  const action = {
    id: "outline",
    label: "Outline",
    icon: ListTree,
    shortcut: "Mod+Alt+O",
    run: toggle,
  };
  return <ToolbarButton isSecondary isActive={isOpen} action={action} />;
}
