import type { Destination, TreeRow } from "@sheaf/client";
import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useRef, useState, type RefObject } from "react";
import { Animated } from "react-native";
import type { DragHandlers, Point } from "../../ui/drag-area-props";
import { useStableCallback } from "../../ui/use-stable-callback";
import type { WindowedListHandle } from "../../ui/windowed-list";
import { findDropTarget, type DropTarget } from "./drop-target";

interface TreeDragOptions {
  rows: TreeRow[];
  list: RefObject<WindowedListHandle | null>;
  onDrop(row: TreeRow, destination: Destination): void;
  onHold(row: TreeRow, point: Point): void;
}

interface TreeDrag {
  handlers: DragHandlers;
  draggedRow: TreeRow | null;
  target: DropTarget | null;
  /** In window coordinates. */
  pointer: Animated.ValueXY;
}

export function useTreeDrag({ rows, list, onDrop, onHold }: TreeDragOptions): TreeDrag {
  const drag = useRef<{ row: TreeRow; point: Point; hasMoved: boolean } | null>(null);
  const [pointer] = useState(() => new Animated.ValueXY());
  const [draggedRow, setDraggedRow] = useState<TreeRow | null>(null);
  const [target, setTarget] = useState<DropTarget | null>(null);

  const findTarget = useStableCallback((): DropTarget | null => {
    if (!drag.current) return null;
    const position = list.current?.getRowPosition(drag.current.point) ?? null;
    return position === null ? null : findDropTarget(rows, drag.current.row.id, position);
  });

  // Runs on every frame, because the list scrolls under a pointer that rests at its edge.
  useEffect(() => {
    if (!draggedRow) return;
    let frameId = requestAnimationFrame(function followPointer() {
      if (drag.current?.hasMoved) list.current?.scrollAtEdge(drag.current.point);
      const nextTarget = findTarget();
      setTarget((previous) => replaceEqualDeep(previous, nextTarget));
      frameId = requestAnimationFrame(followPointer);
    });
    return () => cancelAnimationFrame(frameId);
  }, [draggedRow, list, findTarget]);

  const handlers: DragHandlers = {
    onDragStart(point) {
      const row = rows[Math.floor(list.current?.getRowPosition(point) ?? -1)];
      if (!row) return;
      drag.current = { row, point, hasMoved: false };
      pointer.setValue(point);
      setDraggedRow(row);
    },
    onDragMove(point) {
      if (drag.current) drag.current = { ...drag.current, point, hasMoved: true };
      pointer.setValue(point);
    },
    onDragEnd(outcome) {
      if (!drag.current) return;
      const { row, point } = drag.current;
      const finalTarget = findTarget();
      drag.current = null;
      setDraggedRow(null);
      setTarget(null);
      if (outcome === "held") onHold(row, point);
      if (outcome === "dropped" && finalTarget) onDrop(row, finalTarget.destination);
    },
  };

  return { handlers, draggedRow, target, pointer };
}
