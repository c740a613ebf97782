import { useEffect } from "react";
import { useStableCallback } from "../ui/use-stable-callback";
import type { Reminder, ReminderHandlers } from "./reminder";

/** Polling, unlike one long timer, stays right when the device sleeps or its clock changes. */
const CHECK_INTERVAL_MS = 5000;

function getPermission(): NotificationPermission {
  // Safari on iOS has notifications only in an installed web app.
  return "Notification" in window ? Notification.permission : "denied";
}

async function showNotification(
  { id, title, body, target }: Reminder,
  { onOpen }: ReminderHandlers,
): Promise<void> {
  // The tag makes several open tabs show one notification.
  const options = { body, tag: id, icon: "/icons/icon-192.png" };
  try {
    new Notification(title, options).addEventListener("click", () => {
      window.focus();
      onOpen(target);
    });
  } catch {
    // Mobile browsers let only a service worker show one.
    await (await navigator.serviceWorker.ready).showNotification(title, options);
  }
}

/** Shows each reminder at its time, while the app is open. */
export function useScheduledReminders(
  reminders: Reminder[] | undefined,
  handlers: ReminderHandlers,
): void {
  const reminderCount = reminders?.length ?? 0;
  useEffect(() => {
    if (reminderCount > 0 && getPermission() === "default") void Notification.requestPermission();
  }, [reminderCount]);

  const showDueReminders = useStableCallback((from: number, to: number) => {
    for (const reminder of reminders ?? []) {
      if (reminder.time <= from || reminder.time > to) continue;
      if (getPermission() === "granted") void showNotification(reminder, handlers);
      else handlers.onBlocked(reminder);
    }
  });
  useEffect(() => {
    let checkedAt = Date.now();
    const timer = setInterval(() => {
      const now = Date.now();
      showDueReminders(checkedAt, now);
      checkedAt = now;
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [showDueReminders]);
}

/** The browser schedules nothing that outlives the signed-in app. */
export async function cancelReminders(): Promise<void> {}
