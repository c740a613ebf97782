import { useEffect, useState } from "react";
import { joinSharedFields } from "./shared-text";

/** The `share_target` of manifest.webmanifest. It is no route, so the navigator replaces it. */
const SHARE_PATH = "/capture";

function readSharedText(): string | null {
  if (location.pathname !== SHARE_PATH) return null;
  return joinSharedFields(Object.fromEntries(new URLSearchParams(location.search)));
}

/** Calls `onShare`, which must be stable, with what another app shared to the installed web app. */
export function useShareTarget(onShare: (text: string) => void): void {
  const [text] = useState(readSharedText);
  useEffect(() => {
    if (text !== null) onShare(text);
  }, [text, onShare]);
}
