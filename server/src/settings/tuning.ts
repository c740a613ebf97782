// Values that production leaves at their defaults, and that tests and development replace.
import { MIN_PROTOCOL_VERSION } from "@sheaf/core/protocol";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const MEGABYTE = 1024 * 1024;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export const DEFAULT_TIMINGS = {
  /** The shortest time from the start of a commit of several submissions to that of the next. */
  commitWindowMs: 10,
  /** From an edit until its readers' feeds announce it. */
  feedDelayMs: 500,
  /** How long a document is quiet, by the clock, before its log is compacted. */
  compactionDelayMs: 30 * SECOND_MS,
  /** How often a process looks for commits whose notification it missed. */
  pollIntervalMs: SECOND_MS,
  /** How often expired Trash, sessions and codes are deleted. */
  maintenanceIntervalMs: MINUTE_MS,
  /** A socket that has not answered one ping by the next is terminated. */
  heartbeatIntervalMs: 30 * SECOND_MS,
  /** How often a shared room checks who is still there. A person disappears at the third miss. */
  presenceIntervalMs: 2 * SECOND_MS,
  /** How long a new socket may take to authenticate. */
  authenticationTimeoutMs: 10 * SECOND_MS,
  /** Before the first retry of a mail. It doubles with each further retry. */
  mailRetryDelayMs: 5 * SECOND_MS,
  /** How long one call to the AI provider may take. */
  aiTimeoutMs: 30 * SECOND_MS,
  /** After this, a mail whose process has crashed is tried again. */
  mailLeaseMs: 2 * MINUTE_MS,
  /** How long `close()` waits for connections to end before it destroys them. */
  drainTimeoutMs: 5 * SECOND_MS,
};
export type Timings = typeof DEFAULT_TIMINGS;

export const DEFAULT_LIMITS = {
  feedPageSize: 1000,
  /** A pull's response ends with the document that passes this size. */
  pullBytes: 8 * MEGABYTE,
  /** The ceiling on a document's snapshot, and on the log that waits for compaction. */
  documentBytes: 128 * MEGABYTE,
  queuedChanges: 100_000,
  queuedBytes: 256 * MEGABYTE,
  /** A socket with this many unanswered updates is not read until some are answered. */
  socketPendingChanges: 256,
  /** A socket that sends more is not read for the rest of that second. */
  socketMessagesPerSecond: 5000,
  /** A socket with this much unsent output is terminated. Its device pulls on reconnecting. */
  socketBufferedBytes: 8 * MEGABYTE,
  sockets: 50_000,
  socketsPerUser: 200,
  concurrentRequestsPerUser: 100,
  /** Of the large sync requests that are being read or applied. */
  bodyBytes: 384 * MEGABYTE,
  bodyBytesPerUser: 96 * MEGABYTE,
  queuedMails: 10_000,
  minProtocolVersion: MIN_PROTOCOL_VERSION,
};
export type Limits = typeof DEFAULT_LIMITS;

/** At most `points` in each period of `duration` seconds. */
export const DEFAULT_RATE_LIMITS = {
  codesPerAddress: { points: 5, duration: 15 * 60 },
  codesPerIp: { points: 30, duration: 15 * 60 },
  signInsPerAddress: { points: 15, duration: 60 * 60 },
  signInsPerIp: { points: 100, duration: 15 * 60 },
  passwordChangesPerUser: { points: 10, duration: 60 * 60 },
  invitationsPerUser: { points: 100, duration: 60 * 60 },
  aiRequestsPerUser: { points: 120, duration: 60 * 60 },
  billingRequestsPerUser: { points: 30, duration: 60 * 60 },
  supportMessagesPerUser: { points: 10, duration: 60 * 60 },
  restoreReportsPerUser: { points: 20, duration: 15 * 60 },
  requestsPerSession: { points: 6000, duration: 60 },
};
export type RateLimits = typeof DEFAULT_RATE_LIMITS;

/** The default rate limits, each multiplied by `factor`. */
export function scaleRateLimits(factor: number): RateLimits {
  const rateLimits = structuredClone(DEFAULT_RATE_LIMITS);
  for (const rateLimit of Object.values(rateLimits)) rateLimit.points *= factor;
  return rateLimits;
}
