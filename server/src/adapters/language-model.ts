// The SDKs load on first use, since they add 10 MB to the process.
import type { LanguageModel } from "ai";
import type { AiProvider } from "../assistant/ai-provider";
import type { AiSettings } from "../settings/providers";

/** Anthropic rejects an empty message. */
const EMPTY_TEXT = "(The note is empty.)";
/** Enough to rewrite the longest input. The SDK allows a model that it doesn't know only 4,096. */
const ANTHROPIC_OUTPUT_TOKENS = 32_000;

async function loadModel({
  provider,
  url: baseURL,
  model,
  apiKey,
}: AiSettings): Promise<LanguageModel> {
  if (provider === "anthropic") {
    const { createAnthropic } = await import("@ai-sdk/anthropic");
    return createAnthropic({ baseURL, apiKey })(model);
  }
  const { createOpenAICompatible } = await import("@ai-sdk/openai-compatible");
  return createOpenAICompatible({ name: provider, baseURL, apiKey })(model);
}

/** Serves Anthropic's Messages API, and any endpoint with OpenAI's Chat Completions API. */
export function createAiProvider(settings: AiSettings): AiProvider {
  return {
    async *generate(prompt, text, abortSignal) {
      const { streamText } = await import("ai");
      const { fullStream } = streamText({
        model: await loadModel(settings),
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
