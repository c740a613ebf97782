import {
  AI_MESSAGES,
  findTextProblem,
  splitIntoSections,
  type GenerateEvent,
  type GenerateRequest,
} from "@sheaf/core/assistant";
import type { User } from "@sheaf/core/records";
import { RequestError } from "../http/errors";
import type { Services } from "../services";
import { MINUTE_MS } from "../settings/tuning";
import { buildPrompt } from "./prompts";
import { reserveAiRequest, settleAiRequest } from "./quota";

/** Yields what `generate` yields. Throws if that is blank or takes longer than `timeoutMs`. */
async function* requireAnswer(
  generate: (signal: AbortSignal) => AsyncIterable<string>,
  stopSignal: AbortSignal,
  timeoutMs: number,
): AsyncGenerator<string> {
  // Node 20 can collect an `AbortSignal.timeout` that only `AbortSignal.any` refers to.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  const signal = AbortSignal.any([stopSignal, timeout.signal]);
  try {
    let isBlank = true;
    for await (const text of generate(signal)) {
      isBlank &&= text.trim() === "";
      yield text;
    }
    signal.throwIfAborted();
    if (isBlank) throw new Error("The provider's answer is empty");
  } finally {
    clearTimeout(timer);
  }
}

/** Checks the request and reserves it. Iterating over the result calls the provider. */
export async function startGeneration(
  { ai, store, timings, logger }: Services,
  user: User,
  request: GenerateRequest,
  stopSignal: AbortSignal,
): Promise<AsyncGenerator<GenerateEvent>> {
  if (!ai) throw new RequestError("not_configured", AI_MESSAGES.notConfigured);
  const problem = findTextProblem(request);
  if (problem) throw new RequestError(problem.code, problem.message);

  const prompt = buildPrompt(request);
  const calls = splitIntoSections(request.text).map(
    (section) => (signal: AbortSignal) => ai.generate(prompt, section, signal),
  );
  const reservationId = await store.write((transaction) =>
    reserveAiRequest(transaction, user, calls.length * timings.aiTimeoutMs + MINUTE_MS),
  );

  async function* generateEvents(): AsyncGenerator<GenerateEvent> {
    let lastEvent: GenerateEvent = { type: "done" };
    let isCounted = false;
    try {
      for (const [index, call] of calls.entries()) {
        if (index > 0) yield { type: "text", text: "\n\n" };
        for await (const text of requireAnswer(call, stopSignal, timings.aiTimeoutMs)) {
          isCounted = true;
          yield { type: "text", text };
        }
      }
    } catch (error) {
      lastEvent = { type: "failed", message: AI_MESSAGES.unavailable };
      // A stopped answer counts once it has begun, or stopping before its end would be free.
      if (!stopSignal.aborted) {
        isCounted = false;
        // The error object would put the request's body, which is note text, in the log.
        logger.warn({ reason: String(error) }, "The AI provider failed");
      }
    }
    await store.write((transaction) => settleAiRequest(transaction, reservationId, isCounted));
    yield lastEvent;
  }
  return generateEvents();
}
