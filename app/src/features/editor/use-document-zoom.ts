import { useEffect, useState } from "react";
import { useDefaultZoom } from "../settings/use-default-zoom";
import type { EditorHost } from "./host/editor-host";

/** In percent. A document keeps the zoom that the user gave it until the app closes. */
export function useDocumentZoom(host: EditorHost, documentId: string | null): number {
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
  return zoomById.get(documentId) ?? defaultZoom;
}
