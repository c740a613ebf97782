import type { EditorConfig, EditorMessage } from "@sheaf/core/editor-messages";
import type { EditorView } from "prosemirror-view";
import type { EditorAction } from "./actions/action";
import type { AssetDirectory } from "./assets/asset-directory";
import type { AssistantTarget } from "./assistant/assistant-target";
import type { Binding } from "./binding/binding";
import type { HistoryDirection } from "./binding/history";
import type { OverlayLayer } from "./overlays/layer";
import type { PageDirectory } from "./page-links/page-directory";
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
  readonly pages: PageDirectory;
  readonly assets: AssetDirectory;
  readonly assistant: AssistantTarget;
  readonly initialFoldedIds: readonly string[];
  readonly actions: readonly EditorAction[];
  readonly overlays: OverlayLayer;
  /** The body. It does not exist yet while its plugins and first node views are created. */
  readonly view: EditorView;
  readonly titleView: EditorView;
  send(message: SessionMessage): void;
  focusTitle(): void;
  /** Without `edge`, the selection stays where it was. */
  focusBody(edge?: "start" | "end"): void;
  applyHistoryStep(direction: HistoryDirection): void;
}
