import type { DocumentItem } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { RADIUS, SPACE, WIDTHS } from "@sheaf/core/tokens";
import { memo, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useAppNavigation } from "../../shell/navigation";
import { RelativeTime } from "../../ui/relative-time";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { Touchable, type TouchableProps } from "../../ui/touchable";
import { Miniature } from "../documents/miniature";
import { useDocumentMenu } from "../documents/use-document-actions";
import { useSession } from "../session/session-context";
import { useLiveQuery } from "../session/use-live-query";
import { People, PeopleProvider } from "./people";
import { SectionTitle } from "./section-title";

const PHONE_PAGE_COUNT = 8;

/** A scrolling strip on the phone. On the desktop, as many pages as fill one row. */
export const RecentPages = memo(function RecentPages() {
  const { isPhone, sizes } = useTheme();
  const styles = useStyles();
  const openDocumentMenu = useDocumentMenu();
  const rowWidth = useWindowDimensions().width - WIDTHS.sidebar - sizes.screenPadding * 2;
  const columnCount = Math.round(rowWidth / (sizes.miniatureWidth + SPACE[16]));
  const pageCount = isPhone ? PHONE_PAGE_COUNT : columnCount;
  const { data: pages = [] } = useLiveQuery(
    ["documents", "blocks"],
    (client) => client.lists.getRecent(pageCount),
    [pageCount],
  );
  if (pages.length === 0) return null;

  const cards = pages.map((page) => (
    <View
      key={page.id}
      style={isPhone ? styles.stripCell : [styles.rowCell, { width: `${100 / columnCount}%` }]}
    >
      <RecentCard page={page} onOpenMenu={(anchor) => openDocumentMenu(page.id, anchor)} />
    </View>
  ));
  return (
    <PeopleProvider documentIds={pages.map(({ id }) => id)}>
      <View role="group" aria-label="Recent">
        <SectionTitle title="Recent" />
        {isPhone ? (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.stripContent}
          >
            {cards}
          </ScrollView>
        ) : (
          <View style={styles.row}>{cards}</View>
        )}
      </View>
    </PeopleProvider>
  );
});

function RecentCard({ page, ...props }: TouchableProps & { page: DocumentItem }): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { session } = useSession();
  const title = getDisplayTitle(page.title);
  return (
    <Touchable
      role="link"
      aria-label={title}
      feedback="opacity"
      onPress={() => navigation.openDocument(page.id)}
      style={styles.card}
      {...props}
    >
      <Miniature page={page} hasLeaves={page.childCount > 0 || page.kind === "daily"} />
      <View style={styles.caption}>
        <View style={styles.texts}>
          <Text variant={isPhone ? "small" : "body"} weight={600} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="ink3">
            <RelativeTime time={Math.max(page.updatedAt, page.openedAt)} />
          </Text>
        </View>
        {!isPhone && <People documentId={page.id} omittedUserId={session.user.id} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  strip: { marginHorizontal: -sizes.screenPadding, marginBottom: SPACE[4] },
  stripContent: { gap: SPACE[12], paddingHorizontal: sizes.screenPadding },
  stripCell: { width: sizes.miniatureWidth },
  row: { flexDirection: "row", marginHorizontal: -SPACE[8], marginBottom: SPACE[16] },
  rowCell: { paddingHorizontal: SPACE[8] },
  card: { gap: SPACE[8], borderRadius: RADIUS.card },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[4],
    paddingHorizontal: SPACE[2],
  },
  texts: { flex: 1 },
}));
