import { getDisplayTitle } from "@sheaf/core/blocks";
import { SPACE } from "@sheaf/core/tokens";
import Users from "lucide-react-native/icons/users-round";
import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../shell/navigation";
import { Chip } from "../../ui/chip";
import { ListGroup, ListRow } from "../../ui/list";
import { RelativeTime } from "../../ui/relative-time";
import { Screen, useColumnStyle } from "../../ui/screen";
import { EmptyState, ErrorState, LoadingState } from "../../ui/states";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { PageTile } from "../documents/page-icon";
import { People, PeopleProvider } from "../home/people";
import { UnreadDot } from "../inbox/unread-badge";
import { useLiveQuery } from "../session/use-live-query";
import { NotSyncedChip } from "../sync/not-synced-chip";
import { DocumentTree } from "../tree/document-tree";
import { ExpandButton, getIndent, RowMenuButton, type TreeRowProps } from "../tree/tree-row";
import { useTree, type LoadedTree } from "../tree/use-tree";
import { ROLE_LABELS } from "./role-button";

const NO_IDS: string[] = [];
const ChangedIdsContext = createContext(NO_IDS);

function useChangedIds(): string[] {
  return (
    useLiveQuery(["documents", "preferences", "pulls"], ({ sharing }) => sharing.listChangedIds())
      .data ?? NO_IDS
  );
}

/** For the link to this screen. */
export function SharedBadge(): ReactNode {
  return useChangedIds().length > 0 && <UnreadDot label="Has changes" />;
}

/** On the phone's Home, once something is shared. */
export function SharedLink(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hasChanges = useChangedIds().length > 0;
  const { data } = useLiveQuery(["documents"], ({ lists }) =>
    lists.getTree({ spaceId: null, expandedIds: [], limit: 1 }),
  );
  if (!data?.rows.length) return null;
  return (
    <View style={styles.link}>
      <ListGroup>
        <ListRow
          icon={Users}
          title="Shared with me"
          trailing={hasChanges && <Chip tone="accent" label="Updated" />}
          onPress={() => navigation.goTo("Shared")}
        />
      </ListGroup>
    </View>
  );
}

export function SharedScreen(): ReactNode {
  const { sizes, isPhone } = useTheme();
  const navigation = useAppNavigation();
  const tree = useTree(null);
  return (
    <Screen hasOwnScrolling title="Shared with me" onBack={navigation.goBack}>
      <ChangedIdsContext value={useChangedIds()}>
        <PeopleProvider documentIds={isPhone ? [] : tree.nearbyRows.map(({ id }) => id)}>
          <DocumentTree
            label="Shared with me"
            tree={tree}
            Row={SharedRow}
            rowHeight={sizes.listRow + SPACE[16]}
            contentStyle={useColumnStyle()}
            footer={tree.rows.length === 0 && <EmptyList tree={tree} />}
          />
        </PeopleProvider>
      </ChangedIdsContext>
    </Screen>
  );
}

function EmptyList({ tree }: { tree: LoadedTree }): ReactNode {
  if (tree.error) return <ErrorState error={tree.error} onRetry={tree.retry} />;
  if (tree.isLoading) return <LoadingState />;
  return (
    <EmptyState
      icon={Users}
      title="Nothing shared yet"
      message="When you accept an invitation, its page appears here and works offline like your own."
    />
  );
}

function SharedRow(props: TreeRowProps): ReactNode {
  const { row, itemProps } = props;
  const styles = useStyles();
  const isChanged = use(ChangedIdsContext).includes(row.id);
  const title = getDisplayTitle(row.title);
  return (
    <Touchable
      {...itemProps}
      aria-label={isChanged ? `${title}, updated` : title}
      style={[styles.row, { paddingLeft: getIndent(row, SPACE[20]) }]}
    >
      <PageTile isLarge page={row} />
      <View style={styles.texts}>
        <Text weight={isChanged ? 600 : 500} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="ink3" numberOfLines={1}>
          {ROLE_LABELS[row.role]} · Edited <RelativeTime isInline time={row.updatedAt} />
        </Text>
      </View>
      {isChanged && <Chip tone="accent" label="Updated" />}
      <NotSyncedChip documentId={row.id} />
      <People documentId={row.id} />
      <View style={styles.buttons}>
        <ExpandButton {...props} />
        <RowMenuButton {...props} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isPhone }) => ({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[8],
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  link: { marginTop: SPACE[16] },
  texts: { flex: 1, marginLeft: SPACE[4] },
  buttons: {
    flexDirection: "row",
    justifyContent: "flex-end",
    minWidth: isPhone ? 0 : SPACE[24] * 2,
  },
}));
