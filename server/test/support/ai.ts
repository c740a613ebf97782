import { createAiProvider } from "../../src";
import { sendJson, startHttpServer } from "./http-server";

/** Answers with the start of its input, and records each input in `texts`. */
export function createEchoAi() {
  const texts = [];
  return {
    texts,
    async *generate(_prompt, text) {
      texts.push(text);
      yield text.slice(0, 20);
    },
  };
}

const formatOpenAiChunk = (delta, finishReason = null) =>
  `data: ${JSON.stringify({
    id: "chatcmpl-1",
    object: "chat.completion.chunk",
    created: 1,
    model: "test-model",
    choices: [{ index: 0, delta, finish_reason: finishReason }],
  })}\n\n`;

const formatAnthropicEvent = (type, fields = {}) =>
  `event: ${type}\ndata: ${JSON.stringify({ type, ...fields })}\n\n`;

/** The server-sent events of each API, as the schemas of the @ai-sdk providers read them. */
const WIRE_FORMATS = {
  openai: {
    start: formatOpenAiChunk({ role: "assistant", content: "" }),
    formatText: (content) => formatOpenAiChunk({ content }),
    formatEnd: (isComplete) =>
      `${formatOpenAiChunk({}, isComplete ? "stop" : "length")}data: [DONE]\n\n`,
    streamError: `data: ${JSON.stringify({ error: { message: "Failed", type: "server_error" } })}\n\n`,
    errorBody: { error: { message: "Failed", type: "server_error", param: null, code: null } },
  },
  anthropic: {
    start:
      formatAnthropicEvent("message_start", {
        message: {
          id: "msg_1",
          type: "message",
          role: "assistant",
          model: "test-model",
          content: [],
          usage: { input_tokens: 1, output_tokens: 1 },
        },
      }) +
      formatAnthropicEvent("content_block_start", {
        index: 0,
        content_block: { type: "text", text: "" },
      }) +
      formatAnthropicEvent("ping"),
    formatText: (text) =>
      formatAnthropicEvent("content_block_delta", {
        index: 0,
        delta: { type: "text_delta", text },
      }),
    formatEnd: (isComplete) =>
      formatAnthropicEvent("content_block_stop", { index: 0 }) +
      formatAnthropicEvent("message_delta", {
        delta: { stop_reason: isComplete ? "end_turn" : "max_tokens", stop_sequence: null },
        usage: { output_tokens: 2 },
      }) +
      formatAnthropicEvent("message_stop"),
    streamError: formatAnthropicEvent("error", {
      error: { type: "overloaded_error", message: "Overloaded" },
    }),
    errorBody: { type: "error", error: { type: "api_error", message: "Failed" } },
  },
};

/** The real adapter, connected to a local server on which `answerRequest(reply)` plays the model. */
export async function startModelServer(provider, answerRequest) {
  const format = WIRE_FORMATS[provider];
  const requests = [];
  const port = await startHttpServer(({ url, headers }, body, response) => {
    const request = { url, headers, body: JSON.parse(body), isClosed: false };
    requests.push(request);
    response.on("close", () => (request.isClosed = true));
    const reply = {
      sendStatus: (status) => sendJson(response, status, format.errorBody),
      sendText(text) {
        if (!response.headersSent) {
          response.writeHead(200, { "Content-Type": "text/event-stream" }).write(format.start);
        }
        response.write(format.formatText(text));
        return reply;
      },
      finish: () => response.end(format.formatEnd(true)),
      finishAtTokenLimit: () => response.end(format.formatEnd(false)),
      finishWithError: () => response.end(format.streamError),
      endEarly: () => response.end(),
      dropConnection: () => response.write("\n", () => response.destroy()),
    };
    answerRequest(reply);
  });
  const url = `http://127.0.0.1:${port}/v1`;
  return { requests, ai: createAiProvider({ provider, url, model: "test-model", apiKey: "key" }) };
}
