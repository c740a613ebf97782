export { createAiProvider } from "./adapters/language-model";
export { openFileStore } from "./adapters/open-file-store";
export { createSmtpSender } from "./adapters/smtp";
export { createStripeProvider } from "./adapters/stripe";
export type { FileStore } from "./assets/file-store";
export type { AiProvider } from "./assistant/ai-provider";
export type { PaymentProvider } from "./billing/payment-provider";
export { createBackup, restoreBackup } from "./backup/backup";
export { createInlineSnapshotBuilder, type SnapshotBuilder } from "./compaction/snapshot";
export type { Database } from "./database/database";
export { openDatabase } from "./database/open";
export { openPostgresDatabase } from "./database/postgres";
export { openSqliteDatabase } from "./database/sqlite";
export type { ListeningAddress, ListenOptions } from "./http/listener";
export { createWebAppRoutes } from "./http/web-app";
export { createLogger } from "./logger";
export type { Mail, MailSender } from "./mail/mail-queue";
export { createServer, type Server, type ServerOptions } from "./server";
export {
  parseProviderSettings,
  parseSettings,
  SettingsError,
  type ServerSettings,
  type Settings,
} from "./settings/environment";
export type { ProviderSettings } from "./settings/providers";
export {
  scaleRateLimits,
  type Clock,
  type Limits,
  type RateLimits,
  type Timings,
} from "./settings/tuning";
