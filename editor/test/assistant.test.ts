import {
  formatPassages,
  parseRewrites,
  planInsertion,
  planReplacement,
} from "@sheaf/core/assistant";
import { readContent } from "@sheaf/core/model";
import { parseGeneratedMarkdown } from "@sheaf/formats/markdown";
import { expect, test } from "vitest";
import { AssistantTarget } from "../src/assistant/assistant-target";
import { addMark, deleteBlock, insertAfter, splitAt, undoEdit } from "./support/actions";
import { formatDocument } from "./support/notation";
import { expectEqualToReopened, openReplica, Replica, syncReplicas } from "./support/replica";

/** Starts a request. Its answer can be applied later. */
function startRequest(replica, scope = "document") {
  const target = new AssistantTarget(replica);
  const { passages, afterBlockId } = target.captureSource(scope);
  function parseAnswer(text) {
    const rewrites = parseRewrites(passages, "custom", { text, isComplete: true });
    return rewrites ? { rewrites } : { blocks: parseGeneratedMarkdown(text) };
  }
  function applyEdit(edit) {
    target.applyEdit(edit);
    expectEqualToReopened(replica);
    return formatDocument(replica.state.doc);
  }
  return {
    text: formatPassages(passages, "rewrite"),
    insert: (text) => applyEdit(planInsertion(parseAnswer(text), afterBlockId)),
    replace: (text) => applyEdit(planReplacement(parseAnswer(text), passages)),
  };
}

/** Starts a request, during which a collaborator's `actions` arrive. */
function startRequestDuring(source, ...actions) {
  const replica = openReplica(source);
  const collaborator = new Replica(replica.encodeState(), { clientId: 3 });
  const request = startRequest(replica);
  for (const action of actions) action(collaborator);
  syncReplicas(replica, collaborator);
  return request;
}

test("a rewrite leaves images, tables and code out of the request and in the document", () => {
  const request = startRequest(
    openReplica("h1:Hi all / image:Hi / table:Hi,b / code:hi() / bullet:Buy it"),
  );
  expect(request.text).toBe("[1] Hi all\n[2] Buy it");
  expect(request.replace("[1] Hello all\r\n[2] Purchase it")).toBe(
    "h1:Hello all / image:Hi / table:Hi,b / code:hi() / bullet:Purchase it",
  );
});

test("a rewrite keeps a task's date", () => {
  const props = { dueDate: "2030-01-05" };
  const replica = openReplica([{ type: "checklist", props, runs: [{ insert: "Buy it" }] }]);
  startRequest(replica).replace("[1] Purchase it");
  expect(readContent(replica.model).blocks).toMatchObject([
    { props, runs: [{ insert: "Purchase it" }] },
  ]);
});

test.each([
  ["moves", "[1] {{1:the flat}} is ours", "<link https://a.example>the flat</link> is ours"],
  ["alters", "[1] Visit {{1:a home}}", "Visit <link https://a.example>the flat</link>"],
  ["drops", "[1] Have a look", "Have a look <link https://a.example>the flat</link>"],
])("a rewrite keeps a link that the model %s", (_name, answer, expected) => {
  const replica = openReplica("See the flat today");
  addMark("the flat", "link", { href: "https://a.example" })(replica);
  expect(startRequest(replica).replace(answer)).toBe(expected);
});

test("a new word takes the marks of the word that it replaces", () => {
  const replica = openReplica("A good day");
  addMark("good", "bold")(replica);
  expect(startRequest(replica).replace("[1] A fine day")).toBe("A <bold>fine</bold> day");
});

test("a block whose line the model leaves out stays", () => {
  expect(startRequest(openReplica("One / Two")).replace("[2] Second")).toBe("One / Second");
});

test("a rewrite of a selection changes nothing outside it", () => {
  const request = startRequest(openReplica("Keep |good one / good |keep"), "selection");
  expect(request.replace("[1] fine one\n[2] fine")).toBe("Keep fine one / fine keep");
});

test("Insert adds real blocks after the selection", () => {
  const request = startRequest(openReplica("|One| / Two"), "selection");
  expect(request.insert("## Plan\n- [ ] Call **Rita**\n- Idea")).toBe(
    "One / h2:Plan / task:Call <bold>Rita</bold> / bullet:Idea / Two",
  );
});

test("Insert fills an empty document", () => {
  expect(startRequest(openReplica([])).insert("A poem")).toBe("A poem");
});

test.each([
  ["insert", "- A\n- B"],
  ["replace", "- A\n- B"],
  ["replace", "[1] First\n[2] Second"],
])("%s of %j is one undo step", (method, answer) => {
  const replica = openReplica("One / Two", { undoCaptureTimeout: Infinity });
  insertAfter("Two", "!")(replica);
  startRequest(replica)[method](answer);
  undoEdit(replica);
  expect(formatDocument(replica.state.doc)).toBe("One / Two!");
});

test("a rewrite keeps what a collaborator typed and split meanwhile", () => {
  const request = startRequestDuring(
    "Hi all, we buy it",
    insertAfter("all,", " and Rita,"),
    splitAt("we"),
  );
  expect(request.replace("[1] Hello all, we purchase it")).toBe(
    "Hello all, and Rita,  / we purchase it",
  );
});

test("replacing blocks keeps what a collaborator typed into them meanwhile", () => {
  const request = startRequestDuring("One / Two", insertAfter("Two", "Mine"));
  expect(request.replace("A summary")).toBe("A summary / Mine");
});

test("a rewrite doesn't revive a block that a collaborator deleted meanwhile", () => {
  const request = startRequestDuring("One / Two", deleteBlock("Two"));
  expect(request.replace("[1] First\n[2] Second")).toBe("First");
});

test.each([
  '<img src="https://a.example/x.png" onerror="alert(1)">',
  "<script>alert(1)</script>",
  "![x](https://a.example/x.png)",
  "[Click](https://a.example)",
])("the markup %s stays text", (markup) => {
  expect(startRequest(openReplica("One")).insert(markup)).toBe(`One / ${markup}`);
  expect(startRequest(openReplica("One")).replace(`[1] ${markup}`)).toBe(markup);
});
