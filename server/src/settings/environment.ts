import { number, object, string, ValidationError, type AnyObjectSchema, type InferType } from "yup";
import { INVITED_ENTRY } from "../accounts/sign-up";
import { providerSchema, readProviderSettings, type ProviderSettings } from "./providers";
import { createUrlSchema, MISSING_MESSAGE } from "./schemas";

/** The settings that the server itself reads. */
export interface ServerSettings extends Pick<ProviderSettings, "defaultPlan" | "supportEmail"> {
  /** The origin at which users reach the app, for links in mail. */
  publicUrl: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. Default: 0. */
  trustedProxyCount?: number;
  /** The addresses and domains that may create an account, and "invited". Default: anyone. */
  signUpList?: string[];
  /** Without it, there is no /metrics. */
  metricsToken?: string;
}

export interface Settings extends ServerSettings, ProviderSettings {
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

const countSchema = number().typeError("${path} must be a number").integer().min(0);

const ADDRESS_OR_DOMAIN_PATTERN = /^([^@]+@)?[a-z0-9-]+(\.[a-z0-9-]+)+$/;

function parseSignUpList(text: string): string[] {
  const entries = text.toLowerCase().match(/[^\s,;]+/g) ?? [];
  return entries.map((entry) => entry.replace(/^@/, ""));
}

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
  SIGN_UP: string().test(
    "entries",
    `\${path} must list domains, addresses or the word ${INVITED_ENTRY}`,
    (text = "") =>
      parseSignUpList(text).every(
        (entry) => entry === INVITED_ENTRY || ADDRESS_OR_DOMAIN_PATTERN.test(entry),
      ),
  ),
  METRICS_TOKEN: string().min(16),
  LOG_LEVEL: string()
    .lowercase()
    .oneOf(["debug", "info", "warn", "error", "silent"])
    .default("info"),
});

export class SettingsError extends Error {}

type Environment = Record<string, string | undefined>;

/** Throws a `SettingsError` that names every missing or invalid variable. Blank means unset. */
function validateEnvironment<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: Environment,
): InferType<Schema> {
  const entries = Object.keys(schema.fields).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  try {
    return schema.validateSync(Object.fromEntries(entries), { abortEarly: false });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new SettingsError(["Invalid settings:", ...error.errors].join("\n  "));
  }
}

export function parseProviderSettings(environment: Environment): ProviderSettings {
  return readProviderSettings(validateEnvironment(providerSchema, environment));
}

export function parseStorageSettings(
  environment: Environment,
): Pick<Settings, "databaseUrl" | "dataDirectory" | "s3Url"> {
  const values = validateEnvironment(
    environmentSchema.pick(["DATABASE_URL", "DATA_DIR", "S3_URL"]),
    environment,
  );
  return { databaseUrl: values.DATABASE_URL, dataDirectory: values.DATA_DIR, s3Url: values.S3_URL };
}

export function parseSettings(environment: Environment): Settings {
  const values = validateEnvironment(environmentSchema.concat(providerSchema), environment);
  return {
    ...readProviderSettings(values),
    supportEmail: values.SUPPORT_EMAIL ?? values.MAIL_FROM.replace(/^.*<(.+)>$/, "$1"),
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
    signUpList: values.SIGN_UP ? parseSignUpList(values.SIGN_UP) : undefined,
    metricsToken: values.METRICS_TOKEN,
    logLevel: values.LOG_LEVEL,
  };
}
