import type { IRateLimiterOptions, RateLimiterAbstract } from "rate-limiter-flexible";
import type { Queries } from "./tables";

/** Wakes the other server processes. A notification may be lost. */
export interface NotificationChannel {
  /** The notification is delivered when `transaction` commits. */
  notify(transaction: Queries, commitNumber: number): Promise<void>;
  /** Returns the function that stops listening. */
  listen(
    onCommit: (commitNumber: number) => void,
    onError: (error: unknown) => void,
  ): () => Promise<void>;
}

/** Carries messages of under 7,900 bytes to the other server processes. A message may be lost. */
export interface BroadcastChannel {
  send(payload: string): Promise<void>;
  /** Returns the function that stops listening. */
  listen(
    onMessage: (payload: string) => void,
    onError: (error: unknown) => void,
  ): () => Promise<void>;
}

/** What differs between SQLite and PostgreSQL. */
export interface Database {
  queries: Queries;
  /** Null when only one process uses the database. */
  channel: NotificationChannel | null;
  /** Absent when only one process uses the database. */
  broadcast?: BroadcastChannel;
  /** Runs `read` on one consistent state of the database. */
  readSnapshot<Result>(read: (queries: Queries) => Promise<Result>): Promise<Result>;
  /** Keeps other processes from migrating until `transaction` ends. */
  lockSchema(transaction: Queries): Promise<void>;
  /** A limiter whose counts all server processes share. */
  createRateLimiter(options: IRateLimiterOptions): RateLimiterAbstract;
  close(): Promise<void>;
}
