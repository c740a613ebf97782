import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import { encodeContent } from "@sheaf/core/model";
import { createWhiteboard } from "@sheaf/test/support/whiteboards";
import { Canvas } from "../../src/whiteboard/canvas/canvas";
import { runSurfaceKey } from "../../src/whiteboard/canvas/keys";
import { PointerRouter } from "../../src/whiteboard/canvas/pointer-router";
import { Replica } from "./replica";

const MOUSE = { pointerId: 1, pointerType: "mouse", button: 0, shiftKey: false, timeStamp: 0 };

/** A canvas without a DOM, at 100% zoom. Its document is the whiteboard and one paragraph. */
export class TestCanvas extends Canvas {
  router = new PointerRouter(this);

  constructor(elements, { isEditable = true, editPage } = {}) {
    const blocks = [createWhiteboard(elements), { type: "paragraph", props: {}, runs: [] }];
    const replica = new Replica(encodeContent({ title: "", page: DEFAULT_PAGE_PROPS, blocks }));
    editPage?.(replica.model);
    super(replica, replica.model.getBlockIds()[0], isEditable);
    this.replica = replica;
    this.setState({ viewport: { width: 1000, height: 800 } });
  }

  get elements() {
    return this.board.listElements();
  }

  get elementIds() {
    return this.elements.map(({ id }) => id);
  }

  pressKeys(...shortcuts) {
    for (const shortcut of shortcuts) {
      const parts = shortcut.split("+");
      const modifiers = { ctrlKey: parts.includes("Mod"), shiftKey: parts.includes("Shift") };
      runSurfaceKey(this, { key: parts.at(-1), code: "", ...modifiers });
    }
  }

  pressPointer([x, y], pointer?) {
    this.router.handlePress({ ...MOUSE, ...pointer, x, y });
  }

  movePointer([x, y], pointer?) {
    this.router.handleMove({ ...MOUSE, ...pointer, x, y });
  }

  releasePointer(pointer?) {
    this.router.handleRelease({ ...MOUSE, ...pointer });
  }

  dragPointer(from, to, pointer?) {
    this.pressPointer(from, pointer);
    this.movePointer(to, pointer);
    this.releasePointer(pointer);
  }

  clickPoint(point, pointer?) {
    this.dragPointer(point, point, pointer);
  }
}
