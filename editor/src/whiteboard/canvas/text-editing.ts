import { isBoxElement, type BoxElement } from "@sheaf/core/whiteboard";
import { getCenter, layOutBox, measureElement } from "@sheaf/formats/whiteboard";
import { toScreenPoint, zoomCamera, type Camera } from "./camera";
import type { Canvas } from "./canvas";

/** In screen pixels. */
const MIN_READABLE_FONT_SIZE = 10;
const TYPING_FONT_SIZE = 16;

/** Null unless the selection is exactly one element that can hold text. */
export function findSelectedBox({ state, scene }: Canvas): BoxElement | null {
  const [id] = state.selectedIds;
  const element = id && state.selectedIds.size === 1 && scene.findItem(id)?.element;
  return element && isBoxElement(element) ? element : null;
}

function zoomToReadableText(camera: Camera, box: BoxElement): Camera {
  const { fontSize } = layOutBox(box);
  if (fontSize * camera.zoom >= MIN_READABLE_FONT_SIZE) return camera;
  const screenCenter = toScreenPoint(camera, getCenter(measureElement(box)));
  return zoomCamera(camera, screenCenter, TYPING_FONT_SIZE / fontSize);
}

/** `box` need not be stored yet: free text is stored with its first character. */
export function startTextEditing(canvas: Canvas, box: BoxElement): void {
  canvas.history.closeStep();
  canvas.selectElements([box.id]);
  canvas.setState({ editedBox: box, camera: zoomToReadableText(canvas.state.camera, box) });
}

export function editSelectedText(canvas: Canvas): void {
  const box = findSelectedBox(canvas);
  if (box) startTextEditing(canvas, box);
}

export function stopTextEditing(canvas: Canvas): void {
  canvas.setState({ editedBox: null, isComposing: false });
}

/** The box that is being typed in. If someone has deleted it, typing continues and revives it. */
export function findEditedBox({ state: { editedBox }, scene }: Canvas): BoxElement | null {
  if (!editedBox) return null;
  const element = scene.findItem(editedBox.id)?.element;
  return element && isBoxElement(element) ? element : { ...editedBox, text: "" };
}

/** `caret` is the offset in `text` at which the edit ended. */
export function writeEditedText({ board, state }: Canvas, text: string, caret: number): void {
  const box = state.editedBox;
  if (!box) return;
  if (board.findText(box.id)) board.setText(box.id, text, caret);
  else board.putElement({ ...box, text });
}
