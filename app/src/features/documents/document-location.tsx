import type { DocumentWithPath } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CornerLeftUp from "lucide-react-native/icons/corner-left-up";
import PanelLeft from "lucide-react-native/icons/panel-left";
import { Fragment, memo, type ReactNode } from "react";
import { View } from "react-native";
import { useSnapshot } from "valtio";
import { DESTINATIONS } from "../../shell/destinations";
import { useAppNavigation, useCurrentRoute } from "../../shell/navigation";
import { getAnchor } from "../../ui/anchor";
import { Icon } from "../../ui/icon";
import { IconButton } from "../../ui/icon-button";
import { useMenu, type MenuItem } from "../../ui/menu";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { Touchable, type TouchableProps } from "../../ui/touchable";
import { defineActions, DOCUMENT_GROUP, useRegisterActions } from "../actions/action-registry";
import { useSpaces } from "../spaces/use-spaces";
import { NotSyncedButton } from "../sync/not-synced-button";
import { SyncIndicator } from "../sync/sync-indicator";
import { useIsNotSynced } from "../sync/sync-status";
import { useWorkspace } from "../workspace/workspace-store";
import { useDocument } from "./use-document";

const MAX_CRUMB_COUNT = 3;
const DESTINATIONS_BY_KIND = { daily: "Daily", template: "Templates" } as const;

export interface DocumentLocationProps {
  documentId: string;
  /** Replaces the page's own breadcrumbs. */
  breadcrumbs?: ReactNode;
}

/** The leading half of a document's toolbar: where the page is, and the ways out of it. */
export function DocumentLocation({ documentId, breadcrumbs }: DocumentLocationProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const document = useDocument(documentId);
  const isNotSynced = useIsNotSynced(documentId);
  const parent = document?.path.at(-1);
  useRegisterActions(
    defineActions(DOCUMENT_GROUP, [
      parent !== undefined && {
        id: "document.parent",
        label: "Go to parent page",
        icon: CornerLeftUp,
        section: "use",
        run: () => navigation.openDocument(parent.id),
      },
    ]),
  );
  return (
    <View style={styles.location}>
      {isPhone ? (
        <BackButton />
      ) : (
        <>
          <SidebarToggle />
          <IconButton icon={ArrowLeft} label="Back" onPress={navigation.goBack} />
          {breadcrumbs ?? (document && <Breadcrumbs document={document} />)}
        </>
      )}
      {isNotSynced && <NotSyncedButton documentId={documentId} />}
      <View style={styles.spacer} />
      {isPhone && !isNotSynced && <SyncIndicator />}
    </View>
  );
}

/** Names the screen that it leads to. */
function BackButton(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { previous } = useCurrentRoute();
  const document = useDocument(previous.documentId);
  const destination = DESTINATIONS.find(({ name }) => name === previous.name);
  return (
    <Touchable aria-label="Back" feedback="opacity" onPress={navigation.goBack} style={styles.back}>
      <Icon icon={ChevronLeft} size={SPACE[24]} />
      <Text color="ink2" numberOfLines={1} style={styles.backLabel}>
        {document ? getDisplayTitle(document.title) : destination?.label}
      </Text>
    </Touchable>
  );
}

const SidebarToggle = memo(function SidebarToggle(): ReactNode {
  const { state } = useWorkspace();
  const { isSidebarHidden } = useSnapshot(state);
  const label = isSidebarHidden ? "Show sidebar" : "Hide sidebar";
  const run = (): void => void (state.isSidebarHidden = !isSidebarHidden);
  useRegisterActions([
    { id: "sidebar", label, icon: PanelLeft, group: "General", shortcut: "Mod+\\", run },
  ]);
  return (
    <>
      <IconButton icon={PanelLeft} label={label} onPress={run} />
      {isSidebarHidden && <SyncIndicator />}
    </>
  );
});

function Breadcrumbs({ document }: { document: DocumentWithPath }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const openMenu = useMenu();
  const space = useSpaces().spaces.find(({ id }) => id === document.spaceId);

  function showSpace(): void {
    if (space) workspace.state.spaceId = space.id;
    navigation.goTo("Home");
  }

  const { kind, role } = document.path[0] ?? document;
  const destination = role === "owner" && kind !== "page" && DESTINATIONS_BY_KIND[kind];
  const items: MenuItem[] = [
    destination
      ? { label: destination, run: () => navigation.goTo(destination) }
      : { label: space?.label ?? "Home", run: showSpace },
    ...document.path.map(({ id, title }) => ({
      label: getDisplayTitle(title),
      run: () => navigation.openDocument(id),
    })),
  ];
  const menuProps: TouchableProps = {
    role: "button",
    "aria-label": "Parent pages",
    onPress: (event) => openMenu({ title: "Parent pages", items, anchor: getAnchor(event) }),
  };

  return (
    <View role="navigation" aria-label="Breadcrumbs" style={styles.crumbs}>
      {items.length > MAX_CRUMB_COUNT && <Crumb label="…" {...menuProps} />}
      {items.slice(-MAX_CRUMB_COUNT).map(({ label, run }, index) => (
        <Fragment key={index}>
          <Crumb label={label} onPress={run} />
          <Icon icon={ChevronRight} color="ink3" size={SPACE[12]} />
        </Fragment>
      ))}
      <Text variant="small" weight={600} numberOfLines={1} style={styles.title}>
        {getDisplayTitle(document.title)}
      </Text>
    </View>
  );
}

function Crumb({ label, ...props }: TouchableProps & { label: string }): ReactNode {
  return (
    <Touchable role="link" style={useStyles().crumb} {...props}>
      <Text variant="small" color="ink2" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  location: { flex: 1, flexDirection: "row", alignItems: "center" },
  back: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[4],
    minWidth: sizes.iconTarget,
    minHeight: sizes.iconTarget,
    paddingHorizontal: SPACE[10],
    borderRadius: RADIUS.row,
  },
  backLabel: { flexShrink: 1 },
  spacer: { flexGrow: 1 },
  crumbs: { flexShrink: 1, flexDirection: "row", alignItems: "center" },
  crumb: {
    flexShrink: 1,
    justifyContent: "center",
    minHeight: sizes.iconTarget,
    paddingHorizontal: SPACE[6],
    borderRadius: RADIUS.row,
  },
  title: { flexShrink: 1, marginLeft: SPACE[6], marginRight: SPACE[10] },
}));
