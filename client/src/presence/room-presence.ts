import {
  NO_CURSOR,
  type Cursor,
  type ColoredPresence,
  type PresenceMessage,
} from "@sheaf/core/protocol";
import { choosePresenceColorIndex, getPresenceColorIndex } from "@sheaf/core/tokens";
import type { ClientContext } from "../context";

/** This device's cursor in one room, and the other people there. */
export class RoomPresence {
  readonly #context: ClientContext;
  readonly #documentId: string;
  readonly #send: (cursor: Cursor) => void;
  readonly #othersByConnection = new Map<string, ColoredPresence>();
  #cursor = NO_CURSOR;

  constructor(context: ClientContext, documentId: string, send: (cursor: Cursor) => void) {
    this.#context = context;
    this.#documentId = documentId;
    this.#send = send;
  }

  listOthers(): ColoredPresence[] {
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
      const colorIndex = this.#getColorIndex(message.userId);
      this.#othersByConnection.set(message.connectionId, { ...message, colorIndex });
    }
    this.#emitChange();
  }

  clear(): void {
    this.#othersByConnection.clear();
    this.#emitChange();
  }

  /** A person keeps their colour while they are here, on all of their devices. */
  #getColorIndex(userId: string): number {
    const others = this.listOthers();
    const known = others.find((other) => other.userId === userId);
    if (known) return known.colorIndex;
    const ownIndex = getPresenceColorIndex(this.#context.userId);
    return choosePresenceColorIndex(userId, [ownIndex, ...others.map((other) => other.colorIndex)]);
  }

  #emitChange(): void {
    this.#context.store.emit({
      type: "presence",
      documentId: this.#documentId,
      people: this.listOthers(),
    });
  }
}
