// Daily notes and templates live at the top of their owner's personal space, outside the tree.
import { getDailyNoteId, getPersonalSpaceId, isDailyNoteId } from "@sheaf/core/ids";
import type { DocumentRecord } from "@sheaf/core/records";
import { RequestError } from "../http/errors";
import { requireField, type RecordWrite } from "../records/entity";

/** The kind that a create asks for, if its id and position are right for that kind. */
export function resolveKind({
  userId,
  id,
  fields,
}: RecordWrite<"document">): Pick<DocumentRecord, "kind" | "dailyDate"> {
  const { kind = "page", parentId, spaceId } = fields;
  if (kind !== "daily" && isDailyNoteId(id)) {
    throw new RequestError("invalid", "id is reserved for a daily note");
  }
  if (kind === "page") return { kind, dailyDate: null };
  if (parentId || spaceId !== getPersonalSpaceId(userId)) {
    throw new RequestError(
      "invalid",
      `A ${kind} document must be at the top of the personal space`,
    );
  }
  if (kind === "template") return { kind, dailyDate: null };
  const dailyDate = requireField("dailyDate", fields.dailyDate);
  if (id !== getDailyNoteId(userId, dailyDate)) {
    throw new RequestError("forbidden", "id must derive from the sender's id and dailyDate");
  }
  return { kind, dailyDate };
}

export function requireKindAllowsUpdate(
  { kind }: DocumentRecord,
  { fields }: RecordWrite<"document">,
): void {
  if (kind === "daily") throw new RequestError("forbidden", "A daily note stays under its date");
  if (kind === "template" && (fields.parentId || fields.spaceId)) {
    throw new RequestError("forbidden", "A template stays in Templates");
  }
}
