import { ELEMENT_COLORS, type ElementColor } from "@sheaf/core/whiteboard";
import type { ComponentProps, ReactNode } from "react";
import type { Canvas } from "../canvas/canvas";
import { applyColor } from "../canvas/edits";
import { useCanvasValue, type CanvasProps } from "./use-canvas";

const COLOR_LABELS: Record<ElementColor, string> = {
  gray: "Grey",
  yellow: "Yellow",
  green: "Green",
  blue: "Blue",
  purple: "Purple",
  red: "Red",
};

/** The selection's colour, or else the tool's. Null if the selection has several. */
export function getCurrentColor({ state, scene }: Canvas): ElementColor | null {
  const colors = [...state.selectedIds].flatMap((id) => scene.findItem(id)?.element.color ?? []);
  const [firstColor = state.tool === "sticky" ? state.stickyColor : state.inkColor] = colors;
  return colors.every((color) => color === firstColor) ? firstColor : null;
}

interface SwatchButtonProps extends ComponentProps<"button"> {
  swatch: ElementColor | null;
  label: string;
}

export function SwatchButton({ swatch, label, ...props }: SwatchButtonProps): ReactNode {
  return (
    <button type="button" className="overlay-button" aria-label={label} title={label} {...props}>
      <span className="canvas-swatch" data-element-color={swatch ?? undefined} />
    </button>
  );
}

export function ColorPicker({ canvas, onPick }: CanvasProps & { onPick?(): void }): ReactNode {
  const currentColor = useCanvasValue(canvas, getCurrentColor);
  return ELEMENT_COLORS.map((color) => (
    <SwatchButton
      key={color}
      swatch={color}
      label={COLOR_LABELS[color]}
      aria-pressed={color === currentColor}
      onClick={() => {
        applyColor(canvas, color);
        onPick?.();
      }}
    />
  ));
}
