// What the editor can ask its host. Parameters and results hold only JSON values.
import type { Block, DocumentSummary } from "../blocks";
import type { AssetRequests } from "./assets";
import type { TaskRequests } from "./tasks";

export interface PageSuggestion {
  id: string;
  summary: DocumentSummary;
  /** The titles of its ancestors, as one line. */
  location: string;
}

export interface EditorRequests extends AssetRequests, TaskRequests {
  /** An empty query gives recent pages. */
  searchPages: { params: { query: string }; result: PageSuggestion[] };
  /** Lets the user choose another page for some blocks. The result is its id. */
  pickMoveTarget: { params: null; result: string | null };
  /** Resolves once the blocks are stored on the device. */
  appendBlocks: { params: { documentId: string; blocks: Block[] }; result: null };
  /** Creates a sub-page of the open document. With `willOpen`, "openDocument" follows. */
  createPage: { params: { id: string; title: string; willOpen: boolean }; result: null };
}

export type RequestName = keyof EditorRequests;
export type RequestParams<Name extends RequestName> = EditorRequests[Name]["params"];
export type RequestResult<Name extends RequestName> = EditorRequests[Name]["result"];

export interface RequestMessage {
  type: "request";
  sessionId: string;
  requestId: string;
  name: RequestName;
  params: RequestParams<RequestName>;
}

export interface ResponseMessage {
  type: "response";
  sessionId: string;
  requestId: string;
  /** `error` is a message for the user. */
  outcome: { result: RequestResult<RequestName> } | { error: string };
}
