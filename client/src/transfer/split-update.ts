// Yjs applies an update in one call, and has no function that divides one. This cuts its version 1
// encoding between structs: a section of structs for each client, and then the delete set.
import * as decoding from "lib0/decoding";
import * as encoding from "lib0/encoding";

const HAS_LEFT_ORIGIN = 0x80;
const HAS_RIGHT_ORIGIN = 0x40;
const HAS_MAP_KEY = 0x20;
const KIND_MASK = 0x1f;
const KINDS = {
  collected: 0,
  deleted: 1,
  text: 4,
  embed: 5,
  format: 6,
  type: 7,
  values: 8,
  gap: 10,
};
/** Y.Array, Y.Map and Y.Text. */
const MAX_TYPE_CODE = 2;

/** One client's structs that haven't been emitted. */
interface Section {
  client: number;
  clock: number;
  offset: number;
  structCount: number;
}

type StructId = [client: number, clock: number];

/** Returns how many clock values the content takes. Throws for content that no editor writes. */
function skipContent(decoder: decoding.Decoder, kind: number): number {
  switch (kind) {
    case KINDS.collected:
    case KINDS.deleted:
    case KINDS.gap:
      return decoding.readVarUint(decoder);
    case KINDS.text:
      return decoding.readVarString(decoder).length;
    case KINDS.embed:
    case KINDS.format:
      decoding.readVarUint8Array(decoder);
      if (kind === KINDS.format) decoding.readVarUint8Array(decoder);
      return 1;
    case KINDS.values: {
      const valueCount = decoding.readVarUint(decoder);
      for (let index = 0; index < valueCount; index++) decoding.readAny(decoder);
      return valueCount;
    }
    default:
      if (kind === KINDS.type && decoding.readVarUint(decoder) <= MAX_TYPE_CODE) return 1;
      throw new RangeError(`Unsupported content of kind ${kind} before offset ${decoder.pos}`);
  }
}

function readStruct(decoder: decoding.Decoder): { length: number; references: StructId[] } {
  const readId = (): StructId => [decoding.readVarUint(decoder), decoding.readVarUint(decoder)];
  const flags = decoding.readUint8(decoder);
  const kind = flags & KIND_MASK;
  const references: StructId[] = [];
  if (flags & HAS_LEFT_ORIGIN) references.push(readId());
  if (flags & HAS_RIGHT_ORIGIN) references.push(readId());
  if (references.length === 0 && kind !== KINDS.collected && kind !== KINDS.gap) {
    const hasNamedParent = decoding.readVarUint(decoder) === 1;
    if (hasNamedParent) decoding.readVarUint8Array(decoder);
    else references.push(readId());
    if (flags & HAS_MAP_KEY) decoding.readVarUint8Array(decoder);
  }
  return { length: skipContent(decoder, kind), references };
}

/** Removes the first structs of `section` that refer to nothing unemitted. Null if there is none. */
function takePart(
  decoder: decoding.Decoder,
  section: Section,
  sections: ReadonlyMap<number, Section>,
  maxBytes: number,
): Uint8Array | null {
  const start = { ...section };
  const isEmitted = ([client, clock]: StructId) =>
    clock < (sections.get(client)?.clock ?? Infinity);
  decoder.pos = section.offset;
  while (section.structCount > 0 && section.offset - start.offset < maxBytes) {
    const { length, references } = readStruct(decoder);
    if (!references.every(isEmitted)) break;
    section.clock += length;
    section.offset = decoder.pos;
    section.structCount--;
  }
  if (section.offset === start.offset) return null;
  const header = [1, start.structCount - section.structCount, start.client, start.clock];
  return encoding.encode((encoder) => {
    for (const value of header) encoding.writeVarUint(encoder, value);
    encoding.writeUint8Array(encoder, decoder.arr.subarray(start.offset, section.offset));
    // An empty delete set.
    encoding.writeVarUint(encoder, 0);
  });
}

/**
 * Updates of about `maxBytes` that, applied in order, equal `update`. A null only marks a pause.
 * Throws if `update` is malformed, or holds content that no editor writes.
 */
export function* splitUpdate(update: Uint8Array, maxBytes: number): Generator<Uint8Array | null> {
  if (update.length <= maxBytes) return yield update;
  const decoder = decoding.createDecoder(update);
  const sections = new Map<number, Section>();
  let pauseOffset = maxBytes;
  for (let sectionCount = decoding.readVarUint(decoder); sectionCount > 0; sectionCount--) {
    const structCount = decoding.readVarUint(decoder);
    const client = decoding.readVarUint(decoder);
    const clock = decoding.readVarUint(decoder);
    sections.set(client, { client, clock, offset: decoder.pos, structCount });
    for (let index = 0; index < structCount; index++) {
      readStruct(decoder);
      if (decoder.pos < pauseOffset) continue;
      pauseOffset = decoder.pos + maxBytes;
      yield null;
    }
  }
  const deleteSet = decoding.readTailAsUint8Array(decoder);

  while (sections.size > 0) {
    let isBlocked = true;
    for (const section of sections.values()) {
      const part = takePart(decoder, section, sections, maxBytes);
      if (section.structCount === 0) sections.delete(section.client);
      if (!part) continue;
      isBlocked = false;
      yield part;
    }
    if (isBlocked) throw new RangeError("The update's structs refer to each other in a cycle");
  }
  yield encoding.encode((encoder) => {
    encoding.writeVarUint(encoder, 0);
    encoding.writeUint8Array(encoder, deleteSet);
  });
}
