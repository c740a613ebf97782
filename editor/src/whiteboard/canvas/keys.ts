// The keys of the canvas while no text is being typed.
import { compareOrder } from "@sheaf/core/model";
import type { Point } from "@sheaf/core/whiteboard";
import { chooseTool, TOOL_NAMES, TOOLS } from "../tools";
import { panCamera, revealBounds } from "./camera";
import type { Canvas } from "./canvas";
import { COMMANDS, hasSelection, runCommand, setZoom } from "./commands";
import { listSelectedElements, writeChanges } from "./edits";
import { moveElements } from "./transforms";

const SMALL_NUDGE = 2;
const LARGE_NUDGE = 24;
const PAN_STEP = 64;

const DIRECTIONS: Partial<Record<string, Point>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

const SHORTCUT_ALIASES: Partial<Record<string, string>> = {
  Backspace: COMMANDS.delete.shortcut,
  "Mod+Y": COMMANDS.redo.shortcut,
  "Mod++": COMMANDS.zoomIn.shortcut,
};

type KeyPress = Pick<KeyboardEvent, "key" | "code" | "ctrlKey" | "metaKey" | "altKey" | "shiftKey">;

/** The pressed keys in the notation of `CanvasCommand.shortcut`. */
export function formatShortcut(press: KeyPress): string {
  const { key, code, ctrlKey, metaKey, altKey, shiftKey } = press;
  const isLetter = /^\p{L}$/u.test(key);
  // On a layout without Latin letters, the key's position decides.
  const letter = /[a-z]/i.test(key) ? key.toUpperCase() : code.replace("Key", "");
  // Many layouts need Shift, Option or AltGr (reported as Ctrl+Alt) to type a symbol.
  const parts = isLetter
    ? [(ctrlKey || metaKey) && "Mod", altKey && "Alt", shiftKey && "Shift", letter]
    : [(ctrlKey || metaKey) && !altKey && "Mod", key];
  const shortcut = parts.filter(Boolean).join("+");
  return SHORTCUT_ALIASES[shortcut] ?? shortcut;
}

function selectAll(canvas: Canvas): void {
  if (canvas.isEditable) canvas.selectElements(canvas.scene.listItems().map(({ id }) => id));
}

/** For keys that also work while a toolbar has the focus. Returns false if the key is unbound. */
export function runShortcut(canvas: Canvas, press: KeyPress): boolean {
  const shortcut = formatShortcut(press);
  const tool = TOOL_NAMES.find((name) => TOOLS[name].shortcut === shortcut);
  const command = Object.values(COMMANDS).find((each) => each.shortcut === shortcut);
  if (tool) chooseTool(canvas, tool);
  else if (command) runCommand(canvas, command);
  else if (shortcut === "Mod+A") selectAll(canvas);
  else if (shortcut === "Mod+0") setZoom(canvas, 1);
  else return runArrowKey(canvas, press);
  return true;
}

/** Moves the selection or, without one, the view. */
function runArrowKey(canvas: Canvas, { key, shiftKey }: KeyPress): boolean {
  const direction = DIRECTIONS[key];
  if (!direction) return false;
  const getOffset = (distance: number) => ({
    x: direction.x * distance,
    y: direction.y * distance,
  });
  if (hasSelection(canvas)) {
    const offset = getOffset(shiftKey ? LARGE_NUDGE : SMALL_NUDGE);
    writeChanges(canvas, { changes: moveElements(listSelectedElements(canvas), offset) });
  } else {
    canvas.setState({ camera: panCamera(canvas.state.camera, getOffset(-PAN_STEP)) });
  }
  return true;
}

/** Returns false past either end, where the focus moves on to the toolbars. */
function selectAdjacentElement(canvas: Canvas, step: 1 | -1): boolean {
  const { selectedIds, camera, viewport, tool } = canvas.state;
  if (tool !== "select") return false;
  const items = canvas.scene.listItems().sort(compareOrder);
  const item = items[items.findIndex(({ id }) => selectedIds.has(id)) + step];
  if (!item) return false;
  canvas.selectElements([item.id]);
  canvas.setState({ camera: revealBounds(camera, item.bounds, viewport) });
  return true;
}

/** For keys that are pressed while the drawing surface has the focus. */
export function runSurfaceKey(canvas: Canvas, press: KeyPress): boolean {
  if (press.key === "Tab") return selectAdjacentElement(canvas, press.shiftKey ? -1 : 1);
  const { placeElement } = TOOLS[canvas.state.tool];
  if (press.key !== "Enter" || !placeElement) return runShortcut(canvas, press);
  placeElement(canvas, canvas.getViewCenter());
  return true;
}
