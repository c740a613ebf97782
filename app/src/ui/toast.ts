import { findPlanLimit } from "@sheaf/core/plans";
import { toast } from "burnt";
import { Alert, Platform } from "react-native";
import { getErrorMessage } from "./error-message";

const CONFIRMATION_SECONDS = 3;
const ERROR_SECONDS = 6;
/** The system truncates a toast after one short line on iOS, and after two lines on Android. */
const MAX_TOAST_LENGTH = Platform.select({ ios: 28, android: 60, default: Infinity });

export function showToast(title: string): void {
  toast({ title, preset: "done", haptic: "none", duration: CONFIRMATION_SECONDS });
}

/** `error` is an `Error` or the message itself. Plan limits are left to the paywall. */
export function showErrorToast(error: unknown): void {
  if (findPlanLimit(error)) return;
  const title = getErrorMessage(error);
  if (title.length > MAX_TOAST_LENGTH) Alert.alert("", title);
  else toast({ title, preset: "error", haptic: "error", duration: ERROR_SECONDS });
}

/** Runs a command for an event handler, and shows its failure as a toast. */
export async function runCommand(command: () => unknown): Promise<void> {
  try {
    await command();
  } catch (error) {
    showErrorToast(error);
  }
}
