import { useEffect, useRef } from "react";
import { AppState } from "react-native";
import { useOverlay } from "../../ui/overlay";
import { showErrorToast } from "../../ui/toast";
import { useStableCallback } from "../../ui/use-stable-callback";
import { useClient } from "../session/client-context";
import { useUser } from "../session/use-user";
import { PaywallDialog, type ReachedLimit } from "./paywall-dialog";

/** Returns a function that opens the paywall, at most once at a time, and resolves when it closes. */
export function usePaywall(): (reached?: ReachedLimit) => Promise<void> {
  const showOverlay = useOverlay();
  const closing = useRef<Promise<void> | null>(null);
  return useStableCallback(async (reached?: ReachedLimit) => {
    closing.current ??= showOverlay((close) => (
      <PaywallDialog reached={reached} onClose={() => close()} />
    ));
    await closing.current;
    closing.current = null;
  });
}

/** Opens the paywall whenever a command of the client meets a limit of the free plan. */
export function LimitNotices(): null {
  const client = useClient();
  const { plan } = useUser();
  const openPaywall = usePaywall();
  useEffect(
    () =>
      client.subscribe((event) => {
        // Hidden browser tabs receive the event too.
        if (event.type !== "limit" || AppState.currentState === "background") return;
        if (plan === "pro") showErrorToast(event.message);
        else void openPaywall(event);
      }),
    [client, plan, openPaywall],
  );
  return null;
}
