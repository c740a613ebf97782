export * from "./references";
export * from "./sizes";
