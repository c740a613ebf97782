import { createAnthropic } from "@ai-sdk/anthropic";
import { createOpenAICompatible } from "@ai-sdk/openai-compatible";
import { streamText, type LanguageModel } from "ai";
import type { AiProvider } from "../assistant/ai-provider";
import type { AiSettings } from "../settings/providers";

/** Anthropic rejects an empty message. */
const EMPTY_TEXT = "(The note is empty.)";
/** Enough to rewrite the longest input. The SDK allows a model that it doesn't know only 4,096. */
const ANTHROPIC_OUTPUT_TOKENS = 32_000;

function createModel({ provider, url: baseURL, model, apiKey }: AiSettings): LanguageModel {
  return provider === "anthropic"
    ? createAnthropic({ baseURL, apiKey })(model)
    : createOpenAICompatible({ name: provider, baseURL, apiKey })(model);
}

/** Serves Anthropic's Messages API, and any endpoint with OpenAI's Chat Completions API. */
export function createAiProvider(settings: AiSettings): AiProvider {
  const model = createModel(settings);
  return {
    async *generate(prompt, text, abortSignal) {
      const { fullStream } = streamText({
        model,
        system: prompt,
        prompt: text || EMPTY_TEXT,
        abortSignal,
        maxRetries: 0,
        maxOutputTokens: settings.provider === "anthropic" ? ANTHROPIC_OUTPUT_TOKENS : undefined,
        // The stream carries the same error. The default handler would print the note's text.
        onError: () => {},
      });
      let finishReason = "none";
      for await (const part of fullStream) {
        if (part.type === "text-delta") yield part.text;
        if (part.type === "error") throw part.error;
        if (part.type === "finish") finishReason = part.finishReason;
      }
      abortSignal.throwIfAborted();
      if (finishReason !== "stop") {
        throw new Error(`The answer is incomplete: its finish reason is "${finishReason}"`);
      }
    },
  };
}
