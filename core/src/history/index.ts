export * from "./highlight";
export * from "./snapshot";
