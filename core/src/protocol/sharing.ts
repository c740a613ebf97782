// Online commands. They are never queued, and their results arrive through the feed.
//
//   POST   /documents/<id>/members   invite
//   PATCH  /members/<id>             change the role
//   DELETE /members/<id>             remove, leave or decline
//   POST   /members/<id>/accept
//   PUT    /documents/<id>/public-link
//   DELETE /documents/<id>/public-link
//   DELETE /documents/<id>           delete a trashed subtree for good
import { array, boolean, object, string, type InferType } from "yup";
import { emailSchema } from "../accounts";

const MAX_INVITATIONS_PER_REQUEST = 20;

const memberRoleSchema = string()
  .required()
  .oneOf(["editor", "commenter"] as const);
export type MemberRole = InferType<typeof memberRoleSchema>;

export const inviteRequestSchema = object({
  emails: array(emailSchema)
    .required()
    .min(1)
    .max(MAX_INVITATIONS_PER_REQUEST, "Invite at most ${max} people at a time"),
  role: memberRoleSchema,
});

export const roleRequestSchema = object({ role: memberRoleSchema });

export const publicLinkRequestSchema = object({ includesSubPages: boolean().strict().required() });

/** The path of a public page or, with `documentId`, of one of its sub-pages. */
export function getPublicPath(token: string, documentId?: string): string {
  return documentId ? `/p/${token}/${documentId}` : `/p/${token}`;
}
