import path from "node:path";
import { fileURLToPath } from "node:url";

export const APP_DIRECTORY = path.join(import.meta.dirname, "..");
export const WEB_BUILD_DIRECTORY = path.join(APP_DIRECTORY, "dist/web");
export const NATIVE_BUILD_DIRECTORY = path.join(APP_DIRECTORY, "dist/native");
/** The browser's workers and fonts during development. */
export const DEV_ASSET_DIRECTORY = path.join(APP_DIRECTORY, "dist/dev");

export function resolvePackageFile(specifier: string): string {
  return fileURLToPath(import.meta.resolve(specifier));
}
