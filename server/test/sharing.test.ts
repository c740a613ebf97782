import { CLOSE_CODES } from "@sheaf/core/protocol";
import { describe, expect, test } from "vitest";
import { createUpdate, readPulledTitle } from "./support/content";
import { DIALECTS } from "./support/databases";
import { startWithPage } from "./support/server";

const readMembers = async (account, id, afterRevision) =>
  (await account.pull(id, afterRevision)).records.flatMap(({ record }) => record ?? []);

describe.each(DIALECTS)("sharing on %s", (dialect) => {
  test("an invitation is mailed, and waits for its address to sign up", async () => {
    const { server, ada, pageId } = await startWithPage(dialect);
    await ada.writeContent(pageId, createUpdate("Trips"));
    const id = await ada.invite(pageId, " Cy@Example.com", "commenter");
    expect(server.mails.at(-1)).toMatchObject({
      to: "cy@example.com",
      subject: "ada invited you to comment on “Trips”",
      text: expect.stringContaining(`https://notes.example.com/doc/${pageId}?invitation=${id}`),
    });
    const { documents, records } = await (await server.signIn("cy")).readFeed();
    expect(documents).toEqual([]);
    expect(records.find(({ entity }) => entity === "invitation").record).toMatchObject({
      id,
      documentTitle: "Trips",
      role: "commenter",
    });
  });

  test("accepting brings old, unchanged sub-pages and ends the invitation", async () => {
    const { ada, bob, pageId } = await startWithPage(dialect);
    const childId = await ada.createPage({ parentId: pageId });
    await ada.writeContent(childId, createUpdate("Lisbon"));
    const { cursor } = await bob.readFeed();
    const id = await ada.share(pageId, bob);
    expect(await bob.readFeed(cursor)).toMatchObject({
      documents: [{ role: "editor" }, { role: "editor" }],
      records: [{ id, record: null }],
    });
    expect(readPulledTitle(await bob.pull(childId))).toBe("Lisbon");
  });

  test("declining removes the invitation, the document and the member records", async () => {
    const { ada, bob, pageId } = await startWithPage(dialect);
    const id = await ada.invite(pageId, bob.user.email);
    const { cursor } = await bob.readFeed();
    await bob.requestOk("DELETE", `/members/${id}`);
    expect(await bob.readFeed(cursor)).toMatchObject({
      records: [{ id, record: null }],
      removedDocuments: [{ id: pageId, reason: "revoked" }],
    });
    expect(await readMembers(ada, pageId)).toEqual([]);
  });

  test("the members include the owner, and show nothing of an invitee's account", async () => {
    const { ada, bob, pageId } = await startWithPage(dialect);
    await bob.requestOk("PATCH", "/account", { displayName: "Bob" });
    await ada.invite(pageId, bob.user.email);
    const members = (await readMembers(ada, pageId)).sort((first, second) =>
      first.email.localeCompare(second.email),
    );
    expect(members).toMatchObject([
      { userId: ada.user.id, role: "owner", status: "active" },
      { userId: null, displayName: "", status: "invited" },
    ]);
  });

  test("a new display name reaches the member records", async () => {
    const { ada, bob, pageId } = await startWithPage(dialect);
    await ada.share(pageId, bob);
    const { revision } = await ada.pull(pageId);
    await bob.requestOk("PATCH", "/account", { displayName: " <b>Bob</b> " });
    expect(await readMembers(ada, pageId, revision)).toMatchObject([{ displayName: "<b>Bob</b>" }]);
  });

  test("inviting an address again resends the same invitation", async () => {
    const { server, ada, pageId } = await startWithPage(dialect);
    expect(await ada.invite(pageId, "cy@example.com")).toBe(
      await ada.invite(pageId, "cy@example.com"),
    );
    expect(server.mails.filter(({ to }) => to === "cy@example.com")).toHaveLength(2);
  });

  test("invitations are rate-limited", async () => {
    const { ada, pageId } = await startWithPage(dialect, {
      rateLimits: { invitationsPerUser: { points: 1, duration: 60 } },
    });
    const body = { emails: ["a@example.com", "b@example.com"], role: "editor" };
    expect((await ada.request("POST", `/documents/${pageId}/members`, body)).status).toBe(429);
  });

  test("the strongest role wins, and the other remains when it is removed", async () => {
    const { ada, bob, pageId } = await startWithPage(dialect);
    const childId = await ada.createPage({ parentId: pageId });
    await ada.share(childId, bob, "commenter");
    const memberId = await ada.share(pageId, bob, "editor");
    expect((await bob.findDocument(childId)).role).toBe("editor");
    await ada.requestOk("DELETE", `/members/${memberId}`);
    expect(await bob.readFeed()).toMatchObject({
      documents: [{ role: "commenter", record: { id: childId } }],
      removedDocuments: [{ id: pageId, reason: "revoked" }],
    });
  });

  test("moving a page out of a shared parent revokes it and closes its sockets", async () => {
    const { ada, bob, pageId } = await startWithPage(dialect);
    await ada.share(pageId, bob);
    const childId = await bob.createPage({ parentId: pageId });
    const socket = await bob.joinSocket(`/ws/doc/${childId}`);
    await ada.updatePage(childId, { parentId: null });
    expect(await socket.receive()).toEqual({ closeCode: CLOSE_CODES.forbidden });
    expect((await bob.readFeed()).removedDocuments).toEqual([{ id: childId, reason: "revoked" }]);
  });

  test("an editor moves a sub-page only where its readers stay the same", async () => {
    const { server, ada, bob, pageId } = await startWithPage(dialect);
    const cy = await server.signIn("cy");
    await ada.share(pageId, bob);
    const [movedId, plainId, sharedId] = await Promise.all(
      [1, 2, 3].map(() => ada.createPage({ parentId: pageId })),
    );
    await ada.share(sharedId, cy);
    expect(await bob.updatePage(movedId, { parentId: plainId })).toMatchObject({ status: "done" });
    expect(await bob.updatePage(movedId, { parentId: sharedId })).toMatchObject({
      code: "forbidden",
    });
    expect((await ada.findDocument(movedId)).record.parentId).toBe(plainId);
    expect(await cy.pull(movedId)).toBeUndefined();
  });
});
