import type { DocumentTarget } from "@sheaf/core/blocks";

export interface Reminder {
  /** Changes with the time or the text. */
  id: string;
  time: number;
  title: string;
  body: string;
  target: DocumentTarget;
}

export interface ReminderHandlers {
  onOpen(target: DocumentTarget): void;
  /** A reminder is due, and the system may not show it. */
  onBlocked(reminder: Reminder): void;
}
