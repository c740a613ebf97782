import * as Y from "yjs";
import type { DocumentModel } from "./document-model";
import { FORK_ORIGIN } from "./fork";

/** Undoes this model's own writes, and keeps the structure that others' text depends on. */
export function createUndoManager(model: DocumentModel, captureTimeout = 500): Y.UndoManager {
  return new Y.UndoManager([model.store.records, model.title, model.page], {
    trackedOrigins: new Set([model, FORK_ORIGIN]),
    captureTimeout,
    deleteFilter: (item) => !isPermanent(item),
  });
}

function isPermanent({ content, parent, parentSub: field }: Y.Item): boolean {
  if (content instanceof Y.ContentType) return true; // Records and streams.
  if (content instanceof Y.ContentEmbed) return "marker" in content.embed;
  // A created block has no other position. A split-off block can follow its predecessor again.
  if (field === "key") return !(parent instanceof Y.Map) || parent.has("atom");
  return field === "atom" || field === "initial" || /^[rc]\//.test(field ?? "");
}
