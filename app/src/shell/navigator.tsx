import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useMemo, useState, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSession } from "../features/session/session-context";
import { useTabs } from "../features/tabs/tabs-context";
import { ErrorBoundary } from "../ui/error-boundary";
import { ScreenVisibilityProvider } from "../ui/screen-visibility";
import { useTheme } from "../ui/theme";
import { BottomTabs } from "./bottom-tabs";
import { createAppNavigation } from "./create-navigation";
import { DESTINATIONS } from "./destinations";
import { AppNavigationContext, type RouteParams } from "./navigation";
import { addDocumentHistory, createLinking } from "./routing";
import { preloadDocumentScreen, SCREENS } from "./screens";
import { ShellLayout } from "./shell-layout";

const Tab = createBottomTabNavigator<RouteParams>();

function createInitialState(documentId: string | null) {
  return documentId ? { routes: [{ name: "Document", params: { documentId } }] } : undefined;
}

/** One navigator serves both layouts, so resizing the window remounts no screen. */
export function Navigator({ initialDocumentId }: { initialDocumentId: string | null }): ReactNode {
  const { colors, isPhone } = useTheme();
  const { session } = useSession();
  const tabs = useTabs();
  const container = useNavigationContainerRef<RouteParams>();
  const navigation = useMemo(() => createAppNavigation(container, tabs), [container, tabs]);
  const [linking] = useState(() => createLinking(session.serverUrl));
  const [isEditorWarm, setIsEditorWarm] = useState(Platform.OS !== "web");
  const sceneStyle = { backgroundColor: isPhone ? colors.canvas : colors.surface };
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
          screenOptions={{ headerShown: false, sceneStyle }}
          tabBar={() => <BottomTabs />}
          layout={({ state, children }) => <ShellLayout state={state}>{children}</ShellLayout>}
          screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
        >
          {DESTINATIONS.map(({ name }) => (
            <Tab.Screen key={name} name={name} component={SCREENS[name]} />
          ))}
          <Tab.Screen
            name="Document"
            component={SCREENS.Document}
            options={{ lazy: !isEditorWarm }}
          />
        </Tab.Navigator>
      </NavigationContainer>
    </AppNavigationContext>
  );
}

function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const isVisible = useIsFocused();
  return (
    <ScreenVisibilityProvider isVisible={isVisible}>
      <View dataSet={{ hidden: !isVisible }} style={styles.frame}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </View>
    </ScreenVisibilityProvider>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
