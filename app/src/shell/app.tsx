import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useLayoutEffect, type ReactNode } from "react";
import { SessionProvider, type SessionProps } from "../features/session/session-provider";
import { useStoredSession } from "../features/session/use-stored-session";
import {
  ThemePreferenceContext,
  useStoredThemePreference,
} from "../features/settings/theme-preference";
import { SignInScreen } from "../features/sign-in/sign-in-screen";
import { subscribeToUpdate } from "../platform/app-update";
import { cancelReminders } from "../platform/reminders";
import { loadSharedChunk } from "../platform/shared-chunk";
import { useActionToast } from "../ui/action-toast";
import { useFontsReady } from "../ui/fonts";
import { UiProvider } from "../ui/ui-provider";
import { useLazyModule } from "../ui/use-lazy-module";
import { resetLocation } from "./launch";

export function App(): ReactNode {
  const themeState = useStoredThemePreference();
  const [session, storeSession] = useStoredSession();
  const isReady = useFontsReady() && session !== undefined;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  const userId = session?.user.id;
  useLayoutEffect(() => (userId ? resetLocation : undefined), [userId]);
  useEffect(() => {
    if (session === null) cancelReminders().catch(console.warn);
  }, [session]);
  if (!isReady) return null;
  return (
    <ThemePreferenceContext value={themeState}>
      {/* The key discards toasts and dialogs with the session, since they can name its pages. */}
      <UiProvider key={session?.token} themePreference={themeState[0]}>
        <UpdateOffer />
        {session ? (
          <LazySignedInApp session={session} storeSession={storeSession} />
        ) : (
          <SignInScreen onSignIn={storeSession} />
        )}
      </UiProvider>
    </ThemePreferenceContext>
  );
}

const importSignedInApp = () => loadSharedChunk().then(() => import("./signed-in-app"));

/** The database opens while the screens load. */
function LazySignedInApp(props: SessionProps): ReactNode {
  const { module, fallback } = useLazyModule(importSignedInApp);
  return <SessionProvider {...props}>{module ? <module.SignedInApp /> : fallback}</SessionProvider>;
}

function UpdateOffer(): ReactNode {
  const showActionToast = useActionToast();
  useEffect(
    () =>
      subscribeToUpdate((run) => {
        const action = { label: "Reload", run };
        showActionToast({ message: "An update is ready", action, isPersistent: true });
      }),
    [showActionToast],
  );
  return null;
}
