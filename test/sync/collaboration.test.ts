import { createId } from "@sheaf/core/ids";
import { LIMIT_MESSAGES, LIMITS } from "@sheaf/core/limits";
import { getPresenceColorIndex } from "@sheaf/core/tokens";
import { expect, test } from "vitest";
import { startCluster } from "../support/cluster";
import { createPage, readBlockTexts } from "../support/pages";
import { sharePage } from "../support/sharing";
import { syncDevices } from "../support/test-device";
import { waitUntilPasses } from "../support/wait";

/** "Trips", with the sub-page "Lisbon", is shared with Theo. */
async function startSharedPage(role = "editor") {
  const settings = { publicUrl: "https://notes.example.com", defaultPlan: "pro" };
  const { addDevice } = await startCluster({ settings });
  const [owner, member] = [await addDevice("maya"), await addDevice("theo")];
  const pageId = await createPage(owner.client, "Trips", { blocks: ["Pack"] });
  const childId = await createPage(owner.client, "Lisbon", { parentId: pageId, blocks: ["Tram"] });
  const memberId = await sharePage(owner, member, pageId, role);
  return { addDevice, owner, member, pageId, childId, memberId };
}

async function addComment({ client }, documentId, body, options = {}) {
  const id = createId();
  await client.comments.add({ id, documentId, body, ...options });
  return id;
}

async function readThreadBodies({ client }, documentId) {
  const threads = await client.comments.listThreads(documentId);
  return threads.map(({ comments }) => comments.map(({ body }) => body));
}

function readRecoveredTexts({ client, notices }) {
  return readBlockTexts(client, notices.find(({ kind }) => kind === "recovered").documentId);
}

test("five people who type in one paragraph at once end with the same text", async () => {
  const { addDevice, owner, member, pageId } = await startSharedPage();
  const devices = [owner, member];
  for (const name of ["rita", "sam", "ines"]) {
    devices.push(await addDevice(name));
    await sharePage(owner, devices.at(-1), pageId, "editor");
  }
  const editors = await Promise.all(devices.map((device) => device.openEditor(pageId)));
  await Promise.all(
    editors.map(async (editor, index) => {
      for (let count = 0; count < 30; count++) {
        await editor.type(String(index));
        await new Promise(setImmediate);
      }
    }),
  );
  await syncDevices(...devices);

  const [text] = editors[0].blockTexts;
  expect(editors.map(({ blockTexts }) => blockTexts)).toEqual(Array(5).fill([text]));
  expect([...text.slice("Pack".length)].sort().join("")).toBe(
    [..."01234"].map((digit) => digit.repeat(30)).join(""),
  );
});

test("a new member receives old, unchanged sub-pages and comments", async () => {
  const { addDevice, owner, pageId, childId } = await startSharedPage();
  await addComment(owner, childId, "Old comment");
  const newcomer = await addDevice("rita");
  await createPage(newcomer.client, "Moves the cursor past the comment");
  await syncDevices(owner, newcomer);
  await sharePage(owner, newcomer, pageId, "commenter");
  expect(await readBlockTexts(newcomer.client, childId)).toEqual(["Tram"]);
  expect(await readThreadBodies(newcomer, childId)).toEqual([["Old comment"]]);
});

test.each([
  ["is removed", ({ owner, memberId }) => owner.client.sharing.removeMember(memberId)],
  [
    "has it moved out of the shared parent",
    ({ owner, childId }) => owner.client.documents.move({ id: childId, parentId: null }),
  ],
])(
  "a member with a page open who %s keeps and receives nothing of it",
  async (_name, revokeAccess) => {
    const shared = await startSharedPage();
    const { owner, member, childId } = shared;
    await addComment(owner, childId, "@theo", {
      mentions: [{ userId: member.session.user.id, name: "theo" }],
    });
    const [ownerEditor, memberEditor] = [
      await owner.openEditor(childId),
      await member.openEditor(childId),
    ];
    await waitUntilPasses(async () =>
      expect(await member.client.presence.list(childId)).toHaveLength(1),
    );
    await revokeAccess(shared);
    await ownerEditor.type(" secret");
    await syncDevices(owner, member);

    expect(memberEditor.blockTexts).toEqual(["Tram"]);
    for (const table of ["content_updates", "blocks", "comments", "notifications"]) {
      expect(member.query(`select * from ${table} where document_id = ?`, childId), table).toEqual(
        [],
      );
    }
  },
);

