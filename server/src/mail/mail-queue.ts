import { setTimeout as sleep } from "node:timers/promises";
import { setMaxListeners } from "node:events";
import type { Logger } from "pino";
import { RequestError } from "../http/errors";

const MAX_QUEUED_MAILS = 10_000;
const MAX_ATTEMPTS = 8;

/** A plain-text mail to one address. */
export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
}

export interface MailSender {
  /** Resolves once the mail server has accepted `mail`. */
  send(mail: Mail): Promise<void>;
}

/** Sends mail in the background, with retries. It is in memory, so no sign-in code is stored. */
export class MailQueue {
  private readonly deliveries = new Set<Promise<void>>();
  private readonly shutdown = new AbortController();

  constructor(
    private readonly sender: MailSender,
    private readonly retryDelayMs: number,
    private readonly logger: Logger,
  ) {
    setMaxListeners(MAX_QUEUED_MAILS, this.shutdown.signal);
  }

  enqueue(mail: Mail): void {
    if (this.deliveries.size >= MAX_QUEUED_MAILS) {
      throw new RequestError("unavailable", "Mail can't be sent right now, try again later");
    }
    const delivery = this.deliverMail(mail).finally(() => this.deliveries.delete(delivery));
    this.deliveries.add(delivery);
  }

  /** Gives each waiting mail one last attempt. */
  async close(): Promise<void> {
    this.shutdown.abort();
    await Promise.all(this.deliveries);
  }

  private async deliverMail(mail: Mail): Promise<void> {
    const { signal } = this.shutdown;
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.sender.send(mail);
      } catch (error) {
        if (attempt === MAX_ATTEMPTS || signal.aborted) {
          return this.logger.error({ err: error, attempt }, "A mail was not delivered");
        }
        this.logger.warn({ err: error, attempt }, "Sending a mail failed and will be retried");
      }
      await Promise.allSettled([sleep(this.retryDelayMs * 2 ** (attempt - 1), null, { signal })]);
    }
  }
}
