import { useLiveQuery } from "../session/use-live-query";

/** Stored per device, since a phone and a large monitor want different sizes. */
export const DEFAULT_ZOOM_KEY = "defaultZoom";

/** The zoom, in percent, at which documents open. */
export function useDefaultZoom(): number {
  const { data } = useLiveQuery(["localPreferences"], (client) =>
    client.preferences.getLocal(DEFAULT_ZOOM_KEY),
  );
  return typeof data === "number" ? data : 100;
}
