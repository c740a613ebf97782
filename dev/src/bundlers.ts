import { spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import getPort from "get-port";
import { APP_DIRECTORY } from "./paths";

const PREFERRED_METRO_PORT = 8081;
const POLL_INTERVAL_MS = 250;

/** Runs a package's command in app/. This process and the child each exit when the other does. */
function runCommand(specifier: string, args: string[], env: NodeJS.ProcessEnv = {}): void {
  const scriptPath = fileURLToPath(import.meta.resolve(specifier));
  const child = spawn(process.execPath, [scriptPath, ...args], {
    cwd: APP_DIRECTORY,
    stdio: "inherit",
    env: { ...process.env, ...env },
  });
  child.on("exit", (exitCode) => process.exit(exitCode ?? 0));
  process.on("exit", () => child.kill());
}

/**
 * Starts Metro and the worker build, and returns Metro's address.
 * With `lanServerUrl`, Metro also serves phones, whose app then uses that server.
 */
export async function startBundlers(lanServerUrl: string | null): Promise<URL> {
  const port = await getPort({ port: PREFERRED_METRO_PORT });
  runCommand("tsx/cli", ["scripts/watch-web-assets.mts"]);
  runCommand(
    "expo/bin/cli",
    ["start", lanServerUrl ? "--lan" : "--localhost", "--port", String(port)],
    {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // With lazy bundles, an import() after an edit crashes the page.
      EXPO_NO_METRO_LAZY: "1",
      // Headless mode skips the DevTools download, but also hides the QR code that a phone needs.
      ...(lanServerUrl
        ? { EXPO_PUBLIC_SERVER_URL: lanServerUrl }
        : { EXPO_UNSTABLE_HEADLESS: "1" }),
    },
  );
  return new URL(`http://localhost:${port}`);
}

/** Resolves with the app's HTML once Metro accepts requests. */
export async function waitForMetro(metroUrl: URL): Promise<string> {
  for (;;) {
    const response = await fetch(metroUrl, { headers: { accept: "text/html" } }).catch(() => null);
    if (response?.ok) return response.text();
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Metro bundles on demand. Resolves with false if the bundle has an error, which Metro prints. */
export async function buildFirstBundle(metroUrl: URL, html: string): Promise<boolean> {
  const bundlePath = /<script src="(.+?)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error("Metro's HTML has no <script src>");
  const response = await fetch(new URL(bundlePath, metroUrl));
  await response.arrayBuffer();
  return response.ok;
}
