import { getDisplayTitle } from "@sheaf/core/blocks";
import { SPACE } from "@sheaf/core/tokens";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "../../ui/format-count";
import { RelativeTime } from "../../ui/relative-time";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { PageTile } from "../documents/page-icon";
import { NotSyncedChip } from "../sync/not-synced-chip";
import { ExpandButton, getIndent, RowMenuButton, type TreeRowProps } from "../tree/tree-row";
import { People } from "./people";
import { SectionTitle } from "./section-title";

const COLUMN_WIDTH = 98;

export function TableHeader(): ReactNode {
  const styles = useStyles();
  return (
    <SectionTitle title="All documents">
      <Text variant="label" color="ink3" style={styles.people}>
        People
      </Text>
      <Text variant="label" color="ink3" align="right" style={styles.edited}>
        Edited
      </Text>
    </SectionTitle>
  );
}

/** A row of Home's tree on the desktop. */
export function TableRow(props: TreeRowProps): ReactNode {
  const { row, itemProps } = props;
  const styles = useStyles();
  return (
    <Touchable {...itemProps} style={[styles.row, { paddingLeft: getIndent(row, SPACE[24]) }]}>
      <View style={styles.toggle}>
        <ExpandButton {...props} />
      </View>
      <NameCell row={row} />
      <RowMenuButton {...props} />
      <DetailCells row={row} />
    </Touchable>
  );
}

// The cells are memoised, because a press moves the tab stop before it opens the page.
const NameCell = memo(function NameCell({ row }: Pick<TreeRowProps, "row">): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.name}>
      <PageTile page={row} />
      <Text weight={500} numberOfLines={1} style={styles.title}>
        {getDisplayTitle(row.title)}
      </Text>
      {row.childCount > 0 && (
        <Text variant="caption" color="ink3" style={styles.count}>
          {formatCount(row.childCount, "page")}
        </Text>
      )}
      <NotSyncedChip documentId={row.id} />
    </View>
  );
});

const DetailCells = memo(function DetailCells({ row }: Pick<TreeRowProps, "row">): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.people}>
        <People
          documentId={row.id}
          fallback={
            <Text variant="caption" color="ink3">
              Only you
            </Text>
          }
        />
      </View>
      <Text variant="caption" color="ink3" align="right" style={styles.edited}>
        <RelativeTime time={row.updatedAt} />
      </Text>
    </>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  toggle: { width: SPACE[24], marginRight: SPACE[4] },
  name: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[8],
    marginRight: SPACE[8],
  },
  title: { flexShrink: 1 },
  count: { flexShrink: 0 },
  people: { width: COLUMN_WIDTH, marginLeft: SPACE[16] },
  edited: { width: COLUMN_WIDTH, paddingRight: SPACE[8] },
}));
