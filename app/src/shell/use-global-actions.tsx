import FilePlus from "lucide-react-native/icons/file-plus";
import Keyboard from "lucide-react-native/icons/keyboard";
import LogOut from "lucide-react-native/icons/log-out";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { defineActions, useRegisterActions } from "../features/actions/action-registry";
import { ShortcutSheet } from "../features/actions/shortcut-sheet";
import { useDocumentCommands } from "../features/documents/use-document-commands";
import { usePaletteAction } from "../features/palette/use-palette-action";
import { useClient } from "../features/session/client-context";
import { useThemePreference } from "../features/settings/theme-preference";
import { useSignOut } from "../features/settings/use-sign-out";
import { useSpaceActions } from "../features/spaces/use-space-actions";
import { useTransferActions } from "../features/transfer/use-transfer-actions";
import { useOverlay } from "../ui/overlay";
import { useTheme } from "../ui/theme";
import { DESTINATIONS } from "./destinations";
import { useAppNavigation } from "./navigation";

/** Registers the actions that are offered on every screen. */
export function useGlobalActions(): void {
  const client = useClient();
  const navigation = useAppNavigation();
  const showOverlay = useOverlay();
  const { createDocument } = useDocumentCommands();
  const [, setThemePreference] = useThemePreference();
  const otherTheme = useTheme().name === "dark" ? "light" : "dark";

  const generalActions = defineActions("General", [
    usePaletteAction(),
    {
      id: "document.new",
      label: "New document",
      icon: FilePlus,
      shortcut: "Mod+Alt+N",
      run: () => createDocument(),
    },
    {
      id: "shortcuts",
      label: "Keyboard shortcuts",
      icon: Keyboard,
      shortcut: "Mod+/",
      keywords: "help",
      run: () => showOverlay((close) => <ShortcutSheet onClose={() => close()} />),
    },
    {
      id: "theme",
      label: `Switch to the ${otherTheme} theme`,
      icon: SunMoon,
      run: () => setThemePreference(otherTheme),
    },
    { id: "sync", label: "Sync now", icon: RefreshCw, run: () => client.sync.resume() },
  ]);
  useRegisterActions([
    ...generalActions,
    ...DESTINATIONS.map(({ name, label, icon, shortcut, keywords }) => ({
      id: `go.${name}`,
      label: `Go to ${label}`,
      group: "Navigation",
      icon,
      shortcut,
      keywords,
      run: () => navigation.goTo(name),
    })),
    ...useSpaceActions(),
    ...useTransferActions(),
    { id: "sign-out", label: "Sign out", group: "Account", icon: LogOut, run: useSignOut() },
  ]);
}
