import { idSchema } from "@sheaf/core/records";
import type { Context } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ValidationError, type AnySchema, type InferType } from "yup";
import { RequestError } from "./errors";

const DEFAULT_BODY_BYTES = 64 * 1024;
/** yup's messages quote the value, which may be large. */
const MAX_MESSAGE_LENGTH = 200;

/** Returns `input` cast by `schema`, without unknown keys, or throws "invalid". */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  let value: InferType<Schema>;
  try {
    value = schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    // yup's string transforms throw a TypeError when they meet an object or an array.
    const message = error instanceof ValidationError ? error.message : "A field has the wrong type";
    throw new RequestError("invalid", message.slice(0, MAX_MESSAGE_LENGTH));
  }
  if (typeof value === "object") rejectNullCharacters(value);
  return value;
}

// PostgreSQL cannot store U+0000 in a text column.
function rejectNullCharacters(fields: object): void {
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === "string" && value.includes("\0")) {
      throw new RequestError("invalid", `${name} must not contain U+0000`);
    }
  }
}

async function limitBodySize(context: Context, maxBytes: number): Promise<void> {
  const limitBody = bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw new RequestError("too_large", `The body must be at most ${maxBytes} bytes`);
    },
  });
  await limitBody(context, () => Promise.resolve());
}

/** Reads a body of at most `maxBytes`. */
export async function readText(context: Context, maxBytes: number): Promise<string> {
  await limitBodySize(context, maxBytes);
  return context.req.text();
}

async function readJson(context: Context, maxBytes: number): Promise<unknown> {
  await limitBodySize(context, maxBytes);
  try {
    return await context.req.json();
  } catch {
    throw new RequestError("invalid", "The body must be JSON");
  }
}

export async function parseBody<Schema extends AnySchema>(
  context: Context,
  schema: Schema,
  maxBytes = DEFAULT_BODY_BYTES,
): Promise<InferType<Schema>> {
  return parseInput(schema, await readJson(context, maxBytes));
}

const idParameterSchema = idSchema.label("id");

/** The route's `:id`. */
export function parseIdParameter(context: Context): string {
  return parseInput(idParameterSchema, context.req.param("id"));
}
