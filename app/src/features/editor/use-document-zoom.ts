import { useEffect, useState } from "react";
import { useDefaultZoom } from "../settings/use-default-zoom";
import type { EditorHost } from "./host/editor-host";

interface DocumentZoom {
  zoomPercent: number;
  /** Every document has `zoomPercent`. */
  isZoomUniform: boolean;
}

/** A document keeps the zoom that the user gave it until the app closes. */
export function useDocumentZoom(host: EditorHost, documentId: string | null): DocumentZoom {
  const defaultZoom = useDefaultZoom();
  const [zoomById, setZoomById] = useState(new Map<string | null, number | null>());
  useEffect(
    () =>
      host.subscribe((message) => {
        if (message.type !== "zoom") return;
        setZoomById((current) => new Map(current).set(documentId, message.percent));
      }),
    [host, documentId],
  );
  return {
    zoomPercent: zoomById.get(documentId) ?? defaultZoom,
    isZoomUniform: [...zoomById.values()].every((zoom) => (zoom ?? defaultZoom) === defaultZoom),
  };
}
