export interface HttpRequest {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  /** Receives the body of a 200 response as it arrives. `HttpResponse.body` is then empty. */
  onText?(piece: string): void;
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
    async request({ path, onText, ...init }) {
      const response = await fetch(baseUrl + path, init);
      const { status } = response;
      if (!onText || status !== 200 || !response.body)
        return { status, body: await response.text() };
      const texts = response.body.pipeThrough(new TextDecoderStream());
      await texts.pipeTo(new WritableStream({ write: onText }));
      return { status, body: "" };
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
