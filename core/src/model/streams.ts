// A stream is a Y.Text. Split markers divide it into segments.
import * as Y from "yjs";
import { getRunLength, getRunsText, HIGHLIGHT_COLORS } from "../blocks";
import type { InlineAtom, Marks, Run } from "../blocks";
import { measureCommonEnds } from "../sequences";
import { isJson, isJsonObject, isSameJson } from "./json";
import { isOwnerId, MALFORMED_TYPE } from "./records";

export interface Segment {
  /** The owner's id for the first segment, otherwise the id in the preceding marker. */
  id: string;
  /** The record that holds `stream`. */
  ownerId: string;
  stream: Y.Text;
  start: number;
  length: number;
  runs: Run[];
  /** The id of the following segment, or null for the last. */
  nextId: string | null;
}

interface StoredRun {
  insert: unknown;
  attributes?: Record<string, unknown>;
}

const isTrue = (value: unknown) => value === true;

const MARK_VALIDATORS: Record<keyof Marks, (value: unknown) => boolean> = {
  bold: isTrue,
  italic: isTrue,
  underline: isTrue,
  strike: isTrue,
  code: isTrue,
  highlight: (value) =>
    isJsonObject(value) && HIGHLIGHT_COLORS.some((name) => name === value.color),
  link: (value) => isJsonObject(value) && typeof value.href === "string",
};

function isValidMark([name, value]: [string, unknown]): boolean {
  if (!Object.hasOwn(MARK_VALIDATORS, name)) return isJson(value);
  return MARK_VALIDATORS[name as keyof Marks](value);
}

function readAtom(embed: unknown): InlineAtom {
  if (!isJsonObject(embed) || typeof embed.inline !== "string") {
    return { inline: MALFORMED_TYPE, attrs: {} };
  }
  return { inline: embed.inline, attrs: isJsonObject(embed.attrs) ? embed.attrs : {} };
}

function readRun(stored: StoredRun): Run {
  const insert = typeof stored.insert === "string" ? stored.insert : readAtom(stored.insert);
  if (!stored.attributes) return { insert };
  const marks = Object.entries(stored.attributes).filter(isValidMark);
  return marks.length ? { insert, attributes: Object.fromEntries(marks) } : { insert };
}

/** A marker must name its own stream, so that no two streams can claim one block id. */
function readMarkerId(embed: unknown, ownerId: string): string | null {
  if (!isJsonObject(embed) || typeof embed.marker !== "string") return null;
  const { marker } = embed;
  return marker.startsWith(`${ownerId}-`) && isOwnerId(marker.slice(ownerId.length + 1))
    ? marker
    : null;
}

/** Reads a stream that has no markers, such as a table cell or the title. */
export function readRuns(stream: Y.Text): Run[] {
  return (stream.toDelta() as StoredRun[]).map(readRun);
}

export function readStreamText(stream: Y.Text): string {
  return getRunsText(readRuns(stream));
}

/**
 * Replaces only the part that differs. `caret`, the offset in `text` at which the edit ended, tells
 * which part that is when characters repeat.
 */
export function replaceStreamText(stream: Y.Text, text: string, caret = text.length): void {
  const storedText = readStreamText(stream);
  const tailLength = storedText.endsWith(text.slice(caret)) ? text.length - caret : 0;
  // By code point: Yjs replaces both halves of a divided surrogate pair with U+FFFD.
  const before = [...storedText.slice(0, storedText.length - tailLength)];
  const after = [...text.slice(0, text.length - tailLength)];
  const { prefix, suffix } = measureCommonEnds(before, after);
  const index = before.slice(0, prefix).join("").length;
  stream.delete(index, before.slice(prefix, before.length - suffix).join("").length);
  stream.insert(index, after.slice(prefix, after.length - suffix).join(""));
}

export function readSegments(ownerId: string, stream: Y.Text): Segment[] {
  const storedRuns = stream.toDelta() as StoredRun[];
  if (storedRuns.some(isEmbed)) return divideAtMarkers(ownerId, stream, storedRuns);
  const runs = storedRuns.map(readRun);
  const length = runs.reduce((sum, run) => sum + getRunLength(run), 0);
  return [{ id: ownerId, ownerId, stream, start: 0, length, runs, nextId: null }];
}

function isEmbed({ insert }: StoredRun): boolean {
  return typeof insert !== "string";
}

function divideAtMarkers(ownerId: string, stream: Y.Text, storedRuns: StoredRun[]): Segment[] {
  const createSegment = (id: string, start: number): Segment => ({
    id,
    ownerId,
    stream,
    start,
    length: 0,
    runs: [],
    nextId: null,
  });
  let segment = createSegment(ownerId, 0);
  const segmentsById = new Map([[ownerId, segment]]);
  for (const stored of storedRuns) {
    const id = readMarkerId(stored.insert, ownerId);
    if (id && !segmentsById.has(id)) {
      segment.nextId = id;
      segment = createSegment(id, segment.start + segment.length + 1);
      segmentsById.set(id, segment);
    } else {
      const run = readRun(stored);
      segment.runs.push(run);
      segment.length += getRunLength(run);
    }
  }
  return [...segmentsById.values()];
}

/** Attributes are explicit so that none are inherited, and copied because Yjs mutates them. */
export function createInsertion({ insert, attributes }: Run): object {
  return { insert, attributes: { ...attributes } };
}

export function createStream(runs: readonly Run[]): Y.Text {
  const stream = new Y.Text();
  if (runs.length) stream.applyDelta(runs.map(createInsertion));
  return stream;
}

export function isSameRun(left: Run, right: Run): boolean {
  return isSameJson(left.insert, right.insert) && isSameJson(left.attributes, right.attributes);
}

/** The runs of consecutive segments, with equally formatted text merged across their ends. */
export function concatenateRuns(segments: readonly Segment[]): Run[] {
  if (segments.length === 1 && segments[0]!.runs.length === 1) return segments[0]!.runs.slice();
  const runs: Run[] = [];
  for (const segment of segments) {
    for (const run of segment.runs) {
      const last = runs.at(-1);
      if (
        typeof last?.insert === "string" &&
        typeof run.insert === "string" &&
        isSameJson(last.attributes, run.attributes)
      ) {
        runs[runs.length - 1] = { ...last, insert: last.insert + run.insert };
      } else {
        runs.push(run);
      }
    }
  }
  return runs;
}

/** The stream index of `offset`. At a boundary, the left segment unless `prefersRight`. */
export function locateOffset(
  segments: readonly Segment[],
  offset: number,
  prefersRight = false,
): { segment: Segment; index: number } {
  let remaining = offset;
  for (const segment of segments) {
    const includesEnd = !prefersRight || segment === segments.at(-1);
    if (remaining < segment.length || (remaining === segment.length && includesEnd)) {
      return { segment, index: segment.start + remaining };
    }
    remaining -= segment.length;
  }
  throw new RangeError(`offset ${offset} exceeds the text length ${offset - remaining}`);
}
