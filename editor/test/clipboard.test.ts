import { describe, expect, test } from "vitest";
import { serializeSelection } from "../src/clipboard/copy";
import { pasteClipboard, pressKey, undoEdit } from "./support/actions";
import { expectEdit, expectEqualToReopened, openReplica } from "./support/replica";

const copySelection = (replica) => serializeSelection(replica.state.selection, replica);
const copyFrom = (source) => copySelection(openReplica(source));

describe("pasted text", () => {
  test.each([
    ["is read as Markdown", "|", "# a\n\n- b\n  - [x] c", "h1:a / bullet:b / .done:c|"],
    ["may have Windows line ends", "|", "# a\r\n\r\nb\r\n", "h1:a / b|"],
    ["keeps the spaces around one line", "a|d", " **b** c ", "a <bold>b</bold> c |d"],
    ["reflows hard-wrapped Markdown", "|", "# a\n\nb\nc", "h1:a / b c|"],
    ["keeps the lines of other text", "|", "a\nb", "a{hard_break}b|"],
    ["may be only a space", "a|b", " ", "a |b"],
    ["starts no block from one line inside text", "a|", "1. b", "a1. b|"],
    ["merges with the text on both sides", "a|d", "b\n\nc", "ab / c|d"],
    ["divides a paragraph for other blocks", "a|d", "# b\n# c", "a / h1:b / h1:c| / d"],
    ["goes before a block from its start", "h1:|c", "- a\n- b", "bullet:a / bullet:b| / h1:c"],
    ["fills an empty list item", "bullet:|", "a", "bullet:a|"],
    ["is indented like the current block", "a / .|", "- b\n  - c", "a / .bullet:b / ..bullet:c|"],
    ["leaves the caret after a divider", "|", "a\n\n---\n", "a / divider: / |"],
    ["stays literal in code", "code:|", "# a\r\nb", "code:# a\nb|"],
    ["becomes lines in a table cell", "table:|,z", "# a\n\nb", "table:a{hard_break}b|,z"],
    [
      "links the selection to an address",
      "|a|",
      "https://a.test",
      "|<link https://a.test>a</link>|",
    ],
    ["keeps the selection if it is empty", "|a|", "", "|a|"],
  ])("%s", (_name, source, text, expected) =>
    expectEdit(source, pasteClipboard({ text }), expected),
  );

  test("stays literal when pasted as plain text", () => {
    expectEdit("|", pasteClipboard({ text: "# a\nb" }, { isPlainText: true }), "# a / b|");
  });

  test("replaces a fully selected document", () => {
    expectEdit("a| / b", [pressKey("Mod-a"), pasteClipboard({ text: "# c\n\nd" })], "h1:c / d|");
  });

  test("is undone in one step", () => {
    expectEdit("a|d", [pasteClipboard({ text: "b\n\n# c\n\nc" }), undoEdit], "a|d");
  });

  test("of 200 KB is stored completely", () => {
    const replica = openReplica("|", { chunkSize: 32 });
    pasteClipboard({
      text: "## Section\n\nSome **bold** words in a paragraph.\n\n- an item\n\n".repeat(3500),
    })(replica);
    expect(replica.model.getBlockCount()).toBe(10_500);
    expectEqualToReopened(replica);
  });
});

test("pasted HTML takes precedence over text", () => {
  expectEdit(
    "|",
    pasteClipboard({ html: "<h2>a</h2><p><i>b</i></p>", text: "a b" }),
    "h2:a / <italic>b</italic>|",
  );
});

describe("a copy", () => {
  test("of several blocks has Markdown as its text", () => {
    expect(copyFrom("h1:a|b / bullet:c|d").text.trim()).toBe("# b\n\n- c");
  });

  test("within one block pastes as inline text", () => {
    expectEdit("x|y", pasteClipboard(copyFrom("h1:a| b_c |d")), "x b_c |y");
  });

  test("keeps types and relative indents", () => {
    const content = copyFrom("z / .toggle:|a / ..done:b / .table:c,d / .callout:e|");
    expectEdit("|", pasteClipboard(content), "toggle:a / .done:b / table:c,d / callout:e|");
  });

  test("keeps a block of unknown type", () => {
    const poll = { type: "poll", props: { options: ["yes"] }, runs: null };
    const source = openReplica([poll]);
    const target = openReplica("|");
    pasteClipboard(copySelection(source))(target);
    expect(target.model.readBlock(target.model.getBlockIds()[0])).toMatchObject(poll);
  });
});
