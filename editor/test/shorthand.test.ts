import { describe, test } from "vitest";
import { pressKey, typeText } from "./support/actions";
import { expectEdit } from "./support/replica";

describe.each([
  ["# ", "h1:|"],
  ["## ", "h2:|"],
  ["### ", "h3:|"],
  ["- ", "bullet:|"],
  ["* ", "bullet:|"],
  ["1. ", "numbered:|"],
  ["[] ", "task:|"],
  ["[x] ", "done:|"],
  ["> ", "quote:|"],
  [">> ", "toggle:|"],
  ["!! ", "callout:|"],
  ["```", "code:|"],
  ["---", "divider: / |"],
  ["|-|-| ", "table:|,;, / "],
  ["a **b**", "a <bold>b</bold>|"],
  ["__b__", "<bold>b</bold>|"],
  ["*b c*", "<italic>b c</italic>|"],
  ["(_b_", "(<italic>b</italic>|"],
  ["++b++", "<underline>b</underline>|"],
  ["~~b~~", "<strike>b</strike>|"],
  ["==b==", "<highlight>b</highlight>|"],
  ["`b`", "<code>b</code>|"],
  ["[b](https://a.test)", "<link https://a.test>b</link>|"],
  ["https://a.test. ", "<link https://a.test>https://a.test</link>. |"],
])("typing %j", (text, expected) => {
  test("converts", () => expectEdit("|", typeText(text), expected));
  test("is restored by Backspace", () =>
    expectEdit("|", [typeText(text), pressKey("Backspace")], `${text}|`));
});

test.each([
  ["a bullet becomes a checklist item", "|", "- [ ] a", "task:a|"],
  ["a block keeps its text and indent", "a / .|b", "- ", "a / .bullet:|b"],
  ["a mark ends at its delimiter", "|", "**a** b", "<bold>a</bold> b|"],
  ["a heading can start with a number", "h1:|", "1. a", "h1:1. a|"],
  ["a sentence can start with a year", "|", "1999. a", "1999. a|"],
  ["delimiters inside a word stay", "|", "a_b_c 2*3*4", "a_b_c 2*3*4|"],
  ["code stays as typed", "code:|", "# **a**", "code:# **a**|"],
  ["a table cell has no block shorthand", "table:|", "# a", "table:# a|"],
  ["an unsafe address is not linked", "|", "[a](javascript:b)", "[a](javascript:b)|"],
])("%s", (_name, source, text, expected) => expectEdit(source, typeText(text), expected));
