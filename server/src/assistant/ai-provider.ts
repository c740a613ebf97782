export interface AiProvider {
  /** Yields the answer in pieces. Throws if it fails, is cut off, or `signal` aborts. */
  generate(prompt: string, text: string, signal: AbortSignal): AsyncIterable<string>;
}
