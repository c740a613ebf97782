import type { Client } from "@sheaf/client";
import { ClientError } from "@sheaf/client/api";
import type { ClientConnection } from "../client-connection";
import { getDatabaseName, type Session } from "../session";
import { loadSession } from "../session-store";
import { reloadIntoLatestBuild } from "./build";
import { clearJournal, journalEdits, journalState, replayJournal } from "./call-journal";
import { createClientProxy } from "./client-proxy";
import { removeAccountDirectory } from "./opfs";
import type { WorkerMessage } from "./protocol";
import { RemoteClient } from "./remote-client";
import { createStorageError } from "./storage-error";
import { joinTabGroup, type TabGroup } from "./tab-group";

const FLUSH_TIMEOUT_MS = 5_000;
const CONNECT_TIMEOUT_MS = 20_000;
/** The newer build that this tab last reloaded for. It prevents a reload loop. */
const RELOAD_TARGET_KEY = "sheaf.reloadTarget";

interface Startup {
  resolve(connection: ClientConnection): void;
  reject(error: Error): void;
}

/** Keeps one tab connected to the client through the page's life: hidden, frozen and closed. */
export class TabConnection implements ClientConnection {
  readonly client: Client;
  private readonly databaseName: string;
  private readonly remote = new RemoteClient((...args) => this.group?.sendCall(...args));
  private readonly listeners = new AbortController();
  private group: TabGroup | null = null;

  /** `startup` settles when the first worker has answered or failed. */
  constructor(
    private readonly session: Session,
    private startup: Startup | null,
  ) {
    this.databaseName = getDatabaseName(session);
    this.client = createClientProxy(
      { subscribe: this.remote.subscribe, close: this.close },
      this.remote.invokeCall,
    );
    this.addPageListeners();
    this.joinGroup();
    setTimeout(() => this.handleConnectTimeout(), CONNECT_TIMEOUT_MS);
  }

  readonly close = async (): Promise<void> => {
    await this.remote.flushCalls(FLUSH_TIMEOUT_MS);
    this.savePendingEdits();
    this.dispose();
  };

  readonly erase = async (): Promise<void> => {
    this.group?.announceErase();
    this.dispose();
    clearJournal(this.databaseName);
    await removeAccountDirectory(this.databaseName);
  };

  private addPageListeners(): void {
    const options = { signal: this.listeners.signal };
    const suspend = (): void => {
      this.savePendingEdits();
      journalState(this.databaseName, this.remote.getPendingCalls());
      this.leaveGroup();
    };
    window.addEventListener("pagehide", suspend, options);
    document.addEventListener("freeze", suspend, options);
    window.addEventListener("pageshow", () => this.rejoinGroup(), options);
    document.addEventListener("resume", () => this.rejoinGroup(), options);
    window.addEventListener("beforeunload", (event) => this.confirmUnload(event), options);

    window.addEventListener("online", () => this.reportNetworkState(), options);
    window.addEventListener("offline", () => this.reportNetworkState(), options);
    document.addEventListener("visibilitychange", () => this.resumeSync(), options);
    window.addEventListener("storage", () => void this.replaySavedCalls(), options);
  }

  private joinGroup(): void {
    this.group ??= joinTabGroup({
      session: this.session,
      onMessage: (message) => this.receiveMessage(message),
      onOutdated: (buildNumber) => void this.reloadForBuild(buildNumber),
      onErasing: () => this.dispose(),
      onError: (error) => this.handleFailure(error),
    });
  }

  private async rejoinGroup(): Promise<void> {
    // A suspended page can miss a sign-out, and must not create the erased database again.
    const isSignedIn = (await loadSession())?.token === this.session.token;
    if (isSignedIn) this.joinGroup();
    else window.location.reload();
  }

  private leaveGroup(): void {
    this.remote.disconnect();
    this.group?.leave();
    this.group = null;
  }

  private dispose(): void {
    const reason = new ClientError("closed", "You were signed out.");
    this.listeners.abort();
    this.leaveGroup();
    this.remote.close(reason);
    this.startup?.reject(reason);
    this.startup = null;
  }

  private receiveMessage(message: WorkerMessage): void {
    this.remote.receiveMessage(message);
    if (message.type !== "connected") return;
    // The screens start after the replay, so that they read what the last tab left.
    void this.replaySavedCalls().then(() => {
      this.startup?.resolve(this);
      this.startup = null;
    });
  }

  private handleConnectTimeout(): void {
    // The tab's own worker reports its failures, and a slow download or migration is not one.
    if (!this.startup || !this.group || this.group.isOwner()) return;
    const message = "Another Sheaf tab isn’t responding. Close the other tabs, then reload.";
    this.handleFailure(createStorageError(message));
  }

  private handleFailure(error: Error): void {
    // After a failed takeover, a reload saves the pending edits and shows an error that persists.
    if (!this.startup) return window.location.reload();
    this.startup.reject(error);
    this.dispose();
  }

  private async reloadForBuild(buildNumber: number): Promise<void> {
    if (this.startup && sessionStorage.getItem(RELOAD_TARGET_KEY) === String(buildNumber)) {
      const message =
        "Another tab runs a newer version of Sheaf. Use that tab, or close it and reload.";
      return this.handleFailure(createStorageError(message));
    }
    await this.remote.flushCalls(FLUSH_TIMEOUT_MS);
    sessionStorage.setItem(RELOAD_TARGET_KEY, String(buildNumber));
    await reloadIntoLatestBuild();
  }

  private savePendingEdits(): boolean {
    return journalEdits(this.databaseName, this.remote.getPendingCalls());
  }

  private confirmUnload(event: BeforeUnloadEvent): void {
    if (!this.savePendingEdits()) event.preventDefault();
  }

  private async replaySavedCalls(): Promise<void> {
    if (!this.group?.isOwner()) return;
    await replayJournal(this.databaseName, this.remote.invokeCall).catch(console.warn);
  }

  private reportNetworkState(): void {
    this.client.sync.setOnline(navigator.onLine).catch(console.warn);
  }

  private resumeSync(): void {
    if (document.hidden) return;
    // A frozen page receives no network events.
    this.reportNetworkState();
    this.client.sync.resume().catch(console.warn);
  }
}
