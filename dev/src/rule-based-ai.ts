// A stand-in for a language model. It recognises the server's prompts by their first words.
import { setTimeout as sleep } from "node:timers/promises";
import type { AiProvider } from "@sheaf/server";

type Substitutions = Record<string, string>;

const SUMMARY_SENTENCE_COUNT = 3;
const MAX_SENTENCE_LENGTH = 240;
const PIECE_COUNT = 20;
const PIECE_DELAY_MS = 20;

const FRIENDLY: Substitutions = {
  hello: "hi",
  dear: "hi",
  however: "but",
  purchase: "buy",
  require: "need",
  assist: "help",
  good: "lovely",
  slow: "lovely, lazy",
  "thank you": "thanks",
  "we are": "we're",
  "do not": "don't",
};
const FORMAL: Substitutions = {
  hi: "hello",
  hey: "hello",
  buy: "purchase",
  get: "obtain",
  help: "assist",
  thanks: "thank you",
  "a lot of": "many",
  "can't": "cannot",
  "don't": "do not",
  "we're": "we are",
};
const CONCISE: Substitutions = {
  "in order to": "to",
  "due to the fact that": "because",
  "a lot of": "many",
  "very ": "",
  "really ": "",
  "just ": "",
  "actually ": "",
};
const GRAMMAR: Substitutions = {
  i: "I",
  teh: "the",
  dont: "don't",
  recieve: "receive",
  seperate: "separate",
  alot: "a lot",
};

function substituteWords(text: string, substitutions: Substitutions): string {
  const pattern = new RegExp(`\\b(?:${Object.keys(substitutions).join("|")})\\b`, "gi");
  return text.replace(pattern, (match) => {
    const replacement = substitutions[match.toLowerCase()] ?? match;
    const isCapitalized = /^[A-Z]/.test(match);
    return isCapitalized ? replacement.replace(/^./, (first) => first.toUpperCase()) : replacement;
  });
}

function listSentences(text: string): string[] {
  return text
    .replace(/^ *(?:\[\d+\]|#+|- \[.\]|-) /gm, "")
    .split(/(?<=[.!?])\s+|\n+/)
    .map((sentence) => sentence.trim().slice(0, MAX_SENTENCE_LENGTH))
    .filter(Boolean);
}

function sampleSentences(text: string): string {
  const sentences = listSentences(text);
  const step = Math.ceil(sentences.length / SUMMARY_SENTENCE_COUNT);
  return sentences
    .filter((_sentence, index) => index % step === 0)
    .map((sentence) => sentence.replace(/(?<![.!?])$/, "."))
    .join(" ");
}

function listIdeas(text: string): string {
  const topic = listSentences(text)[0]?.replace(/[.!?]$/, "") ?? "this";
  return [
    `- What would make “${topic}” a success?`,
    "- Who else should be involved?",
    "- What is the smallest first step?",
    "- What could go wrong, and how would you notice?",
    "- What would you do with twice the time, or half?",
  ].join("\n");
}

function extractTasks(text: string): string {
  const tasks = listSentences(text).flatMap(
    (sentence) =>
      /\b(?:needs? to|ha(?:ve|s) to|must|should) (.+?)[.!?]?$/i.exec(sentence)?.[1] ?? [],
  );
  return tasks.map((task) => `- [ ] ${task}`).join("\n") || "This text names no tasks.";
}

const RULES: [promptStart: string, answer: (text: string) => string][] = [
  ["Summarise", sampleSentences],
  ["Brainstorm", listIdeas],
  ["Extract", extractTasks],
  ["Fix", (text) => substituteWords(text, GRAMMAR)],
  ["Rewrite the text in a friendly", (text) => substituteWords(text, FRIENDLY)],
  ["Rewrite the text in a formal", (text) => substituteWords(text, FORMAL)],
  ["Rewrite the text in a concise", (text) => substituteWords(text, CONCISE)],
];

function answerPrompt(prompt: string, text: string): string {
  const [, answer] = RULES.find(([promptStart]) => prompt.startsWith(promptStart)) ?? [];
  if (answer) return answer(text);
  const instruction = /: (.*)/.exec(prompt)?.[1];
  return `The development assistant only follows rules. Set AI_URL and AI_MODEL to ask a model: ${instruction}`;
}

export function createRuleBasedAi(): AiProvider {
  return {
    async *generate(prompt, text, signal) {
      const words = answerPrompt(prompt, text).split(/(?<=\s)/);
      const wordsPerPiece = Math.ceil(words.length / PIECE_COUNT);
      for (let index = 0; index < words.length; index += wordsPerPiece) {
        await sleep(PIECE_DELAY_MS, undefined, { signal });
        yield words.slice(index, index + wordsPerPiece).join("");
      }
    },
  };
}
