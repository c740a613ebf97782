import { isAllowed } from "@sheaf/core/permissions";
import { CLOSE_CODES } from "@sheaf/core/protocol";
import { parseContentChange, type ParsedContentChange } from "../content/parse-update";
import type { Queries } from "../database/tables";
import { RequestError } from "../http/errors";
import type { Services } from "../services";
import { presentFailure } from "../sync/results";
import type { SocketRegistry, Subscriber } from "./registry";
import type { Channel } from "./serve-connection";

export function createFeedChannel(registry: SocketRegistry): Channel {
  return {
    join(subscriber) {
      registry.joinFeed(subscriber);
      subscriber.connection.send({ type: "ready" });
    },
    handleMessage: () => false,
  };
}

function findRoleAndRevision(queries: Queries, userId: string, documentId: string) {
  return queries
    .selectFrom("access")
    .innerJoin("documentHeads", "documentHeads.documentId", "access.documentId")
    .select(["role", "revision"])
    .where("access.documentId", "=", documentId)
    .where("userId", "=", userId)
    .executeTakeFirst();
}

/** A room keeps no role: each update's transaction checks the current one. */
export function createRoomChannel(
  { database, changeQueue, presence }: Services,
  registry: SocketRegistry,
  documentId: string,
): Channel {
  async function submitChange(
    { connection, userId }: Subscriber,
    change: ParsedContentChange,
  ): Promise<void> {
    connection.addPendingChanges(1);
    const results = await changeQueue.submit({
      userId,
      connectionId: connection.id,
      changes: [change],
    });
    for (const result of results) connection.send({ type: "result", result });
    connection.addPendingChanges(-1);
  }

  return {
    async join(subscriber) {
      const { connection, userId } = subscriber;
      const head = await findRoleAndRevision(database.queries, userId, documentId);
      if (!connection.isOpen) return;
      if (!head || !isAllowed(head.role, "read")) {
        return connection.close(CLOSE_CODES.forbidden, "The document is unknown or not readable");
      }
      registry.joinRoom(documentId, { ...subscriber, joinRevision: head.revision });
      connection.send({ type: "ready", revision: head.revision });
    },

    handleMessage(subscriber, message) {
      if (message.type === "presence") {
        presence.setCursor(documentId, subscriber, message);
        return true;
      }
      if (message.type !== "block_changed") return false;
      const { changeId, update } = message;
      try {
        void submitChange(subscriber, parseContentChange(documentId, changeId, update));
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
        subscriber.connection.send({ type: "result", result: presentFailure(changeId, error) });
      }
      return true;
    },
  };
}
