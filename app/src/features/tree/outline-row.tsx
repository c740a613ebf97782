import { getDisplayTitle } from "@sheaf/core/blocks";
import { SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { NavigationRow } from "../../ui/navigation-row";
import { createStyles } from "../../ui/theme";
import { PageIcon } from "../documents/page-icon";
import { ExpandButton, getIndent, RowMenuButton, type TreeRowProps } from "./tree-row";

/** The compact row of the sidebar and the page picker. */
export function OutlineRow(props: TreeRowProps): ReactNode {
  const { row, itemProps } = props;
  const styles = useStyles();
  return (
    <NavigationRow
      {...itemProps}
      label={getDisplayTitle(row.title)}
      isCurrent={itemProps["aria-selected"]}
      style={[styles.row, { paddingLeft: getIndent(row, SPACE[16]) }]}
      leading={
        <>
          <View style={styles.toggle}>
            <ExpandButton {...props} />
          </View>
          <PageIcon page={row} />
        </>
      }
      trailing={
        // While the button is invisible, the title may use its room.
        itemProps.onOpenMenu && (
          <View dataSet={{ hoverExpand: true }}>
            <RowMenuButton {...props} />
          </View>
        )
      }
    />
  );
}

const useStyles = createStyles(({ sizes, isPhone }) => ({
  row: { flex: 1 },
  toggle: { width: isPhone ? sizes.iconTarget : SPACE[24] },
}));
