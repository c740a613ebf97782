import type { Client } from "@sheaf/client";
import { TOPICS, type ClientEvent } from "@sheaf/client/api";
import { deserializeError, type Call, type WorkerMessage } from "./protocol";

interface PendingCall {
  call: Call;
  resolve(value: unknown): void;
  reject(error: Error): void;
}

export type SendCall = (workerId: string, callId: number, call: Call) => void;

/** A tab's side of the client. It keeps each call until some worker has answered it. */
export class RemoteClient {
  private readonly pendingCalls = new Map<number, PendingCall>();
  private readonly listeners = new Set<(event: ClientEvent) => void>();
  private readonly idleCallbacks: (() => void)[] = [];
  private nextCallId = 1;
  private workerId: string | null = null;
  private closeReason: Error | null = null;

  constructor(private readonly sendCall: SendCall) {}

  readonly subscribe: Client["subscribe"] = (listener) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly invokeCall = (call: Call): Promise<unknown> =>
    new Promise((resolve, reject) => {
      if (this.closeReason) throw this.closeReason;
      const callId = this.nextCallId++;
      if (this.workerId) this.sendCall(this.workerId, callId, call);
      this.pendingCalls.set(callId, { call, resolve, reject });
    });

  receiveMessage(message: WorkerMessage): void {
    if (message.type === "connected") return this.connect(message.workerId);
    if (message.type === "event") return this.emitEvent(message.event);

    const pending = this.pendingCalls.get(message.callId);
    if (message.type === "result") pending?.resolve(message.value);
    else pending?.reject(deserializeError(message.error));
    this.removeCall(message.callId);
  }

  getPendingCalls(): Call[] {
    return Array.from(this.pendingCalls.values(), (pending) => pending.call);
  }

  /** Resolves once every call is answered, or after `timeoutMs`. */
  async flushCalls(timeoutMs: number): Promise<void> {
    if (this.pendingCalls.size === 0) return;
    await new Promise<void>((resolve) => {
      this.idleCallbacks.push(resolve);
      setTimeout(resolve, timeoutMs);
    });
  }

  /** Holds calls back until the next "connected" message. */
  disconnect(): void {
    this.workerId = null;
  }

  /** Rejects pending and later calls with `reason`. */
  close(reason: Error): void {
    this.closeReason = reason;
    for (const [callId, pending] of this.pendingCalls) {
      pending.reject(reason);
      this.removeCall(callId);
    }
  }

  private connect(workerId: string): void {
    if (workerId === this.workerId) return;
    this.workerId = workerId;
    for (const [callId, { call }] of this.pendingCalls) this.sendCall(workerId, callId, call);
    // The previous worker may have committed changes and died before it reported them.
    this.emitEvent({ type: "reconnected" });
    this.emitEvent({ type: "changed", topics: [...TOPICS] });
  }

  private removeCall(callId: number): void {
    this.pendingCalls.delete(callId);
    if (this.pendingCalls.size > 0) return;
    for (const callback of this.idleCallbacks.splice(0)) callback();
  }

  private emitEvent(event: ClientEvent): void {
    // A copy: a listener that subscribes again on this event would receive it without end.
    for (const listener of [...this.listeners]) listener(event);
  }
}
