import { test } from "vitest";
import { pressKey } from "./support/actions";
import { expectEdit } from "./support/replica";

test.each([
  ["Tab indents each selected line", "code:a|b\nc|d\ne", "Tab", "code:  a|b\n  c|d\ne"],
  ["Shift+Tab outdents each selected line", "code:   a|\n\tb|", "Shift-Tab", "code: a|\nb|"],
  ["Shift+Tab at the margin outdents the block", "a / .code:b|", "Shift-Tab", "a / code:b|"],
  ["Enter keeps the line's indentation", "code:  a|", "Enter", "code:  a\n  |"],
  ["Enter after two indented blank lines leaves", "code:  a\n  \n  |", "Enter", "code:  a / |"],
])("in code, %s", (_name, source, key, expected) => expectEdit(source, pressKey(key), expected));
