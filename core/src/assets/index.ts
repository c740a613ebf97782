export * from "./protocol";
export * from "./references";
export * from "./sizes";
export * from "./status";
