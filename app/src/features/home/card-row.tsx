import { getDisplayTitle } from "@sheaf/core/blocks";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { Touchable, type TouchableProps } from "../../ui/touchable";
import { PageTile } from "../documents/page-icon";
import { NotSyncedChip } from "../sync/not-synced-chip";
import { ExpandButton, getIndent, RowMenuButton, type TreeRowProps } from "../tree/tree-row";
import type { DocumentItem } from "@sheaf/client";

interface CardRowProps extends Omit<TouchableProps, "children"> {
  page: DocumentItem;
  isFirst: boolean;
  isLast: boolean;
  indent?: number;
  children?: ReactNode;
}

/** A page in a list on the phone. Each row draws its part of the card, as the list is windowed. */
export function CardRow(props: CardRowProps): ReactNode {
  const { page, isFirst, isLast, indent = 0, children, ...touchableProps } = props;
  const styles = useStyles();
  const title = getDisplayTitle(page.title);
  return (
    <Touchable
      aria-label={title}
      {...touchableProps}
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { paddingLeft: SPACE[12] + indent },
      ]}
    >
      <PageTile page={page} />
      <View style={[styles.content, !isFirst && styles.divided]}>
        <Text numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <NotSyncedChip documentId={page.id} />
        {children}
      </View>
    </Touchable>
  );
}

export function CardTreeRow(props: TreeRowProps): ReactNode {
  const { row, isFirst, isLast, itemProps } = props;
  return (
    <CardRow
      {...itemProps}
      page={row}
      isFirst={isFirst}
      isLast={isLast}
      indent={getIndent(row, SPACE[20])}
    >
      <ExpandButton {...props} />
      <RowMenuButton {...props} />
    </CardRow>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  row: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[10],
    minHeight: sizes.listRow,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    paddingRight: SPACE[2],
  },
  divided: { borderTopWidth: 1, borderColor: colors.line },
  title: { flex: 1 },
}));
