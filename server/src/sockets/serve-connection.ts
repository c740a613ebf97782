// What both sockets share: parsing, authentication and pings.
import { getDisplayName } from "@sheaf/core/accounts";
import {
  CLOSE_CODES,
  type AuthenticateMessage,
  type RoomClientMessage,
} from "@sheaf/core/protocol";
import { findSession } from "../accounts/sessions";
import type { Services } from "../services";
import type { Connection } from "./connection";
import { parseClientMessage } from "./messages";
import { RECONNECT_CLOSE_CODE, type Subscriber } from "./registry";

export interface Channel {
  /** Subscribes and sends "ready", or closes the connection. No event is published meanwhile. */
  join(subscriber: Subscriber): Promise<void> | void;
  /** Returns whether the channel accepts this type of message. */
  handleMessage(subscriber: Subscriber, message: RoomClientMessage): boolean;
}

export function serveConnection(
  services: Services,
  connection: Connection,
  channel: Channel,
): void {
  const { store, signingKey, socketQuota, timings, limits, logger } = services;
  const { webSocket } = connection;
  let subscriber: Subscriber | null = null;
  /** The messages that arrive while the token is being checked. Null before it arrives. */
  let earlyMessages: RoomClientMessage[] | null = null;

  const authenticationTimer = setTimeout(
    () => connection.close(RECONNECT_CLOSE_CODE, "No authenticate message arrived"),
    timings.authenticationTimeoutMs,
  );
  webSocket.on("close", () => clearTimeout(authenticationTimer));

  function handleFailure(error: unknown): void {
    logger.error({ err: error }, "Handling a socket message failed");
    connection.close(RECONNECT_CLOSE_CODE, "The server had a problem");
  }

  async function authenticateConnection({
    token,
    protocolVersion = Infinity,
  }: AuthenticateMessage): Promise<void> {
    if (protocolVersion < limits.minProtocolVersion) {
      return connection.close(CLOSE_CODES.outdated, "protocolVersion is too old");
    }
    clearTimeout(authenticationTimer);
    earlyMessages = [];
    webSocket.pause();
    const sessionId = await signingKey.verifyToken(token);
    // Exclusive, so that a revocation is either seen here or delivered to the subscription.
    if (sessionId) subscriber = await store.runExclusive(() => joinChannel(sessionId));
    if (!subscriber) return connection.close(CLOSE_CODES.unauthenticated, "The token is not valid");
    webSocket.resume();
    for (const message of earlyMessages.splice(0)) dispatchMessage(subscriber, message);
  }

  async function joinChannel(sessionId: string): Promise<Subscriber | null> {
    // The server may have stopped, and closed its database, while the token was being verified.
    if (!connection.isOpen) return null;
    const session = await findSession(services, sessionId);
    if (!session || !connection.isOpen) return null;
    const release = socketQuota.acquire(session.user.id);
    if (!release) {
      connection.close(RECONNECT_CLOSE_CODE, "The user has too many sockets");
      return null;
    }
    webSocket.on("close", release);
    const joining = {
      connection,
      sessionId,
      userId: session.user.id,
      userName: getDisplayName(session.user),
    };
    await channel.join(joining);
    return joining;
  }

  function dispatchMessage(sender: Subscriber, message: RoomClientMessage): void {
    if (!connection.isOpen) return;
    if (message.type === "ping") return connection.send({ type: "pong" });
    if (!channel.handleMessage(sender, message)) {
      connection.close(CLOSE_CODES.invalidMessage, `Unexpected ${message.type} message`);
    }
  }

  function receiveMessage(message: RoomClientMessage | null): void {
    if (!message) connection.close(CLOSE_CODES.invalidMessage, "Malformed message");
    else if (subscriber) dispatchMessage(subscriber, message);
    else if (earlyMessages) earlyMessages.push(message);
    else if (message.type === "authenticate") authenticateConnection(message).catch(handleFailure);
    else connection.close(CLOSE_CODES.unauthenticated, "The first message must be authenticate");
  }

  webSocket.on("message", (data, isBinary) => {
    if (!connection.isOpen) return;
    try {
      receiveMessage(isBinary ? null : parseClientMessage(data.toString()));
    } catch (error) {
      handleFailure(error);
    }
  });
}
