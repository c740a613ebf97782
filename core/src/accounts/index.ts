// Account requests. Forms and routes validate with the same schemas.
import { object, string } from "yup";
import { nameSchema, type User } from "../records";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const CODE_REFUSED_MESSAGE = "Code invalid or expired";
export const PASSWORD_REFUSED_MESSAGE = "Email or password is wrong";

export const emailSchema = string()
  .trim()
  .lowercase()
  .required("Enter an email address")
  .max(254, "Enter a valid email address")
  .email("Enter a valid email address");

export const codeSchema = string()
  .transform((value: unknown) => (typeof value === "string" ? value.replace(/\s/g, "") : value))
  .required("Enter the six-digit code")
  .matches(/^\d{6}$/, "Enter the six-digit code");

export const newPasswordSchema = string()
  .strict()
  .required("Enter a password")
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

const deviceNameSchema = string().trim().max(200).default("");

/** POST /auth/otp */
export const otpRequestSchema = object({ email: emailSchema });

/** POST /auth/verify */
export const verifyRequestSchema = object({
  email: emailSchema,
  code: codeSchema,
  deviceName: deviceNameSchema,
});

/** POST /auth/login */
export const loginRequestSchema = object({
  email: emailSchema,
  password: string().strict().required("Enter your password").max(MAX_PASSWORD_LENGTH),
  deviceName: deviceNameSchema,
});

/** PUT /account/password */
export const passwordRequestSchema = object({ password: newPasswordSchema });

/** PATCH /account */
export const profileRequestSchema = object({ displayName: nameSchema });

export interface SignInResponse {
  token: string;
  user: User;
  /** Changes when the server is restored from a backup. */
  epoch: string;
}

/** An element of GET /account/sessions. */
export interface SessionInfo {
  id: string;
  deviceName: string;
  createdAt: number;
  lastSeenAt: number;
  isCurrent: boolean;
}

export function getDisplayName(user: Pick<User, "displayName" | "email">): string {
  return user.displayName || user.email.replace(/@.*/, "");
}

/** Reads typed or pasted addresses, also as `Name <address>`. Throws an error that names a bad one. */
export function parseEmailList(text: string): string[] {
  const entries = text
    .replace(/"[^"@]*"/g, "")
    .split(/[,;\n]/)
    .flatMap((entry) => entry.replace(/^[^<@]*<([^<>]*)>/, "$1 ").split(/\s+/))
    .filter((entry) => entry !== "");
  if (entries.length === 0) throw new Error("Enter an email address");
  const invalidEntry = entries.find((entry) => !emailSchema.isValidSync(entry));
  if (invalidEntry) throw new Error(`“${invalidEntry}” isn’t a valid email address`);
  return [...new Set(entries.map((entry) => emailSchema.cast(entry)))];
}
