import { createArrow, createBox } from "@sheaf/test/support/whiteboards";
import { describe, expect, test } from "vitest";
import { TestCanvas } from "./support/canvas";

const BOXES = [createBox("left", 0, 0), createBox("right", 300, 0)];
const FINGER = { pointerId: 2, pointerType: "touch" };
const SECOND_FINGER = { pointerId: 3, pointerType: "touch" };
const STYLUS = { pointerId: 4, pointerType: "pen", pressure: 0.25 };

describe("select", () => {
  test("dragging an element moves it", () => {
    const canvas = new TestCanvas(BOXES);
    canvas.dragPointer([50, 50], [80, 90]);
    expect(canvas.elements).toEqual([createBox("left", 30, 40), BOXES[1]]);
  });

  test("dragging a corner resizes", () => {
    const canvas = new TestCanvas(BOXES);
    canvas.clickPoint([50, 50]);
    canvas.dragPointer([105, 105], [205, 155]);
    expect(canvas.elements[0]).toEqual({ ...BOXES[0], size: { width: 200, height: 150 } });
  });

  test("a marquee selects what it touches", () => {
    const canvas = new TestCanvas([...BOXES, createBox("below", 0, 300)]);
    canvas.dragPointer([-50, -50], [320, 20]);
    expect([...canvas.state.selectedIds]).toEqual(["left", "right"]);
  });

  test("a click with Shift extends the selection", () => {
    const canvas = new TestCanvas(BOXES);
    canvas.clickPoint([50, 50]);
    canvas.clickPoint([350, 50], { shiftKey: true });
    expect([...canvas.state.selectedIds]).toEqual(["left", "right"]);
  });

  test("an element can be picked through a rectangle that was drawn around it", () => {
    const size = { width: 600, height: 300 };
    const canvas = new TestCanvas([
      ...BOXES,
      createBox("frame", -50, -50, { kind: "rectangle", size }),
    ]);
    canvas.clickPoint([50, 50]);
    expect([...canvas.state.selectedIds]).toEqual(["left"]);
  });

  test("a drag among 2,000 elements redraws only the dragged one and its arrow", () => {
    const others = Array.from({ length: 2000 }, (_, index) => createBox(`e${index}`, index, 500));
    const canvas = new TestCanvas([...BOXES, createArrow("link", "left", "right"), ...others]);
    canvas.scene.takeChangedIds();
    canvas.dragPointer([50, 50], [80, 90]);
    expect([...canvas.scene.takeChangedIds()]).toEqual(["left", "link"]);
  });

  test("a drag under way redraws only the arrows that it stretches", () => {
    const canvas = new TestCanvas([...BOXES, createArrow("link", "left", "right")]);
    canvas.pressPointer([50, 50]);
    canvas.movePointer([70, 50]);
    canvas.scene.takeChangedIds();
    canvas.movePointer([90, 50]);
    expect([...canvas.scene.takeChangedIds()]).toEqual(["link"]);
    expect(canvas.scene.findItem("link").element.start).toMatchObject({ x: 146, y: 50 });
  });
});

describe("drawing", () => {
  test.each([
    ["r", "rectangle"],
    ["o", "ellipse"],
    ["s", "sticky"],
    ["p", "stroke"],
  ])("%s and a drag draw a %s", (key, kind) => {
    const canvas = new TestCanvas([]);
    canvas.pressKeys(key);
    canvas.dragPointer([210, 120], [10, 20]);
    const geometry = { position: { x: 10, y: 20 }, size: { width: 200, height: 100 } };
    expect(canvas.elements).toMatchObject([{ kind, ...geometry }]);
  });

  test.each([..."vrostpae"])("cancelling the tool %s leaves the whiteboard as it was", (key) => {
    const canvas = new TestCanvas(BOXES);
    canvas.pressKeys(key);
    canvas.pressPointer([50, 50]);
    canvas.movePointer([350, 60]);
    canvas.router.cancelGesture();
    canvas.releasePointer();
    expect(canvas.scene.listItems().map(({ element }) => element)).toEqual(BOXES);
  });

  test("a fast eraser removes the ink that it crosses, and not the note beneath", () => {
    const canvas = new TestCanvas(BOXES);
    canvas.pressKeys("p");
    canvas.dragPointer([50, 20], [50, 80]);
    canvas.pressKeys("e");
    canvas.dragPointer([20, 50], [80, 50]);
    expect(canvas.elements).toEqual(BOXES);
  });

  test("a reader's drag pans, whatever keys were pressed", () => {
    const canvas = new TestCanvas(BOXES, { isEditable: false });
    canvas.pressKeys("p", "Tab", "Mod+a", "Delete");
    canvas.dragPointer([50, 50], [80, 90]);
    expect(canvas.elements).toEqual(BOXES);
    expect(canvas.state.camera).toEqual({ x: 30, y: 40, zoom: 1 });
  });
});

