import type { RecordChange } from "@sheaf/core/protocol";
import {
  counterSchema,
  idSchema,
  WRITABLE_FIELD_SCHEMAS,
  type WritableEntity,
} from "@sheaf/core/records";
import { mixed, object, string } from "yup";
import { parseContentChange, type ParsedContentChange } from "../content/parse-update";
import { parseInput } from "../http/validation";

export const MAX_CHANGE_ID_LENGTH = 200;

export type ParsedChange = ParsedContentChange | RecordChange;

const writableEntities = Object.keys(WRITABLE_FIELD_SCHEMAS) as WritableEntity[];

const envelopeSchema = object({
  entity: string()
    .strict()
    .required()
    .oneOf(["content" as const, ...writableEntities]),
  op: string()
    .strict()
    .required()
    .oneOf(["upsert", "delete", "restore"] as const),
  id: idSchema,
  changeId: string().strict().required().max(MAX_CHANGE_ID_LENGTH),
}).label("change");

const contentSchema = object({
  op: string()
    .required()
    .oneOf(["upsert", "restore"] as const),
  update: string().strict().required(),
});

const recordSchema = object({ version: counterSchema, fields: mixed().default({}) });

/** Throws a `RequestError` unless `input` is a well-formed change. */
export function parseChange(input: unknown): ParsedChange {
  const { entity, op, id, changeId } = parseInput(envelopeSchema, input);
  if (entity === "content") {
    const content = parseInput(contentSchema, input);
    return { ...parseContentChange(id, changeId, content.update), op: content.op };
  }
  const { version, fields } = parseInput(recordSchema, input);
  return {
    entity,
    op,
    id,
    changeId,
    version,
    fields: parseInput(WRITABLE_FIELD_SCHEMAS[entity], fields),
  } as RecordChange;
}
