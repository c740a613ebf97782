import type { EditorConfig, EditorMessage, HostMessage } from "@sheaf/core/editor-messages";
import { EDITOR_ACTIONS } from "./actions";
import { describeAction } from "./actions/host-reporter";
import { EditOutbox } from "./session/edit-outbox";
import { PageFrame } from "./session/page-frame";
import { preserveScrollPosition } from "./session/scroll-anchor";
import { Session } from "./session/session";

interface Editor {
  receive(message: HostMessage): void;
  destroy(): void;
}

const DEFAULT_CONFIG: EditorConfig = {
  theme: "light",
  layout: "desktop",
  zoom: 1,
  rendersAllBlocks: false,
  origin: "",
  bottomInset: 0,
};

/**
 * Fills `element`, which must have a definite height, with an editor that shows one document at a
 * time. It sends "ready" in a microtask, and accepts messages as soon as it returns.
 */
export function createEditor(element: HTMLElement, send: (message: EditorMessage) => void): Editor {
  const frame = new PageFrame(element);
  const outbox = new EditOutbox(send);
  let config = DEFAULT_CONFIG;
  let session: Session | null = null;
  let isDestroyed = false;

  function sendMessage(message: EditorMessage): void {
    if (message.type === "edit") outbox.sendEdit(message);
    else if (!isDestroyed) send(message);
  }

  function closeSession(): void {
    const closingSession = session;
    session = null;
    closingSession?.close();
  }

  function receive(message: HostMessage): void {
    if (isDestroyed) return;
    const addressedSession =
      "sessionId" in message && message.sessionId === session?.id ? session : null;
    switch (message.type) {
      case "open":
        closeSession();
        session = new Session(message, frame, config, sendMessage);
        return session.send({ type: "opened" });
      case "close":
        if (addressedSession) closeSession();
        return;
      case "configure":
        config = message.config;
        preserveScrollPosition(frame.scroller, () => frame.applyConfig(config));
        return session?.applyConfig(config);
      case "editStored":
        return outbox.acknowledgeEdits(message.sessionId, message.sequence);
      case "remoteUpdates":
        return addressedSession?.receiveUpdates(message.updates);
      case "response":
        return addressedSession?.host.receiveResponse(message);
      case "pageReferences":
        return addressedSession?.pages.addReferences(message.references);
      case "pageRelations":
        return addressedSession?.pages.setRelations(message.relations);
      case "command":
        return addressedSession?.runCommand(message.command);
      default:
        return message satisfies never;
    }
  }

  function destroy(): void {
    closeSession();
    isDestroyed = true;
    outbox.destroy();
    frame.destroy();
  }

  frame.applyConfig(config);
  queueMicrotask(() => sendMessage({ type: "ready", actions: EDITOR_ACTIONS.map(describeAction) }));
  return { receive, destroy };
}
