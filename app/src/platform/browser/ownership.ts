import { getDatabaseName, type Session } from "../session";
import { createWorker } from "./build";
import { acquireLock } from "./locks";
import {
  deserializeError,
  type LifecycleRequest,
  type LifecycleResponse,
  type TabMessage,
  type WorkerMessage,
} from "./protocol";
import { createLoadError } from "./storage-error";

interface OwnershipOptions {
  session: Session;
  tabId: string;
  onStarted(): void;
  onMessage(message: WorkerMessage): void;
  onError(error: Error): void;
}

/** Keeps a tab in the queue for the owner's Web Lock, and runs the worker while it holds it. */
export class Ownership {
  private lockRequest: AbortController | null = null;
  private worker: Worker | null = null;

  constructor(private readonly options: OwnershipOptions) {}

  get isOwner(): boolean {
    return this.worker !== null;
  }

  /** Moves this tab to the end of the queue. */
  enqueue(): void {
    this.release();
    this.lockRequest = new AbortController();
    const lockName = `${getDatabaseName(this.options.session)}/owner`;
    acquireLock(lockName, this.lockRequest.signal)
      .then((isHeld) => isHeld && this.startWorker())
      .catch(this.options.onError);
  }

  /** Lets the other tabs go first. An owner's worker finishes its running calls before that. */
  handOver(): void {
    if (this.worker) this.postMessage({ type: "stop" });
    else if (this.lockRequest) this.enqueue();
  }

  /** Leaves the queue at once. SQLite rolls back a transaction that this interrupts. */
  release(): void {
    this.worker?.terminate();
    this.worker = null;
    this.lockRequest?.abort();
    this.lockRequest = null;
  }

  postMessage(message: TabMessage | LifecycleRequest): void {
    this.worker?.postMessage(message);
  }

  private startWorker(): void {
    const { session, tabId, onError } = this.options;
    this.worker = createWorker("client");
    this.worker.addEventListener("message", (event) => this.receiveMessage(event.data));
    this.worker.addEventListener("error", (event) => {
      // An ErrorEvent is an uncaught exception, which the worker survives.
      if (event instanceof ErrorEvent) return;
      onError(createLoadError());
    });
    this.postMessage({ type: "start", tabId, session, isOnline: navigator.onLine });
  }

  private receiveMessage(message: WorkerMessage | LifecycleResponse): void {
    switch (message.type) {
      case "started":
        return this.options.onStarted();
      case "failed":
        return this.options.onError(deserializeError(message.error));
      case "stopped":
        return this.enqueue();
      default:
        return this.options.onMessage(message);
    }
  }
}
