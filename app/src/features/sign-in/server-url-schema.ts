import { string } from "yup";

const MESSAGE = "Enter your server’s address, such as notes.example.com";

/** Turns what a user types or pastes into an origin. Without a scheme, HTTPS is assumed. */
export const serverUrlSchema = string()
  .trim()
  .lowercase()
  .transform((value: string) => (value.includes("://") ? value : `https://${value}`))
  .transform((value: string) => value.replace(/^(\w+:\/\/[^/?#]*).*/, "$1"))
  .required(MESSAGE)
  .matches(/^https?:\/\/([^\s:@[\]]+|\[[\da-f:]+\])(:\d{1,5})?$/, MESSAGE);
