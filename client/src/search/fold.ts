// No FTS5 tokenizer finds short CJK words or ignores Greek accents, so text and queries are
// folded alike before they reach SQLite.

// Latin, Greek, Hebrew and Arabic marks, and variation selectors. Thai, Indic and kana marks
// distinguish words, so they stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c7]|[\u064b-\u065f]|\u0670|[\ufe00-\ufe0f]/g;

// Thai, kana, Han and Hangul. Each of their characters becomes a token.
const UNSPACED_SCRIPTS =
  /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3134f}]/gu;

/** Letters that Unicode does not decompose. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ς: "σ",
};
const MAPPED_LETTERS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join("")}]`, "g");

export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(OPTIONAL_MARKS, "")
    .replace(MAPPED_LETTERS, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
    .normalize("NFC")
    .replace(UNSPACED_SCRIPTS, " $& ");
}
