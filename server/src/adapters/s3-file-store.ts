import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { AwsV4Signer } from "aws4fetch";
import type { FileStore } from "../assets/file-store";

const DEFAULT_REGION = "us-east-1";

/** `s3Url` is `https://<key id>:<secret>@<endpoint>/<bucket>[/<prefix>][?region=<region>]`. */
export function createS3FileStore(s3Url: string, spoolDirectory: string): FileStore {
  const { origin, pathname, username, password, searchParams } = new URL(s3Url);
  const baseUrl = origin + pathname.replace(/\/$/, "");
  const signingOptions = {
    service: "s3",
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    region: searchParams.get("region") ?? DEFAULT_REGION,
    cache: new Map<string, ArrayBuffer>(),
  };

  /** Null if a GET or DELETE finds no such key. */
  async function sendRequest(method: string, key: string, init: RequestInit = {}) {
    const request = { method, url: `${baseUrl}/${key}`, headers: init.headers };
    const { url, headers } = await new AwsV4Signer({ ...signingOptions, ...request }).sign();
    // To be able to follow a redirect, fetch would keep the whole body in memory.
    const response = await fetch(url, {
      ...init,
      method,
      headers,
      redirect: "error",
      window: null,
    });
    if (response.ok) return response;
    const body = await response.text();
    if (response.status === 404 && method !== "PUT") return null;
    throw new Error(`S3 answered ${method} ${key} with status ${response.status}: ${body}`);
  }

  return {
    spoolDirectory,
    async put(key, spoolPath) {
      const headers = { "Content-Length": String((await stat(spoolPath)).size) };
      const body = createReadStream(spoolPath);
      await sendRequest("PUT", key, { headers, body, duplex: "half" }).finally(() =>
        body.destroy(),
      );
    },
    get: async (key) => (await sendRequest("GET", key))?.body ?? null,
    async delete(key) {
      await sendRequest("DELETE", key);
    },
  };
}
