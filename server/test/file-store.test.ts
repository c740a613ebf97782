import { randomBytes } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { createId } from "@sheaf/core/ids";
import { describe, expect, test } from "vitest";
import { openFileStore } from "../src";
import { createTemporaryDirectory } from "./support/databases";

const S3_URL = process.env.TEST_S3_URL;
const STORES = [{ name: "disk" }, ...(S3_URL ? [{ name: "S3", s3Url: S3_URL }] : [])];

async function putFile(s3Url, bytes) {
  const store = openFileStore({ dataDirectory: createTemporaryDirectory(), s3Url });
  const key = createId();
  mkdirSync(store.spoolDirectory, { recursive: true });
  writeFileSync(join(store.spoolDirectory, key), bytes);
  await store.put(key, join(store.spoolDirectory, key));
  return { store, key };
}

describe.each(STORES)("the $name file store", ({ s3Url }) => {
  test.each([0, 300_000])("returns a file of %i bytes unchanged", async (byteCount) => {
    const bytes = randomBytes(byteCount);
    const { store, key } = await putFile(s3Url, bytes);
    expect(bytes.equals(await buffer(await store.get(key)))).toBe(true);
    await store.delete(key);
  });

  test("deletes a file, also twice", async () => {
    const { store, key } = await putFile(s3Url, "Text");
    await store.delete(key);
    await store.delete(key);
    expect(await store.get(key)).toBeNull();
  });
});

if (S3_URL) {
  test("S3's refusal of a wrong secret is an error", async () => {
    const url = Object.assign(new URL(S3_URL), { password: "wrong" });
    await expect(putFile(url.href, "Text")).rejects.toThrow("status 403");
  });
}
