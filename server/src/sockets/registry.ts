import { CLOSE_CODES } from "@sheaf/core/protocol";
import type { CommitEvent } from "../database/events";
import { encodeMessage, type Connection, type ServerMessage } from "./connection";

/** RFC 6455's registry: "Service Restart". The device reconnects. */
export const RECONNECT_CLOSE_CODE = 1012;

export interface Subscriber {
  connection: Connection;
  userId: string;
  userName: string;
  sessionId: string;
}

interface RoomSubscriber extends Subscriber {
  /** The revision in the "ready" message. Nothing up to it is broadcast to this socket. */
  joinRevision: number;
}

/** Subscribers by key. Each is removed when its socket closes. */
class SubscriberIndex<Entry extends Subscriber> {
  private readonly groups = new Map<string, Set<Entry>>();

  add(key: string, entry: Entry): void {
    const group = this.groups.get(key) ?? new Set();
    this.groups.set(key, group.add(entry));
    entry.connection.webSocket.on("close", () => {
      group.delete(entry);
      if (group.size === 0) this.groups.delete(key);
    });
  }

  get(key: string): Iterable<Entry> {
    return this.groups.get(key) ?? [];
  }
}

/** The open sockets of this process. It delivers each commit's events to them. */
export class SocketRegistry {
  private readonly connections = new Set<Connection>();
  private readonly bySession = new SubscriberIndex();
  private readonly feedsByUser = new SubscriberIndex();
  private readonly roomsByDocument = new SubscriberIndex<RoomSubscriber>();
  private readonly heartbeatTimer: NodeJS.Timeout;
  private isClosed = false;

  constructor(
    heartbeatIntervalMs: number,
    private readonly maxConnections: number,
  ) {
    this.heartbeatTimer = setInterval(() => {
      for (const connection of this.connections) connection.checkHeartbeat();
    }, heartbeatIntervalMs);
  }

  get connectionCount(): number {
    return this.connections.size;
  }

  get isAccepting(): boolean {
    return !this.isClosed && this.connections.size < this.maxConnections;
  }

  addConnection(connection: Connection): void {
    this.connections.add(connection);
    connection.webSocket.on("close", () => this.connections.delete(connection));
  }

  joinFeed(subscriber: Subscriber): void {
    this.bySession.add(subscriber.sessionId, subscriber);
    this.feedsByUser.add(subscriber.userId, subscriber);
  }

  joinRoom(documentId: string, subscriber: RoomSubscriber): void {
    this.bySession.add(subscriber.sessionId, subscriber);
    this.roomsByDocument.add(documentId, subscriber);
  }

  deliverEvent(event: CommitEvent): void {
    switch (event.type) {
      case "updates": {
        const { documentId, revision, updates, connectionId } = event;
        return this.broadcastRevision(
          documentId,
          { type: "block_changed", revision, updates },
          connectionId,
        );
      }
      case "revision":
        return this.broadcastRevision(event.documentId, {
          type: event.messageType ?? "revision_changed",
          revision: event.revision,
        });
      case "feed":
        return this.notifyFeeds(event.userIds);
      case "access_revoked":
        return this.disconnectReader(event.userId, event.documentIds);
      case "sessions_revoked":
        return this.disconnectSessions(event.sessionIds);
      case "gap":
        return this.disconnectAll("Events were missed");
    }
  }

  /** Starts the closing handshake of every socket, and accepts no more. */
  close(): void {
    this.isClosed = true;
    clearInterval(this.heartbeatTimer);
    this.disconnectAll("The server is stopping");
  }

  private broadcastRevision(
    documentId: string,
    message: ServerMessage & { revision: number },
    senderId?: string,
  ): void {
    let data: Buffer | undefined;
    for (const { connection, joinRevision } of this.roomsByDocument.get(documentId)) {
      if (connection.id === senderId || message.revision <= joinRevision) continue;
      data ??= encodeMessage(message);
      connection.sendEncoded(data);
    }
  }

  private notifyFeeds(userIds: string[]): void {
    for (const userId of userIds) {
      for (const { connection } of this.feedsByUser.get(userId))
        connection.send({ type: "feed_changed" });
    }
  }

  private disconnectReader(readerId: string, documentIds: string[]): void {
    for (const documentId of documentIds) {
      for (const { connection, userId } of this.roomsByDocument.get(documentId)) {
        if (userId === readerId) connection.close(CLOSE_CODES.forbidden, "Access was revoked");
      }
    }
  }

  private disconnectSessions(sessionIds: string[]): void {
    for (const sessionId of sessionIds) {
      for (const { connection } of this.bySession.get(sessionId)) {
        connection.close(CLOSE_CODES.unauthenticated, "The session has ended");
      }
    }
  }

  private disconnectAll(reason: string): void {
    for (const connection of this.connections) connection.close(RECONNECT_CLOSE_CODE, reason);
  }
}
