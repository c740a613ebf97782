export * from "./edits";
export * from "./passages";
export * from "./protocol";
export * from "./rewrites";
export * from "./sections";
