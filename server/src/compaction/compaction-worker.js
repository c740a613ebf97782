// Runs worker.ts from source, since a thread does not inherit a TypeScript loader.
// The build emits the bundled worker under this file's name.
import { register } from "tsx/esm/api";

register();
await import("./worker.ts");
