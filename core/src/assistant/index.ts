export * from "./protocol";
export * from "./sections";
