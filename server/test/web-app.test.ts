import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { createWebAppRoutes } from "../src";
import { createTemporaryDirectory } from "./support/databases";
import { startServer } from "./support/server";

async function fetchFromWebApp(path) {
  const directory = createTemporaryDirectory();
  mkdirSync(join(directory, "static"));
  writeFileSync(join(directory, "index.html"), "index");
  writeFileSync(join(directory, "sw.js"), "worker");
  writeFileSync(join(directory, "static/app-1a2b.js"), "bundle");
  writeFileSync(join(directory, "static/app-1a2b.js.gz"), gzipSync("bundle"));
  const { app, url } = await startServer("SQLite");
  app.route("/", createWebAppRoutes(directory));
  const response = await fetch(url + path);
  return {
    status: response.status,
    text: await response.text(),
    headers: Object.fromEntries(response.headers),
  };
}

test.each([
  ["/", "index", "no-cache"],
  ["/doc/123", "index", "no-cache"],
  ["/sw.js", "worker", "no-cache"],
  ["/static/app-1a2b.js", "bundle", "public, max-age=31536000, immutable"],
])("%s serves %j with the cache policy %j", async (path, text, cacheControl) => {
  expect(await fetchFromWebApp(path)).toMatchObject({
    status: 200,
    text,
    headers: { "cache-control": cacheControl, "x-content-type-options": "nosniff" },
  });
});

test("a precompressed file is preferred", async () => {
  expect((await fetchFromWebApp("/static/app-1a2b.js")).headers["content-encoding"]).toBe("gzip");
});

test.each(["/static/missing.js", "/static/..%2findex.html"])(
  "%s is a 404 that is not cached",
  async (path) => {
    expect(await fetchFromWebApp(path)).toMatchObject({
      status: 404,
      headers: { "cache-control": "no-store" },
    });
  },
);
