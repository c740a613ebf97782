// MP4, MOV, M4A and 3GP files are trees of boxes (ISO/IEC 14496-12). Each vendor has its own box
// for the location, so all metadata is erased. No box moves, so sample offsets stay valid.

const HEADER_BYTES = 8;
/** With a 64-bit size. */
const LARGE_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;
/** Bounds the processor time for a crafted file. Later boxes count as malformed. */
export const MAX_BOX_COUNT = 500_000;

/** An older QuickTime file has no "ftyp". */
const FIRST_BOX_TYPES = ["ftyp", "moov", "mdat", "wide", "free", "skip", "pnot"];
/** Every other top-level box is erased. */
const PLAYBACK_BOX_TYPES = ["ftyp", "moov", "mdat", "styp", "sidx", "ssix", "moof", "mfra"];
/** The box whose children are inspected, at each depth. */
const CONTAINER_PATH = ["moov", "trak", "mdia", "minf"];
/** Erased inside those containers. Editors leave outdated metadata in "free" and "skip". */
const METADATA_BOX_TYPES = ["udta", "meta", "uuid", "free", "skip"];

/** The bytes from one box header to the next one that is inspected. */
interface Span {
  /** The file offset. */
  end: number;
  /** If set, the span is replaced by these bytes and then zeros. */
  replacement?: Buffer;
}

/** `prefix` is the start of a file of `byteCount` bytes. */
export function isMp4File(prefix: Buffer, byteCount: number): boolean {
  const type = prefix.toString("latin1", TYPE_OFFSET, HEADER_BYTES);
  // The size rules out a text such as "The free…".
  return FIRST_BOX_TYPES.includes(type) && prefix.readUInt32BE() <= byteCount;
}

/** Null if the header is malformed. `maxSize` is the distance to the end of the parent box. */
function parseBoxHeader(bytes: Buffer, maxSize: number) {
  if (maxSize < HEADER_BYTES) return null;
  const shortSize = bytes.readUInt32BE();
  const isLarge = shortSize === 1;
  const headerBytes = isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES;
  if (maxSize < headerBytes) return null;
  // A size of 0 means "to the end".
  const size = isLarge ? Number(bytes.readBigUInt64BE(HEADER_BYTES)) : shortSize || maxSize;
  if (size < headerBytes) return null;
  const type = bytes.toString("latin1", TYPE_OFFSET, HEADER_BYTES);
  return { type, headerBytes, size: Math.min(size, maxSize) };
}

/** Returns a function to call with the first bytes and the file offset of each span, in order. */
function createSpanParser(byteCount: number): (bytes: Buffer, offset: number) => Span {
  const containerEnds: number[] = [];
  let boxCount = 0;
  return (bytes, offset) => {
    if (offset === 0 && !isMp4File(bytes, byteCount)) return { end: byteCount };
    while (containerEnds.at(-1) === offset) containerEnds.pop();
    const depth = containerEnds.length;
    const parentEnd = containerEnds.at(-1) ?? byteCount;
    const header = parseBoxHeader(bytes, parentEnd - offset);
    boxCount += 1;
    if (!header || boxCount > MAX_BOX_COUNT) {
      return { end: parentEnd, replacement: Buffer.alloc(0) };
    }

    const { type, headerBytes, size } = header;
    const end = offset + size;
    if (type === CONTAINER_PATH[depth]) {
      containerEnds.push(end);
      return { end: offset + headerBytes };
    }
    const isKept =
      depth === 0 ? PLAYBACK_BOX_TYPES.includes(type) : !METADATA_BOX_TYPES.includes(type);
    if (isKept) return { end };
    const replacement = Buffer.from(bytes.subarray(0, headerBytes));
    replacement.write("free", TYPE_OFFSET);
    return { end, replacement };
  };
}

/**
 * Turns the metadata boxes of a file of `byteCount` bytes into zero-filled padding, one chunk at a
 * time. A file of another format passes unchanged.
 */
export function createMp4MetadataEraser(byteCount: number): TransformStream<Uint8Array, Buffer> {
  const parseSpan = createSpanParser(byteCount);
  let span: Span = { end: 0 };
  let offset = 0;
  let unread = Buffer.alloc(0);

  function eraseChunk(chunk: Uint8Array): Buffer {
    const bytes = Buffer.concat([unread, chunk]);
    if (offset + bytes.length > byteCount) {
      throw new Error(`The file is longer than its byteCount of ${byteCount}`);
    }
    unread = bytes;
    while (unread.length > 0) {
      const isAtHeader = offset === span.end;
      if (isAtHeader) {
        // The header may continue in the next chunk.
        if (unread.length < Math.min(LARGE_HEADER_BYTES, byteCount - offset)) break;
        span = parseSpan(unread, offset);
      }
      const length = Math.min(unread.length, span.end - offset);
      if (span.replacement) unread.fill(0, 0, length);
      if (isAtHeader) span.replacement?.copy(unread);
      unread = unread.subarray(length);
      offset += length;
    }
    return bytes.subarray(0, bytes.length - unread.length);
  }

  return new TransformStream({
    transform: (chunk, controller) => controller.enqueue(eraseChunk(chunk)),
  });
}
