// The part of the client that is small enough for the browser's main thread.
export * from "./errors";
export * from "./events";
export * from "./sqlite";
