import { SYNC_LIMITS } from "@sheaf/core/limits";
import { validateUpdate } from "@sheaf/core/model";
import type { ContentChange } from "@sheaf/core/protocol";
import { RequestError } from "../http/errors";

export interface ParsedContentChange extends ContentChange {
  /** `update`, decoded and validated. */
  data: Buffer;
}

export function parseContentChange(
  id: string,
  changeId: string,
  update: string,
): ParsedContentChange {
  const data = Buffer.from(update, "base64");
  if (data.length > SYNC_LIMITS.updateBytes) {
    throw new RequestError("too_large", `update must be at most ${SYNC_LIMITS.updateBytes} bytes`);
  }
  // Node skips characters that devices reject, and `update` is broadcast as it came.
  if (data.toString("base64") !== update)
    throw new RequestError("invalid", "update must be base64");
  const problem = validateUpdate(data);
  if (problem !== null) throw new RequestError("invalid", problem);
  return { entity: "content", op: "upsert", id, changeId, update, data };
}
