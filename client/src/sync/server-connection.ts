import { PROTOCOL_HEADER, PROTOCOL_VERSION, type ErrorResponse } from "@sheaf/core/protocol";
import { ClientError } from "../api";
import type { Scheduler } from "../scheduler";
import type {
  FileRequest,
  HttpRequest,
  HttpResponse,
  Socket,
  SocketHandlers,
  Transport,
} from "./transport";

const REQUEST_TIMEOUT_MS = 20_000;
/** A large body gets more time: enough for a 10 KB/s uplink. */
const SLOWEST_BYTES_PER_MS = 10;
const FILE_STALL_TIMEOUT_MS = 120_000;

export interface ServerRequest extends Pick<HttpRequest, "method" | "path" | "onText"> {
  body?: unknown;
  timeoutMs?: number;
  /** Cancels the request, which says nothing about the connection. */
  signal?: AbortSignal;
}

interface FileTransfer {
  path: string;
  send(request: FileRequest): Promise<HttpResponse>;
  onProgress?(fraction: number): void;
}

/** A request that did not succeed. `status` is 0 if no response arrived. */
export class RequestError extends ClientError {
  readonly status: number;

  constructor(status: number, { code, message }: ErrorResponse) {
    super(code, message);
    this.status = status;
  }
}

const NO_RESPONSE = { code: "offline", message: "Can’t reach the server. Check your connection." };
const UNEXPECTED_RESPONSE = {
  code: "unavailable",
  message: "The server isn’t available. Try again.",
};

function parseResponse(status: number, body: string): unknown {
  if (status === 204) return undefined;
  let parsed: Partial<ErrorResponse> | null;
  try {
    parsed = JSON.parse(body) as Partial<ErrorResponse> | null;
  } catch {
    // A proxy's error page or a captive portal.
    throw new RequestError(status, UNEXPECTED_RESPONSE);
  }
  if (status >= 200 && status < 300) return parsed;
  const { code, message } = parsed ?? {};
  throw new RequestError(status, code && message ? { code, message } : UNEXPECTED_RESPONSE);
}

export interface ConnectionState {
  /** What the platform last reported. Only a hint: a server on this machine needs no network. */
  hasNetwork: boolean;
  /** Whether the last request reached the server. */
  isReachable: boolean;
  isSessionExpired: boolean;
  /** The server needs a newer version of the app. */
  isOutdated: boolean;
}

/** Authenticated access to the server, and what it reveals about the connection. */
export class ServerConnection {
  readonly #transport: Transport;
  readonly #token: string;
  readonly #scheduler: Scheduler;
  readonly #listeners: ((previous: ConnectionState) => void)[] = [];
  readonly #activeRequests = new Set<AbortController>();
  #state: ConnectionState;

  constructor(transport: Transport, token: string, scheduler: Scheduler, hasNetwork: boolean) {
    this.#transport = transport;
    this.#token = token;
    this.#scheduler = scheduler;
    this.#state = {
      hasNetwork,
      isReachable: hasNetwork,
      isSessionExpired: false,
      isOutdated: false,
    };
  }

  get state(): ConnectionState {
    return this.#state;
  }

  get isOffline(): boolean {
    return !this.#state.hasNetwork && !this.#state.isReachable;
  }

  /** The server accepts nothing more from this client. Its unsent changes stay for the next one. */
  get isRejected(): boolean {
    return this.#state.isSessionExpired || this.#state.isOutdated;
  }

  onStateChange(listener: (previous: ConnectionState) => void): void {
    this.#listeners.push(listener);
  }

  updateState(changes: Partial<ConnectionState>): void {
    const previous = this.#state;
    this.#state = { ...previous, ...changes };
    if (JSON.stringify(previous) === JSON.stringify(this.#state)) return;
    for (const listener of this.#listeners) listener(previous);
  }

  /** Resolves with the JSON response, or rejects with a `RequestError`. */
  async request<Response = void>(request: ServerRequest): Promise<Response> {
    const response = await this.#send(request).catch(() => {
      if (!request.signal?.aborted) this.updateState({ isReachable: false });
      throw new RequestError(0, NO_RESPONSE);
    });
    this.updateState({ isReachable: ![502, 503, 504].includes(response.status) });
    if (request.onText && response.status === 200) return undefined as Response;
    try {
      return parseResponse(response.status, response.body) as Response;
    } catch (error) {
      if (error instanceof RequestError && error.code === "unauthenticated") {
        this.updateState({ isSessionExpired: true });
      }
      if (error instanceof RequestError && error.code === "outdated") {
        this.updateState({ isOutdated: true });
      }
      throw error;
    }
  }

  /** Rejects with a `RequestError`. A failure doesn't change the connection's state. */
  async transferFile({ path, send, onProgress }: FileTransfer): Promise<void> {
    const controller = new AbortController();
    const startTimeout = () =>
      this.#scheduler.setTimeout(() => controller.abort(), FILE_STALL_TIMEOUT_MS);
    let cancelTimeout = startTimeout();
    this.#activeRequests.add(controller);
    const response = await send({
      path,
      headers: this.#createHeaders(),
      signal: controller.signal,
      onProgress: (fraction) => {
        if (!this.#activeRequests.has(controller)) return;
        cancelTimeout();
        cancelTimeout = startTimeout();
        onProgress?.(fraction);
      },
    }).catch(() => null);
    cancelTimeout();
    this.#activeRequests.delete(controller);
    if (!response) throw new RequestError(0, NO_RESPONSE);
    const isStoredDownload = response.status === 200 && response.body === "";
    if (!isStoredDownload) parseResponse(response.status, response.body);
  }

  /** Opens a socket and authenticates on it. */
  connect(path: string, handlers: Omit<SocketHandlers, "onOpen">): Socket {
    const socket = this.#transport.connect(path, {
      ...handlers,
      onOpen: () =>
        socket.send(
          JSON.stringify({
            type: "authenticate",
            token: this.#token,
            protocolVersion: PROTOCOL_VERSION,
          }),
        ),
    });
    return socket;
  }

  abortRequests(): void {
    for (const controller of this.#activeRequests) controller.abort();
  }

  #createHeaders(): Record<string, string> {
    return { Authorization: `Bearer ${this.#token}`, [PROTOCOL_HEADER]: String(PROTOCOL_VERSION) };
  }

  async #send(request: ServerRequest) {
    const { method, path, body, onText, signal, timeoutMs = REQUEST_TIMEOUT_MS } = request;
    const json = body === undefined ? undefined : JSON.stringify(body);
    const headers = this.#createHeaders();
    if (json) headers["Content-Type"] = "application/json";
    const controller = new AbortController();
    signal?.addEventListener("abort", () => controller.abort());
    const uploadMs = (json?.length ?? 0) / SLOWEST_BYTES_PER_MS;
    const cancelTimeout = this.#scheduler.setTimeout(
      () => controller.abort(),
      timeoutMs + uploadMs,
    );
    this.#activeRequests.add(controller);
    try {
      return await this.#transport.request({
        method,
        path,
        headers,
        body: json,
        onText,
        signal: controller.signal,
      });
    } finally {
      cancelTimeout();
      this.#activeRequests.delete(controller);
    }
  }
}
