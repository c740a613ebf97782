// A version's snapshot is its document's JSON, deflated, in base64.
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { PAGE_STYLES, type DocumentContent, type Json } from "../blocks";
import { decodeBase64, encodeBase64, stringifyCanonically } from "../encoding";
import { deriveId } from "../ids";
import { isJsonObject } from "../model";
import { parseElement } from "../whiteboard";

interface EncodedSnapshot {
  snapshot: string;
  /** Equal for equal content of one document, on every device. */
  contentHash: string;
}

export function encodeSnapshot(documentId: string, content: DocumentContent): EncodedSnapshot {
  const json = stringifyCanonically(content);
  return {
    snapshot: encodeBase64(deflateSync(strToU8(json))),
    contentHash: deriveId(documentId, json),
  };
}

type Check = (value: Json | undefined) => boolean;

const isString: Check = (value) => typeof value === "string";
const allowAbsent =
  (check: Check): Check =>
  (value) =>
    value === undefined || check(value);
const allowNull =
  (check: Check): Check =>
  (value) =>
    value === null || check(value);
const checkItems =
  (check: Check): Check =>
  (value) =>
    Array.isArray(value) && value.every(check);
const checkFields =
  (checks: Record<string, Check>): Check =>
  (value) =>
    typeof value === "object" &&
    value !== null &&
    !Array.isArray(value) &&
    Object.entries(checks).every(([name, check]) => check(value[name]));

// Plain checks, because a yup schema takes seconds on 50,000 blocks.
const isObject = checkFields({});
const isAtom = checkFields({ inline: isString, attrs: isObject });
const isRunList = checkItems(
  checkFields({
    insert: (value) => isString(value) || isAtom(value),
    attributes: allowAbsent(isObject),
  }),
);
const isTable = checkFields({
  columns: checkItems(checkFields({ id: isString })),
  rows: checkItems(checkFields({ id: isString, cells: checkItems(isRunList) })),
});
const isContent = checkFields({
  title: isString,
  page: checkFields({
    icon: allowNull(isString),
    cover: allowNull(isString),
    style: (value) => PAGE_STYLES.some((style) => style === value),
  }),
  blocks: checkItems(
    checkFields({
      id: isString,
      type: isString,
      props: isObject,
      runs: allowNull(isRunList),
      table: allowAbsent(isTable),
      elements: allowAbsent(checkItems((value) => parseElement(value) !== null)),
    }),
  ),
});

/** Null if `snapshot` is malformed: any editor of the document can have sent it. */
export function decodeSnapshot(snapshot: string): DocumentContent | null {
  let parsed: unknown;
  try {
    parsed = JSON.parse(strFromU8(inflateSync(decodeBase64(snapshot))));
  } catch {
    return null;
  }
  const isWellFormed: boolean = isJsonObject(parsed) && isContent(parsed);
  if (!isWellFormed) return null;
  const content = parsed as DocumentContent;
  return new Set(content.blocks.map(({ id }) => id)).size === content.blocks.length
    ? content
    : null;
}
