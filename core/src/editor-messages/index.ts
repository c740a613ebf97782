// The messages between the editor and its host, on both platforms. They hold only JSON values
// and, in fields named `updates`, bytes, which the phone's bridge carries as base64.
import type { DocumentTarget, PageProps, ProjectionDelta } from "../blocks";
import type { ActionDescription, SelectionStatus } from "./actions";
import type { AssetCommand } from "./assets";
import type { AssistantCommand, AssistantMessage } from "./assistant";
import type { CollaborationCommand, CollaborationMessage } from "./collaboration";
import type { PageCaption, PageReference, PageRelations } from "./pages";
import type { RequestMessage, ResponseMessage } from "./requests";
import type { BlockMove, OutlinePatch } from "./view";

export * from "./actions";
export * from "./assets";
export * from "./assistant";
export * from "./collaboration";
export * from "./pages";
export * from "./requests";
export * from "./tasks";
export * from "./view";

export interface ClipboardContent {
  html: string;
  text: string;
}

/** A value of `KeyboardEvent.key`, or what the paste shortcut pasted. */
export type BufferedKey = string | ClipboardContent;

export interface EditorConfig {
  theme: "light" | "dark";
  layout: "phone" | "desktop";
  /** 0.5 to 2. */
  zoom: number;
  /** Renders every block, for screen readers. */
  rendersAllBlocks: boolean;
  /** The server's origin, for links to pages and blocks. */
  origin: string;
  /** The height of whatever covers the editor's lower edge, in pixels. */
  bottomInset: number;
  /** The most blocks that the user's plan lets the open document grow to. */
  maxBlockCount?: number;
}

export interface TextCounts {
  wordCount: number;
  characterCount: number;
}

export type EditorCommand =
  | AssetCommand
  | AssistantCommand
  | CollaborationCommand
  | { name: "runAction"; id: string }
  | { name: "blur" | "closePopup" | "closeWhiteboard" | "openFind" | "openPageStyle" | "countText" }
  /** "blank" is the body's first empty line, or else its end. */
  | { name: "focus"; target: "title" | "body" | "blank" }
  /** Keys that were typed before the editor had the focus. */
  | { name: "typeKeys"; keys: BufferedKey[] }
  | { name: "watchOutline"; isWatched: boolean }
  | { name: "moveBlocks"; move: BlockMove }
  | { name: "setPageProps"; props: Partial<PageProps> }
  | { name: "setCaption"; caption: PageCaption }
  | { name: "revealBlock"; blockId: string };

export type HostMessage =
  /** Replaces whatever is open. Later messages of both sides repeat `sessionId`. */
  | {
      type: "open";
      sessionId: string;
      documentId: string;
      updates: Uint8Array[];
      isEditable: boolean;
      /** The last "foldsChanged" of this document on this device. */
      foldedBlockIds?: string[];
      /** The last "viewState" of this document's tab. */
      viewState?: string;
    }
  | { type: "close"; sessionId: string }
  /** Updates from other devices, tabs or screens. Some may be known already. */
  | { type: "remoteUpdates"; sessionId: string; updates: Uint8Array[] }
  /** The edit with this `sequence`, and all before it, are stored on the device. */
  | { type: "editStored"; sessionId: string; sequence: number }
  | ResponseMessage
  | { type: "pageReferences"; sessionId: string; references: PageReference[] }
  | { type: "pageRelations"; sessionId: string; relations: PageRelations }
  | { type: "configure"; config: EditorConfig }
  | { type: "command"; sessionId: string; command: EditorCommand };

export type EditorMessage =
  /** The editor accepts messages. Sent again if its page was reloaded. */
  | { type: "ready"; actions: ActionDescription[] }
  | { type: "opened"; sessionId: string }
  /** A remote update broke the editor's model. Opening the document again leaves that update out. */
  | { type: "modelFailed"; sessionId: string }
  /**
   * Sent at once for each change, and again if it is not acknowledged in time.
   * After remote updates it carries only the projection, and no updates.
   */
  | {
      type: "edit";
      sessionId: string;
      sequence: number;
      updates: Uint8Array[];
      projection: ProjectionDelta;
    }
  | RequestMessage
  | AssistantMessage
  | CollaborationMessage
  | { type: "selectionStatus"; sessionId: string; status: SelectionStatus }
  | { type: "outline"; sessionId: string; patch: OutlinePatch }
  /** Asks for another zoom. Null is the default zoom. */
  | { type: "zoom"; sessionId: string; percent: number | null }
  /** The scroll position and the caret, in a form that only the editor reads. */
  | { type: "viewState"; sessionId: string; documentId: string; viewState: string }
  /** While a whiteboard is open, the host gives the editor the whole screen. */
  | { type: "whiteboardToggled"; sessionId: string; isOpen: boolean }
  /** A long press has picked up a block. */
  | { type: "blockLifted"; sessionId: string }
  /** The host writes the clipboard, and then shows `confirmation` if there is one. */
  | { type: "copy"; sessionId: string; text: string; html?: string; confirmation?: string }
  /** Asks for "pageReferences" about these pages, now and whenever they change. */
  | { type: "watchPages"; sessionId: string; ids: string[]; needsPreviews: boolean }
  | { type: "foldsChanged"; sessionId: string; blockIds: string[] }
  /** Answers the command "countText". */
  | { type: "textCounts"; sessionId: string; page: TextCounts; selection: TextCounts | null }
  | { type: "openDocument"; sessionId: string; target: DocumentTarget; isNew?: boolean }
  | { type: "openUrl"; sessionId: string; url: string }
  /** `maxBlockCount` has refused an edit. */
  | { type: "blockLimitReached"; sessionId: string }
  /** A message for the user, such as a limit that refused an edit. */
  | { type: "notice"; sessionId: string; message: string };