test("a thread written offline arrives with its edit, replies, reaction and state", async () => {
  const { owner, member, pageId } = await startSharedPage("commenter");
  const { comments } = member.client;
  await member.setOnline(false);
  const threadId = await addComment(member, pageId, "Draft");
  await comments.edit(threadId, { body: "Question" });
  for (const body of ["One", "Two", "Three"]) await addComment(member, pageId, body, { threadId });
  await comments.setReaction(threadId, "❤️", true);
  await comments.setResolved(threadId, true);
  await member.setOnline(true);
  await syncDevices(owner, member);
  expect(await owner.client.comments.listThreads(pageId)).toMatchObject([
    {
      resolved: true,
      comments: [
        { body: "Question", isEdited: true, reactions: [{ emoji: "❤️" }] },
        { body: "One" },
        { body: "Two" },
        { body: "Three" },
      ],
    },
  ]);
});

test("a reply written offline outlives the deletion of the comment that it answers", async () => {
  const { owner, member, pageId } = await startSharedPage();
  const threadId = await addComment(owner, pageId, "Question");
  await syncDevices(owner, member);
  await member.setOnline(false);
  await addComment(member, pageId, "Answer", { threadId });
  await owner.client.comments.delete(threadId);
  await syncDevices(owner);
  await member.setOnline(true);
  await syncDevices(owner, member);
  expect(await readThreadBodies(owner, pageId)).toEqual([["Answer"]]);
});

test.each([
  ["the feed", ({ method }) => method === "POST"],
  ["a refusal", ({ method }) => method === "GET"],
])("unsent comments are recovered when %s reports the removal", async (_name, isHeldBack) => {
  const { owner, member, pageId, memberId } = await startSharedPage("commenter");
  await member.setOnline(false);
  const threadId = await addComment(member, pageId, "Question", {
    anchor: { blockId: "block", range: null, quote: "Pack" },
  });
  await addComment(member, pageId, "Afterthought", { threadId });
  await member.client.comments.setReaction(threadId, "👍", true);
  await owner.client.sharing.removeMember(memberId);
  member.wrapTransport = (transport) => ({
    ...transport,
    request: (request) =>
      isHeldBack(request)
        ? Promise.reject(new TypeError("fetch failed"))
        : transport.request(request),
  });
  await member.restart();
  await member.setOnline(true);

  expect(await waitUntilPasses(() => readRecoveredTexts(member))).toEqual([
    "Pack",
    "Question",
    "Afterthought",
  ]);
  expect(member.query("select * from pending_changes where queue_id = ?", pageId)).toEqual([]);
});

test("an edit of a comment that another device deleted is recovered", async () => {
  const { addDevice, owner, pageId } = await startSharedPage();
  const laptop = await addDevice("maya");
  const id = await addComment(owner, pageId, "Draft");
  await syncDevices(owner, laptop);
  await laptop.setOnline(false);
  await laptop.client.comments.edit(id, { body: "Rewritten" });
  await owner.client.comments.delete(id);
  await syncDevices(owner);
  await laptop.setOnline(true);
  await syncDevices(owner, laptop);
  expect(await readRecoveredTexts(laptop)).toEqual(["Rewritten"]);
});

