import { expect, test } from "vitest";
import { serializeSelection } from "../src/clipboard/copy";
import { createLinkedPage, insertMention } from "../src/page-links/insert-links";
import { editAt, pasteClipboard, typeText } from "./support/actions";
import { formatState } from "./support/notation";
import { openReplica } from "./support/replica";

const PAGE_ID = "0b8f6c1e-52d4-4c0a-9d57-3f1a2b4c5d6e";
const PAGE_URL = `https://sheaf.test/doc/${PAGE_ID}`;

/** Copies the selection of `source` after its "*" was replaced with a mention of "Lisbon". */
function copyMention(source) {
  const replica = openReplica(source);
  const mention = replica.state.schema.node("page_mention", { documentId: PAGE_ID });
  editAt("*", (tr, { pos }) => tr.replaceWith(pos, pos + 1, mention))(replica);
  replica.pages.addReferences([{ id: PAGE_ID, status: "available", summary: { title: "Lisbon" } }]);
  return serializeSelection(replica.state.selection, replica);
}

test.each([
  [PAGE_URL, null],
  [`${PAGE_URL}?block=abc`, "abc"],
])("the pasted address %s becomes a mention", (text, blockId) => {
  const replica = openReplica("see |");
  pasteClipboard({ text })(replica);
  expect(replica.blocks[0].lastChild.attrs).toEqual({ documentId: PAGE_ID, blockId });
});

test("a copied mention is a Markdown link with the page's title", () => {
  expect(copyMention("|see * / now|").text).toContain(`see [Lisbon](${PAGE_URL})`);
});

test("a mention copied within one block gives its title as text", () => {
  expect(copyMention("|see * now|").text).toBe("see Lisbon now");
});

test("a mention of a page that the host refuses to create turns back into text", async () => {
  const replica = openReplica("|");
  const notices = [];
  const context = {
    binding: replica,
    pages: replica.pages,
    host: { sendRequest: () => Promise.reject(new Error("Too deep")) },
    send: ({ message }) => notices.push(message),
  };
  const creation = createLinkedPage(context, "Lisbon", insertMention);
  typeText("soon")(replica);
  await creation;
  expect(formatState(replica.state)).toBe("Lisbon soon|");
  expect(notices).toEqual(["Too deep"]);
});
