import { supportRequestSchema, type SupportRequest } from "@sheaf/core/support";
import type { ClientContext } from "../context";
import { readDeviceValue, writeDeviceValue } from "../database/device-values";
import { BackgroundJob } from "../scheduler";
import { parseInput } from "../validation";

const QUEUE_KEY = "supportQueue";

export class SupportService {
  readonly #context: ClientContext;
  readonly #sendJob: BackgroundJob;

  constructor(context: ClientContext) {
    this.#context = context;
    const { server, scheduler } = context;
    this.#sendJob = new BackgroundJob(scheduler, () => this.#sendQueued());
    server.onStateChange((previous) => {
      if (server.state.isReachable && !previous.isReachable) this.#sendJob.request();
    });
    this.#sendJob.request();
  }

  /** Resolves once the message is stored on the device. It is sent when the server is reachable. */
  async submit(request: SupportRequest): Promise<void> {
    const message = parseInput(supportRequestSchema, request);
    await this.#updateQueue((queue) => [...queue, message]);
    this.#sendJob.request();
  }

  /** Topic: support. */
  async listQueued(): Promise<SupportRequest[]> {
    return (await readDeviceValue<SupportRequest[]>(this.#context.store.db, QUEUE_KEY)) ?? [];
  }

  async #updateQueue(update: (queue: SupportRequest[]) => SupportRequest[]): Promise<void> {
    await this.#context.store.write(async (tx) => {
      writeDeviceValue(tx, QUEUE_KEY, update(await this.listQueued()));
      tx.markChanged("support");
    });
  }

  async #sendQueued(): Promise<void> {
    for (const body of await this.listQueued()) {
      await this.#context.server.request({ method: "POST", path: "/support", body });
      await this.#updateQueue((queue) => queue.filter(({ id }) => id !== body.id));
    }
  }
}
