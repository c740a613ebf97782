import { execFile, execFileSync } from "node:child_process";
import { chownSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import getPort from "get-port";
import { onTestFinished } from "vitest";
import { createTemporaryDirectory } from "../support/storage";

/** The directory of `initdb` and `pg_ctl`. */
export const POSTGRES_BIN = process.env.TEST_POSTGRES_BIN;

/** A PostgreSQL server for one test, which may restart it. */
export async function startOwnPostgres() {
  const directory = createTemporaryDirectory();
  // PostgreSQL's programs refuse to run as root.
  const uid = process.getuid() || Number(execFileSync("id", ["-u", "postgres"]));
  chownSync(directory, uid, -1);
  const runProgram = (name, ...args) =>
    promisify(execFile)(join(POSTGRES_BIN, name), ["-D", directory, ...args], { uid, cwd: "/" });
  const port = await getPort({ host: "127.0.0.1" });
  const options = ["-l", join(directory, "log"), "-o", `-h 127.0.0.1 -p ${port} -k ${directory}`];

  await runProgram("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-sync");
  await runProgram("pg_ctl", "start", ...options);
  onTestFinished(() => runProgram("pg_ctl", "stop", "-m", "immediate"));
  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Without a checkpoint, so the server starts with crash recovery. */
    restart: () => runProgram("pg_ctl", "restart", "-m", "immediate", ...options),
  };
}
