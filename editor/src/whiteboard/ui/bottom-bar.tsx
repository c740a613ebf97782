import ClipboardPaste from "@lucide/icons/icons/clipboard-paste";
import Copy from "@lucide/icons/icons/copy";
import { Fragment, useState, type ReactNode } from "react";
import { Icon } from "../../overlays/icon";
import { IconButton } from "../../overlays/icon-button";
import type { ToolName } from "../canvas/canvas";
import { COMMANDS, hasSelection } from "../canvas/commands";
import { pasteElements } from "../canvas/edits";
import { TOOLS } from "../tools";
import { CommandButton, Toolbar, ToolButton } from "./buttons";
import { ColorPicker, getCurrentColor, SwatchButton } from "./color-picker";
import { useCanvasValue, type CanvasProps } from "./use-canvas";

const DRAWING_TOOL_GROUPS: ToolName[][] = [
  ["sticky", "text", "rectangle", "ellipse", "arrow"],
  ["pen", "eraser"],
];

interface BottomBarProps extends CanvasProps {
  isPhone: boolean;
  onCopy(): void;
}

/** On a phone, the colours take the row's place while one is being chosen. */
function SelectionToolbar({ canvas, isPhone, onCopy }: BottomBarProps): ReactNode {
  const [isPickingColor, setIsPickingColor] = useState(false);
  const color = useCanvasValue(canvas, getCurrentColor);
  if (isPickingColor) {
    return (
      <Toolbar label="Colour">
        <ColorPicker canvas={canvas} onPick={() => setIsPickingColor(false)} />
      </Toolbar>
    );
  }
  return (
    <Toolbar label="Selection">
      {isPhone ? (
        <SwatchButton swatch={color} label="Colour" onClick={() => setIsPickingColor(true)} />
      ) : (
        <ColorPicker canvas={canvas} />
      )}
      <hr />
      <CommandButton canvas={canvas} command={COMMANDS.editText} />
      <CommandButton canvas={canvas} command={COMMANDS.duplicate} />
      <IconButton icon={Copy} label="Copy" shortcut="Mod+C" onClick={onCopy} />
      <CommandButton canvas={canvas} command={COMMANDS.bringToFront} />
      <CommandButton canvas={canvas} command={COMMANDS.sendToBack} />
      <hr />
      <CommandButton canvas={canvas} command={COMMANDS.delete} />
    </Toolbar>
  );
}

/** The row above the tools, which follows the selection and the chosen tool. */
function ContextToolbar(props: BottomBarProps): ReactNode {
  const { canvas } = props;
  const isAnySelected = useCanvasValue(canvas, hasSelection);
  const tool = useCanvasValue(canvas, ({ state }) => state.tool);
  const copiedElements = useCanvasValue(canvas, ({ state }) => state.copiedElements);
  if (isAnySelected) return <SelectionToolbar {...props} />;
  if (TOOLS[tool].hasColor) {
    return (
      <Toolbar label="Colour">
        <ColorPicker canvas={canvas} />
      </Toolbar>
    );
  }
  if (tool !== "select" || copiedElements.length === 0) return null;
  return (
    <Toolbar label="Clipboard">
      <button
        type="button"
        className="overlay-button"
        onClick={() => pasteElements(canvas, copiedElements, canvas.getViewCenter())}
      >
        <Icon icon={ClipboardPaste} />
        Paste
      </button>
    </Toolbar>
  );
}

export function BottomBar(props: BottomBarProps): ReactNode {
  const { canvas, isPhone } = props;
  return (
    <div className="canvas-bottom-bar">
      <ContextToolbar {...props} />
      <Toolbar label="Tools">
        <ToolButton canvas={canvas} tool="select" />
        {!isPhone && <ToolButton canvas={canvas} tool="hand" />}
        {DRAWING_TOOL_GROUPS.map((tools) => (
          <Fragment key={tools[0]}>
            {!isPhone && <hr />}
            {tools.map((tool) => (
              <ToolButton key={tool} canvas={canvas} tool={tool} />
            ))}
          </Fragment>
        ))}
      </Toolbar>
    </div>
  );
}
