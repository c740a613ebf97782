// SVG text doesn't wrap, and a server has no fonts to measure. So lines are broken from a table of
// widths, which also gives every device and export the same lines.

/** Advance widths of Inter Regular from U+0020 to U+007E, in hundredths of the font size. */
const ASCII_WIDTHS = [
  28, 29, 47, 63, 64, 98, 64, 30, 36, 36, 50, 66, 29, 46, 29, 36, 63, 41, 61, 62, 65, 59, 62, 57,
  62, 62, 29, 30, 66, 66, 66, 51, 97, 69, 65, 73, 72, 60, 59, 75, 74, 27, 57, 67, 57, 90, 75, 76,
  64, 76, 64, 64, 65, 74, 69, 99, 68, 68, 63, 36, 36, 36, 47, 46, 32, 56, 61, 57, 61, 58, 37, 61,
  59, 24, 24, 55, 24, 88, 59, 60, 61, 61, 38, 53, 33, 59, 56, 82, 55, 56, 55, 43, 33, 43, 66,
];
const FIRST_ASCII_CODE = 0x20;
const DEFAULT_WIDTH = 60;
/** Estimates for other characters. The first match applies. */
const WIDTHS_BY_CLASS: [RegExp, number][] = [
  [/\p{M}|\p{Cf}|\p{Emoji_Modifier}/u, 0],
  [/\p{Extended_Pictographic}/u, 125],
  [/[\u2e80-\ud7ff\uff00-\uff60]/, 100],
  [/\p{Lu}/u, 72],
];

/** A word with the spaces or hyphen after it. Kana and Han, written without spaces, count singly. */
const UNBREAKABLE_TEXT = /[\u3040-\u9fff][\u3001\u3002]?|[^ \u3040-\u9fff-]+-? *|-? +|-/g;
/** A character with its accents, or a joined emoji. */
const CHARACTER_CLUSTER = /.(?:\p{M}|\p{Emoji_Modifier}|\u200d.)*/gsu;

function getCharacterWidth(character: string): number {
  return (
    ASCII_WIDTHS[character.charCodeAt(0) - FIRST_ASCII_CODE] ??
    WIDTHS_BY_CLASS.find(([pattern]) => pattern.test(character))?.[1] ??
    DEFAULT_WIDTH
  );
}

export function measureText(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return (width * fontSize) / 100;
}

function wrapParagraph(paragraph: string, fontSize: number, maxWidth: number): string[] {
  const measureInk = (text: string) => measureText(text.trimEnd(), fontSize);
  const parts = (paragraph.match(UNBREAKABLE_TEXT) ?? []).flatMap((word) =>
    measureInk(word) > maxWidth ? (word.match(CHARACTER_CLUSTER) ?? []) : word,
  );
  const lines: string[] = [];
  let line = "";
  let lineWidth = 0;
  for (const part of parts) {
    if (line && lineWidth + measureInk(part) > maxWidth) {
      lines.push(line.trimEnd());
      line = "";
      lineWidth = 0;
    }
    line += part;
    lineWidth += measureText(part, fontSize);
  }
  return [...lines, line.trimEnd()];
}

/** At least one line. A word that is wider than `maxWidth` breaks between characters. */
export function wrapText(text: string, fontSize: number, maxWidth: number): string[] {
  return text.split(/\r?\n/).flatMap((paragraph) =>
    // An SVG file is XML, which forbids these characters.
    wrapParagraph(paragraph.replace(/[\p{Cc}\ufffe\uffff]/gu, " "), fontSize, maxWidth),
  );
}
