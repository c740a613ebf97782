import type { Cursor, Presence, PresenceMessage } from "@sheaf/core/protocol";
import type { Logger } from "pino";
import type { Database } from "../database/database";
import type { Timings } from "../settings/tuning";
import type { Subscriber } from "../sockets/registry";
import { PresenceRoom } from "./presence-room";

/** Of the cursors that one socket sends within this time, only the last is announced. */
const THROTTLE_MS = 50;

interface RelayedMessage {
  documentId: string;
  message: PresenceMessage;
}

interface Participant {
  room: PresenceRoom;
  presence: Presence;
  throttleTimer?: NodeJS.Timeout;
}

/** The presence of this process's rooms. It is never stored: processes relay it to each other. */
export class PresenceRegistry {
  private readonly roomsByDocument = new Map<string, PresenceRoom>();
  private readonly participantsByConnection = new Map<string, Participant>();
  private readonly livenessTimer: NodeJS.Timeout;
  private readonly stopListening?: () => Promise<void>;

  constructor(
    private readonly dependencies: { database: Database; timings: Timings; logger: Logger },
  ) {
    this.livenessTimer = setInterval(() => {
      for (const room of this.roomsByDocument.values()) room.checkLiveness();
    }, dependencies.timings.presenceIntervalMs);
    this.stopListening = dependencies.database.broadcast?.listen(
      (payload) => this.receiveRelayedMessage(JSON.parse(payload) as RelayedMessage),
      (error) => this.logRelayError(error),
    );
  }

  setCursor(
    documentId: string,
    subscriber: Subscriber,
    { cursorBlockId, selection }: Cursor,
  ): void {
    const { connection, userId, userName } = subscriber;
    const presence = {
      connectionId: connection.id,
      userId,
      name: userName,
      cursorBlockId,
      selection,
    };
    const participant = this.participantsByConnection.get(connection.id);
    if (!participant) return this.joinRoom(documentId, subscriber, presence);

    participant.presence = presence;
    participant.throttleTimer ??= setTimeout(() => {
      participant.throttleTimer = undefined;
      participant.room.setPresence(participant.presence);
    }, THROTTLE_MS);
  }

  async close(): Promise<void> {
    clearInterval(this.livenessTimer);
    await this.stopListening?.();
  }

  private joinRoom(documentId: string, { connection }: Subscriber, presence: Presence): void {
    const room =
      this.roomsByDocument.get(documentId) ??
      new PresenceRoom((message) => this.relayMessage({ documentId, message }));
    const participant: Participant = { room, presence };
    this.roomsByDocument.set(documentId, room);
    this.participantsByConnection.set(connection.id, participant);
    room.addConnection(connection);
    room.setPresence(presence);

    connection.webSocket.on("pong", () => {
      if (connection.isOpen) room.setPresence(participant.presence);
    });
    connection.webSocket.on("close", () => {
      clearTimeout(participant.throttleTimer);
      this.participantsByConnection.delete(connection.id);
      room.removeConnection(connection.id);
      if (!room.hasConnections) this.roomsByDocument.delete(documentId);
    });
  }

  private relayMessage(relayed: RelayedMessage): void {
    this.dependencies.database.broadcast
      ?.send(JSON.stringify(relayed))
      .catch((error: unknown) => this.logRelayError(error));
  }

  private receiveRelayedMessage({ documentId, message }: RelayedMessage): void {
    const room = this.roomsByDocument.get(documentId);
    if (message.type === "presence") room?.setPresence(message);
    else room?.removePresence(message.connectionId);
  }

  private logRelayError(error: unknown): void {
    this.dependencies.logger.warn({ err: error }, "Relaying presence failed");
  }
}
