import { useMemo, useState } from "react";
import { readDeviceSetting, writeDeviceSetting } from "../../platform/device-settings";
import { createRequiredContext } from "../../ui/required-context";
import type { ThemePreference } from "../../ui/theme-provider";

const THEME_SETTING = "theme";

type ThemePreferenceState = [ThemePreference, (preference: ThemePreference) => void];

export const [ThemePreferenceContext, useThemePreference] =
  createRequiredContext<ThemePreferenceState>("ThemePreferenceContext");

/** The theme belongs to the device, so it also applies before signing in. */
export function useStoredThemePreference(): ThemePreferenceState {
  const [preference, setPreference] = useState<ThemePreference>(() => {
    const stored = readDeviceSetting(THEME_SETTING);
    return stored === "light" || stored === "dark" ? stored : "system";
  });
  return useMemo(() => {
    function storePreference(nextPreference: ThemePreference): void {
      setPreference(nextPreference);
      writeDeviceSetting(THEME_SETTING, nextPreference);
    }
    return [preference, storePreference];
  }, [preference]);
}
