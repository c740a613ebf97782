import type { Socket } from "node:net";
import { createId } from "@sheaf/core/ids";
import type { FeedServerMessage, RoomServerMessage } from "@sheaf/core/protocol";
import type { WebSocket } from "ws";
import { SECOND_MS, type Limits } from "../settings/tuning";

export type ServerMessage = FeedServerMessage | RoomServerMessage;

export function encodeMessage(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

/** One WebSocket, with bounds on what it may send and on what may wait for it. */
export class Connection {
  readonly id = createId();
  private pendingChangeCount = 0;
  private windowStartTime = 0;
  private windowMessageCount = 0;
  private isThrottled = false;
  private isAwaitingPong = false;

  constructor(
    readonly webSocket: WebSocket,
    private readonly socket: Socket,
    private readonly limits: Limits,
  ) {
    webSocket.on("pong", () => (this.isAwaitingPong = false));
    webSocket.on("message", () => this.countMessage());
    webSocket.on("ping", () => this.countMessage());
  }

  get isOpen(): boolean {
    return this.webSocket.readyState === this.webSocket.OPEN;
  }

  send(message: ServerMessage): void {
    this.sendEncoded(encodeMessage(message));
  }

  sendEncoded(data: Buffer): void {
    if (!this.isOpen) return;
    if (this.webSocket.bufferedAmount > this.limits.socketBufferedBytes)
      return this.webSocket.terminate();
    // The broadcast and the results of one commit leave in one system call.
    if (this.socket.writableCorked === 0) {
      this.socket.cork();
      process.nextTick(() => this.socket.uncork());
    }
    this.webSocket.send(data, { binary: false });
  }

  close(code: number, reason: string): void {
    this.webSocket.close(code, reason);
    // A paused socket would not read the peer's closing frame.
    this.webSocket.resume();
  }

  addPendingChanges(count: number): void {
    this.pendingChangeCount += count;
    this.applyBackpressure();
  }

  /** Terminates the connection if it has not answered the previous ping. */
  checkHeartbeat(): void {
    if (this.isAwaitingPong) return this.webSocket.terminate();
    this.isAwaitingPong = true;
    this.webSocket.ping();
  }

  private countMessage(): void {
    const now = performance.now();
    if (now - this.windowStartTime >= SECOND_MS) {
      this.windowStartTime = now;
      this.windowMessageCount = 0;
    }
    this.windowMessageCount += 1;
    if (this.windowMessageCount < this.limits.socketMessagesPerSecond || this.isThrottled) return;
    this.setThrottled(true);
    setTimeout(() => this.setThrottled(false), this.windowStartTime + SECOND_MS - now).unref();
  }

  private setThrottled(isThrottled: boolean): void {
    this.isThrottled = isThrottled;
    this.applyBackpressure();
  }

  private applyBackpressure(): void {
    const shouldPause =
      this.isOpen &&
      (this.isThrottled || this.pendingChangeCount >= this.limits.socketPendingChanges);
    if (shouldPause === this.webSocket.isPaused) return;
    if (shouldPause) this.webSocket.pause();
    else this.webSocket.resume();
  }
}
