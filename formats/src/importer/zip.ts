// Random access to a zip through its central directory. fflate's own readers need the whole
// archive in memory, or inflate it from the start, so they can't check the limits first.
import { strFromU8 } from "fflate";
import { UnreadableFileError } from "./errors";
import type { InputFile } from "./types";

const END_SIGNATURE = 0x06054b50;
const ZIP64_END_SIGNATURE = 0x06064b50;
const RECORD_SIGNATURE = 0x02014b50;
const END_LENGTH = 22;
/** The Zip64 end record and its locator, which precede the end record. */
const ZIP64_END_LENGTH = 76;
const RECORD_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 64 * 1024 * 1024;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

export const DAMAGED_MESSAGE = "The archive is damaged or incomplete";

interface ZipDirectory {
  recordCount: number;
  offset: number;
  byteCount: number;
}

export interface ZipRecord {
  name: string;
  isEncrypted: boolean;
  method: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

async function readView(zip: InputFile, start: number, length: number): Promise<DataView> {
  if (start + length > zip.byteCount) throw new UnreadableFileError(DAMAGED_MESSAGE);
  const bytes = await zip.readRange(start, start + length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

export async function findZipDirectory(zip: InputFile): Promise<ZipDirectory> {
  const length = Math.min(zip.byteCount, ZIP64_END_LENGTH + END_LENGTH + MAX_COMMENT_LENGTH);
  const tail = await readView(zip, zip.byteCount - length, length);
  let end = length - END_LENGTH;
  while (end >= 0 && tail.getUint32(end, true) !== END_SIGNATURE) end--;
  if (end < 0) throw new UnreadableFileError(DAMAGED_MESSAGE);
  const zip64End = end - ZIP64_END_LENGTH;
  if (zip64End >= 0 && tail.getUint32(zip64End, true) === ZIP64_END_SIGNATURE) {
    return {
      recordCount: readUint64(tail, zip64End + 32),
      byteCount: readUint64(tail, zip64End + 40),
      offset: readUint64(tail, zip64End + 48),
    };
  }
  return {
    recordCount: tail.getUint16(end + 10, true),
    byteCount: tail.getUint32(end + 12, true),
    offset: tail.getUint32(end + 16, true),
  };
}

/** Replaces the placeholders in `record` by the values in the extra fields from `start` to `end`. */
function applyZip64Field(record: ZipRecord, view: DataView, start: number, end: number): void {
  for (let offset = start; offset + 4 <= end; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) !== ZIP64_FIELD_ID) continue;
    (["byteCount", "compressedByteCount", "headerOffset"] as const)
      .filter((name) => record[name] === ZIP64_PLACEHOLDER)
      .forEach((name, index) => (record[name] = readUint64(view, offset + 4 + index * 8)));
  }
}

function parseRecords(view: DataView): ZipRecord[] {
  const records: ZipRecord[] = [];
  for (let offset = 0; offset < view.byteLength;) {
    if (view.getUint32(offset, true) !== RECORD_SIGNATURE) {
      throw new RangeError(`No central directory record at offset ${offset}`);
    }
    const nameStart = offset + RECORD_LENGTH;
    const nameLength = view.getUint16(offset + 28, true);
    const extraEnd = nameStart + nameLength + view.getUint16(offset + 30, true);
    const record = {
      // macOS writes UTF-8 names without setting the flag for them.
      name: strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameStart, nameLength)),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      method: view.getUint16(offset + 10, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Field(record, view, nameStart + nameLength, extraEnd);
    records.push(record);
    offset = extraEnd + view.getUint16(offset + 32, true);
  }
  return records;
}

/** The records of files, without those of directories. */
export async function listZipRecords(
  zip: InputFile,
  directory: ZipDirectory,
): Promise<ZipRecord[]> {
  if (directory.byteCount > MAX_DIRECTORY_BYTES) throw new UnreadableFileError(DAMAGED_MESSAGE);
  const view = await readView(zip, directory.offset, directory.byteCount);
  try {
    return parseRecords(view).filter(({ name }) => !/[/\\]$/.test(name));
  } catch {
    throw new UnreadableFileError(DAMAGED_MESSAGE);
  }
}

/** The offset of the record's compressed data. */
export async function findDataOffset(zip: InputFile, record: ZipRecord): Promise<number> {
  const header = await readView(zip, record.headerOffset, LOCAL_HEADER_LENGTH);
  const variableLength = header.getUint16(26, true) + header.getUint16(28, true);
  const offset = record.headerOffset + LOCAL_HEADER_LENGTH + variableLength;
  if (offset + record.compressedByteCount > zip.byteCount) {
    throw new UnreadableFileError(DAMAGED_MESSAGE);
  }
  return offset;
}
