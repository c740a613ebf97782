import type { ReactNode } from "react";
import { IconButton } from "../../overlays/icon-button";
import type { ToolName } from "../canvas/canvas";
import type { CanvasCommand } from "../canvas/commands";
import { chooseTool, TOOLS } from "../tools";
import { useCanvasValue, type CanvasProps } from "./use-canvas";

/** A floating group of buttons. Pressing one leaves the focus, and the keyboard, where they are. */
export function Toolbar({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <div
      role="group"
      aria-label={label}
      className="canvas-toolbar"
      onMouseDown={(event) => event.preventDefault()}
    >
      {children}
    </div>
  );
}

export function CommandButton({
  canvas,
  command,
}: CanvasProps & { command: CanvasCommand }): ReactNode {
  const { icon, label, shortcut } = command;
  const isEnabled = useCanvasValue(canvas, command.isEnabled);
  return (
    <IconButton
      icon={icon}
      label={label}
      shortcut={shortcut}
      disabled={!isEnabled}
      onClick={() => command.run(canvas)}
    />
  );
}

export function ToolButton({ canvas, tool }: CanvasProps & { tool: ToolName }): ReactNode {
  const { icon, label, shortcut } = TOOLS[tool];
  const isChosen = useCanvasValue(canvas, ({ state }) => state.tool === tool);
  return (
    <IconButton
      icon={icon}
      label={label}
      shortcut={shortcut}
      className="overlay-button canvas-tool"
      aria-keyshortcuts={shortcut}
      aria-pressed={isChosen}
      onClick={() => chooseTool(canvas, tool)}
    />
  );
}
