export * from "./arrows";
export * from "./bounds";
export * from "./box-layout";
export * from "./drawing";
export * from "./element-markup";
export * from "./strokes";
