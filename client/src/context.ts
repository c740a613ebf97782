import type { User } from "@sheaf/core/records";
import type { Clock } from "./clock";
import type { Store } from "./database/store";
import type { IdleMonitor } from "./idle-monitor";
import type { Scheduler } from "./scheduler";
import type { ServerConnection } from "./sync/server-connection";

/** What every part of one client shares. */
export interface ClientContext {
  userId: string;
  /** As of sign-in. `readUser` gives the current state. */
  sessionUser: User;
  store: Store;
  clock: Clock;
  scheduler: Scheduler;
  idleMonitor: IdleMonitor;
  server: ServerConnection;
}
