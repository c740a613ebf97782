import type { EditorMessage } from "@sheaf/core/editor-messages";

type EditMessage = Extract<EditorMessage, { type: "edit" }>;

const INITIAL_RESEND_DELAY_MS = 2_000;
const MAX_RESEND_DELAY_MS = 30_000;

/** Resends edits, in order, until the host acknowledges them. It outlives their sessions. */
export class EditOutbox {
  readonly #send: (message: EditMessage) => void;
  #pendingEdits: EditMessage[] = [];
  #timer: ReturnType<typeof setTimeout> | undefined;

  constructor(send: (message: EditMessage) => void) {
    this.#send = send;
  }

  sendEdit(edit: EditMessage): void {
    this.#pendingEdits.push(edit);
    if (this.#pendingEdits.length === 1) this.#scheduleResend(INITIAL_RESEND_DELAY_MS);
    this.#send(edit);
  }

  acknowledgeEdits(sessionId: string, lastSequence: number): void {
    this.#pendingEdits = this.#pendingEdits.filter(
      (edit) => edit.sessionId !== sessionId || edit.sequence > lastSequence,
    );
    this.#scheduleResend(INITIAL_RESEND_DELAY_MS);
  }

  /** Sends the unacknowledged edits one last time. */
  destroy(): void {
    clearTimeout(this.#timer);
    for (const edit of this.#pendingEdits.splice(0)) this.#send(edit);
  }

  #scheduleResend(delay: number): void {
    clearTimeout(this.#timer);
    if (!this.#pendingEdits.length) return;
    this.#timer = setTimeout(() => {
      this.#scheduleResend(Math.min(delay * 2, MAX_RESEND_DELAY_MS));
      for (const edit of this.#pendingEdits) this.#send(edit);
    }, delay);
  }
}
