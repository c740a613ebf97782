import { RADIUS, SPACE } from "@sheaf/core/tokens";
import { useLayoutEffect, useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";
import { useKeyBindings } from "../features/actions/use-key-bindings";
import { useCaptureEntryPoints } from "../features/daily/quick-capture";
import { usePdfEngineCaching } from "../features/export/use-pdf-engine-caching";
import { LimitNotices } from "../features/plans/use-paywall";
import { SyncNotices } from "../features/sync/sync-notices";
import { TabsBar } from "../features/tabs/tabs-bar";
import { useTabs } from "../features/tabs/tabs-context";
import { useTabActions } from "../features/tabs/use-tab-actions";
import { useTabCleanup } from "../features/tabs/use-tab-cleanup";
import { useReminders } from "../features/tasks/use-reminders";
import { FullScreenProvider, HiddenInFullScreen } from "../features/whiteboard/full-screen";
import { useWorkspace } from "../features/workspace/workspace-store";
import { OverlayProvider } from "../ui/overlay";
import { createStyles, useTheme } from "../ui/theme";
import { BackGesture } from "./back-gesture";
import { DestinationTab } from "./destination-tab";
import { CurrentRouteContext, useCurrentRoute } from "./navigation";
import { getVisitedRoute, type NavigationState } from "./routing";
import { Sidebar } from "./sidebar";
import { useGlobalActions } from "./use-global-actions";
import { WindowTitle } from "./window-title";

// Constant elements, so that a change of route renders only the components that read it.
const SIDEBAR = (
  <HiddenInFullScreen>
    <Sidebar />
  </HiddenInFullScreen>
);
const TABS_BAR = (
  <HiddenInFullScreen>
    <TabsBar leading={<DestinationTab />} />
  </HiddenInFullScreen>
);
const EFFECTS = (
  <>
    <GlobalEffects />
    <RouteEffects />
    <WindowTitle />
    <SyncNotices />
    <LimitNotices />
  </>
);

/** The frame around the screens. On the desktop it adds the sidebar and the tabs bar. */
export function ShellLayout(props: { state: NavigationState; children: ReactNode }): ReactNode {
  const { state, children } = props;
  const { isPhone } = useTheme();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { isSidebarHidden } = useSnapshot(useWorkspace().state);
  const route = useMemo(
    () => ({ ...getVisitedRoute(state, 0), previous: getVisitedRoute(state, 1) }),
    [state],
  );
  // Phone screens draw under the status and home bars. The shell keeps clear of everything else.
  const screenInsets = useMemo(
    () => ({ top: isPhone ? top : 0, bottom: isPhone ? bottom : 0, left: 0, right: 0 }),
    [isPhone, top, bottom],
  );
  // Only a document's toolbar can bring the sidebar back.
  const hasToolbar = route.documentId !== null || route.name === "Daily";
  const hasSidebar = !isPhone && !(isSidebarHidden && hasToolbar);
  return (
    <CurrentRouteContext value={route}>
      <OverlayProvider>
        <FullScreenProvider>
          <View
            style={[
              styles.shell,
              { marginLeft: left, marginRight: right },
              !isPhone && { marginTop: top, marginBottom: bottom },
            ]}
          >
            {hasSidebar && SIDEBAR}
            <View style={[styles.column, !isPhone && !hasSidebar && styles.columnAlone]}>
              {!isPhone && TABS_BAR}
              <View role="main" style={styles.main}>
                <SafeAreaInsetsContext value={screenInsets}>
                  <BackGesture>{children}</BackGesture>
                </SafeAreaInsetsContext>
              </View>
            </View>
          </View>
        </FullScreenProvider>
        {EFFECTS}
      </OverlayProvider>
    </CurrentRouteContext>
  );
}

function GlobalEffects(): null {
  useGlobalActions();
  useCaptureEntryPoints();
  useReminders();
  usePdfEngineCaching();
  useKeyBindings();
  return null;
}

function RouteEffects(): null {
  const { documentId } = useCurrentRoute();
  const tabs = useTabs();
  const workspace = useWorkspace();
  useLayoutEffect(() => {
    workspace.state.isOnDocument = documentId !== null;
    if (documentId) tabs.openTab(documentId);
  }, [documentId, tabs, workspace]);
  useTabActions();
  useTabCleanup();
  return null;
}

const useStyles = createStyles(({ colors, isPhone }) => ({
  shell: { flex: 1, flexDirection: "row" },
  column: { flex: 1, minWidth: 0 },
  columnAlone: { marginLeft: SPACE[8] },
  main: isPhone
    ? { flex: 1 }
    : {
        flex: 1,
        overflow: "hidden",
        marginRight: SPACE[8],
        marginBottom: SPACE[8],
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: RADIUS.card,
      },
}));
