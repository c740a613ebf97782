import { pino, type DestinationStream, type Logger } from "pino";

/** Writes JSON lines to `destination`, by default the standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

// Database errors carry row values in other properties, so only these are logged.
function serializeError({ name, code, stack }: NodeJS.ErrnoException) {
  return { name, code, stack };
}
