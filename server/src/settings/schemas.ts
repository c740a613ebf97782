import { string, type StringSchema } from "yup";

export const MISSING_MESSAGE = "${path} is not set";

// The messages never repeat a value, since a URL may hold a password.
export function createUrlSchema(...schemes: string[]): StringSchema {
  return string().test(
    "url",
    `\${path} must be a URL that starts with ${schemes.map((scheme) => `${scheme}://`).join(" or ")}`,
    (value) =>
      value === undefined ||
      (URL.canParse(value) && schemes.includes(new URL(value).protocol.slice(0, -1))),
  );
}
