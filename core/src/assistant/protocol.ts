import { object, string, type InferType } from "yup";

export const AI_LIMITS = {
  /** Of the text in one call to the provider. */
  inputLength: 30_000,
  /** Of one summary. */
  sectionCount: 20,
  instructionLength: 1_000,
} as const;

export const AI_MESSAGES = {
  unavailable: "The assistant is unavailable, try again",
  offline: "You’re offline. The assistant needs a connection.",
  notConfigured: "This server has no AI provider set up. Ask whoever runs it to add one.",
  noText: "There’s no text to work on yet",
  textTooLong: "This is more than 30,000 characters. Select a smaller part and try again.",
  summaryTooLong:
    "A summary covers at most 20 sections of 30,000 characters. Select a smaller part and try again.",
} as const;

export const AI_ACTIONS = [
  "brainstorm",
  "summarise",
  "rewrite",
  "grammar",
  "tasks",
  "custom",
] as const;
export type AiAction = (typeof AI_ACTIONS)[number];

export const AI_TONES = ["friendly", "formal", "concise"] as const;
export type AiTone = (typeof AI_TONES)[number];

/** POST /ai/generate */
export const generateRequestSchema = object({
  action: string().required().oneOf(AI_ACTIONS),
  tone: string()
    .oneOf(AI_TONES)
    .when("action", { is: "rewrite", then: (schema) => schema.required() }),
  instruction: string()
    .trim()
    .max(AI_LIMITS.instructionLength, "An instruction can have at most 1,000 characters")
    .when("action", { is: "custom", then: (schema) => schema.required("Write an instruction") }),
  text: string().strict().defined(),
});
export type GenerateRequest = InferType<typeof generateRequestSchema>;
export type AiTask = Omit<GenerateRequest, "text">;

/** One line of the response. An answer is complete only if the last line is "done". */
export type GenerateEvent =
  { type: "text"; text: string } | { type: "done" } | { type: "failed"; message: string };
