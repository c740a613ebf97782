import type { EditorConfig, EditorMessage } from "@sheaf/core/editor-messages";
import type { Binding } from "./binding/binding";
import type { HistoryDirection } from "./binding/history";
import type { HostRequests } from "./session/host-requests";
import type { PageFrame } from "./session/page-frame";

type OmitSessionId<Message> = Message extends { sessionId: string }
  ? Omit<Message, "sessionId">
  : never;

/** A message to the host. The session adds its id. */
export type SessionMessage = OmitSessionId<EditorMessage>;

/** What plugins and node views know about the open document. */
export interface EditorContext {
  readonly documentId: string;
  readonly isEditable: boolean;
  /** Always current. After each change the body receives an empty transaction. */
  readonly config: EditorConfig;
  readonly binding: Binding;
  readonly frame: PageFrame;
  readonly host: HostRequests;
  send(message: SessionMessage): void;
  focusTitle(): void;
  /** Without `edge`, the selection stays where it was. */
  focusBody(edge?: "start" | "end"): void;
  applyHistoryStep(direction: HistoryDirection): void;
}
