// The production entry point.
import { existsSync } from "node:fs";
import { join, resolve } from "node:path";
import {
  createAiProvider,
  createLogger,
  createServer,
  createSmtpSender,
  createStripeProvider,
  createWebAppRoutes,
  openDatabase,
  openFileStore,
  parseSettings,
  SettingsError,
} from "./index";

/** The base of relative paths, since npm starts a workspace's script in that workspace. */
const PROJECT_DIRECTORY = resolve(import.meta.dirname, "../..");

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const webDirectory = resolve(PROJECT_DIRECTORY, settings.webDirectory);
  if (!existsSync(join(webDirectory, "index.html"))) {
    throw new SettingsError(
      `WEB_DIR (${webDirectory}) has no index.html. Run "npm run build" first.`,
    );
  }
  const logger = createLogger(settings.logLevel);
  const dataDirectory = resolve(PROJECT_DIRECTORY, settings.dataDirectory);
  const database = openDatabase({ databaseUrl: settings.databaseUrl, dataDirectory });
  const fileStore = openFileStore({ s3Url: settings.s3Url, dataDirectory });
  const mail = createSmtpSender(settings.smtpUrl, settings.mailFrom);
  const ai = settings.ai && createAiProvider(settings.ai);
  const payments = settings.stripe && createStripeProvider(settings.stripe);
  const server = await createServer({ database, fileStore, mail, ai, payments, settings, logger });
  server.app.route("/", createWebAppRoutes(webDirectory));
  const { url } = await server.listen(settings);

  const stopSignal = new Promise((resolveSignal) =>
    process.on("SIGINT", resolveSignal).on("SIGTERM", resolveSignal),
  );
  logger.info({ url }, "Listening");
  logger.info({ signal: await stopSignal }, "Stopping");
  await server.close();
  await database.close();
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
