import type { BoxElement } from "@sheaf/core/whiteboard";
import { layOutBox, measureElement } from "@sheaf/formats/whiteboard";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import * as Y from "yjs";
import { addPoints, revealBounds, toScreenPoint } from "../canvas/camera";
import type { Canvas } from "../canvas/canvas";
import { findEditedBox, stopTextEditing, writeEditedText } from "../canvas/text-editing";
import { useCanvasChanges, type CanvasProps } from "./use-canvas";

interface TextFieldProps extends CanvasProps {
  doc: Y.Doc;
}

/** Shows others' edits and undo steps in `field`, with the selection following its characters. */
function followStoredText(field: HTMLTextAreaElement, { canvas, doc }: TextFieldProps, id: string) {
  let anchors: Y.RelativePosition[] = [];

  function saveSelection(): void {
    const text = canvas.board.findText(id);
    const offsets = [field.selectionStart, field.selectionEnd];
    anchors = text
      ? offsets.map((offset) => Y.createRelativePositionFromTypeIndex(text, offset, -1))
      : [];
  }

  function showStoredText(): void {
    const text = findEditedBox(canvas)?.text ?? "";
    if (text === field.value) return;
    field.value = text;
    const [start = text.length, end = text.length] = anchors.map(
      (anchor) => Y.createAbsolutePositionFromRelativePosition(anchor, doc)?.index,
    );
    field.setSelectionRange(start, end);
  }

  showStoredText();
  doc.on("beforeTransaction", saveSelection);
  doc.on("afterTransaction", showStoredText);
  return () => {
    doc.off("beforeTransaction", saveSelection);
    doc.off("afterTransaction", showStoredText);
  };
}

function revealEditedBox(canvas: Canvas): void {
  const box = findEditedBox(canvas);
  const { camera, viewport } = canvas.state;
  if (box) canvas.setState({ camera: revealBounds(camera, measureElement(box), viewport) });
}

function BoxTextField({ canvas, doc, box }: TextFieldProps & { box: BoxElement }): ReactNode {
  const fieldRef = useRef<HTMLTextAreaElement>(null);
  const { camera, viewport } = canvas.state;
  const layout = layOutBox(box);
  const textPosition = addPoints(box.position, { x: layout.textLeft, y: layout.textTop });
  const { x, y } = toScreenPoint(camera, textPosition);

  useLayoutEffect(() => {
    const field = fieldRef.current!;
    field.focus({ preventScroll: true });
    return followStoredText(field, { canvas, doc }, box.id);
  }, [canvas, doc, box.id]);

  // The text grows as it is typed, and the virtual keyboard shrinks the viewport.
  useLayoutEffect(() => revealEditedBox(canvas), [canvas, viewport, layout.width, layout.height]);

  return (
    <textarea
      ref={fieldRef}
      className="canvas-text-field"
      aria-label="Element text"
      data-element-color={box.kind === "text" && box.color !== "gray" ? box.color : undefined}
      style={{
        transform: `translate(${x}px, ${y}px) scale(${camera.zoom})`,
        width: layout.wrapWidth,
        // The spare line is for scripts whose width the layout underestimates.
        height: (layout.lines.length + 1) * layout.lineHeight,
        fontSize: layout.fontSize,
        lineHeight: `${layout.lineHeight}px`,
        textAlign: layout.align,
      }}
      onInput={({ currentTarget: field }) =>
        writeEditedText(canvas, field.value, field.selectionEnd)
      }
      onCompositionStart={() => canvas.setState({ isComposing: true })}
      onCompositionEnd={() => canvas.setState({ isComposing: false })}
      // Switching to another window has no related target, and typing continues on return.
      onBlur={({ relatedTarget }) => relatedTarget && stopTextEditing(canvas)}
    />
  );
}

/** The field in which an element's text is typed. It lies exactly over the drawn text. */
export function TextField({ canvas, doc }: TextFieldProps): ReactNode {
  useCanvasChanges(canvas);
  const box = findEditedBox(canvas);
  return box && <BoxTextField key={box.id} canvas={canvas} doc={doc} box={box} />;
}
