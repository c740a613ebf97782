import { NO_CURSOR, type Cursor, type Presence, type PresenceMessage } from "@sheaf/core/protocol";
import type { ClientContext } from "../context";

/** This device's cursor in one room, and the other people there. */
export class RoomPresence {
  readonly #context: ClientContext;
  readonly #documentId: string;
  readonly #send: (cursor: Cursor) => void;
  readonly #othersByConnection = new Map<string, Presence>();
  #cursor = NO_CURSOR;

  constructor(context: ClientContext, documentId: string, send: (cursor: Cursor) => void) {
    this.#context = context;
    this.#documentId = documentId;
    this.#send = send;
  }

  listOthers(): Presence[] {
    return [...this.#othersByConnection.values()];
  }

  /** While nobody else is there, moving the cursor sends nothing. */
  setCursor(cursor: Cursor): void {
    this.#cursor = cursor;
    if (this.#othersByConnection.size > 0) this.announce();
  }

  announce(): void {
    this.#send(this.#cursor);
  }

  receive(message: PresenceMessage): void {
    if (message.type === "presence_left") {
      this.#othersByConnection.delete(message.connectionId);
    } else if (message.userId !== this.#context.userId) {
      if (this.#othersByConnection.size === 0) this.announce();
      this.#othersByConnection.set(message.connectionId, message);
    }
    this.#emitChange();
  }

  clear(): void {
    this.#othersByConnection.clear();
    this.#emitChange();
  }

  #emitChange(): void {
    this.#context.store.emit({
      type: "presence",
      documentId: this.#documentId,
      people: this.listOthers(),
    });
  }
}
