// The fields that a device may write. A change holds only those that changed.
import { boolean, mixed, number, object, string, type InferType } from "yup";
import type { Json } from "../blocks";
import { isCalendarDate } from "../dates/validation";
import { LIMITS } from "../limits";
import { commentFieldsSchema, reactionFieldsSchema } from "./comments";
import { idSchema, sortKeySchema } from "./fields";
import { DOCUMENT_KINDS } from "./records";
import { versionFieldsSchema } from "./versions";

const MAX_PREFERENCE_LENGTH = 2000;

const timeSchema = number().strict().integer().positive();

export const nameSchema = string()
  .trim()
  .required("Enter a name")
  .max(LIMITS.nameLength, `A name can have at most ${LIMITS.nameLength} characters`);

export const WRITABLE_FIELD_SCHEMAS = {
  space: object({ name: nameSchema.optional() }),
  document: object({
    /** Ignored unless `parentId` is null: a sub-page is in its parent's space. */
    spaceId: idSchema.optional(),
    parentId: idSchema.optional().nullable(),
    sortKey: sortKeySchema,
    isTrashed: boolean().strict(),
    /** The fields from here on are read only when the document is created. An import sets the times. */
    createdAt: timeSchema,
    editedAt: timeSchema,
    kind: string().strict().oneOf(DOCUMENT_KINDS),
    dailyDate: string()
      .strict()
      .test(
        "date",
        "${path} must be a date like 2027-01-07",
        (value) => value === undefined || isCalendarDate(value),
      ),
  }),
  version: versionFieldsSchema,
  comment: commentFieldsSchema,
  reaction: reactionFieldsSchema,
  notification: object({ isRead: boolean().strict() }),
  preference: object({
    key: string().strict().min(1).max(200),
    value: mixed<NonNullable<Json>>()
      .nullable()
      .test(
        "length",
        `\${path} must be at most ${MAX_PREFERENCE_LENGTH} characters of JSON`,
        (value) => JSON.stringify(value ?? null).length <= MAX_PREFERENCE_LENGTH,
      ),
  }),
};

export type WritableEntity = keyof typeof WRITABLE_FIELD_SCHEMAS;
export type WritableFields<Entity extends WritableEntity> = InferType<
  (typeof WRITABLE_FIELD_SCHEMAS)[Entity]
>;
