import ChevronLeft from "@lucide/icons/icons/chevron-left";
import Eye from "@lucide/icons/icons/eye";
import type { ReactNode } from "react";
import { Icon } from "../../overlays/icon";
import { COMMANDS, setZoom } from "../canvas/commands";
import { CommandButton, Toolbar, ToolButton } from "./buttons";
import { useCanvasValue, type CanvasProps } from "./use-canvas";

interface TopBarProps extends CanvasProps {
  isPhone: boolean;
  onClose(): void;
}

function ZoomLevelButton({ canvas }: CanvasProps): ReactNode {
  const percent = useCanvasValue(canvas, ({ state }) => Math.round(state.camera.zoom * 100));
  return (
    <button
      type="button"
      className="overlay-button canvas-zoom-level"
      aria-label={`${percent}%, reset zoom`}
      title="Reset zoom"
      onClick={() => setZoom(canvas, 1)}
    >
      {percent}%
    </button>
  );
}

export function TopBar({ canvas, isPhone, onClose }: TopBarProps): ReactNode {
  return (
    <div className="canvas-top-bar">
      <Toolbar label="Navigation">
        <button type="button" className="overlay-button canvas-done" onClick={onClose}>
          {!isPhone && <Icon icon={ChevronLeft} />}
          Done
        </button>
        {!canvas.isEditable && (
          <>
            <hr />
            <span className="canvas-note">
              <Icon icon={Eye} />
              View only
            </span>
          </>
        )}
      </Toolbar>
      {canvas.isEditable && (
        <Toolbar label="History">
          <CommandButton canvas={canvas} command={COMMANDS.undo} />
          <CommandButton canvas={canvas} command={COMMANDS.redo} />
        </Toolbar>
      )}
      <Toolbar label="View">
        {/* A phone's row of tools has room for eight. */}
        {isPhone && canvas.isEditable && <ToolButton canvas={canvas} tool="hand" />}
        {!isPhone && <CommandButton canvas={canvas} command={COMMANDS.zoomOut} />}
        <ZoomLevelButton canvas={canvas} />
        {!isPhone && <CommandButton canvas={canvas} command={COMMANDS.zoomIn} />}
        {!isPhone && <hr />}
        <CommandButton canvas={canvas} command={COMMANDS.zoomToFit} />
      </Toolbar>
    </div>
  );
}
