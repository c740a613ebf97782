import { request } from "node:http";
import { pipeline } from "node:stream/promises";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { getAssetPath, UNREADABLE_IMAGE_MESSAGE } from "@sheaf/core/assets";
import { encodeSnapshot } from "@sheaf/core/history";
import { createId } from "@sheaf/core/ids";
import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { DAY_MS, MEGABYTE } from "../src/settings/tuning";
import {
  addAsset,
  createContent,
  createPhoto,
  downloadAsset,
  getUploadPath,
  listStoredFiles,
  uploadAsset,
} from "./support/assets";
import { DIALECTS } from "./support/databases";
import { startWithPage } from "./support/server";
import { createVersionChange } from "./support/versions";

const SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>f()</script></svg>';
const WAIT_OPTIONS = { timeout: 20_000 };

async function* generateMegabytes(count) {
  for (let index = 0; index < count; index++) yield new Uint8Array(MEGABYTE);
}

async function startWithAddress() {
  const fixture = await startWithPage("SQLite");
  return { ...fixture, address: { documentId: fixture.pageId, assetId: createId() } };
}

async function findPublicAssetUrl(server, token) {
  const { body } = await server.request("GET", `/p/${token}`);
  return server.url + body.match(/(?:src|href)="([^"]*\/assets\/[^"]*)"/)[1];
}

describe("uploading", () => {
  test("the display copy is scaled, upright and has no location", async () => {
    const { ada, address } = await startWithAddress();
    await uploadAsset(ada, address, await createPhoto(2400, 1800));
    const response = await downloadAsset(ada, address, "display");
    const metadata = await sharp(await response.arrayBuffer()).metadata();
    expect(metadata).toMatchObject({ format: "webp", width: 1536, height: 2048 });
    expect(metadata.exif).toBeUndefined();
  });

  test("a repeated upload doesn't replace the file", async () => {
    const { ada, address } = await startWithAddress();
    await uploadAsset(ada, address, "first", { kind: "file" });
    await uploadAsset(ada, address, "second", { kind: "file" });
    expect(await (await downloadAsset(ada, address, "original")).text()).toBe("first");
  });

  test.each([
    ["with a declared length", () => new Uint8Array(5 * MEGABYTE + 1)],
    ["in chunks", () => generateMegabytes(6)],
  ])("an oversized upload %s is refused and leaves no file", async (_name, createBody) => {
    const { server, ada, address } = await startWithAddress();
    expect(await uploadAsset(ada, address, createBody(), { kind: "file" })).toEqual({
      status: 413,
      body: { code: "too_large", message: "A file can be at most 5 MB on the free plan" },
    });
    expect(listStoredFiles(server)).toEqual([]);
  });

  test.each([
    ["a truncated photo", async () => (await createPhoto(400, 300)).subarray(0, -200)],
    ["text", () => "Not an image"],
    ["SVG", () => SVG],
  ])("%s is refused as an image and leaves no file", async (_name, createBody) => {
    const { server, ada, address } = await startWithAddress();
    const { body } = await uploadAsset(ada, address, await createBody());
    expect(body).toEqual({ code: "invalid", message: UNREADABLE_IMAGE_MESSAGE });
    expect(listStoredFiles(server)).toEqual([]);
  });

  test("an interrupted upload leaves no file and no asset", async () => {
    const { server, ada, address } = await startWithAddress();
    const controller = new AbortController();
    const body = new ReadableStream({ start: (stream) => stream.enqueue(new Uint8Array(1000)) });
    const upload = uploadAsset(ada, address, body, { kind: "file", signal: controller.signal });
    await vi.waitFor(() => expect(listStoredFiles(server)).toHaveLength(1), WAIT_OPTIONS);
    controller.abort();
    await expect(upload).rejects.toThrow();
    await vi.waitFor(() => expect(listStoredFiles(server)).toEqual([]), WAIT_OPTIONS);
    expect(await server.readTable("assets")).toEqual([]);
  });

  test("a Pro user's 100 MB upload isn't held in memory", async () => {
    const { server, ada, address } = await startWithAddress();
    await server.database.queries.updateTable("users").set({ plan: "pro" }).execute();
    setFlagsFromString("--expose-gc");
    const collectGarbage = runInNewContext("gc");
    const measureBuffers = () => {
      // The second collection waits for the first one to free its buffers.
      collectGarbage();
      collectGarbage();
      return process.memoryUsage().arrayBuffers;
    };
    const initialBytes = measureBuffers();
    let heldBytes;
    const upload = request(server.url + getUploadPath(address, "file"), {
      method: "POST",
      headers: { Authorization: `Bearer ${ada.token}` },
    });
    const response = new Promise((resolve) => upload.on("response", resolve));
    await pipeline(async function* () {
      yield* generateMegabytes(99);
      heldBytes = measureBuffers() - initialBytes;
      yield* generateMegabytes(1);
    }, upload);

    expect((await response).resume().statusCode).toBe(200);
    expect(heldBytes).toBeLessThan(20 * MEGABYTE);
    expect(await server.readTable("files")).toMatchObject([{ originalBytes: 100 * MEGABYTE }]);
  });
});

