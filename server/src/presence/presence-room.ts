import type { Presence, PresenceMessage } from "@sheaf/core/protocol";
import { encodeMessage, type Connection } from "../sockets/connection";

/** Further sockets see the others, but are not shown. */
export const MAX_PRESENCE_COUNT = 50;
/** A person disappears after this many checks without a pong or a relayed message. */
const MAX_MISSED_CHECKS = 2;

interface Entry {
  presence: Presence;
  missedCheckCount: number;
}

/** Who is in one document: the sockets of this process, and those that other processes relay. */
export class PresenceRoom {
  private readonly connections = new Map<string, Connection>();
  private readonly entries = new Map<string, Entry>();

  constructor(private readonly relay: (message: PresenceMessage) => void) {}

  get hasConnections(): boolean {
    return this.connections.size > 0;
  }

  addConnection(connection: Connection): void {
    this.connections.set(connection.id, connection);
    for (const { presence } of this.entries.values())
      connection.send({ type: "presence", ...presence });
  }

  removeConnection(connectionId: string): void {
    this.removePresence(connectionId);
    this.connections.delete(connectionId);
  }

  /** Also renews an unchanged presence, which is not announced again. */
  setPresence(presence: Presence): void {
    const { connectionId, cursorBlockId, selection } = presence;
    const previous = this.entries.get(connectionId)?.presence;
    if (!previous && this.entries.size >= MAX_PRESENCE_COUNT) return;
    this.entries.set(connectionId, { presence, missedCheckCount: 0 });
    if (previous?.selection === selection && previous.cursorBlockId === cursorBlockId) return;
    this.announce({ type: "presence", ...presence });
    // The newcomer's process may not know who is here.
    if (!previous && !this.connections.has(connectionId)) this.relayLocalPresences();
  }

  removePresence(connectionId: string): void {
    if (this.entries.delete(connectionId)) this.announce({ type: "presence_left", connectionId });
  }

  /** Removes whoever has been silent, and asks the rest to renew. A person alone costs nothing. */
  checkLiveness(): void {
    const hasRemoteEntries = [...this.entries.keys()].some((id) => !this.connections.has(id));
    if (!hasRemoteEntries && this.connections.size < 2) return;
    for (const [connectionId, entry] of this.entries) {
      entry.missedCheckCount += 1;
      if (entry.missedCheckCount > MAX_MISSED_CHECKS) this.removePresence(connectionId);
    }
    for (const { isOpen, webSocket } of this.connections.values()) {
      if (isOpen) webSocket.ping();
    }
    if (hasRemoteEntries) this.relayLocalPresences();
  }

  private relayLocalPresences(): void {
    for (const [connectionId, { presence }] of this.entries) {
      if (this.connections.has(connectionId)) this.relay({ type: "presence", ...presence });
    }
  }

  private announce(message: PresenceMessage): void {
    const data = encodeMessage(message);
    for (const connection of this.connections.values()) {
      if (connection.id !== message.connectionId) connection.sendEncoded(data);
    }
    if (this.connections.has(message.connectionId)) this.relay(message);
  }
}
