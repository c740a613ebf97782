import { expect, test } from "vitest";
import { CODE_LANGUAGES, getLanguageLabel, loadHighlighter } from "../src/highlight";

test("token offsets count UTF-16 code units", async () => {
  const code = '// 😀\nconst a: number = max(1, "<&amp;>");';
  const highlight = await loadHighlighter("ts");
  expect(highlight(code).map(({ from, to, kind }) => `${kind} ${code.slice(from, to)}`)).toEqual([
    "comment // 😀",
    "keyword const",
    "type number",
    "call max",
    "literal 1",
    'string "<&amp;>"',
  ]);
});

test.each(CODE_LANGUAGES.map(({ id }) => id))("%s gives tokens within the code", async (id) => {
  const code = '# a\n+b\n<c d="&amp;">\ne = 1 % f\n```js\nif (g < "&") {}\n```';
  const tokens = (await loadHighlighter(id))(code);
  expect(tokens.at(-1).to).toBeLessThanOrEqual(code.length);
});

test("an unknown language gives no tokens", async () => {
  expect((await loadHighlighter("unknown"))("const a")).toEqual([]);
});

test.each([
  ["PY", "Python"],
  ["", "Plain text"],
  ["cobol", "cobol"],
])("%j is labelled %j", (name, expected) => {
  expect(getLanguageLabel(name)).toBe(expected);
});
