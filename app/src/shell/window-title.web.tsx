import { getDisplayTitle } from "@sheaf/core/blocks";
import { useEffect } from "react";
import { useDocument } from "../features/documents/use-document";
import { DESTINATIONS } from "./destinations";
import { useCurrentRoute } from "./navigation";

/** Names the window after the screen. The navigator's `title` option would render every screen. */
export function WindowTitle(): null {
  const { name, documentId } = useCurrentRoute();
  const page = useDocument(documentId);
  const destination = DESTINATIONS.find((each) => each.name === name);
  const title = destination?.label ?? (page && getDisplayTitle(page.title));
  useEffect(() => {
    document.title = title ? `${title} · Sheaf` : "Sheaf";
  }, [title]);
  return null;
}
