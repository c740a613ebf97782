import type { Client } from "@sheaf/client";
import type {
  ActionDescription,
  EditorCommand,
  EditorConfig,
  EditorMessage,
  HostMessage,
  SelectionStatus,
} from "@sheaf/core/editor-messages";
import { proxy, ref } from "valtio";
import { EditorSession } from "./editor-session";

export interface EditorState {
  documentId: string | null;
  status: "closed" | "loading" | "downloading" | "missing" | "failed" | "open";
  isEditable: boolean;
  /** Why `status` is "failed". */
  openError: unknown;
  /** Why an edit is not stored yet, or null. */
  saveError: unknown;
  zoomPercent: number;
  actions: ActionDescription[];
  /** Null until the open document has reported it. */
  selection: SelectionStatus | null;
}

/** Keeps each document's scroll position and caret. */
interface ViewStateStore {
  getViewState(documentId: string): unknown;
  setViewState(documentId: string, viewState: string): void;
}

interface Preload {
  documentId: string;
  session: EditorSession;
  deferredReports: (() => void)[];
}

type WithoutSessionId<Message> = Message extends { sessionId: string }
  ? Omit<Message, "sessionId">
  : never;

/** A message about the open document. The host adds its `sessionId`. */
type DocumentMessage = WithoutSessionId<HostMessage>;

/** The app's side of one editor, on every platform. It outlives documents and WebViews. */
export class EditorHost {
  readonly state = proxy<EditorState>({
    documentId: null,
    status: "closed",
    isEditable: false,
    openError: null,
    saveError: null,
    zoomPercent: 100,
    actions: [],
    selection: null,
  });
  private readonly listeners = new Set<(message: EditorMessage) => void>();
  /** The current session, and closed ones whose last edits may still arrive. */
  private readonly sessions = new Map<string, EditorSession>();
  private session: EditorSession | null = null;
  private preload: Preload | null = null;
  private queuedMessages: DocumentMessage[] = [];
  private config: EditorConfig | null = null;
  private postToEditor: ((message: HostMessage) => void) | null = null;
  private isEditorReady = false;

  constructor(
    private readonly client: Client,
    private readonly viewStates?: ViewStateStore,
  ) {}

  /** Changes whenever a document opens, reopens or closes. */
  get sessionId(): string | null {
    return this.session?.id ?? null;
  }

  /** Replaces the open document. Null closes it. */
  openDocument(documentId: string | null): void {
    this.state.documentId = documentId;
    this.queuedMessages = [];
    this.restartSession();
  }

  /**
   * Has an editor without a document show the one that `openDocument` is about to get. Until then,
   * `state` and the listeners learn nothing of it. `onLoad` runs just before it is shown.
   */
  preloadDocument(documentId: string, onLoad: () => void): void {
    this.cancelPreload();
    if (!this.isEditorReady) return;
    const session = this.createSession(documentId, onLoad);
    this.preload = { documentId, session, deferredReports: [] };
  }

  cancelPreload(): void {
    this.preload?.session.close();
    this.preload = null;
  }

  /** Opens the current document again, from its stored bytes. */
  restartSession(): void {
    const { documentId } = this.state;
    const { preload } = this;
    this.preload = null;
    this.closeSession();
    this.updateState({
      status: documentId ? "loading" : "closed",
      openError: null,
      selection: null,
    });
    if (preload?.documentId === documentId) {
      this.session = preload.session;
      return preload.deferredReports.forEach((report) => report());
    }
    preload?.session.close();
    if (documentId && this.isEditorReady && this.postToEditor) {
      this.session = this.createSession(documentId);
    }
  }

  configureEditor(config: EditorConfig): void {
    this.config = config;
    this.state.zoomPercent = Math.round(config.zoom * 100);
    this.postMessage({ type: "configure", config });
  }

  /** Sends a message to the editor. While the document is loading, the message waits for it. */
  sendMessage(message: DocumentMessage): void {
    if (this.session && this.state.status === "open") {
      this.postMessage({ ...message, sessionId: this.session.id });
    } else if (this.state.documentId) {
      this.queuedMessages.push(message);
    }
  }

  runCommand(command: EditorCommand): void {
    this.sendMessage({ type: "command", command });
  }

  runAction(id: string): void {
    this.runCommand({ name: "runAction", id });
  }

  /** Reports the editor's messages about the open document. */
  subscribe(listener: (message: EditorMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** For the surface that mounts the editor. Returns a function that detaches it. */
  attachEditor(postToEditor: (message: HostMessage) => void): () => void {
    this.postToEditor = postToEditor;
    this.startEditor();
    return () => {
      this.postToEditor = null;
      this.isEditorReady = false;
      this.restartSession();
    };
  }

  /** For the surface that mounts the editor. */
  receiveMessage(message: EditorMessage): void {
    if (message.type === "ready") {
      this.isEditorReady = true;
      this.state.actions = ref(message.actions);
      return this.startEditor();
    }
    if (message.type === "edit") this.sessions.get(message.sessionId)?.storeEdit(message);
    if (message.type === "viewState") {
      this.viewStates?.setViewState(message.documentId, message.viewState);
    }
    this.reportForSession(message.sessionId, (session) => {
      if (message.type === "modelFailed") return this.restartSession();
      if (message.type === "selectionStatus") this.state.selection = ref(message.status);
      if (message.type === "opened") this.handleOpened(session);
      for (const listener of this.listeners) listener(message);
    });
  }

  private createSession(documentId: string, onLoad?: () => void): EditorSession {
    const reportState = (changes: Partial<EditorState>): void =>
      this.reportForSession(session.id, () => this.updateState(changes));
    const session: EditorSession = new EditorSession({
      client: this.client,
      documentId,
      postMessage: (message) => this.postMessage(this.addViewState(message)),
      onResult: (result) => {
        if (result.status !== "ready") return reportState({ status: result.status });
        reportState({ isEditable: result.isEditable });
        onLoad?.();
      },
      onReset: () => this.reportForSession(session.id, () => this.restartSession()),
      onOpenError: (openError) => reportState({ status: "failed", openError }),
      onSaveError: (saveError) => this.updateState({ saveError }),
    });
    this.sessions.set(session.id, session);
    return session;
  }

  private closeSession(): void {
    this.session?.close();
    this.session = null;
  }

  /** Runs `report` now for the current session, later for a preloaded one, and never for others. */
  private reportForSession(sessionId: string, report: (session: EditorSession) => void): void {
    if (sessionId === this.session?.id) return report(this.session);
    if (sessionId !== this.preload?.session.id) return;
    this.preload.deferredReports.push(() => this.reportForSession(sessionId, report));
  }

  private startEditor(): void {
    if (this.config) this.configureEditor(this.config);
    this.restartSession();
  }

  private handleOpened(session: EditorSession): void {
    // Messages arrive in order, so the earlier sessions have no edits left.
    this.sessions.clear();
    this.sessions.set(session.id, session);
    this.state.status = "open";
    for (const message of this.queuedMessages.splice(0)) this.sendMessage(message);
  }

  private addViewState(message: HostMessage): HostMessage {
    if (message.type !== "open") return message;
    const viewState = this.viewStates?.getViewState(message.documentId);
    return typeof viewState === "string" ? { ...message, viewState } : message;
  }

  private postMessage(message: HostMessage): void {
    if (this.isEditorReady) this.postToEditor?.(message);
  }

  private updateState(changes: Partial<EditorState>): void {
    Object.assign(this.state, changes);
  }
}
