import { ZOOM_LEVELS } from "@sheaf/core/editor-messages";
import SunMoon from "lucide-react-native/icons/sun-moon";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import type { ReactNode } from "react";
import { getAnchor } from "../../ui/anchor";
import { ListGroup, ListRow } from "../../ui/list";
import { useMenu } from "../../ui/menu";
import { SegmentedControl } from "../../ui/segmented-control";
import { useClient } from "../session/client-context";
import { useThemePreference } from "./theme-preference";
import { DEFAULT_ZOOM_KEY, useDefaultZoom } from "./use-default-zoom";

const THEME_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function AppearanceSection(): ReactNode {
  const client = useClient();
  const openMenu = useMenu();
  const [theme, setTheme] = useThemePreference();
  const defaultZoom = useDefaultZoom();
  const zoomItems = ZOOM_LEVELS.map((zoom) => ({
    label: `${zoom}%`,
    isChecked: zoom === defaultZoom,
    run: () => client.preferences.setLocal(DEFAULT_ZOOM_KEY, zoom),
  }));
  return (
    <ListGroup title="Appearance on this device">
      <ListRow
        icon={SunMoon}
        title="Theme"
        trailing={
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={setTheme}
          />
        }
      />
      <ListRow
        icon={ZoomIn}
        title="Default zoom"
        value={`${defaultZoom}%`}
        onPress={(event) =>
          openMenu({ title: "Default zoom", items: zoomItems, anchor: getAnchor(event) })
        }
      />
    </ListGroup>
  );
}
