export * from "./changes";
export * from "./feed";
export * from "./sharing";
export * from "./sockets";