describe("public pages", () => {
  test("signed out, an image is served only while its page's link is on", async () => {
    const { server, ada, pageId } = await startWithPage("SQLite");
    const asset = await addAsset(ada, pageId);
    expect((await fetch(server.url + getAssetPath(asset, "display"))).status).toBe(401);

    const url = await findPublicAssetUrl(server, await ada.publish(pageId));
    expect((await fetch(url)).headers.get("Content-Type")).toBe("image/webp");

    await ada.requestOk("DELETE", `/documents/${pageId}/public-link`);
    expect((await fetch(url)).status).toBe(404);
  });

  test("an image that was removed from the page is no longer served", async () => {
    const { server, ada, pageId } = await startWithPage("SQLite");
    const asset = await addAsset(ada, pageId);
    const url = await findPublicAssetUrl(server, await ada.publish(pageId));
    await asset.deleteBlock();
    expect((await fetch(url)).status).toBe(404);
  });

  test("uploaded markup is only ever a download", async () => {
    const { server, ada, pageId } = await startWithPage("SQLite");
    const asset = await addAsset(ada, pageId, { kind: "file", body: SVG });
    const url = await findPublicAssetUrl(server, await ada.publish(pageId));
    for (const { headers } of [await fetch(url), await downloadAsset(ada, asset, "original")]) {
      expect(Object.fromEntries(headers)).toMatchObject({
        "content-type": "application/octet-stream",
        "content-disposition": expect.stringMatching(/^attachment/),
        "x-content-type-options": "nosniff",
      });
    }
  });
});

describe.each(DIALECTS)("lifetimes on %s", (dialect) => {
  async function startWithAsset() {
    const fixture = await startWithPage(dialect);
    const { server, ada, pageId } = fixture;
    async function advanceDays(dayCount) {
      server.clock.time += dayCount * DAY_MS;
      await server.runMaintenance();
    }
    // A new reader's first pull compacts the document.
    async function compactPage() {
      const reader = await server.signIn(createId());
      await ada.share(pageId, reader);
      await reader.pull(pageId);
    }
    return { ...fixture, asset: await addAsset(ada, pageId), advanceDays, compactPage };
  }

  test("a copy outlives its purged source, and the file goes with the last asset", async () => {
    const { server, ada, bob, pageId, asset } = await startWithAsset();
    await ada.share(pageId, bob, "commenter");
    const copy = { documentId: await bob.createPage(), assetId: asset.assetId };
    await bob.requestOk("PUT", getAssetPath(copy));

    await ada.purgePage(pageId);
    await server.runMaintenance();
    expect((await downloadAsset(bob, copy, "original")).status).toBe(200);

    await bob.purgePage(copy.documentId);
    await server.runMaintenance();
    expect(listStoredFiles(server)).toEqual([]);
  });

  test("someone who can't read the source gets no copy", async () => {
    const { bob, asset } = await startWithAsset();
    const copy = { documentId: await bob.createPage(), assetId: asset.assetId };
    expect(await bob.requestOk("PUT", getAssetPath(copy))).toEqual({ url: null });
    expect((await downloadAsset(bob, copy, "display")).status).toBe(404);
  });

  test("a file stays while content names it, and for 30 days after", async () => {
    const { server, asset, advanceDays, compactPage } = await startWithAsset();
    await advanceDays(31);
    await compactPage();
    await advanceDays(31);
    await asset.deleteBlock();
    await compactPage();
    await advanceDays(29);
    expect(listStoredFiles(server)).toHaveLength(2);
    await advanceDays(1);
    expect(listStoredFiles(server)).toEqual([]);
  });

  test("a file stays while a version names it, and for 30 days after", async () => {
    const { server, ada, pageId, asset, advanceDays, compactPage } = await startWithAsset();
    const setPlan = (plan) => server.database.queries.updateTable("users").set({ plan }).execute();
    await setPlan("pro");
    const change = createVersionChange(pageId);
    Object.assign(change.fields, encodeSnapshot(pageId, createContent(asset.assetId)));
    await ada.push(change);
    await asset.deleteBlock();
    await compactPage();
    await advanceDays(40);
    await setPlan("free");
    await advanceDays(32);
    expect(await server.readTable("versions")).toEqual([]);
    expect(listStoredFiles(server)).toHaveLength(2);
    await advanceDays(30);
    expect(listStoredFiles(server)).toEqual([]);
  });
});
