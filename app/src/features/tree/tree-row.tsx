// What the different drawings of a tree row have in common.
import type { TreeRow } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { getAnchor } from "../../ui/anchor";
import { IconButton } from "../../ui/icon-button";
import { useTheme } from "../../ui/theme";
import type { TouchableProps } from "../../ui/touchable";

/** Deeper pages are indented no further, so that their titles keep some room. */
const MAX_INDENT_DEPTH = 7;

export interface TreeRowProps {
  row: TreeRow;
  isFirst: boolean;
  isLast: boolean;
  /** For the row's `Touchable`: its role, state and handlers. */
  itemProps: TouchableProps;
  onToggle: () => void;
}

export function getIndent({ depth }: TreeRow, step: number): number {
  return Math.min(depth, MAX_INDENT_DEPTH) * step;
}

export function ExpandButton({ row, onToggle }: TreeRowProps): ReactNode {
  if (row.childCount === 0) return null;
  return (
    <IconButton
      isCompact
      icon={row.isExpanded ? ChevronDown : ChevronRight}
      label={`${row.isExpanded ? "Collapse" : "Expand"} ${getDisplayTitle(row.title)}`}
      // The arrow keys do this from the row itself.
      tabIndex={-1}
      onPress={onToggle}
    />
  );
}

export function RowMenuButton({ row, itemProps }: TreeRowProps): ReactNode {
  const { isPhone } = useTheme();
  const { onOpenMenu, tabIndex } = itemProps;
  if (!onOpenMenu) return null;
  return (
    <IconButton
      isCompact
      icon={Ellipsis}
      color="ink3"
      label={`Actions for ${getDisplayTitle(row.title)}`}
      aria-haspopup="menu"
      tabIndex={tabIndex}
      dataSet={isPhone ? undefined : { hoverReveal: true }}
      onPress={(event) => onOpenMenu(getAnchor(event))}
    />
  );
}
