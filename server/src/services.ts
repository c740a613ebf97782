import type { Logger } from "pino";
import type { SigningKey } from "./accounts/signing-key";
import type { FileStore } from "./assets/file-store";
import type { AiProvider } from "./assistant/ai-provider";
import type { PaymentProvider } from "./billing/payment-provider";
import type { Compactor } from "./compaction/compactor";
import type { Database } from "./database/database";
import type { Store } from "./database/store";
import type { Quota } from "./http/quota";
import type { RateLimiter } from "./http/rate-limiter";
import type { MailQueue } from "./mail/mail-queue";
import type { PresenceRegistry } from "./presence/presence-registry";
import type { ServerSettings } from "./settings/environment";
import type { Clock, Limits, Timings } from "./settings/tuning";
import type { ChangeQueue } from "./sync/change-queue";

/** The parts of one server that its routes and commands share. */
export interface Services {
  database: Database;
  store: Store;
  fileStore: FileStore;
  ai?: AiProvider;
  payments?: PaymentProvider;
  clock: Clock;
  logger: Logger;
  settings: ServerSettings;
  timings: Timings;
  limits: Limits;
  signingKey: SigningKey;
  rateLimiter: RateLimiter;
  requestQuota: Quota;
  socketQuota: Quota;
  mailQueue: MailQueue;
  changeQueue: ChangeQueue;
  compactor: Compactor;
  presence: PresenceRegistry;
}
