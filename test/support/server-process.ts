import { execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { beforeAll, onTestFinished } from "vitest";
import { startSmtpServer } from "./smtp";
import { createTemporaryDirectory } from "./storage";

const SERVER_DIRECTORY = join(import.meta.dirname, "../../server");
const METRICS_TOKEN = "0123456789abcdef";

/** Builds the production server before the file's tests. Returns the build's directory. */
export function useServerBuild() {
  // Inside the workspace, so that the bundle finds its dependencies.
  const buildDirectory = join(SERVER_DIRECTORY, "test/dist", randomUUID());
  beforeAll(() => {
    execFileSync(process.execPath, [join(SERVER_DIRECTORY, "build.js"), buildDirectory]);
    return () => rmSync(buildDirectory, { recursive: true });
  });
  return buildDirectory;
}

/** The built server as a process of its own. Each start takes a new port. */
class ServerProcess {
  constructor(buildDirectory, env, smtp) {
    Object.assign(this, { buildDirectory, env, smtp });
  }

  async start() {
    this.child = spawn(process.execPath, [join(this.buildDirectory, "main.js")], {
      env: this.env,
      stdio: ["ignore", "pipe", "inherit"],
    });
    this.exit = once(this.child, "exit");
    const [line] = await once(createInterface(this.child.stdout), "line");
    this.url = JSON.parse(line).url;
  }

  /** Resolves with the exit code. */
  async stop(signal) {
    this.child.kill(signal);
    // Without a URL, devices cannot reach whatever takes the port next.
    this.url = null;
    return (await this.exit)[0];
  }

  async readMetric(name) {
    const headers = { Authorization: `Bearer ${METRICS_TOKEN}` };
    const text = await (await fetch(`${this.url}/metrics`, { headers })).text();
    return Number(text.match(new RegExp(`^${name} (.+)$`, "m"))[1]);
  }
}

/** Starts a process with a real SMTP server, for the length of the test. */
export async function startServerProcess(buildDirectory, storage) {
  const smtp = await startSmtpServer();
  const webDirectory = createTemporaryDirectory();
  writeFileSync(join(webDirectory, "index.html"), "index");
  const env = {
    PORT: "0",
    PUBLIC_URL: "https://notes.example.com",
    SMTP_URL: smtp.url,
    MAIL_FROM: "notes@example.com",
    WEB_DIR: webDirectory,
    DATA_DIR: storage.dataDirectory ?? createTemporaryDirectory(),
    DATABASE_URL: storage.databaseUrl,
    S3_URL: storage.s3Url,
    DEFAULT_PLAN: "pro",
    METRICS_TOKEN,
  };
  const server = new ServerProcess(buildDirectory, env, smtp);
  onTestFinished(() => server.stop("SIGKILL"));
  await server.start();
  return server;
}
