import { expandBounds, uniteBounds, type Bounds } from "@sheaf/formats/whiteboard";
import type { ReactNode } from "react";
import { addPoints, toScreenBounds, toScreenPoint } from "../canvas/camera";
import type { Scene, SceneItem } from "../scene";
import { listHandles, SELECTION_MARGIN } from "../tools/handles";
import { useCanvasChanges, type CanvasProps } from "./use-canvas";

const HANDLE_RADIUS = 5;
const FRAME_RADIUS = 4;
/** A larger selection shows only its frame. */
const MAX_OUTLINE_COUNT = 100;

/** The boxes that the arrow being drawn or adjusted will attach to. */
function listArrowTargets(scene: Scene): SceneItem[] {
  const { created, changes } = scene.draft;
  const [change] = changes?.size === 1 ? changes.values() : [];
  const { start, end } = created?.kind === "arrow" ? created : (change ?? {});
  return [start, end].flatMap((each) => scene.findItem(each?.elementId ?? "") ?? []);
}

/** Drawn in screen coordinates, so its lines and handles keep their size at every zoom. */
export function SelectionOverlay({ canvas }: CanvasProps): ReactNode {
  useCanvasChanges(canvas);
  const { camera, marquee, editedBox } = canvas.state;
  const items = canvas.listSelectedItems();
  const isOneArrow = items.length === 1 && items[0]!.element.kind === "arrow";
  const frame = isOneArrow && !marquee ? null : uniteBounds(items.map(({ bounds }) => bounds));
  const outlinedItems = items.length > 1 && items.length <= MAX_OUTLINE_COUNT ? items : [];
  const handles = editedBox || marquee ? [] : listHandles(canvas, items);
  const moveOffset = canvas.scene.draft.move?.offset ?? { x: 0, y: 0 };
  const getOutline = (bounds: Bounds) => ({
    ...expandBounds(
      toScreenBounds(camera, { ...bounds, ...addPoints(bounds, moveOffset) }),
      SELECTION_MARGIN,
    ),
    rx: FRAME_RADIUS,
  });

  return (
    <svg className="canvas-overlay" aria-hidden>
      {outlinedItems.map(({ id, bounds }) => (
        <rect key={id} className="canvas-outline" {...getOutline(bounds)} />
      ))}
      {listArrowTargets(canvas.scene).map(({ id, bounds }) => (
        <rect key={id} className="canvas-marquee" {...getOutline(bounds)} />
      ))}
      {frame && <rect {...getOutline(frame)} />}
      {marquee && <rect className="canvas-marquee" {...toScreenBounds(camera, marquee)} />}
      {handles.map(({ point }, index) => {
        const { x, y } = toScreenPoint(camera, addPoints(point, moveOffset));
        return <circle key={index} className="canvas-handle" cx={x} cy={y} r={HANDLE_RADIUS} />;
      })}
    </svg>
  );
}
