import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createRef, useMemo, useState, type ReactNode } from "react";
import { Platform, View } from "react-native";
import type { EditorHost } from "../features/editor/host/editor-host";
import { useSession } from "../features/session/session-context";
import { useTabs } from "../features/tabs/tabs-context";
import { ErrorBoundary } from "../ui/error-boundary";
import { ScreenVisibilityProvider } from "../ui/screen-visibility";
import { createStyles } from "../ui/theme";
import { BottomTabs } from "./bottom-tabs";
import { createAppNavigation } from "./create-navigation";
import { DESTINATIONS } from "./destinations";
import { AppNavigationContext, type RouteParams } from "./navigation";
import { addDocumentHistory, createLinking } from "./routing";
import { DocumentRoute, preloadDocumentScreen, SCREENS } from "./screens";
import { ShellLayout } from "./shell-layout";

const Tab = createBottomTabNavigator<RouteParams>();

function createInitialState(documentId: string | null) {
  return documentId ? { routes: [{ name: "Document", params: { documentId } }] } : undefined;
}

/** One navigator serves both layouts, so resizing the window remounts no screen. */
export function Navigator({ initialDocumentId }: { initialDocumentId: string | null }): ReactNode {
  const { session } = useSession();
  const tabs = useTabs();
  const container = useNavigationContainerRef<RouteParams>();
  const [editorRef] = useState(createRef<EditorHost>);
  const navigation = useMemo(
    () => createAppNavigation(container, tabs, editorRef),
    [container, tabs, editorRef],
  );
  const [linking] = useState(() => createLinking(session.serverUrl));
  const [isEditorWarm, setIsEditorWarm] = useState(Platform.OS !== "web");
  return (
    <AppNavigationContext value={navigation}>
      <NavigationContainer
        ref={container}
        linking={linking}
        onReady={
          isEditorWarm ? undefined : () => preloadDocumentScreen(() => setIsEditorWarm(true))
        }
        initialState={createInitialState(initialDocumentId)}
        documentTitle={{ enabled: false }}
      >
        <Tab.Navigator
          backBehavior="fullHistory"
          UNSTABLE_router={addDocumentHistory}
          // A detached WebView is suspended, and the editor has to stay warm.
          detachInactiveScreens={false}
          // ScreenFrame has the background, so that hiding it reveals the editor behind.
          screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: "transparent" } }}
          tabBar={() => <BottomTabs />}
          layout={({ state, children }) => <ShellLayout state={state}>{children}</ShellLayout>}
          screenLayout={({ route, children }) => (
            <ScreenFrame name={route.name}>{children}</ScreenFrame>
          )}
        >
          {DESTINATIONS.map(({ name }) => (
            <Tab.Screen key={name} name={name} component={SCREENS[name]} />
          ))}
          <Tab.Screen name="Document" options={{ lazy: !isEditorWarm }}>
            {() => <DocumentRoute editorRef={editorRef} />}
          </Tab.Screen>
        </Tab.Navigator>
      </NavigationContainer>
    </AppNavigationContext>
  );
}

function ScreenFrame({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isVisible = useIsFocused();
  return (
    <ScreenVisibilityProvider isVisible={isVisible}>
      <View dataSet={{ screen: name, hidden: !isVisible }} style={styles.frame}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </View>
    </ScreenVisibilityProvider>
  );
}

const useStyles = createStyles(({ colors, isPhone }) => ({
  frame: { flex: 1, backgroundColor: isPhone ? colors.canvas : colors.surface },
}));
