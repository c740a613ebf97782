// One definition serves a command's button and its key.
import BringToFront from "@lucide/icons/icons/bring-to-front";
import CopyPlus from "@lucide/icons/icons/copy-plus";
import Minus from "@lucide/icons/icons/minus";
import Plus from "@lucide/icons/icons/plus";
import Redo2 from "@lucide/icons/icons/redo-2";
import Scan from "@lucide/icons/icons/scan";
import SendToBack from "@lucide/icons/icons/send-to-back";
import TextCursorInput from "@lucide/icons/icons/text-cursor-input";
import Trash from "@lucide/icons/icons/trash";
import Undo2 from "@lucide/icons/icons/undo-2";
import type { IconData } from "../../overlays/icon";
import { fitCamera, MAX_CANVAS_ZOOM, MIN_CANVAS_ZOOM, zoomCamera } from "./camera";
import type { Canvas } from "./canvas";
import {
  bringSelectionToFront,
  deleteSelection,
  duplicateSelection,
  sendSelectionToBack,
} from "./edits";
import { editSelectedText, findSelectedBox } from "./text-editing";

const ZOOM_STEP = 1.25;

export interface CanvasCommand {
  label: string;
  icon: IconData;
  shortcut: string;
  isEnabled(canvas: Canvas): boolean;
  run(canvas: Canvas): void;
}

export function hasSelection({ state, scene }: Canvas): boolean {
  return [...state.selectedIds].some((id) => scene.findItem(id));
}

export function setZoom(canvas: Canvas, zoom: number): void {
  canvas.setState({ camera: zoomCamera(canvas.state.camera, canvas.getScreenCenter(), zoom) });
}

export function zoomToFit(canvas: Canvas): void {
  const bounds = canvas.scene.measureContent();
  if (bounds) canvas.setState({ camera: fitCamera(bounds, canvas.state.viewport) });
}

export const COMMANDS = {
  undo: {
    label: "Undo",
    icon: Undo2,
    shortcut: "Mod+Z",
    isEnabled: ({ history }) => history.canApplyStep("undo"),
    run: ({ history }) => history.applyStep("undo"),
  },
  redo: {
    label: "Redo",
    icon: Redo2,
    shortcut: "Mod+Shift+Z",
    isEnabled: ({ history }) => history.canApplyStep("redo"),
    run: ({ history }) => history.applyStep("redo"),
  },
  editText: {
    label: "Edit text",
    icon: TextCursorInput,
    shortcut: "Enter",
    isEnabled: (canvas) => findSelectedBox(canvas) !== null,
    run: editSelectedText,
  },
  duplicate: {
    label: "Duplicate",
    icon: CopyPlus,
    shortcut: "Mod+D",
    isEnabled: hasSelection,
    run: duplicateSelection,
  },
  bringToFront: {
    label: "Bring to front",
    icon: BringToFront,
    shortcut: "]",
    isEnabled: hasSelection,
    run: bringSelectionToFront,
  },
  sendToBack: {
    label: "Send to back",
    icon: SendToBack,
    shortcut: "[",
    isEnabled: hasSelection,
    run: sendSelectionToBack,
  },
  delete: {
    label: "Delete",
    icon: Trash,
    shortcut: "Delete",
    isEnabled: hasSelection,
    run: deleteSelection,
  },
  zoomOut: {
    label: "Zoom out",
    icon: Minus,
    shortcut: "Mod+-",
    isEnabled: ({ state }) => state.camera.zoom > MIN_CANVAS_ZOOM,
    run: (canvas) => setZoom(canvas, canvas.state.camera.zoom / ZOOM_STEP),
  },
  zoomIn: {
    label: "Zoom in",
    icon: Plus,
    shortcut: "Mod+=",
    isEnabled: ({ state }) => state.camera.zoom < MAX_CANVAS_ZOOM,
    run: (canvas) => setZoom(canvas, canvas.state.camera.zoom * ZOOM_STEP),
  },
  zoomToFit: {
    label: "Zoom to fit",
    icon: Scan,
    shortcut: "F",
    isEnabled: ({ scene }) => !scene.isEmpty,
    run: zoomToFit,
  },
} satisfies Record<string, CanvasCommand>;

export function runCommand(canvas: Canvas, command: CanvasCommand): void {
  if (command.isEnabled(canvas)) command.run(canvas);
}
