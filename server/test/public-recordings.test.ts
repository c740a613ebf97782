import { buffer } from "node:stream/consumers";
import { describe, expect, test } from "vitest";
import { createMp4MetadataEraser, MAX_BOX_COUNT } from "../src/assets/mp4-metadata";
import { addAsset, downloadAsset, downloadPublicAttachment } from "./support/assets";
import { startWithPage } from "./support/server";

const LOCATION = "+38.7223-009.1393/";
const APPLE_LOCATION_KEY = "com.apple.quicktime.location.ISO6709";
const READ_CHUNK_BYTES = 64 * 1024;

const joinBytes = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, "latin1")));

function createBox(type, ...content) {
  const box = joinBytes("\0\0\0\0", type, ...content);
  box.writeUInt32BE(box.length);
  return box;
}

function createLargeBox(type, ...content) {
  const box = joinBytes("\0\0\0\x01", type, Buffer.alloc(8), ...content);
  box.writeBigUInt64BE(BigInt(box.length), 8);
  return box;
}

const createPadding = ({ length }) => createBox("free", Buffer.alloc(length - 8));

function createTrack(sampleEntry, ...boxes) {
  const sampleTable = createBox("stbl", createBox("stsd", "\0\0\0\0\0\0\0\x01", sampleEntry));
  return createBox("trak", createBox("mdia", createBox("minf", sampleTable)), ...boxes);
}

const FILE_TYPE = createBox("ftyp", "mp42\0\0\0\0isom");
const SAMPLES = createBox("mdat", "Samples that spell ", createBox("udta", "by chance"));
const VIDEO_TRACK = createTrack(createBox("avc1"));
const USER_DATA = createBox("udta", createBox("©xyz", "\0\x12\x15\xc7", LOCATION));

const createVideo = (...boxes) =>
  joinBytes(FILE_TYPE, SAMPLES, createBox("moov", VIDEO_TRACK, ...boxes));

async function downloadPublicBytes(body) {
  return buffer((await downloadPublicAttachment(body)).body);
}

describe("a public link", () => {
  test.each([
    ["Android's ©xyz", USER_DATA],
    ["3GPP's loci", createBox("udta", createBox("loci", "\0\0\0\0\x15\xc7Home\0\0\0\x26\xb8\xe8"))],
    [
      "an iPhone's keys",
      createBox("meta", createBox("keys", APPLE_LOCATION_KEY), createBox("ilst", LOCATION)),
    ],
  ])("serves a video with padding in place of %s", async (_name, metadata) => {
    expect(await downloadPublicBytes(createVideo(metadata))).toEqual(
      createVideo(createPadding(metadata)),
    );
  });

  test.each([
    ["a GoPro's GPS track", createVideo(createTrack(createBox("gpmd")))],
    ["Apple's location track", createVideo(createTrack(createBox("mebx", APPLE_LOCATION_KEY)))],
    ["a WebM's location tag", joinBytes("\x1aE\xdf\xa3", "LOCATIOND\x87\x92", LOCATION)],
    ["an MP3's location tag", joinBytes("ID3\x04", "location\0", LOCATION)],
    [
      "a WMV's location tag",
      joinBytes("0&\xb2u\x8ef", Buffer.from(`location\0${LOCATION}`, "utf16le")),
    ],
    ["a WAV's XMP location", joinBytes("RIFF\0\0\0\0WAVE", "<exif:GPSLatitude>38,43N")],
    [
      "a location tag across two chunks",
      joinBytes("OggS".padEnd(READ_CHUNK_BYTES - 4, "\0"), "location=", LOCATION),
    ],
  ])("withholds a recording with %s", async (_name, recording) => {
    const response = await downloadPublicAttachment(recording);
    expect(response.status).toBe(403);
    expect(await response.text()).toContain("This recording isn’t public");
  });

  test.each([
    ["an MP3 without a location", joinBytes("ID3\x04", "TIT2 On location")],
    ["a text that names a location", joinBytes("The free location: ", LOCATION)],
    [
      "an iPhone's orientation track",
      createVideo(createTrack(createBox("mebx", "com.apple.quicktime.video-orientation"))),
    ],
  ])("serves %s as uploaded", async (_name, file) => {
    expect(await downloadPublicBytes(file)).toEqual(file);
  });
});

test("a page's readers download a video with its location", async () => {
  const { ada, pageId } = await startWithPage("SQLite");
  const body = createVideo(USER_DATA);
  const asset = await addAsset(ada, pageId, { kind: "file", body });
  expect(await buffer((await downloadAsset(ada, asset, "original")).body)).toEqual(body);
});

describe.each([
  ["in one chunk", (file) => [file]],
  ["byte by byte", (file) => [...file].map((byte) => Uint8Array.of(byte))],
])("the metadata eraser, reading %s,", (_name, splitFile) => {
  const eraseMetadata = (file) =>
    buffer(ReadableStream.from(splitFile(file)).pipeThrough(createMp4MetadataEraser(file.length)));

  test.each([
    ["in a track", (box) => createVideo(createTrack(createBox("mp4a"), box))],
    ["before the samples", (box) => joinBytes(FILE_TYPE, createBox("moov", box), SAMPLES)],
    ["in a MOV without ftyp", (box) => joinBytes(SAMPLES, createBox("moov", box))],
    ["in a box of size 0", (box) => joinBytes(FILE_TYPE, "\0\0\0\0moov", box)],
    [
      "among 64-bit sizes",
      (box) => joinBytes(FILE_TYPE, createLargeBox("mdat", "Samples"), createLargeBox("moov", box)),
    ],
    [
      "before QuickTime's terminator",
      (box) => joinBytes(FILE_TYPE, createBox("moov", box, "\0\0\0\0"), SAMPLES),
    ],
  ])("erases a location %s", async (_name, createFile) => {
    expect(await eraseMetadata(createFile(USER_DATA))).toEqual(
      createFile(createPadding(USER_DATA)),
    );
  });

  test.each([
    ["XMP", createBox("uuid", Buffer.alloc(16, 1), "<exif:GPSLatitude>")],
    ["a vendor's trailer", createBox("sefd", LOCATION)],
    ["an outdated moov", createBox("free", USER_DATA)],
  ])("erases %s at the top level", async (_name, box) => {
    expect(await eraseMetadata(joinBytes(createVideo(), box))).toEqual(
      joinBytes(createVideo(), createPadding(box)),
    );
  });

  test("erases the location of a truncated file", async () => {
    expect(await eraseMetadata(createVideo(USER_DATA).subarray(0, -3))).toEqual(
      createVideo(createPadding(USER_DATA)).subarray(0, -3),
    );
  });

  test("erases what follows a box with an invalid size", async () => {
    const damage = joinBytes("\0\0\0\x03mvhd", USER_DATA);
    expect(await eraseMetadata(createVideo(damage))).toEqual(
      createVideo(Buffer.alloc(damage.length)),
    );
  });

  test.each(["", "Hi"])("leaves the short file %j unchanged", async (text) => {
    expect(await eraseMetadata(joinBytes(text))).toEqual(joinBytes(text));
  });
});

test("the metadata eraser stops parsing after MAX_BOX_COUNT boxes", async () => {
  const file = joinBytes(Buffer.alloc(MAX_BOX_COUNT * 8, createBox("mdat")), SAMPLES);
  const stream = ReadableStream.from([file]).pipeThrough(createMp4MetadataEraser(file.length));
  expect((await buffer(stream)).subarray(-SAMPLES.length)).toEqual(Buffer.alloc(SAMPLES.length));
});
