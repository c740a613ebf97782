import { FLAGS } from "@sheaf/core/flags";
import { readContent, readTitle, setTitle } from "@sheaf/core/model";
import { createArrow, createBox, getFirstBoard } from "@sheaf/test/support/whiteboards";
import { NodeSelection } from "prosemirror-state";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { EDITOR_ACTIONS } from "../src/actions";
import { listEnabledActions, runAction } from "../src/actions/action";
import { copySelection, pasteContent } from "../src/whiteboard/canvas/clipboard";
import { applyColor } from "../src/whiteboard/canvas/edits";
import { TestCanvas } from "./support/canvas";
import { Replica } from "./support/replica";

const BOXES = [createBox("left", 0, 0), createBox("right", 300, 0)];

function editRemotely({ replica }, write) {
  const collaborator = new Replica(replica.encodeState(), { clientId: 3 });
  write(getFirstBoard(collaborator.model));
  replica.receiveUpdates([collaborator.encodeState()]);
}

describe("commands", () => {
  test.each([
    [
      ["Tab", "]"],
      ["right", "left"],
    ],
    [
      ["Tab", "Tab", "["],
      ["right", "left"],
    ],
    [["Tab", "Backspace"], ["right"]],
    [
      ["Mod+a", "Delete", "Mod+z"],
      ["left", "right"],
    ],
    [["Tab", "Delete", "Mod+z", "Mod+Shift+z"], ["right"]],
  ])("the keys %j leave %j", (keys, expectedIds) => {
    const canvas = new TestCanvas(BOXES);
    canvas.pressKeys(...keys);
    expect(canvas.elementIds).toEqual(expectedIds);
  });

  test("the keyboard alone adds and moves a shape", () => {
    const canvas = new TestCanvas([]);
    canvas.pressKeys("r", "Enter", "Shift+ArrowRight");
    expect(canvas.elements).toMatchObject([{ kind: "rectangle", position: { x: 440, y: 352 } }]);
  });

  test("a duplicated arrow connects the duplicated boxes", () => {
    const canvas = new TestCanvas([...BOXES, createArrow("link", "left", "right")]);
    canvas.pressKeys("Mod+a", "Mod+d");
    const [left, right, { start, end }] = canvas.elements.slice(3);
    expect([start.elementId, end.elementId]).toEqual([left.id, right.id]);
  });

  test("copies that are pasted into another whiteboard don't hide each other", () => {
    const [source, target] = [new TestCanvas(BOXES), new TestCanvas([])];
    source.pressKeys("Tab");
    pasteContent(target, copySelection(source), { x: 50, y: 50 });
    pasteContent(target, copySelection(source), { x: 50, y: 50 });
    expect(target.elements.map(({ position }) => position.x)).toEqual([0, 24]);
  });

  test("pasted text becomes a text element", () => {
    const canvas = new TestCanvas([]);
    pasteContent(canvas, { html: "", text: "one\r\ntwo\r\n" }, { x: 0, y: 0 });
    expect(canvas.elements).toMatchObject([{ kind: "text", text: "one\ntwo" }]);
  });
});

describe("undo", () => {
  test("reverts only this person's edit", () => {
    const canvas = new TestCanvas(BOXES);
    canvas.dragPointer([50, 50], [80, 90]);
    editRemotely(canvas, (board) => board.updateElement("left", { color: "red" }));
    canvas.pressKeys("Mod+z");
    expect(canvas.elements[0]).toEqual({ ...BOXES[0], color: "red" });
  });

  test("never reaches an edit of the page, even past a step that was overwritten", () => {
    const canvas = new TestCanvas(BOXES, { editPage: (model) => setTitle(model, "Trips") });
    canvas.pressKeys("Tab");
    applyColor(canvas, "blue");
    editRemotely(canvas, (board) => board.updateElement("left", { color: "red" }));
    canvas.pressKeys("Mod+z", "Mod+z");
    expect(readTitle(canvas.replica.model)).toBe("Trips");
  });
});

describe("the block", () => {
  function selectBlock({ replica }) {
    replica.dispatch(replica.state.tr.setSelection(NodeSelection.create(replica.state.doc, 1)));
    return { binding: replica, isEditable: true, actions: EDITOR_ACTIONS };
  }

  test("a duplicate has what was drawn since the page opened", () => {
    const canvas = new TestCanvas([]);
    canvas.board.putElement(BOXES[0]);
    runAction(selectBlock(canvas), "duplicate");
    expect(readContent(canvas.replica.model).blocks[1].elements).toEqual([BOXES[0]]);
  });

  test("with whiteboard_enabled off, a whiteboard opens but none can be inserted", () => {
    const flag = vi.spyOn(FLAGS, "whiteboard_enabled", "get").mockReturnValue(false);
    onTestFinished(() => flag.mockRestore());
    const actions = EDITOR_ACTIONS.filter(({ id }) => /whiteboard/i.test(id));
    const context = { ...selectBlock(new TestCanvas(BOXES)), actions };
    expect(listEnabledActions(context).map(({ id }) => id)).toEqual(["openWhiteboard"]);
  });
});
