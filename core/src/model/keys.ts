// Random ids and order keys.
import { generateKeyBetween } from "fractional-indexing";

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

const ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz";
/** Long enough for a key to serve as an id. */
const TAG_LENGTH = 8;
const COUNTER_LENGTH = 3;
/** Ends every key, because a fractional key must not end in "0". */
const TERMINATOR = "V";

/** Compares by code unit, since `localeCompare` differs between devices. */
export function compareStrings(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}

export interface Ordered {
  id: string;
  key: string;
}

export function compareOrder(left: Ordered, right: Ordered): number {
  return compareStrings(left.key, right.key) || compareStrings(left.id, right.id);
}

/** True for a fractional key with a fraction. `generateKeyBetween` throws on malformed keys. */
export function isOrderKey(value: unknown): value is string {
  if (typeof value !== "string" || !/^[A-Za-z][0-9A-Za-z]*[1-9A-Za-z]$/.test(value)) return false;
  const head = value.charCodeAt(0);
  const digitCount = value >= "a" ? head - "a".charCodeAt(0) : "Z".charCodeAt(0) - head;
  return value.length > digitCount + 2;
}

/** An order key just after `key` that every replica derives alike from `id`. */
export function deriveOrderKey(key: string, id: string): string {
  return key + id.replace(/[^0-9A-Za-z]/g, "") + TERMINATOR;
}

/** A repeatable random source: a 64-bit linear congruential generator. */
export function createSeededRandom(seed: number): RandomSource {
  let state = BigInt(seed);
  const generate = () => {
    state = BigInt.asUintN(64, state * 6364136223846793005n + 1n);
    return Number(state >> 32n) / 2 ** 32;
  };
  generate(); // The first values of adjacent seeds are correlated.
  return generate;
}

export class KeyGenerator {
  /** The last key of each sequence that this replica has generated. */
  readonly #sequenceEnds = new Set<string>();
  readonly #random: RandomSource;

  constructor(random: RandomSource) {
    this.#random = random;
  }

  createId(length: number): string {
    let id = "";
    while (id.length < length) id += ALPHABET.charAt(this.#random() * ALPHABET.length);
    return id;
  }

  /**
   * A fractional key, a random tag and a counter. Continuing this replica's own sequence only
   * increments the counter, so blocks appended concurrently on two replicas do not interleave.
   */
  createKeyBetween(low: string | undefined, high: string | undefined): string {
    let key = low && this.#sequenceEnds.delete(low) ? incrementCounter(low) : null;
    if (!key || (high && (key >= high || high.startsWith(key)))) {
      key =
        createPrefix(low, high) +
        this.createId(TAG_LENGTH) +
        "0".repeat(COUNTER_LENGTH) +
        TERMINATOR;
    }
    this.#sequenceEnds.add(key);
    return key;
  }
}

function createPrefix(low: string | undefined, high: string | undefined): string {
  if (low && high && low >= high) return low; // Only malformed records share a key.
  let prefix = generateKeyBetween(low, high);
  // A prefix of `high` could sort after it once the tag is appended.
  while (high?.startsWith(prefix)) prefix = generateKeyBetween(low, prefix);
  return prefix;
}

function incrementCounter(key: string): string | null {
  const start = key.length - COUNTER_LENGTH - 1;
  const counter = (parseInt(key.slice(start, -1), 36) + 1).toString(36);
  if (counter.length > COUNTER_LENGTH) return null;
  return key.slice(0, start) + counter.padStart(COUNTER_LENGTH, "0") + TERMINATOR;
}
