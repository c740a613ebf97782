import { useShareIntent } from "expo-share-intent";
import { useEffect } from "react";
import { useStableCallback } from "../ui/use-stable-callback";
import { joinSharedFields } from "./shared-text";

/** Calls `onShare`, which must be stable, with what another app sent through the share sheet. */
export function useShareTarget(onShare: (text: string) => void): void {
  const { shareIntent, resetShareIntent } = useShareIntent();
  const resetIntent = useStableCallback(() => resetShareIntent());
  const text = joinSharedFields({
    title: shareIntent.meta?.title,
    text: shareIntent.text,
    url: shareIntent.webUrl,
  });
  useEffect(() => {
    if (text === "") return;
    resetIntent();
    onShare(text);
  }, [text, onShare, resetIntent]);
}