describe("arrows", () => {
  function connectAndMoveTarget() {
    const canvas = new TestCanvas(BOXES);
    canvas.pressKeys("a");
    canvas.dragPointer([50, 50], [350, 50]);
    canvas.dragPointer([350, 50], [50, 350]);
    return { canvas, arrowId: canvas.elementIds[2] };
  }

  test("an arrow follows the box that it was drawn to", () => {
    const { canvas, arrowId } = connectAndMoveTarget();
    const expected = { start: { x: 50, y: 106 }, end: { x: 50, y: 294 } };
    expect(canvas.scene.findItem(arrowId).element).toMatchObject(expected);
  });

  test("an arrow stays where it is when its box is deleted", () => {
    const { canvas, arrowId } = connectAndMoveTarget();
    canvas.pressKeys("Delete");
    expect(canvas.scene.findItem(arrowId).element.end).toMatchObject({ x: 50, y: 294 });
  });

  test("dragging an end away detaches it", () => {
    const canvas = new TestCanvas([...BOXES, createArrow("link", "left", "right")]);
    canvas.clickPoint([200, 50]);
    canvas.dragPointer([294, 50], [250, 300]);
    expect(canvas.elements[2].end).toEqual({ x: 250, y: 300, elementId: null });
  });
});

describe("touch and stylus", () => {
  function openWithPen() {
    const canvas = new TestCanvas([]);
    canvas.pressKeys("p");
    return canvas;
  }

  test("a second finger pans and pinches instead of drawing", () => {
    const canvas = openWithPen();
    canvas.pressPointer([0, 0], FINGER);
    canvas.pressPointer([100, 0], SECOND_FINGER);
    canvas.movePointer([250, 0], SECOND_FINGER);
    canvas.movePointer([50, 0], FINGER);
    canvas.releasePointer(FINGER);
    expect(canvas.state.camera).toEqual({ x: 50, y: 0, zoom: 2 });
    expect(canvas.elements).toEqual([]);
  });

  test("a stroke records the stylus's pressure", () => {
    const canvas = openWithPen();
    canvas.pressPointer([0, 0], STYLUS);
    canvas.movePointer([50, 50], { ...STYLUS, pressure: 1 });
    canvas.releasePointer(STYLUS);
    expect(canvas.elements[0].samples).toEqual([0, 0, 2000, 8000, 8000, 8000]);
  });

  test("a palm that lands before the stylus draws nothing", () => {
    const canvas = openWithPen();
    canvas.pressPointer([500, 500], FINGER);
    canvas.dragPointer([0, 0], [50, 50], STYLUS);
    canvas.releasePointer(FINGER);
    expect(canvas.elements).toMatchObject([{ position: { x: 0, y: 0 } }]);
  });

  test("a palm that lands during a stroke neither draws nor ends it", () => {
    const canvas = openWithPen();
    canvas.pressPointer([0, 0], STYLUS);
    canvas.pressPointer([500, 500], FINGER);
    canvas.dragPointer([520, 520], [600, 600], SECOND_FINGER);
    canvas.movePointer([50, 50], STYLUS);
    canvas.releasePointer(STYLUS);
    expect(canvas.elements).toMatchObject([{ size: { width: 50, height: 50 } }]);
  });

  test.each([
    [500, 1],
    [5000, 2],
  ])("a touch %i ms after a stylus stroke leaves %i strokes", (timeStamp, strokeCount) => {
    const canvas = openWithPen();
    canvas.dragPointer([0, 0], [50, 50], STYLUS);
    canvas.dragPointer([500, 500], [550, 550], { ...FINGER, timeStamp });
    expect(canvas.elements).toHaveLength(strokeCount);
  });
});
