import { spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdtemp, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect } from "@playwright/test";
import getPort from "get-port";

const PROJECT_DIRECTORY = path.join(import.meta.dirname, "../../..");

/** Starts a server on a private copy of the web build, for tests that deploy a newer one. */
export async function startDeployment() {
  const directory = await mkdtemp(path.join(tmpdir(), "sheaf-deployment-"));
  const webDirectory = path.join(directory, "web");
  await cp(path.join(PROJECT_DIRECTORY, "app/dist/web"), webDirectory, {
    recursive: true,
    filter: (source) => !/\.(br|gz)$/.test(source),
  });
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const server = spawn(process.execPath, ["--import", "tsx", "dev/src/main.ts", "--preview"], {
    cwd: PROJECT_DIRECTORY,
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      PORT: String(port),
      DATA_DIR: directory,
      WEB_DIR: webDirectory,
      DATABASE_URL: "",
    },
  });
  await expect(() => fetch(`${url}/healthz`)).toPass({ intervals: [100] });

  async function editFile(fileName: string, edit: (text: string) => string) {
    const filePath = path.join(webDirectory, fileName);
    await writeFile(filePath, edit(await readFile(filePath, "utf8")));
  }

  return {
    url,
    editFile,
    /** Changes what building the same source again would change. */
    async replaceBuild(oldNumber: number, newNumber: number) {
      for (const fileName of ["index.html", "sw.js"]) {
        await editFile(fileName, (text) => text.replaceAll(String(oldNumber), String(newNumber)));
      }
      await editFile("sw.js", (text) =>
        text.replace(/(?<="index.html",revision:")\w+/, String(newNumber)),
      );
      const workerDirectory = path.join(webDirectory, "workers");
      for (const fileName of await readdir(workerDirectory)) {
        const newFileName = fileName.replace(String(oldNumber), String(newNumber));
        await rename(path.join(workerDirectory, fileName), path.join(workerDirectory, newFileName));
      }
    },
    async close() {
      server.kill("SIGKILL");
      await once(server, "exit");
      await rm(directory, { recursive: true });
    },
  };
}
