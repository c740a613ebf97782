import { foldText } from "./fold";
import { TOKEN_CHARACTERS, type SearchTerm } from "./query";

const SNIPPET_LENGTH = 160;
const SNIPPET_LEAD_LENGTH = 24;

export interface TextPart {
  text: string;
  isMatch: boolean;
}

/** For each character, whether it belongs to a match. */
function findMatchedCharacters(characters: string[], terms: SearchTerm[]): boolean[] {
  const foldedCharacters = new Map([...new Set(characters)].map((each) => [each, foldText(each)]));
  let folded = "";
  const characterIndexes: number[] = [];
  characters.forEach((character, index) => {
    folded += foldedCharacters.get(character);
    while (characterIndexes.length < folded.length) characterIndexes.push(index);
  });

  const isMatched = characters.map(() => false);
  const separator = `[^${TOKEN_CHARACTERS}]`;
  for (const { tokens } of terms) {
    const pattern = new RegExp(`(?<![${TOKEN_CHARACTERS}])${tokens.join(`${separator}+`)}`, "gu");
    for (const match of folded.matchAll(pattern)) {
      const lastIndex = characterIndexes[match.index + match[0].length - 1] ?? 0;
      isMatched.fill(true, characterIndexes[match.index], lastIndex + 1);
    }
  }
  return isMatched;
}

function joinParts(characters: string[], isMatched: boolean[]): TextPart[] {
  const parts: TextPart[] = [];
  characters.forEach((text, index) => {
    const isMatch = isMatched[index] ?? false;
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === isMatch) lastPart.text += text;
    else parts.push({ text, isMatch });
  });
  return parts;
}

function splitCharacters(text: string): string[] {
  return [...text.normalize("NFC").replace(/\s+/g, " ").trim()];
}

export function highlightText(text: string, terms: SearchTerm[]): TextPart[] {
  const characters = splitCharacters(text);
  return joinParts(characters, findMatchedCharacters(characters, terms));
}

/** The original text around its first match. */
export function createSnippet(text: string, terms: SearchTerm[]): TextPart[] {
  const characters = splitCharacters(text);
  const isMatched = findMatchedCharacters(characters, terms);
  const firstMatch = isMatched.indexOf(true);
  let start = Math.max(firstMatch - SNIPPET_LEAD_LENGTH, 0);
  const wordStart = characters.indexOf(" ", start) + 1;
  if (start > 0 && wordStart > 0 && wordStart <= firstMatch) start = wordStart;
  const end = start + SNIPPET_LENGTH;

  const parts = joinParts(characters.slice(start, end), isMatched.slice(start, end));
  if (start > 0) parts.unshift({ text: "…", isMatch: false });
  if (end < characters.length) parts.push({ text: "…", isMatch: false });
  return parts;
}
