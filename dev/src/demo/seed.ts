// Fills the demo account through the HTTP API, as two devices would.
import { getLocalDate } from "@sheaf/core/dates";
import { createId } from "@sheaf/core/ids";
import { getReactionId } from "@sheaf/core/records";
import { Hono } from "hono";
import { startDevServer, type DevServerOptions } from "../dev-server";
import { Mailbox } from "../mailbox";
import { openApiSession, type ApiSession } from "./api-session";
import {
  createPageChanges,
  createRecordChange,
  encodePage,
  findCommentAnchor,
  getDocumentId,
} from "./changes";
import { listDemoPages } from "./pages";

export const DEMO_OWNER_EMAIL = "maya@demo.test";
export const DEMO_MEMBER_EMAIL = "rita@demo.test";
const SHARED_PAGE_KEY = "lisbon";

async function shareDocument(
  owner: ApiSession,
  member: ApiSession,
  documentId: string,
): Promise<void> {
  const { invitations } = await owner.sendRequest<{ invitations: [{ id: string }] }>(
    "POST",
    `/documents/${documentId}/members`,
    { emails: [member.user.email], role: "editor" },
  );
  await member.sendRequest("POST", `/members/${invitations[0].id}/accept`);
}

async function addComments(
  owner: ApiSession,
  member: ApiSession,
  documentId: string,
  update: Uint8Array,
): Promise<void> {
  const threadId = createId();
  await member.pushChanges([
    createRecordChange("comment", threadId, {
      documentId,
      ...findCommentAnchor(update, "a little flat above Alfama"),
      body: "It’s 94 steps up with no lift, but the terrace looks right over the river. Still keen?",
    }),
    createRecordChange("comment", createId(), {
      documentId,
      ...findCommentAnchor(update, "fado night"),
      body: "@Maya they have a table at seven or at nine. Which one?",
      mentions: [{ userId: owner.user.id, name: "Maya" }],
    }),
  ]);
  await owner.pushChanges([
    createRecordChange("comment", createId(), {
      documentId,
      parentCommentId: threadId,
      body: "Sold on the terrace. @Rita, that means one small bag.",
      mentions: [{ userId: member.user.id, name: "Rita" }],
    }),
    createRecordChange("reaction", getReactionId(threadId, owner.user.id, "❤️"), {
      documentId,
      commentId: threadId,
      emoji: "❤️",
      isActive: true,
    }),
  ]);
}

async function createDemoContent(owner: ApiSession, member: ApiSession): Promise<void> {
  await owner.sendRequest("PATCH", "/account", { displayName: "Maya" });
  await member.sendRequest("PATCH", "/account", { displayName: "Rita" });
  const userIds = { Maya: owner.user.id, Rita: member.user.id };
  for (const [index, page] of listDemoPages(getLocalDate(Date.now())).entries()) {
    const update = encodePage(page, userIds);
    await owner.pushChanges(createPageChanges(page, index, update, userIds));
    if (page.key !== SHARED_PAGE_KEY) continue;
    const documentId = getDocumentId(userIds, page.key);
    await shareDocument(owner, member, documentId);
    await addComments(owner, member, documentId, update);
  }
}

/** Seeds a database once. It uses a temporary server, so that its mail is never printed or listed. */
export async function seedDemoAccount(
  options: Pick<DevServerOptions, "publicUrl" | "dataDirectory" | "databaseUrl">,
): Promise<void> {
  const mailbox = new Mailbox(() => {});
  const server = await startDevServer({
    ...options,
    host: "127.0.0.1",
    port: 0,
    mailbox,
    webRoutes: new Hono(),
  });
  try {
    const owner = await openApiSession(server.url, mailbox, DEMO_OWNER_EMAIL);
    const member = await openApiSession(server.url, mailbox, DEMO_MEMBER_EMAIL);
    const isNewAccount = owner.user.displayName === "";
    if (isNewAccount) await createDemoContent(owner, member);
    for (const session of [owner, member]) await session.sendRequest("POST", "/auth/logout");
  } finally {
    await server.close();
  }
}
