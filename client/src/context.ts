import type { Clock } from "./clock";
import type { Store } from "./database/store";
import type { Scheduler } from "./scheduler";
import type { ServerConnection } from "./sync/server-connection";

/** What every part of one client shares. */
export interface ClientContext {
  userId: string;
  store: Store;
  clock: Clock;
  scheduler: Scheduler;
  server: ServerConnection;
}
