import { expect } from "@playwright/test";
import { getPoint } from "./shell";

/** Playwright's own touchscreen can only tap. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const createSender =
    (type) =>
    (...points) =>
      session.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: points.map((point, id) => ({ ...point, id })),
      });
  return {
    press: createSender("touchStart"),
    move: createSender("touchMove"),
    release: createSender("touchEnd"),
  };
}

/** Long-presses `block` until it is lifted, and returns the touchscreen with the finger down. */
export async function liftByTouch(block) {
  const touchscreen = await createTouchscreen(block.page());
  await touchscreen.press(await getPoint(block));
  await expect(block.page().locator(".drag-card")).toBeVisible();
  return touchscreen;
}

/** Holds the mouse button on the handle of `block`, and returns a function that moves to a `y`. */
export async function liftByMouse(block) {
  const page = block.page();
  await block.hover();
  const { x, y } = await getPoint(page.getByRole("button", { name: "Drag to move" }));
  await page.mouse.move(x, y);
  await page.mouse.down();
  return (targetY, offsetX = 0) => page.mouse.move(x + offsetX, targetY, { steps: 3 });
}
