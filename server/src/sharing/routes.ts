import { inviteRequestSchema, roleRequestSchema } from "@sheaf/core/protocol";
import { Hono } from "hono";
import { writeRemovalMarkers } from "../backup/removal-markers";
import { authorizeDocument, createForbiddenError } from "../documents/authorization";
import { requireSession } from "../http/authentication";
import { parseBody, parseIdParameter } from "../http/validation";
import { enforceCollaboratorLimit } from "../plans/collaborator-limit";
import type { Services } from "../services";
import { acceptInvitation, composeInvitationMail, inviteMembers } from "./invitations";
import { changeMemberRole, getChangeableMember, removeMember } from "./members";

export function createSharingRoutes(services: Services): Hono {
  const { database, store, compactor, rateLimiter, mailQueue, settings } = services;
  const authenticate = requireSession(services);
  const routes = new Hono();

  routes.post("/documents/:id/members", authenticate, async (context) => {
    const { user } = context.var;
    const documentId = parseIdParameter(context);
    const request = await parseBody(context, inviteRequestSchema);
    await authorizeDocument(database.queries, user.id, documentId, "share");
    await rateLimiter.consume("invitationsPerUser", user.id, request.emails.length);
    // The invitation shows the current title, which only a compaction projects.
    await compactor.compactDocuments([documentId]);
    const invitations = await store.write(async (transaction) => {
      const document = await authorizeDocument(transaction.queries, user.id, documentId, "share");
      const members = await enforceCollaboratorLimit(transaction.queries, user.id, () =>
        inviteMembers(transaction, user, document, request),
      );
      for (const member of members) {
        await mailQueue.enqueue(transaction, composeInvitationMail(member, settings.publicUrl));
      }
      return members;
    });
    return context.json({ invitations: invitations.map(({ id, email }) => ({ id, email })) });
  });

  routes.patch("/members/:id", authenticate, async (context) => {
    const memberId = parseIdParameter(context);
    const { role } = await parseBody(context, roleRequestSchema);
    await store.write(async (transaction) => {
      const member = await getChangeableMember(transaction.queries, memberId);
      await authorizeDocument(transaction.queries, context.var.user.id, member.documentId, "share");
      await changeMemberRole(transaction, member, role);
    });
    return context.json({});
  });

  routes.delete("/members/:id", authenticate, async (context) => {
    const { user } = context.var;
    const memberId = parseIdParameter(context);
    await store.write(async (transaction) => {
      const member = await getChangeableMember(transaction.queries, memberId);
      const isLeaving = member.email === user.email;
      if (!isLeaving)
        await authorizeDocument(transaction.queries, user.id, member.documentId, "share");
      await removeMember(transaction, member);
    });
    await writeRemovalMarkers(services);
    return context.json({});
  });

  routes.post("/members/:id/accept", authenticate, async (context) => {
    const { user } = context.var;
    const memberId = parseIdParameter(context);
    await store.write(async (transaction) => {
      const member = await getChangeableMember(transaction.queries, memberId);
      if (member.email !== user.email) throw createForbiddenError();
      await acceptInvitation(transaction, member, user.id);
    });
    return context.json({});
  });

  return routes;
}
