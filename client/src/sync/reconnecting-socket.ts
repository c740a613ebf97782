import { CLOSE_CODES } from "@sheaf/core/protocol";
import type { ClientContext } from "../context";
import { getBackoffMs } from "../scheduler";
import type { Socket } from "./transport";

const PING_AFTER_SILENCE_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

interface SocketListener<Message> {
  onMessage(message: Message): void;
  onDisconnect?(): void;
  /** The server rejected the token or the protocol version. */
  onRejected?(): void;
}

/** Stays connected while the device is online, and notices a connection that died silently. */
export class ReconnectingSocket<Incoming extends { type: string }, Outgoing> {
  readonly #context: ClientContext;
  readonly #path: string;
  readonly #listener: SocketListener<Incoming>;
  #socket: Socket | null = null;
  #isReady = false;
  #failureCount = 0;
  #cancelTimer: (() => void) | null = null;

  constructor(context: ClientContext, path: string, listener: SocketListener<Incoming>) {
    this.#context = context;
    this.#path = path;
    this.#listener = listener;
  }

  get isReady(): boolean {
    return this.#isReady;
  }

  /** Connects without waiting for the backoff, or checks that the connection is alive. */
  resume(): void {
    if (this.#isReady) this.#ping();
    else if (!this.#socket) this.#connect();
  }

  send(message: Outgoing): void {
    if (this.#isReady) this.#socket?.send(JSON.stringify(message));
  }

  /** Stays closed until `resume`. */
  disconnect(): void {
    const socket = this.#socket;
    this.#socket = null;
    this.#isReady = false;
    this.#cancelTimer?.();
    if (!socket) return;
    socket.close();
    this.#listener.onDisconnect?.();
  }

  reconnectAfterBackoff(): void {
    this.disconnect();
    this.#failureCount += 1;
    this.#setTimer(() => this.#connect(), getBackoffMs(this.#failureCount));
  }

  #connect(): void {
    const { server, scheduler } = this.#context;
    if (server.isOffline || server.isRejected || scheduler.isStopped) return;
    const socket = server.connect(this.#path, {
      onMessage: (text) => {
        if (this.#socket === socket) this.#receive(JSON.parse(text) as Incoming);
      },
      onClose: (code) => {
        if (this.#socket !== socket) return;
        this.reconnectAfterBackoff();
        if (code === CLOSE_CODES.unauthenticated || code === CLOSE_CODES.outdated)
          this.#listener.onRejected?.();
      },
    });
    this.#socket = socket;
    this.#setTimer(() => this.reconnectAfterBackoff(), RESPONSE_TIMEOUT_MS);
  }

  #receive(message: Incoming): void {
    if (message.type === "ready") {
      this.#isReady = true;
      this.#failureCount = 0;
    }
    this.#setTimer(() => this.#ping(), PING_AFTER_SILENCE_MS);
    this.#listener.onMessage(message);
  }

  #ping(): void {
    this.#socket?.send(JSON.stringify({ type: "ping" }));
    this.#setTimer(() => this.reconnectAfterBackoff(), RESPONSE_TIMEOUT_MS);
  }

  #setTimer(callback: () => void, delayMs: number): void {
    this.#cancelTimer?.();
    this.#cancelTimer = this.#context.scheduler.setTimeout(callback, delayMs);
  }
}
