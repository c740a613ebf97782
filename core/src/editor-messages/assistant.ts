import type { AssistantEdit, Passage } from "../assistant";

export const ASSISTANT_ACTION_ID = "assistant";

export type AssistantScope = "selection" | "document";

export interface AssistantSource {
  passages: Passage[];
  /** The block after which an answer is inserted. Null is the top of the document. */
  afterBlockId: string | null;
}

export type AssistantCommand =
  | { name: "captureAssistantSource"; scope: AssistantScope }
  /** Edits the document as it was at the last capture, and merges that as one undo step. */
  | { name: "applyAssistantEdit"; edit: AssistantEdit };

export type AssistantMessage =
  | { type: "assistantRequested"; sessionId: string; hasSelection: boolean }
  /** Answers the command "captureAssistantSource". */
  | { type: "assistantSource"; sessionId: string; source: AssistantSource };
