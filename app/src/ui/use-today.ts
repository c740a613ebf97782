import { getLocalDate, watchLocalDate, type CalendarDate } from "@sheaf/core/dates";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

export function getToday(): CalendarDate {
  return getLocalDate(Date.now());
}

function subscribeToDate(onChange: () => void): () => void {
  const stopWatching = watchLocalDate(onChange, globalThis);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    stopWatching();
    subscription.remove();
  };
}

/** The device's calendar date. It moves on at midnight, and when the clock or the zone changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToDate, getToday);
}
