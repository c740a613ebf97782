import path from "node:path";

export const APP_DIRECTORY = path.join(import.meta.dirname, "../../app");
export const WEB_BUILD_DIRECTORY = path.join(APP_DIRECTORY, "dist/web");
/** Written by app/scripts/watch-web-assets.mts. */
export const DEV_ASSET_DIRECTORY = path.join(APP_DIRECTORY, "dist/dev");
