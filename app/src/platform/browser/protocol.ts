// One tab, the owner, runs the client in a worker. These are the messages between that worker
// and the tabs: the owner uses the worker's port, and the other tabs use BroadcastChannels.
import { ClientError, type ClientEvent } from "@sheaf/client/api";
import type { Session } from "../session";

/** `client[service][method](...args)` */
export interface Call {
  service: string;
  method: string;
  args: unknown[];
}

export type TabMessage =
  /** Asks for "connected". The worker serves the tab until the Web Lock named `tabId` is free. */
  | { type: "connect"; tabId: string }
  /** A worker ignores calls addressed to its predecessor, since the tab resends those in order. */
  | { type: "call"; tabId: string; workerId: string; callId: number; call: Call };

export type WorkerMessage =
  | { type: "connected"; workerId: string }
  | { type: "result"; callId: number; value: unknown }
  | { type: "error"; callId: number; error: SerializedError }
  | { type: "event"; event: ClientEvent };

export type LifecycleRequest =
  { type: "start"; tabId: string; session: Session; isOnline: boolean } | { type: "stop" };

export type LifecycleResponse =
  { type: "started" } | { type: "failed"; error: SerializedError } | { type: "stopped" };

/** Structured cloning drops an error's class and its `code`. */
export interface SerializedError {
  code: string | null;
  message: string;
}

export function serializeError(error: unknown): SerializedError {
  return {
    code: error instanceof ClientError ? error.code : null,
    message: error instanceof Error ? error.message : String(error),
  };
}

export function deserializeError({ code, message }: SerializedError): Error {
  return code === null ? new Error(message) : new ClientError(code, message);
}

/** The channel that the worker listens on. It answers on the channel named by the `tabId`. */
export function getWorkerChannelName(databaseName: string): string {
  return `${databaseName}/worker`;
}
