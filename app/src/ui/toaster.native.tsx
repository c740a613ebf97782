import type { ReactNode } from "react";

/** On the phone, burnt's toasts are drawn by the system. */
export function Toaster(): ReactNode {
  return null;
}
