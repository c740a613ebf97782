// What the host tells the editor about other pages.
import type { DocumentSummary } from "../blocks";

export interface PageReference {
  id: string;
  status: "available" | "trashed" | "unavailable";
  summary: DocumentSummary | null;
}

export interface RelatedPage extends Pick<DocumentSummary, "title" | "icon"> {
  id: string;
  /** For a backlink, the block that links. */
  block?: { id: string; text: string };
}

/** The line above the title of a daily note or a template. */
export interface PageCaption {
  kind: "daily" | "template";
  text: string;
}

export interface PageRelations {
  subPages: RelatedPage[];
  backlinks: RelatedPage[];
  /** Whether the page is drawn on top of two more sheets. */
  hasLeaves: boolean;
}
