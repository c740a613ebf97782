import { getLinkingURL } from "expo-linking";

/** Whether the app was started from its icon rather than by a link to a screen. */
export async function isPlainLaunch(): Promise<boolean> {
  return !getLinkingURL();
}

/** The phone has no address bar or window title that outlives a session. */
export function resetLocation(): void {}
