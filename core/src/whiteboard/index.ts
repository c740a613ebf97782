export * from "./elements";
export * from "./parse";
