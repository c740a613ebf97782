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
  downloadPublicAttachment,
  findPublicAssetUrl,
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

  const convertPhoto = async (format) =>
    sharp(await createPhoto())
      .keepMetadata()
      .toFormat(format)
      .toBuffer();

  test.each(["jpeg", "png", "webp", "avif"])(
    "a %s attachment is served without its location",
    async (format) => {
      const response = await downloadPublicAttachment(await convertPhoto(format));
      expect(response.headers.get("Content-Disposition")).toMatch(/^attachment.*\.webp/);
      const metadata = await sharp(await response.arrayBuffer()).metadata();
      expect([metadata.format, metadata.exif]).toEqual(["webp", undefined]);
    },
  );

  test.each([
    ["a HEIC photo", () => Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic")],
    ["a raw photo", () => "FUJIFILMCCD-RAW 0201"],
    ["a TIFF photo", () => convertPhoto("tiff")],
    ["a damaged photo", async () => (await createPhoto(400, 300)).subarray(0, -200)],
    [
      "an SVG that embeds a photo",
      async () =>
        `<?xml version="1.0"?><svg><image href="data:image/jpeg;base64,${(await createPhoto()).toString("base64")}"/></svg>`,
    ],
  ])("%s is withheld, since its location can't be removed", async (_name, createBody) => {
    const response = await downloadPublicAttachment(await createBody());
    expect(response.status).toBe(403);
    expect(await response.text()).toContain("This image isn’t public");
  });

  test("an attachment that is not an image is served as uploaded", async () => {
    expect(await (await downloadPublicAttachment("Ticket")).text()).toBe("Ticket");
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
    for (const account of [ada, bob]) await account.requestOk("GET", "/sync");
    await server.runMaintenance();
    expect(listStoredFiles(server)).toEqual([]);
  });

  test("a purged page's file waits 30 days for a device that is offline", async () => {
    const { server, ada, pageId, advanceDays } = await startWithAsset();
    await ada.purgePage(pageId);
    await advanceDays(29);
    expect(listStoredFiles(server)).toHaveLength(2);
    await advanceDays(1);
    expect(listStoredFiles(server)).toEqual([]);
  });

  describe("a removed member", () => {
    async function startWithRemovedMember() {
      const fixture = await startWithAsset();
      const { ada, bob, pageId } = fixture;
      await ada.requestOk("DELETE", `/members/${await ada.share(pageId, bob)}`);
      return fixture;
    }

    async function canCopy(account, { assetId }) {
      const copy = { documentId: await account.createPage(), assetId };
      return (await account.requestOk("PUT", getAssetPath(copy))).url !== null;
    }

    test("finishes a copy from a device that was offline", async () => {
      const { bob, asset, advanceDays } = await startWithRemovedMember();
      await advanceDays(29);
      await bob.requestOk("GET", "/sync?hasUnsentCopies=true");
      expect(await canCopy(bob, asset)).toBe(true);
    });

    test("gets no copy an hour after the device learned of the removal", async () => {
      const { bob, asset, advanceDays } = await startWithRemovedMember();
      await bob.requestOk("GET", "/sync?hasUnsentCopies=true");
      await advanceDays(1 / 24);
      expect(await canCopy(bob, asset)).toBe(false);
    });

    test("gets no copy once a device without unsent copies has synced", async () => {
      const { bob, asset } = await startWithRemovedMember();
      await bob.requestOk("GET", "/sync");
      expect(await canCopy(bob, asset)).toBe(false);
    });

    test("gets no copy in a later session", async () => {
      const { server, asset } = await startWithRemovedMember();
      expect(await canCopy(await server.signIn("bob"), asset)).toBe(false);
    });

    test("gets no copy of a file that was added later", async () => {
      const { ada, bob, pageId } = await startWithRemovedMember();
      expect(await canCopy(bob, await addAsset(ada, pageId))).toBe(false);
    });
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
