import {
  AI_MESSAGES,
  findTextProblem,
  generateRequestSchema,
  splitIntoSections,
  type GenerateEvent,
  type GenerateRequest,
} from "@sheaf/core/assistant";
import { ClientError } from "../api";
import type { ClientContext } from "../context";
import { rethrowWithLimitEvent } from "../plans/limits";
import { BackgroundJob } from "../scheduler";
import { parseInput } from "../validation";

/** The server gives up on a section after 30 s. */
const SECTION_TIMEOUT_MS = 35_000;
const PROGRESS_INTERVAL_MS = 50;

/** Collects the lines of a response, which arrive in arbitrary pieces. */
class AnswerReader {
  text = "";
  isDone = false;
  #partialLine = "";

  readPiece(piece: string): void {
    const lines = (this.#partialLine + piece).split("\n");
    this.#partialLine = lines.pop() ?? "";
    for (const line of lines) {
      const event = JSON.parse(line) as GenerateEvent;
      if (event.type === "text") this.text += event.text;
      this.isDone = event.type === "done";
    }
  }
}

export class AssistantService {
  readonly #context: ClientContext;
  readonly #controllers = new Map<string, AbortController>();

  constructor(context: ClientContext) {
    this.#context = context;
  }

  /** Resolves with the whole answer. Meanwhile, "answer" events carry the text so far. */
  async generate(requestId: string, request: GenerateRequest): Promise<string> {
    const { store, server, scheduler } = this.#context;
    const body = parseInput(generateRequestSchema, request);
    const problem = findTextProblem(body);
    if (problem) throw new ClientError(problem.code, problem.message);

    const reader = new AnswerReader();
    const progress = new BackgroundJob(scheduler, async () =>
      store.emit({ type: "answer", requestId, text: reader.text }),
    );
    const controller = new AbortController();
    this.#controllers.set(requestId, controller);
    await server
      .request({
        method: "POST",
        path: "/ai/generate",
        body,
        timeoutMs: splitIntoSections(body.text).length * SECTION_TIMEOUT_MS,
        signal: controller.signal,
        onText(piece) {
          reader.readPiece(piece);
          progress.requestAfter(PROGRESS_INTERVAL_MS);
        },
      })
      .catch((error: ClientError) =>
        rethrowWithLimitEvent(this.#context, this.#explainError(error)),
      )
      .finally(() => this.#controllers.delete(requestId));
    if (!reader.isDone) throw new ClientError("unavailable", AI_MESSAGES.unavailable);
    return reader.text;
  }

  /** Makes that call of `generate` reject. */
  async stop(requestId: string): Promise<void> {
    this.#controllers.get(requestId)?.abort();
  }

  #explainError(error: ClientError): ClientError {
    if (error.code !== "offline" && error.code !== "unavailable") return error;
    return this.#context.server.state.hasNetwork
      ? new ClientError("unavailable", AI_MESSAGES.unavailable)
      : new ClientError("offline", AI_MESSAGES.offline);
  }
}
