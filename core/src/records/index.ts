export * from "./fields";
export * from "./records";
export * from "./writable";
export * from "./comments";
export * from "./notifications";
