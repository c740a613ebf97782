import { object, string, type InferType } from "yup";
import { idSchema } from "../records";

export const supportMessageSchema = string()
  .transform((value: unknown) => (typeof value === "string" ? value.replaceAll("\0", "") : value))
  .trim()
  .required("Write a message")
  .max(10_000, "A message can have at most 10,000 characters");

/** POST /support. Repeating an `id` sends nothing more. */
export const supportRequestSchema = object({
  id: idSchema,
  message: supportMessageSchema,
  appVersion: string().trim().required().max(100),
});
export type SupportRequest = InferType<typeof supportRequestSchema>;
