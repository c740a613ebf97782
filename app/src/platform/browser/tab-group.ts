import { createId } from "@sheaf/core/ids";
import { getDatabaseName, type Session } from "../session";
import { getBuildNumber } from "./build";
import { acquireLock, waitForLockRelease } from "./locks";
import { Ownership } from "./ownership";
import { getWorkerChannelName, type TabMessage, type WorkerMessage } from "./protocol";
import type { SendCall } from "./remote-client";

type GroupMessage =
  | { type: "joined"; buildNumber: number }
  | { type: "ownerStarted" }
  | { type: "ownerHidden" }
  /** From a visible tab. Browsers freeze hidden tabs, and a frozen owner would block the rest. */
  | { type: "ownershipRequested" }
  | { type: "erasing" };

interface TabGroupOptions {
  session: Session;
  onMessage(message: WorkerMessage): void;
  /** A tab of a newer build is waiting for this one to leave. */
  onOutdated(newerBuildNumber: number): void;
  /** Another tab is signing out. */
  onErasing(): void;
  onError(error: Error): void;
}

export interface TabGroup {
  isOwner(): boolean;
  sendCall: SendCall;
  announceErase(): void;
  /** Releases this tab's locks and terminates its worker, synchronously. */
  leave(): void;
}

/** Joins the tabs that share the session's database, and connects to whichever owns it. */
export function joinTabGroup(options: TabGroupOptions): TabGroup {
  const { session, onMessage, onError } = options;
  const databaseName = getDatabaseName(session);
  const buildNumber = getBuildNumber();
  const tabIdPrefix = `${databaseName}/tab/`;
  const tabId = `${tabIdPrefix}${buildNumber}/${createId()}`;

  const membership = new AbortController();
  const { signal } = membership;
  const groupChannel = new BroadcastChannel(`${databaseName}/tabs`);
  const workerChannel = new BroadcastChannel(getWorkerChannelName(databaseName));
  const replyChannel = new BroadcastChannel(tabId);
  const ownership = new Ownership({
    session,
    tabId,
    onMessage,
    onError,
    onStarted() {
      connectToWorker();
      broadcastMessage({ type: "ownerStarted" });
    },
  });
  /** False while tabs of another build, and so perhaps their worker, are still running. */
  let isAdmitted = false;

  function broadcastMessage(message: GroupMessage): void {
    groupChannel.postMessage(message);
  }

  function postToWorker(message: TabMessage): void {
    (ownership.isOwner ? ownership : workerChannel).postMessage(message);
  }

  function connectToWorker(): void {
    if (!isAdmitted) return;
    postToWorker({ type: "connect", tabId });
    requestOwnership();
  }

  function requestOwnership(): void {
    if (!isAdmitted || document.hidden || ownership.isOwner) return;
    broadcastMessage({ type: "ownershipRequested" });
  }

  function handleVisibilityChange(): void {
    if (document.hidden && ownership.isOwner) broadcastMessage({ type: "ownerHidden" });
    else requestOwnership();
  }

  function receiveGroupMessage(message: GroupMessage): void {
    switch (message.type) {
      case "joined":
        if (message.buildNumber > buildNumber) options.onOutdated(message.buildNumber);
        return;
      case "ownerStarted":
        return connectToWorker();
      case "ownerHidden":
        return requestOwnership();
      case "ownershipRequested":
        if (document.hidden) ownership.handOver();
        return;
      case "erasing":
        return options.onErasing();
    }
  }

  /** Waits for the tabs of older builds to leave, since this build may migrate the database. */
  async function admitTab(): Promise<void> {
    await acquireLock(tabId, signal);
    const { held = [] } = await navigator.locks.query();
    signal.throwIfAborted();
    broadcastMessage({ type: "joined", buildNumber });

    for (const { name } of held) {
      if (!name?.startsWith(tabIdPrefix)) continue;
      const otherBuildNumber = parseInt(name.slice(tabIdPrefix.length), 10);
      if (otherBuildNumber > buildNumber) return options.onOutdated(otherBuildNumber);
      if (otherBuildNumber < buildNumber) await waitForLockRelease(name, signal);
    }
    signal.throwIfAborted();
    isAdmitted = true;
    ownership.enqueue();
    connectToWorker();
  }

  groupChannel.addEventListener("message", (event) => receiveGroupMessage(event.data));
  replyChannel.addEventListener("message", (event) => onMessage(event.data));
  document.addEventListener("visibilitychange", handleVisibilityChange, { signal });
  admitTab().catch((error: Error) => signal.aborted || onError(error));

  return {
    isOwner: () => ownership.isOwner,
    sendCall: (workerId, callId, call) =>
      postToWorker({ type: "call", tabId, workerId, callId, call }),
    announceErase: () => broadcastMessage({ type: "erasing" }),
    leave() {
      ownership.release();
      membership.abort();
      for (const channel of [groupChannel, workerChannel, replyChannel]) channel.close();
    },
  };
}
