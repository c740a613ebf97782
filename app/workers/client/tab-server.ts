import type { Client } from "@sheaf/client";
import { createId } from "@sheaf/core/ids";
import { waitForLockRelease } from "../../src/platform/browser/locks";
import {
  serializeError,
  type Call,
  type TabMessage,
  type WorkerMessage,
} from "../../src/platform/browser/protocol";

export interface TabPort {
  postMessage(message: WorkerMessage): void;
  close(): void;
}

interface ConnectedTab {
  port: TabPort;
  /** The content sessions that the tab has opened and not closed. */
  sessionIds: Set<string>;
}

function trackSession({ sessionIds }: ConnectedTab, { service, method, args }: Call): void {
  if (service !== "content" || (method !== "open" && method !== "close")) return;
  const { sessionId } = args[0] as { sessionId: string };
  if (method === "open") sessionIds.add(sessionId);
  else sessionIds.delete(sessionId);
}

/** Runs the tabs' calls on the client, and forwards its events to them. */
export class TabServer {
  private readonly workerId = createId();
  private readonly tabs = new Map<string, ConnectedTab>();
  private readonly runningCalls = new Set<Promise<void>>();
  /** While it is pending, every call waits for it, which keeps the calls in order. */
  private messageBatch: Promise<void> | null = null;

  constructor(
    private readonly client: Client,
    private readonly openPort: (tabId: string) => TabPort,
  ) {
    client.subscribe((event) => {
      for (const { port } of this.tabs.values()) port.postMessage({ type: "event", event });
    });
  }

  receiveMessage(message: TabMessage): void {
    if (message.type === "connect") return this.connectTab(message.tabId);

    const tab = this.tabs.get(message.tabId);
    if (!tab || message.workerId !== this.workerId) return;
    const { tabId, callId, call } = message;
    const running = this.invokeCall(tab, call)
      .then((value) => this.postToTab(tabId, { type: "result", callId, value }))
      .catch((error: unknown) =>
        this.postToTab(tabId, { type: "error", callId, error: serializeError(error) }),
      )
      .finally(() => this.runningCalls.delete(running));
    this.runningCalls.add(running);
  }

  async waitUntilIdle(): Promise<void> {
    while (this.runningCalls.size > 0) await Promise.all(this.runningCalls);
  }

  private connectTab(tabId: string): void {
    if (!this.tabs.has(tabId)) {
      const tab = { port: this.openPort(tabId), sessionIds: new Set<string>() };
      this.tabs.set(tabId, tab);
      waitForLockRelease(tabId)
        .then(() => this.disconnectTab(tabId, tab))
        .catch(console.warn);
    }
    this.postToTab(tabId, { type: "connected", workerId: this.workerId });
  }

  private async disconnectTab(tabId: string, tab: ConnectedTab): Promise<void> {
    this.tabs.delete(tabId);
    tab.port.close();
    // One of the running calls may still be opening a session.
    await Promise.all(this.runningCalls);
    for (const sessionId of tab.sessionIds) await this.client.content.close({ sessionId });
  }

  private async invokeCall(tab: ConnectedTab, call: Call): Promise<unknown> {
    const service = Reflect.get(this.client, call.service);
    if (typeof service?.[call.method] !== "function") {
      throw new TypeError(`client.${call.service}.${call.method} is not a function`);
    }
    trackSession(tab, call);
    if (call.method === "applyEdit") this.messageBatch ??= this.waitForQueuedMessages();
    if (this.messageBatch) await this.messageBatch;
    return service[call.method](...call.args);
  }

  /** A commit blocks the worker. The edits posted meanwhile must start together to be merged. */
  private waitForQueuedMessages(): Promise<void> {
    return new Promise((resolve) =>
      setTimeout(() => {
        this.messageBatch = null;
        resolve();
      }),
    );
  }

  private postToTab(tabId: string, message: WorkerMessage): void {
    this.tabs.get(tabId)?.port.postMessage(message);
  }
}
