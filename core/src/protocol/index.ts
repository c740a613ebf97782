export * from "./changes";
export * from "./feed";
export * from "./presence";
export * from "./restore-report";
export * from "./sharing";
export * from "./sockets";
export * from "./version";
