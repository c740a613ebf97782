// A pointer on a whiteboard travels as presence: the block's id, and the point as the selection.
import MousePointer2 from "@lucide/icons/icons/mouse-pointer-2";
import type { Cursor, ColoredPresence } from "@sheaf/core/protocol";
import { getPresenceColor, type ThemeName } from "@sheaf/core/tokens";
import type { Point } from "@sheaf/core/whiteboard";
import type { ReactNode } from "react";
import { REPORT_INTERVAL_MS } from "../../collaboration/presence-plugin";
import type { EditorContext } from "../../context";
import { Icon } from "../../overlays/icon";
import { toScreenPoint } from "../canvas/camera";
import { useCanvasValue, type CanvasProps } from "./use-canvas";

const ENCODED_POINT = /^\{"x":(-?\d{1,9}),"y":(-?\d{1,9})\}$/;

function encodePoint({ x, y }: Point): string {
  return JSON.stringify({ x: Math.round(x), y: Math.round(y) });
}

function decodePoint({ selection }: Cursor): Point | null {
  const match = ENCODED_POINT.exec(selection ?? "");
  return match && { x: Number(match[1]), y: Number(match[2]) };
}

/** Tells the host where this person's pointer is, at a limited rate. */
export class CursorReporter {
  readonly #context: EditorContext;
  readonly #boardId: string;
  #point: Point | null = null;
  #timer: ReturnType<typeof setTimeout> | undefined;

  constructor(context: EditorContext, boardId: string) {
    this.#context = context;
    this.#boardId = boardId;
    this.#sendCursor();
  }

  reportPoint(point: Point): void {
    this.#point = point;
    this.#timer ??= setTimeout(() => this.#sendCursor(), REPORT_INTERVAL_MS);
  }

  destroy(): void {
    clearTimeout(this.#timer);
    this.#point = null;
    this.#sendCursor();
  }

  #sendCursor(): void {
    this.#timer = undefined;
    const selection = this.#point && encodePoint(this.#point);
    this.#context.send({
      type: "cursorMoved",
      cursor: { cursorBlockId: this.#boardId, selection },
    });
  }
}

interface RemoteCursorsProps extends CanvasProps {
  people: readonly ColoredPresence[];
  theme: ThemeName;
}

export function RemoteCursors({ canvas, people, theme }: RemoteCursorsProps): ReactNode {
  const camera = useCanvasValue(canvas, ({ state }) => state.camera);
  return people.map((person) => {
    const point = person.cursorBlockId === canvas.board.id ? decodePoint(person) : null;
    if (!point) return null;
    const { x, y } = toScreenPoint(camera, point);
    const color = getPresenceColor(person.colorIndex, theme);
    return (
      <div
        key={person.connectionId}
        className="canvas-cursor"
        style={{ color, transform: `translate(${x}px, ${y}px)` }}
      >
        <Icon icon={MousePointer2} />
        <span className="canvas-cursor-name" style={{ background: color }}>
          {person.name}
        </span>
      </div>
    );
  });
}
