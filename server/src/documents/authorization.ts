import {
  isAllowed,
  type ActionContext,
  type DocumentAction,
  type Role,
} from "@sheaf/core/permissions";
import type { Queries } from "../database/tables";
import { RequestError } from "../http/errors";
import { createAbsenceError, findTombstone } from "../records/tombstones";
import { findDocument, type DocumentWithRole } from "./tree";

export function createForbiddenError(): RequestError {
  return new RequestError("forbidden", "You don’t have permission to do that");
}

export function requireAllowed(
  role: Role | null,
  action: DocumentAction,
  context?: ActionContext,
): void {
  if (!isAllowed(role, action, context)) throw createForbiddenError();
}

/** Returns the document if `userId` may do `action` to it, and throws otherwise. */
export async function authorizeDocument(
  queries: Queries,
  userId: string,
  documentId: string,
  action: DocumentAction,
): Promise<DocumentWithRole> {
  const document = await findDocument(queries, userId, documentId);
  if (!document) throw createAbsenceError(await findTombstone(queries, "document", documentId));
  requireAllowed(document.role, action);
  return document;
}
