// Block types and their props. Stored props are untrusted: an invalid value reads as the default.
import { isAssetId } from "../assets/references";
import { isCalendarDate, isClockTime } from "../dates/validation";
import { LIMITS } from "../limits";
import type { Block, Json, JsonObject } from "./types";

/** Returns a valid value. `undefined` gives the default. */
type PropReader<Value extends Json> = (stored: unknown) => Value;

const booleanProp =
  (fallback: boolean): PropReader<boolean> =>
  (stored) =>
    typeof stored === "boolean" ? stored : fallback;

const stringProp =
  <Fallback extends string | null>(fallback: Fallback): PropReader<string | Fallback> =>
  (stored) =>
    typeof stored === "string" ? stored : fallback;

/** The first value is the default. */
const enumProp =
  <const Value extends Json>(...values: [Value, ...Value[]]): PropReader<Value> =>
  (stored) =>
    values.find((value) => value === stored) ?? values[0];

const optionalCountProp: PropReader<number | null> = (stored) =>
  typeof stored === "number" && Number.isSafeInteger(stored) && stored >= 0 ? stored : null;

const positiveCountProp: PropReader<number | null> = (stored) => optionalCountProp(stored) || null;

const checkedStringProp =
  (isValid: (value: unknown) => value is string): PropReader<string | null> =>
  (stored) =>
    isValid(stored) ? stored : null;

export const REPEAT_INTERVALS = ["day", "weekday", "week", "month", "year"] as const;
export type RepeatInterval = (typeof REPEAT_INTERVALS)[number];

/** An assignee that was imported has only a name. */
export type Assignee = { id: string | null; name: string; assignerId: string | null };

const assigneeProp: PropReader<Assignee | null> = (stored) => {
  const { id, name, assignerId } = (stored ?? {}) as Record<string, unknown>;
  if (typeof name !== "string") return null;
  return { id: stringProp(null)(id), name, assignerId: stringProp(null)(assignerId) };
};

const BLOCK_DEFINITIONS = {
  paragraph: { hasText: true, props: {} },
  heading: { hasText: true, props: { level: enumProp(1, 2, 3) } },
  bullet: { hasText: true, props: {} },
  /** A null `start` continues from the previous item. */
  numbered: { hasText: true, props: { start: optionalCountProp } },
  checklist: {
    hasText: true,
    props: {
      checked: booleanProp(false),
      dueDate: checkedStringProp(isCalendarDate),
      dueTime: checkedStringProp(isClockTime),
      repeat: enumProp<RepeatInterval | null>(null, ...REPEAT_INTERVALS),
      /** The day of the month that a repeat returns to after a month too short for it. */
      repeatDay: positiveCountProp,
      assignee: assigneeProp,
      /** It came from a daily template, so it never becomes overdue. */
      isFromTemplate: booleanProp(false),
    },
  },
  toggle: { hasText: true, props: {} },
  quote: { hasText: true, props: {} },
  callout: { hasText: true, props: { icon: stringProp("💡") } },
  code_block: { hasText: true, props: { language: stringProp("") } },
  divider: { hasText: false, props: {} },
  table: { hasText: false, props: { hasHeader: booleanProp(true) } },
  whiteboard: { hasText: false, props: {} },
  page_link: {
    hasText: false,
    props: { documentId: stringProp(""), display: enumProp("row", "card") },
  },
  /** Its text is the caption. */
  image: {
    hasText: true,
    props: {
      assetId: checkedStringProp(isAssetId),
      /** The original's file name. */
      name: stringProp(""),
      /** The upright image's size, which reserves its space before it loads. */
      pixelWidth: positiveCountProp,
      pixelHeight: positiveCountProp,
      /** In CSS pixels. Null is `pixelWidth`. The page's width limits both. */
      width: positiveCountProp,
      align: enumProp("center", "left", "right"),
      alt: stringProp(""),
    },
  },
  file: {
    hasText: false,
    props: {
      assetId: checkedStringProp(isAssetId),
      name: stringProp(""),
      byteCount: optionalCountProp,
    },
  },
} satisfies Record<string, { hasText: boolean; props: Record<string, PropReader<Json>> }>;

export type BlockType = keyof typeof BLOCK_DEFINITIONS;
export const BLOCK_TYPES = Object.keys(BLOCK_DEFINITIONS) as BlockType[];

type ReadValues<Readers> = {
  [Name in keyof Readers]: Readers[Name] extends PropReader<infer Value> ? Value : never;
};
export type BlockProps<Type extends BlockType> = { indent: number } & ReadValues<
  (typeof BLOCK_DEFINITIONS)[Type]["props"]
>;

export function isBlockType(type: string): type is BlockType {
  return Object.hasOwn(BLOCK_DEFINITIONS, type);
}

export function isTextBlockType(type: BlockType): boolean {
  return BLOCK_DEFINITIONS[type].hasText;
}

export function readIndent({ props }: Pick<Block, "props">): number {
  return Math.min(optionalCountProp(props.indent) ?? 0, LIMITS.indentDepth);
}

/** Every prop of `type`, valid. Without `stored`, the defaults. */
export function readProps<Type extends BlockType>(
  type: Type,
  stored: JsonObject = {},
): BlockProps<Type> {
  const readers: Record<string, PropReader<Json>> = BLOCK_DEFINITIONS[type].props;
  const props: JsonObject = { indent: readIndent({ props: stored }) };
  for (const name in readers) props[name] = readers[name]!(stored[name]);
  return props as BlockProps<Type>;
}
