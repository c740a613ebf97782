export * from "./built-in";
export * from "./placeholders";
