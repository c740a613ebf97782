import { useState, type MouseEvent, type ReactNode } from "react";
import { flushSync } from "react-dom";

const ZOOM_FACTOR = 2.5;

/** Fits its parent. A click or tap zooms in on that point, and scrolling then pans. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const [isZoomed, setIsZoomed] = useState(false);

  function toggleZoom({ currentTarget, clientX, clientY }: MouseEvent<HTMLElement>): void {
    flushSync(() => setIsZoomed(!isZoomed));
    const { left, top } = currentTarget.getBoundingClientRect();
    currentTarget.scrollTo(
      (clientX - left) * (ZOOM_FACTOR - 1),
      (clientY - top) * (ZOOM_FACTOR - 1),
    );
  }

  const size = `${isZoomed ? ZOOM_FACTOR * 100 : 100}%`;
  const cursor = isZoomed ? "zoom-out" : "zoom-in";
  return (
    <div style={{ position: "absolute", inset: 0, overflow: "auto", cursor }} onClick={toggleZoom}>
      <img
        src={uri}
        alt={label}
        draggable={false}
        style={{
          display: "block",
          width: size,
          height: size,
          objectFit: isZoomed ? "contain" : "scale-down",
        }}
      />
    </div>
  );
}
