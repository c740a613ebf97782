import { describe, expect, test } from "vitest";
import { CLIENT_MESSAGE_TYPES } from "../src/sockets/messages";
import { ACCESS_TABLE, EVERYONE } from "./support/access-table";
import { createEchoAi } from "./support/ai";
import { captureDatabase, restoreDatabase } from "./support/database-snapshot";
import { DIALECTS, useSuiteStorage } from "./support/databases";
import { startServer } from "./support/server";
import { startStripeServer } from "./support/stripe";

/** One account of each kind, around a page that the owner has shared. */
async function createTemplate(dialect) {
  const server = await startServer(dialect);
  const accounts = {};
  for (const kind of EVERYONE) accounts[kind] = await server.signIn(kind);
  const { owner, editor, commenter, invited, removed, signedOut, anonymous } = accounts;
  await server.runAdmin("set-plan", owner.user.email, "pro");
  const pageId = await owner.createPage();
  const childId = await owner.createPage({ parentId: pageId });
  const trashedId = await owner.createPage({ parentId: pageId, isTrashed: true });

  await owner.share(pageId, editor);
  await owner.share(pageId, commenter, "commenter");
  await owner.invite(pageId, invited.user.email);
  await owner.invite(pageId, "unregistered@example.com");
  await owner.requestOk("DELETE", `/members/${await owner.share(pageId, removed)}`);
  await owner.share(pageId, signedOut);
  await signedOut.requestOk("POST", "/auth/logout");
  anonymous.token = "";
  const linkToken = await owner.publish(pageId);
  accounts.linkViewer.token = linkToken;
  const commentId = await commenter.addComment(pageId, {
    mentions: [{ userId: owner.user.id, name: "owner" }],
  });
  const [notification] = await server.readTable("notifications");

  const members = await server.readTable("members");
  const [session] = await owner.requestOk("GET", "/account/sessions");
  const identifiers = {
    pageId,
    childId,
    trashedId,
    linkToken,
    commentId,
    notificationId: notification.id,
    editorPageId: await editor.createPage(),
    spaceId: await owner.createSpace(),
    sessionId: session.id,
    memberIds: Object.fromEntries(members.map(({ email, id }) => [email.split("@")[0], id])),
  };
  return { accounts, identifiers, snapshot: await captureDatabase(server.database) };
}

/** A new server whose database holds only the template's rows. */
async function createFixture(dialect, storage, { accounts, identifiers, snapshot }) {
  await restoreDatabase(snapshot, storage);
  const { payments } = await startStripeServer();
  const server = await startServer(dialect, { storage, ai: createEchoAi(), payments });
  const fixture = { ...identifiers };
  for (const kind of EVERYONE) fixture[kind] = accounts[kind].connectTo(server);
  return fixture;
}

describe.each(DIALECTS)("access on %s", (dialect) => {
  const storage = useSuiteStorage(dialect);
  let template;

  test.each(ACCESS_TABLE)("$route: $name", async ({ allowed, sendAttempt }) => {
    // `startServer` needs a running test, so this cannot be in `beforeAll`.
    template ??= await createTemplate(dialect);
    const fixture = await createFixture(dialect, storage, template);
    const granted = [];
    for (const kind of EVERYONE) {
      if (await sendAttempt(fixture[kind], fixture)) granted.push(kind);
    }
    expect(granted).toEqual(allowed);
  });
});

test("every route has a row in the access table", async () => {
  const { app } = await startServer("SQLite");
  const routes = app.routes.filter(({ method, path }) => method !== "ALL" || !path.endsWith("*"));
  expect(new Set(ACCESS_TABLE.map(({ route }) => route))).toEqual(
    new Set(routes.map(({ method, path }) => `${method} ${path}`)),
  );
});

test.each(["GET /ws/sync", "GET /ws/doc/:id"])(
  "every message of %s has a row in the access table",
  (socketRoute) => {
    const rows = ACCESS_TABLE.filter(({ route }) => route === socketRoute);
    expect(new Set(rows.map(({ name }) => name))).toEqual(new Set(CLIENT_MESSAGE_TYPES));
  },
);
