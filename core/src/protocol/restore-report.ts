// POST /restore-report: what a device knew of its user's own pages before the server was restored
// from a backup. It can only confirm or take away what the backup has, and never adds a member.
import { array, mixed, object, string, type InferType } from "yup";
import { counterSchema, ID_PATTERN, idSchema } from "../records";
import { roleRequestSchema } from "./sharing";

export const RESTORE_REPORT_LIMITS = { members: 5000, ids: 50_000, bytes: 5 * 1024 * 1024 };

// A schema for each item would block the server for too long.
const idListSchema = mixed(
  (value): value is string[] =>
    Array.isArray(value) &&
    value.length <= RESTORE_REPORT_LIMITS.ids &&
    value.every((id) => typeof id === "string" && ID_PATTERN.test(id)),
).required();

export const restoreReportSchema = object({
  previousEpoch: string().strict().required(),
  members: array(roleRequestSchema.shape({ id: idSchema, version: counterSchema }))
    .required()
    .max(RESTORE_REPORT_LIMITS.members),
  removedMemberIds: idListSchema,
  /** Deleted for good in `previousEpoch`. */
  purgedDocumentIds: idListSchema,
});
export type RestoreReport = InferType<typeof restoreReportSchema>;
