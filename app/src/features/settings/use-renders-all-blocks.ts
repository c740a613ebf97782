import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { useLiveQuery } from "../session/use-live-query";

export const RENDERS_ALL_BLOCKS_KEY = "rendersAllBlocks";

/** Always false in a browser, which does not reveal whether a screen reader is running. */
function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    if (Platform.OS === "web") return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** The setting or, until the user has chosen, whether VoiceOver or TalkBack is on. */
export function useRendersAllBlocks(): boolean {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const { data } = useLiveQuery(["localPreferences"], (client) =>
    client.preferences.getLocal(RENDERS_ALL_BLOCKS_KEY),
  );
  return typeof data === "boolean" ? data : isScreenReaderEnabled;
}