test("an editor demoted while offline has their words recovered and their comment sent", async () => {
  const { owner, member, pageId, memberId } = await startSharedPage();
  await member.setOnline(false);
  await (await member.openEditor(pageId)).type(" light");
  await addComment(member, pageId, "Still welcome");
  await owner.client.sharing.setRole(memberId, "commenter");
  await member.setOnline(true);
  await syncDevices(owner, member);
  expect(await readRecoveredTexts(member)).toEqual(["Pack light"]);
  expect(await readBlockTexts(owner.client, pageId)).toEqual(["Pack"]);
  expect(await readThreadBodies(owner, pageId)).toEqual([["Still welcome"]]);
});

test("a comment past the limit is refused at once", async () => {
  const { owner, pageId } = await startSharedPage();
  await expect(addComment(owner, pageId, "x".repeat(LIMITS.commentLength + 1))).rejects.toThrow(
    LIMIT_MESSAGES.commentLength,
  );
});

test("the unread count syncs between a user's devices", async () => {
  const { addDevice, owner, member, pageId } = await startSharedPage();
  const phone = await addDevice("theo");
  await addComment(owner, pageId, "@theo", {
    mentions: [{ userId: member.session.user.id, name: "theo" }],
  });
  await syncDevices(owner, member, phone);
  expect(await phone.client.inbox.getUnreadCount()).toBe(1);
  await member.client.inbox.markAllRead();
  await syncDevices(member, phone);
  expect(await phone.client.inbox.getUnreadCount()).toBe(0);
});

test.each([
  ["someone else's edit marks a page and its parent", "owner", 2],
  ["one's own edit marks nothing", "member", 0],
])("after a visit, %s", async (_name, author, expectedCount) => {
  const shared = await startSharedPage();
  const { owner, member, pageId, childId } = shared;
  for (const id of [pageId, childId]) await member.client.sharing.recordVisit(id);
  const editor = await shared[author].openEditor(childId);
  await editor.type(" 28");
  await editor.close();
  await syncDevices(owner, member);
  expect(await member.client.sharing.listChangedIds()).toHaveLength(expectedCount);
});

test("a listener that subscribes during a reset, as a reopened editor does, does not receive it", async () => {
  const { owner, member, pageId, memberId } = await startSharedPage();
  await member.openEditor(pageId);
  const laterEvents = [];
  let resetEvent;
  member.client.subscribe((event) => {
    if (event.type !== "reset" || resetEvent) return;
    resetEvent = event;
    member.client.subscribe((laterEvent) => laterEvents.push(laterEvent));
  });
  await owner.client.sharing.setRole(memberId, "commenter");
  await syncDevices(member);
  expect(resetEvent).toBeDefined();
  expect(laterEvents).not.toContain(resetEvent);
});

test("eight people in one document have eight colours", async () => {
  const { addDevice, owner, member, pageId } = await startSharedPage();
  for (const device of [owner, member]) await device.openEditor(pageId);
  for (const name of ["ada", "bob", "cleo", "dan", "eve", "finn"]) {
    const device = await addDevice(name);
    await sharePage(owner, device, pageId, "editor");
    await device.openEditor(pageId);
  }
  await expect.poll(() => owner.client.presence.list(pageId)).toHaveLength(7);

  const others = await owner.client.presence.list(pageId);
  const ownIndex = getPresenceColorIndex(owner.session.user.id);
  expect(new Set([ownIndex, ...others.map(({ colorIndex }) => colorIndex)]).size).toBe(8);
});

test.each([
  [false, ["pageId"]],
  [true, ["pageId", "childId"]],
])("a link with includesSubPages %s makes %j public", async (includesSubPages, expectedKeys) => {
  const { owner, ...ids } = await startSharedPage();
  await owner.client.sharing.setPublicLink(ids.pageId, { includesSubPages });

  const publicIds = await owner.client.sharing.listPublicIds([ids.pageId, ids.childId]);

  expect(publicIds).toEqual(expectedKeys.map((key) => ids[key]));
});
