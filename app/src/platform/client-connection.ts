import type { Client } from "@sheaf/client";

export interface ClientConnection {
  client: Client;
  /** Disconnects and keeps the account's data on the device. */
  close(): Promise<void>;
  /** Disconnects and deletes the account's data from the device. */
  erase(): Promise<void>;
}
