import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

const MIN_COMPRESSED_LENGTH = 1024;
const CHUNK_SIZE = 128 * 1024;

// In order of preference. hono's `compress` has no level setting, and on documents its default
// takes two to four times as long as these, to save a tenth of the bytes.
const COMPRESSORS = Object.entries({
  br: (json: string) =>
    promisify(brotliCompress)(json, {
      chunkSize: CHUNK_SIZE,
      params: { [constants.BROTLI_PARAM_QUALITY]: 1 },
    }),
  gzip: (json: string) => promisify(gzip)(json, { chunkSize: CHUNK_SIZE, level: 1 }),
});

function acceptsEncoding(context: Context, name: string): boolean {
  return accepts(context, { header: "Accept-Encoding", supports: [name], default: "" }) === name;
}

/** Like `context.json`, compressed if the body is large and the client accepts that. */
export async function createCompressedJsonResponse(
  context: Context,
  value: object,
): Promise<Response> {
  const json = JSON.stringify(value);
  const headers = { "Content-Type": "application/json", Vary: "Accept-Encoding" };
  const compressor = COMPRESSORS.find(([name]) => acceptsEncoding(context, name));
  if (!compressor || json.length < MIN_COMPRESSED_LENGTH) return context.body(json, 200, headers);
  const [encoding, compress] = compressor;
  return context.body(await compress(json), 200, { ...headers, "Content-Encoding": encoding });
}
