export interface HttpRequest {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface FileRequest extends Pick<HttpRequest, "path" | "headers" | "signal"> {
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Transport {
  /** Rejects only if no response arrived. */
  request(request: HttpRequest): Promise<HttpResponse>;
  connect(path: string, handlers: SocketHandlers): Socket;
}

/** `WebSocketClass` is for Node 20, which has no global one. */
export function createFetchTransport(
  serverUrl: string,
  WebSocketClass: typeof WebSocket = WebSocket,
): Transport {
  const baseUrl = serverUrl.replace(/\/+$/, "");
  return {
    async request({ path, ...init }) {
      const response = await fetch(baseUrl + path, init);
      return { status: response.status, body: await response.text() };
    },
    connect(path, handlers) {
      const socket = new WebSocketClass(baseUrl.replace(/^http/, "ws") + path);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = (event) => handlers.onMessage(String(event.data));
      socket.onclose = (event) => handlers.onClose(event.code);
      // A close event follows every error.
      socket.onerror = () => undefined;
      return socket;
    },
  };
}
