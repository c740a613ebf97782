export * from "./links";
export * from "./props";
export * from "./text";
export * from "./types";
