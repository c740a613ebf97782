import { createPage } from "@sheaf/test/support/pages";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Platform } from "react-native";
import "../src/features/outline/outline-list";
import { moveSection } from "../src/features/outline/sections";
import { pressControl } from "./support/launch-app";
import { openEditor } from "./support/open-editor";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(), StringFormat: { HTML: "html" } }));

/** Each leading "." is one indent, and each "#" one heading level. */
function parseRows(source) {
  return source.split(" ").map((id) => {
    const [, dots, hashes] = /^(\.*)(#*)/.exec(id);
    return {
      id,
      type: hashes ? "heading" : "paragraph",
      level: hashes.length,
      indent: dots.length,
      text: id,
    };
  });
}

function createStatusMessage(changes) {
  const status = { focus: "body", isEmpty: true, enabledActionIds: ["bold"], activeActionIds: [] };
  return { type: "selectionStatus", status: { ...status, ...changes } };
}

test("the keyboard bar follows the editor's selection", async () => {
  const { sendMessage } = await openEditor();
  await sendMessage(createStatusMessage({ activeActionIds: ["bold"] }));
  expect(await screen.findByRole("button", { name: "Bold" })).toBeSelected();

  await sendMessage(createStatusMessage({ focus: null }));
  expect(screen.queryByRole("button", { name: "Bold" })).toBeNull();
});

test("a sheet blurs the editor on iOS, where it has no window of its own", async () => {
  const { commands, sendMessage } = await openEditor();
  await sendMessage(createStatusMessage());

  await pressControl("button", "More actions");

  expect(commands.some(({ name }) => name === "blur")).toBe(Platform.OS === "ios");
});

test("a keyboard bar button runs its editor action", async () => {
  const { commands, sendMessage } = await openEditor();
  await sendMessage(createStatusMessage());
  await pressControl("button", "Bold");
  expect(commands.at(-1)).toEqual({ name: "runAction", id: "bold" });
});

test("copied blocks reach the system clipboard as HTML", async () => {
  const { sendMessage } = await openEditor();
  await sendMessage({ type: "copy", text: "# Hi", html: "<h1>Hi</h1>" });
  expect(setStringAsync).toHaveBeenCalledWith("<h1>Hi</h1>", { inputFormat: "html" });
});

test("a screen reader can move a section in the outline", async () => {
  const { commands, sendMessage } = await openEditor();
  await pressControl("button", "More actions");
  await pressControl("menuitem", "Outline");
  await screen.findByRole("heading", { name: "Outline" });
  await sendMessage({
    type: "outline",
    patch: { prefixLength: 0, suffixLength: 0, rows: parseRows("a #b c") },
  });

  const row = await screen.findByRole("button", { name: "#b" });
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "moveUp" } });
  expect(commands.at(-1)).toEqual({
    name: "moveBlocks",
    move: { firstId: "#b", lastId: "c", beforeId: "a" },
  });
});

test("the outline names a link by its page's title", async () => {
  const { client, sendMessage } = await openEditor();
  const linkedDocumentId = await act(() => createPage(client, "Lisbon"));
  await pressControl("button", "More actions");
  await pressControl("menuitem", "Outline");
  await screen.findByRole("heading", { name: "Outline" });
  const row = { id: "a", type: "page_link", level: 0, indent: 0, text: "", linkedDocumentId };
  await sendMessage({ type: "outline", patch: { prefixLength: 0, suffixLength: 0, rows: [row] } });

  expect(await screen.findByLabelText("Drag Lisbon")).toBeOnTheScreen();
});

test.each([
  ["a block takes its children", "a .b c", 0, 2, "c a .b"],
  ["a heading takes its subsections", "#a b #c ##d e", 2, 0, "#c ##d e #a b"],
  ["a section ends at a higher heading", "a ##b c #d", 1, 0, "##b c a #d"],
  ["a drop inside the section passes the next one", "#a b #c d #e", 0, 1, "#c d #a b #e"],
  ["the last section cannot move down", "#a b", 0, 1, undefined],
])("in the outline, %s", (_title, source, fromIndex, toIndex, expected) => {
  const rows = parseRows(source);
  const result = moveSection(rows, rows[fromIndex], rows[toIndex]);
  expect(result?.rows.map(({ id }) => id).join(" ")).toBe(expected);
});
