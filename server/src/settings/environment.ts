import { number, object, string, ValidationError } from "yup";

/** The settings that the server itself reads. */
export interface ServerSettings {
  /** The origin at which users reach the app, for links in mail. */
  publicUrl: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. Default: 0. */
  trustedProxyCount?: number;
}

export interface Settings extends ServerSettings {
  host: string;
  port: number;
  dataDirectory: string;
  webDirectory: string;
  databaseUrl?: string;
  s3Url?: string;
  smtpUrl: string;
  mailFrom: string;
  logLevel: string;
}

const MISSING_MESSAGE = "${path} is not set";

// The messages never repeat a value, since a URL may hold a password.
function createUrlSchema(...schemes: string[]) {
  return string().test(
    "url",
    `\${path} must be a URL that starts with ${schemes.map((scheme) => `${scheme}://`).join(" or ")}`,
    (value) =>
      value === undefined ||
      (URL.canParse(value) && schemes.includes(new URL(value).protocol.slice(0, -1))),
  );
}

const countSchema = number().typeError("${path} must be a number").integer().min(0);

const environmentSchema = object({
  PUBLIC_URL: createUrlSchema("https", "http").required(MISSING_MESSAGE),
  SMTP_URL: createUrlSchema("smtps", "smtp").required(MISSING_MESSAGE),
  MAIL_FROM: string()
    .required(MISSING_MESSAGE)
    .matches(/.@./, "${path} must hold an email address"),
  DATABASE_URL: createUrlSchema("postgres", "postgresql"),
  S3_URL: createUrlSchema("https", "http").matches(
    /\/\/[^:/]+:[^/]+@[^/]+\/[^/?]/,
    "${path} must hold a key id, a secret and a bucket",
  ),
  DATA_DIR: string().default("data"),
  WEB_DIR: string().default("app/dist/web"),
  HOST: string().default("127.0.0.1"),
  PORT: countSchema.max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: countSchema.default(0),
  LOG_LEVEL: string()
    .lowercase()
    .oneOf(["debug", "info", "warn", "error", "silent"])
    .default("info"),
});

export class SettingsError extends Error {}

/** Throws a `SettingsError` that names every missing or invalid variable. Blank means unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const entries = Object.keys(environmentSchema.fields).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  try {
    const values = environmentSchema.validateSync(Object.fromEntries(entries), {
      abortEarly: false,
    });
    return {
      publicUrl: new URL(values.PUBLIC_URL).origin,
      smtpUrl: values.SMTP_URL,
      mailFrom: values.MAIL_FROM,
      databaseUrl: values.DATABASE_URL,
      s3Url: values.S3_URL,
      dataDirectory: values.DATA_DIR,
      webDirectory: values.WEB_DIR,
      host: values.HOST,
      port: values.PORT,
      trustedProxyCount: values.TRUSTED_PROXY_COUNT,
      logLevel: values.LOG_LEVEL,
    };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new SettingsError(["Invalid settings:", ...error.errors].join("\n  "));
  }
}
