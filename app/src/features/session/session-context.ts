import type { Session } from "../../platform/session";
import { createRequiredContext } from "../../ui/required-context";

export interface SessionControls {
  session: Session;
  /** Continues with the session of a new sign-in, and keeps the device's data. */
  replaceSession(session: Session): Promise<void>;
  /** Erases the account's data from the device and returns to the sign-in screen. */
  eraseSession(): Promise<void>;
}

export const [SessionContext, useSession] =
  createRequiredContext<SessionControls>("SessionContext");
