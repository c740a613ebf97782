import { useRef, useState } from "react";
import type { View } from "react-native";
import type { Anchor } from "../../ui/anchor";
import type { DragHandlers } from "../../ui/drag-area-props";
import { useTabs } from "./tabs-context";

interface TabDrag {
  /** Every tab's rectangle when the drag began, in order. */
  frames: DOMRect[];
  frame: DOMRect;
  documentId: string;
  originX: number;
  distance: number;
}

/** A tab gives way once the dragged tab's edge passes its centre. */
function getTargetIndex({ frames, frame, distance }: TabDrag): number {
  const edge = (distance > 0 ? frame.right : frame.left) + distance;
  return frames.filter((other) => other !== frame && other.left + other.width / 2 < edge).length;
}

interface TabDragState {
  handlers: DragHandlers;
  draggedId: string | undefined;
  /** How far the tab at `index` is drawn from its position. */
  getOffset(index: number): number;
}

export function useTabDrag(
  views: Map<string, View>,
  openMenu: (documentId: string, anchor: Anchor) => void,
): TabDragState {
  const tabs = useTabs();
  const latestDrag = useRef<TabDrag | null>(null);
  const [drag, setDrag] = useState<TabDrag | null>(null);

  function updateDrag(nextDrag: TabDrag | null): void {
    latestDrag.current = nextDrag;
    setDrag(nextDrag);
  }

  const handlers: DragHandlers = {
    onDragStart({ x }) {
      const documentIds = tabs.state.documentIds.filter((id) => views.has(id));
      const frames = documentIds.flatMap((id) => views.get(id)?.getBoundingClientRect() ?? []);
      const index = frames.findIndex(({ left, right }) => left <= x && x <= right);
      const [frame, documentId] = [frames[index], documentIds[index]];
      if (frame && documentId) updateDrag({ frames, frame, documentId, originX: x, distance: 0 });
    },
    onDragMove({ x }) {
      const { current } = latestDrag;
      if (current) updateDrag({ ...current, distance: x - current.originX });
    },
    onDragEnd(outcome) {
      const { current } = latestDrag;
      updateDrag(null);
      if (current && outcome === "held") openMenu(current.documentId, current.frame);
      if (current && outcome === "dropped")
        tabs.moveTab(current.documentId, getTargetIndex(current));
    },
  };

  function getOffset(index: number): number {
    if (!drag) return 0;
    const sourceIndex = drag.frames.indexOf(drag.frame);
    if (index === sourceIndex) return drag.distance;
    if (index > sourceIndex) return index <= getTargetIndex(drag) ? -drag.frame.width : 0;
    return index >= getTargetIndex(drag) ? drag.frame.width : 0;
  }

  return { handlers, draggedId: drag?.documentId, getOffset };
}
