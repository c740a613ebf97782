import { spawnSync } from "node:child_process";
import { APP_DIRECTORY, resolvePackageFile } from "./paths.mts";

/** Runs `expo export` without network access, and exits the process if it fails. */
export function runExpoExport(args: string[], env: NodeJS.ProcessEnv = {}): void {
  const { status } = spawnSync(
    process.execPath,
    [resolvePackageFile("expo/bin/cli"), "export", ...args],
    {
      cwd: APP_DIRECTORY,
      stdio: "inherit",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}
