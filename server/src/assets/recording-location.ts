// Finds the locations in video and audio files that `createMp4MetadataEraser` leaves.
import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { createMp4MetadataEraser, isMp4File } from "./mp4-metadata";

const HEADER_BYTES = 16;
/** Longer than any match, so that one across two chunks is found. */
const OVERLAP_LENGTH = 128;

const SIGNATURES_BY_FORMAT = {
  matroskaAndWebm: "\x1aE\xdf\xa3",
  aviAndWav: "RIFF",
  mp3: "ID3",
  ogg: "OggS",
  flac: "fLaC",
  flv: "FLV\x01",
  windowsMedia: "0&\xb2u\x8ef",
  coreAudio: "caff\0",
};

const LOCATION_PATTERNS = [
  // A tag with ISO 6709 coordinates, which converters copy from a phone's video.
  /location.{1,32}[+-]\d\d\.\d{1,16}[+-]\d{3}\./is,
  // The same in UTF-16.
  /l\0o\0c\0a\0t\0i\0o\0n\0.{1,32}[+-]\0\d\0\d\0\./is,
  // XMP.
  /GPSLatitude/,
  // The key of Apple's timed location track.
  /com\.apple\.quicktime\.location\./i,
  // The telemetry tracks of GoPro, Google, DJI, Sony and Canon cameras.
  /stsd\0{4}.{8}(?:gpmd|camm|djmd|rtmd|CTMD)/s,
  // Dashcams, and the subtitles of drones.
  /freeGPS |\$G[PN]RMC,|\[latitude ?:/,
];

async function isRecording(path: string, byteCount: number): Promise<boolean> {
  const prefix = await buffer(createReadStream(path, { end: HEADER_BYTES - 1 }));
  const header = prefix.toString("latin1");
  const signatures = Object.values(SIGNATURES_BY_FORMAT);
  return (
    isMp4File(prefix, byteCount) || signatures.some((signature) => header.startsWith(signature))
  );
}

/** False for any file that is not video or audio. */
export async function hasUnerasableLocation(path: string, byteCount: number): Promise<boolean> {
  if (!(await isRecording(path, byteCount))) return false;
  const stream = ReadableStream.from<Uint8Array>(createReadStream(path));
  let text = "";
  for await (const chunk of stream.pipeThrough(createMp4MetadataEraser(byteCount))) {
    text = text.slice(-OVERLAP_LENGTH) + chunk.toString("latin1");
    if (LOCATION_PATTERNS.some((pattern) => pattern.test(text))) return true;
  }
  return false;
}
