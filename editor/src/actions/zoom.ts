import Search from "@lucide/icons/icons/search";
import ZoomIn from "@lucide/icons/icons/zoom-in";
import ZoomOut from "@lucide/icons/icons/zoom-out";
import { MAX_ZOOM, MIN_ZOOM, ZOOM_LEVELS } from "@sheaf/core/editor-messages";
import type { EditorAction } from "./action";

function defineZoomAction(
  details: Pick<EditorAction, "id" | "label" | "icon" | "shortcut">,
  getPercent: (currentPercent: number) => number | null,
): EditorAction {
  return {
    ...details,
    group: "View",
    surfaces: [],
    allowsReadOnly: true,
    run: (context) =>
      context.send({ type: "zoom", percent: getPercent(Math.round(context.config.zoom * 100)) }),
  };
}

export const ZOOM_ACTIONS: EditorAction[] = [
  defineZoomAction(
    { id: "zoomIn", label: "Zoom in", icon: ZoomIn, shortcut: "Mod+=" },
    (percent) => ZOOM_LEVELS.find((level) => level > percent) ?? MAX_ZOOM,
  ),
  defineZoomAction(
    { id: "zoomOut", label: "Zoom out", icon: ZoomOut, shortcut: "Mod+-" },
    (percent) => ZOOM_LEVELS.findLast((level) => level < percent) ?? MIN_ZOOM,
  ),
  defineZoomAction(
    { id: "resetZoom", label: "Reset zoom", icon: Search, shortcut: "Mod+0" },
    () => null,
  ),
];
