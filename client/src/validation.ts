import { ValidationError, type Schema } from "yup";
import { ClientError } from "./api";

/** Returns the normalised value, or throws the schema's message as a `ClientError`. */
export function parseInput<Value>(schema: Schema<Value>, input: unknown): Value {
  try {
    return schema.validateSync(input);
  } catch (error) {
    throw error instanceof ValidationError ? new ClientError("invalid", error.message) : error;
  }
}
