import { getDisplayName } from "@sheaf/core/accounts";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { SPACE, WIDTHS } from "@sheaf/core/tokens";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PageIcon } from "../features/documents/page-icon";
import { useDocumentMenu } from "../features/documents/use-document-actions";
import { useDocumentCommands } from "../features/documents/use-document-commands";
import { useFavourites } from "../features/documents/use-document";
import { UnreadBadge } from "../features/inbox/unread-badge";
import { PALETTE_SHORTCUT } from "../features/palette/use-palette-action";
import { useUser } from "../features/session/use-user";
import { SharedBadge } from "../features/sharing/shared-screen";
import { SpaceSwitcher } from "../features/spaces/space-switcher";
import { useSpaces } from "../features/spaces/use-spaces";
import { SyncIndicator } from "../features/sync/sync-indicator";
import { DueCount } from "../features/tasks/due-count";
import { DocumentTree } from "../features/tree/document-tree";
import { OutlineRow } from "../features/tree/outline-row";
import { useTree } from "../features/tree/use-tree";
import { Avatar } from "../ui/avatar";
import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";
import { KeyHint } from "../ui/key-hint";
import { Divider } from "../ui/list";
import { NavigationRow } from "../ui/navigation-row";
import { Text } from "../ui/text";
import { useTheme } from "../ui/theme";
import { runCommand } from "../ui/toast";
import { DESTINATIONS, type Destination } from "./destinations";
import { useAppNavigation, useCurrentRoute } from "./navigation";

const BADGES: Partial<Record<Destination["name"], ReactNode>> = {
  Daily: <DueCount />,
  Inbox: <UnreadBadge />,
  Shared: <SharedBadge />,
};

export const Sidebar = memo(function Sidebar() {
  const user = useUser();
  return (
    <View role="navigation" aria-label="Main" style={styles.sidebar}>
      <View style={styles.section}>
        <SpaceSwitcher />
        <DestinationLinks section="search" trailing={<KeyHint shortcut={PALETTE_SHORTCUT} />} />
        <DestinationLinks section="main" />
      </View>
      <SidebarTree />
      <View style={[styles.section, styles.footer]}>
        <DestinationLinks section="footer" />
        <View style={styles.divider}>
          <Divider />
        </View>
        <View style={styles.status}>
          <SyncIndicator hasText />
          <Avatar id={user.id} name={getDisplayName(user)} size={SPACE[20]} />
        </View>
      </View>
    </View>
  );
});

interface DestinationLinkProps {
  destination: Destination;
  isCurrent: boolean;
  trailing: ReactNode;
}

const DestinationLink = memo(function DestinationLink({
  destination,
  isCurrent,
  trailing,
}: DestinationLinkProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <NavigationRow
      label={destination.label}
      leading={<Icon icon={destination.icon} color={isCurrent ? "accent" : "ink2"} />}
      trailing={trailing}
      isCurrent={isCurrent}
      onPress={() => navigation.goTo(destination.name)}
    />
  );
});

function DestinationLinks(props: { section: Destination["sidebar"]; trailing?: ReactNode }) {
  const route = useCurrentRoute();
  return DESTINATIONS.filter(({ sidebar }) => sidebar === props.section).map((destination) => (
    <DestinationLink
      key={destination.name}
      destination={destination}
      isCurrent={route.name === destination.name}
      trailing={BADGES[destination.name] ?? props.trailing}
    />
  ));
}

function SidebarTree(): ReactNode {
  const { sizes } = useTheme();
  const tree = useTree(useSpaces().currentSpace.id);
  const { documentId } = useCurrentRoute();
  return (
    <DocumentTree
      label="Pages"
      tree={tree}
      Row={OutlineRow}
      rowHeight={sizes.navigationRow}
      contentStyle={styles.section}
      selectedId={documentId}
      header={<TreeHeader />}
    />
  );
}

const TreeHeader = memo(function TreeHeader(): ReactNode {
  const { createDocument } = useDocumentCommands();
  return (
    <>
      <Favourites />
      <SectionTitle title="Documents">
        <IconButton
          isCompact
          icon={Plus}
          label="Add a page"
          onPress={() => runCommand(createDocument)}
        />
      </SectionTitle>
    </>
  );
});

function Favourites(): ReactNode {
  const favourites = useFavourites();
  const navigation = useAppNavigation();
  const { documentId } = useCurrentRoute();
  const openDocumentMenu = useDocumentMenu();
  if (favourites.length === 0) return null;
  return (
    <View role="group" aria-label="Favourites">
      <SectionTitle title="Favourites" />
      {favourites.map((page) => (
        <NavigationRow
          key={page.id}
          label={getDisplayTitle(page.title)}
          leading={<PageIcon page={page} />}
          isCurrent={page.id === documentId}
          onPress={() => navigation.openDocument(page.id)}
          onOpenMenu={(anchor) => openDocumentMenu(page.id, anchor)}
        />
      ))}
    </View>
  );
}

function SectionTitle({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.sectionTitle}>
      <Text variant="label" color="ink3">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: WIDTHS.sidebar, paddingVertical: SPACE[8] },
  section: { paddingHorizontal: SPACE[12], paddingBottom: SPACE[2] },
  sectionTitle: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: SPACE[24],
    marginTop: SPACE[12],
    marginBottom: SPACE[2],
    paddingLeft: SPACE[8],
    paddingRight: SPACE[6],
  },
  footer: { paddingTop: SPACE[12] },
  divider: { margin: SPACE[8] },
  status: { flexDirection: "row", alignItems: "center", gap: SPACE[8], paddingRight: SPACE[8] },
});
