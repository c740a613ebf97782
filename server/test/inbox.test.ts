import { getPreferenceId } from "@sheaf/core/ids";
import { INBOX_MAIL_PREFERENCE } from "@sheaf/core/records";
import { describe, expect, test } from "vitest";
import { MAIL_DELAY_MS } from "../src/inbox/notifications";
import { createRecordChange } from "./support/account";
import { DIALECTS } from "./support/databases";
import { startWithPage } from "./support/server";

async function listNotifications(account) {
  const { records } = await account.readFeed();
  return records.flatMap(({ entity, record }) => (entity === "notification" && record) || []);
}

describe.each(DIALECTS)("the inbox on %s", (dialect) => {
  /** Ada has mentioned Bob. */
  async function startWithMention() {
    const { server, ada, bob, pageId } = await startWithPage(dialect);
    const memberId = await ada.share(pageId, bob);
    const mentionUser = ({ user }, fields = {}) =>
      ada.addComment(pageId, { mentions: [{ userId: user.id, name: "name" }], ...fields });
    async function collectMails(elapsedMs = MAIL_DELAY_MS) {
      server.mails.length = 0;
      server.clock.time += elapsedMs;
      await server.runMaintenance();
      return server.mails;
    }
    const threadId = await mentionUser(bob, { body: "First" });
    return { server, ada, bob, pageId, memberId, threadId, mentionUser, collectMails };
  }

  test("a reply notifies the others in its thread", async () => {
    const { ada, bob, pageId, threadId } = await startWithMention();
    await bob.addComment(pageId, { parentCommentId: threadId, body: "Yes" });
    expect(await listNotifications(ada)).toMatchObject([
      { kind: "reply", threadId, actorName: "bob", text: "Yes" },
    ]);
  });

  test("a mention of someone without access tells them nothing", async () => {
    const { server, mentionUser } = await startWithMention();
    const stranger = await server.signIn("stranger");
    await mentionUser(stranger);
    expect(await listNotifications(stranger)).toEqual([]);
  });

  test("editing a comment does not repeat its mention", async () => {
    const { ada, bob, threadId } = await startWithMention();
    await ada.push(createRecordChange("comment", threadId, 1, { body: "Edited" }));
    expect(await listNotifications(bob)).toHaveLength(1);
  });

  test("deleting a comment withdraws its notifications", async () => {
    const { ada, bob, threadId } = await startWithMention();
    await ada.push(createRecordChange("comment", threadId, 1, { isDeleted: true }));
    expect(await listNotifications(bob)).toEqual([]);
  });

  test("unread notifications are mailed together, once, after the delay", async () => {
    const { bob, mentionUser, collectMails } = await startWithMention();
    expect(await collectMails(MAIL_DELAY_MS - 1)).toEqual([]);
    await mentionUser(bob, { body: "Second" });
    expect(await collectMails(1)).toMatchObject([
      { to: bob.user.email, text: expect.stringMatching(/First.*Second/s) },
    ]);
    expect(await collectMails()).toEqual([]);
  });

  test.each([
    [
      "was read",
      async ({ bob }) =>
        bob.push(
          createRecordChange("notification", (await listNotifications(bob))[0].id, 1, {
            isRead: true,
          }),
        ),
    ],
    [
      "is turned off",
      ({ bob }) =>
        bob.push(
          createRecordChange("preference", getPreferenceId(bob.user.id, INBOX_MAIL_PREFERENCE), 0, {
            key: INBOX_MAIL_PREFERENCE,
            value: false,
          }),
        ),
    ],
    [
      "belongs to a removed member",
      ({ ada, memberId }) => ada.requestOk("DELETE", `/members/${memberId}`),
    ],
  ])("nothing is mailed that %s", async (_name, prepare) => {
    const fixture = await startWithMention();
    await prepare(fixture);
    expect(await fixture.collectMails()).toEqual([]);
  });

  test("markup in a name or comment is mailed as plain text, under a one-line subject", async () => {
    const { ada, bob, mentionUser, collectMails } = await startWithMention();
    await collectMails();
    await ada.requestOk("PATCH", "/account", { displayName: "<b>Ada</b>\nBcc: x" });
    await mentionUser(bob, { body: "<img src=x>" });
    expect(await collectMails()).toEqual([
      {
        to: bob.user.email,
        subject: "<b>Ada</b> Bcc: x mentioned you in “Untitled”",
        text: expect.stringContaining("<img src=x>"),
      },
    ]);
  });
});
