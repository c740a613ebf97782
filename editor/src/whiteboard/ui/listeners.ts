// Connects the DOM's pointer, wheel, key and clipboard events to the canvas.
import type { Point } from "@sheaf/core/whiteboard";
import { getWheelZoomFactor } from "../../view/pinch-zoom";
import { panCamera, toBoardPoint, zoomCamera } from "../canvas/camera";
import type { Canvas } from "../canvas/canvas";
import { copySelection, pasteContent } from "../canvas/clipboard";
import { COMMANDS, hasSelection, runCommand } from "../canvas/commands";
import { deleteSelection } from "../canvas/edits";
import { formatShortcut, runShortcut, runSurfaceKey } from "../canvas/keys";
import { PointerRouter } from "../canvas/pointer-router";
import { stopTextEditing } from "../canvas/text-editing";

interface ListenerOptions {
  canvas: Canvas;
  controls: HTMLElement;
  surface: HTMLElement;
  signal: AbortSignal;
  onPointerMove(boardPoint: Point): void;
  onClose(): void;
}

function isTyping({ target }: Event): boolean {
  return target instanceof HTMLTextAreaElement;
}

function addPointerListeners(options: ListenerOptions, router: PointerRouter): void {
  const { canvas, surface, signal, onPointerMove } = options;

  function handlePress(event: PointerEvent): void {
    stopTextEditing(canvas);
    surface.focus({ preventScroll: true });
    surface.setPointerCapture(event.pointerId);
    router.handlePress(event);
    onPointerMove(toBoardPoint(canvas.state.camera, event));
  }

  function handleMove(event: PointerEvent): void {
    // A stylus reports several points per frame. Older WebKit lacks the method.
    const samples = canvas.state.tool === "pen" ? event.getCoalescedEvents?.() : undefined;
    for (const sample of samples?.length ? samples : [event]) router.handleMove(sample);
    onPointerMove(toBoardPoint(canvas.state.camera, event));
  }

  surface.addEventListener("pointerdown", handlePress, { signal });
  surface.addEventListener("pointermove", handleMove, { signal });
  surface.addEventListener("pointerup", (event) => router.handleRelease(event), { signal });
  surface.addEventListener("pointercancel", (event) => router.handleCancel(event), { signal });
  // A tap's mousedown follows its release, and would take the focus from a new text field.
  // Chromium treats an uncancelled quick touchmove as a fling, and then ignores the next tap.
  for (const type of ["mousedown", "contextmenu", "touchmove"]) {
    surface.addEventListener(type, (event) => event.preventDefault(), { signal, passive: false });
  }
}

/** A trackpad reports its pinch as Ctrl with the wheel. */
function handleWheel(canvas: Canvas, event: WheelEvent): void {
  event.preventDefault();
  const { camera } = canvas.state;
  canvas.setState({
    camera:
      event.ctrlKey || event.metaKey
        ? zoomCamera(camera, event, camera.zoom * getWheelZoomFactor(event))
        : panCamera(camera, { x: -event.deltaX, y: -event.deltaY }),
  });
}

function addKeyListeners(options: ListenerOptions, router: PointerRouter): void {
  const { canvas, surface, signal, onClose } = options;

  /** Leaves the innermost of a gesture, the text field, the selection and the whiteboard. */
  function handleEscape(): void {
    if (router.hasGesture) router.cancelGesture();
    else if (canvas.state.editedBox) stopTextEditing(canvas);
    else if (hasSelection(canvas)) canvas.selectElements([]);
    else return onClose();
    surface.focus({ preventScroll: true });
  }

  /** The field's own undo would also revert what collaborators typed. */
  function handleTypingKey(event: KeyboardEvent): boolean {
    const shortcut = formatShortcut(event);
    const command = [COMMANDS.undo, COMMANDS.redo].find((each) => each.shortcut === shortcut);
    if (command) runCommand(canvas, command);
    return command !== undefined;
  }

  /** Returns true if it used the key. */
  function handleKey(event: KeyboardEvent): boolean {
    if (event.key === "Escape") {
      handleEscape();
      return true;
    }
    if (isTyping(event)) return handleTypingKey(event);
    if (event.target instanceof HTMLButtonElement) {
      return event.key !== "Enter" && runShortcut(canvas, event);
    }
    if (event.key === " ") router.isSpaceHeld = true;
    return event.key === " " || router.hasGesture || runSurfaceKey(canvas, event);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (!event.isComposing && handleKey(event)) event.preventDefault();
  }

  function handleKeyUp({ key }: KeyboardEvent): void {
    if (key === " ") router.isSpaceHeld = false;
  }

  function handleWindowBlur(): void {
    router.isSpaceHeld = false;
    router.cancelGesture();
  }

  // On the window, because the focus falls to the body when a focused button disappears.
  window.addEventListener("keydown", handleKeyDown, { signal, capture: true });
  window.addEventListener("keyup", handleKeyUp, { signal, capture: true });
  window.addEventListener("blur", handleWindowBlur, { signal });
}

function handleClipboardEvent(canvas: Canvas, event: ClipboardEvent): void {
  const data = event.clipboardData;
  if (isTyping(event) || !data) return;
  // The page's editor may still hold the browser's selection, and must not act on the event.
  event.stopPropagation();
  event.preventDefault();
  if (event.type === "paste") {
    const content = { html: data.getData("text/html"), text: data.getData("text/plain") };
    if (canvas.isEditable) pasteContent(canvas, content, canvas.getViewCenter());
  } else if (hasSelection(canvas)) {
    const { html, text } = copySelection(canvas);
    data.setData("text/html", html);
    data.setData("text/plain", text);
    if (event.type === "cut") deleteSelection(canvas);
  }
}

export function addCanvasListeners(options: ListenerOptions): void {
  const { canvas, surface, controls, signal } = options;
  const router = new PointerRouter(canvas);
  addPointerListeners(options, router);
  addKeyListeners(options, router);
  for (const element of [surface, controls]) {
    const listener = (event: WheelEvent) => handleWheel(canvas, event);
    element.addEventListener("wheel", listener, { signal, passive: false });
  }
  for (const type of ["copy", "cut", "paste"] as const) {
    const listener = (event: ClipboardEvent) => handleClipboardEvent(canvas, event);
    document.addEventListener(type, listener, { signal, capture: true });
  }
}
