import type { ProjectionDelta } from "@sheaf/core/blocks";
import { REMOTE_ORIGIN, trackProjection } from "@sheaf/core/model";
import type { EditorContext } from "../context";

type ReporterContext = Pick<EditorContext, "binding" | "isEditable" | "send">;

/** The host has stored a remote update already, so a collaborator's keys can share a commit. */
const REMOTE_REPORT_DELAY_MS = 250;

/** Sends the host each local update, and the projection of every change. */
export class EditReporter {
  readonly #context: ReporterContext;
  readonly #takeProjection: () => ProjectionDelta;
  readonly #updates: Uint8Array[] = [];
  #sequence = 0;
  #isScheduled = false;
  #remoteTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(context: ReporterContext) {
    const { model } = context.binding;
    this.#context = context;
    this.#takeProjection = trackProjection(model);
    model.doc.on("update", (update, origin) => {
      // Yjs deletes redundant formatting after remote updates, which a reader may not send.
      if (origin === REMOTE_ORIGIN || !context.isEditable) return;
      this.#updates.push(update);
      this.scheduleReport();
    });
  }

  /** Reports in a microtask: within the same event, but outside the running transaction. */
  scheduleReport(): void {
    if (!this.#isScheduled) queueMicrotask(() => this.flushReport());
    this.#isScheduled = true;
  }

  scheduleRemoteReport(): void {
    this.#remoteTimer ??= setTimeout(() => this.flushReport(), REMOTE_REPORT_DELAY_MS);
  }

  flushReport(): void {
    if (!this.#isScheduled && this.#remoteTimer === undefined) return;
    clearTimeout(this.#remoteTimer);
    this.#remoteTimer = undefined;
    this.#isScheduled = false;
    this.#context.send({
      type: "edit",
      sequence: ++this.#sequence,
      updates: this.#updates.splice(0),
      projection: this.#takeProjection(),
    });
  }
}
