export * from "./fields";
export * from "./records";
export * from "./versions";
export * from "./writable";
export * from "./comments";
export * from "./notifications";
