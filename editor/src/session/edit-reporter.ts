import type { ProjectionDelta } from "@sheaf/core/blocks";
import { REMOTE_ORIGIN, trackProjection } from "@sheaf/core/model";
import type { EditorContext } from "../context";

type ReporterContext = Pick<EditorContext, "binding" | "isEditable" | "send">;

/** Sends the host each local update, and the projection of every change. */
export class EditReporter {
  readonly #context: ReporterContext;
  readonly #takeProjection: () => ProjectionDelta;
  readonly #updates: Uint8Array[] = [];
  #sequence = 0;
  #isScheduled = false;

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

  flushReport(): void {
    if (!this.#isScheduled) return;
    this.#isScheduled = false;
    this.#context.send({
      type: "edit",
      sequence: ++this.#sequence,
      updates: this.#updates.splice(0),
      projection: this.#takeProjection(),
    });
  }
}
