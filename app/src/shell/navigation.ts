import { createRequiredContext } from "../ui/required-context";
import type { DestinationName } from "./destinations";

/** Where the caret starts: in the title, or in the first blank block and otherwise at the end. */
export type FocusTarget = "title" | "body" | "blank";

export type RouteParams = Record<DestinationName, undefined> & {
  /** Undefined until the first document is opened. */
  Document:
    { documentId: string; block?: string; thread?: string; focusTarget?: FocusTarget } | undefined;
};

export interface OpenDocumentOptions {
  /** The block to scroll to. */
  blockId?: string | null;
  /** The comment thread to open. */
  threadId?: string | null;
  focusTarget?: FocusTarget;
}

export interface AppNavigation {
  goTo(name: DestinationName): void;
  /** Shows the document in its tab, which is added if there is none. */
  openDocument(documentId: string, options?: OpenDocumentOptions): void;
  /** Closes the tabs. If one of them is on screen, a neighbouring tab or Home replaces it. */
  closeDocuments(documentIds: string[]): void;
  /** Goes to the previous screen, or to Home if there is none. */
  goBack(): void;
}

export interface RouteSummary {
  name: keyof RouteParams;
  /** Null unless the route shows a document. */
  documentId: string | null;
}

interface CurrentRoute extends RouteSummary {
  /** Where `goBack` leads. */
  previous: RouteSummary;
}

export const [AppNavigationContext, useAppNavigation] =
  createRequiredContext<AppNavigation>("AppNavigationContext");

export const [CurrentRouteContext, useCurrentRoute] =
  createRequiredContext<CurrentRoute>("CurrentRouteContext");
