import { Mutex } from "@sheaf/core/mutex";
import * as Notifications from "expo-notifications";
import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import { showErrorToast } from "../ui/toast";
import { useStableCallback } from "../ui/use-stable-callback";
import type { Reminder, ReminderHandlers } from "./reminder";

const CHANNEL_ID = "reminders";

interface PermissionPrompt {
  wasShown: boolean;
}

/** Asks at most once for each `prompt`. */
async function requestPermission(prompt: PermissionPrompt): Promise<boolean> {
  // Android asks for the permission only once a channel exists.
  if (Platform.OS === "android") {
    const channel = { name: "Reminders", importance: Notifications.AndroidImportance.HIGH };
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel);
  }
  // Android reports the status "denied" also before the first request.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || prompt.wasShown) return granted;
  prompt.wasShown = true;
  const answer = await Notifications.requestPermissionsAsync();
  if (!answer.granted)
    showErrorToast("To get reminders, allow notifications in the system’s settings");
  return answer.granted;
}

/** Makes the system's schedule equal the future ones of `reminders`. */
async function replaceSchedule(reminders: Reminder[], prompt: PermissionPrompt): Promise<void> {
  const missing = new Map(
    reminders.filter(({ time }) => time > Date.now()).map((each) => [each.id, each]),
  );
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!missing.delete(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (missing.size === 0 || !(await requestPermission(prompt))) return;
  for (const { id, time, title, body, target } of missing.values()) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { ...target } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Keeps one local notification scheduled for each reminder, so they also fire with the app closed. */
export function useScheduledReminders(
  reminders: Reminder[] | undefined,
  handlers: ReminderHandlers,
): void {
  useEffect(() => {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  }, []);

  const prompt = useRef<PermissionPrompt>({ wasShown: false });
  const [mutex] = useState(() => new Mutex());
  useEffect(() => {
    if (!reminders) return;
    let isSuperseded = false;
    mutex
      .run(async () => (isSuperseded ? undefined : replaceSchedule(reminders, prompt.current)))
      .catch(showErrorToast);
    return () => void (isSuperseded = true);
  }, [reminders, mutex]);

  const response = Notifications.useLastNotificationResponse();
  const openTarget = useStableCallback(handlers.onOpen);
  useEffect(() => {
    const { documentId, blockId } = response?.notification.request.content.data ?? {};
    if (typeof documentId !== "string" || typeof blockId !== "string") return;
    Notifications.clearLastNotificationResponse();
    // On a cold start, the navigator is ready only after this effect.
    setTimeout(() => openTarget({ documentId, blockId }));
  }, [response, openTarget]);
}

/** For signing out: reminders name the account's tasks. */
export async function cancelReminders(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}
