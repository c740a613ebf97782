import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import { encodeBase64 } from "@sheaf/core/encoding";
import { createId } from "@sheaf/core/ids";
import { encodeContent } from "@sheaf/core/model";
import { describe, expect, test } from "vitest";
import { createSmtpSender, parseProviderSettings } from "../src";
import { DIALECTS } from "./support/databases";
import { startServer, startWithPage } from "./support/server";
import { startSmtpServer } from "@sheaf/test/support/smtp";

const publicUrl = "https://notes.example.com";

function inviteNames(account, documentId, names) {
  const emails = names.map((name) => `${name}@example.com`);
  return account.request("POST", `/documents/${documentId}/members`, { emails, role: "editor" });
}

/** An invitation compacts the document, which is when its blocks are counted. */
async function addBlocks(account, documentId, blockCount) {
  const blocks = Array(blockCount).fill({ type: "divider", props: {}, runs: null });
  const update = encodeContent({ title: "", page: DEFAULT_PAGE_PROPS, blocks });
  expect(await account.writeContent(documentId, encodeBase64(update))).toMatchObject({
    status: "done",
  });
  await account.invite(documentId, "reader@example.com");
}

const readPlan = async (account) => (await account.readFeed()).user.plan;

describe.each(DIALECTS)("plans on %s", (dialect) => {
  test("new documents wait only while the account is past twice the block limit", async () => {
    const { ada, pageId } = await startWithPage(dialect);
    await addBlocks(ada, pageId, 2000);
    await addBlocks(ada, await ada.createPage(), 1);
    const change = ada.createPageChange();
    expect(await ada.push(change)).toMatchObject({ status: "retry", code: "block_limit" });
    expect(await ada.writeContent(pageId)).toMatchObject({ status: "done" });

    await ada.updatePage(pageId, { isTrashed: true });
    expect(await ada.push(change)).toMatchObject({ status: "done" });
  });

  test("a page has three collaborators, counting those of its ancestors", async () => {
    const { ada, pageId } = await startWithPage(dialect);
    const childId = await ada.createPage({ parentId: pageId });
    await inviteNames(ada, pageId, ["a", "b"]);
    expect((await inviteNames(ada, childId, ["b", "c"])).status).toBe(200);
    expect((await inviteNames(ada, childId, ["d"])).body.code).toBe("collaborator_limit");
    expect((await inviteNames(ada, pageId, ["d"])).body.code).toBe("collaborator_limit");
    const { usage } = await ada.requestOk("GET", "/billing/entitlement");
    expect(usage.collaboratorsPerDocument).toBe(3);
  });

  test("the operator grants and withdraws Pro", async () => {
    const { server, ada, bob } = await startWithPage(dialect);
    await server.runAdmin("set-plan", "Ada@Example.com", "pro");
    expect([await readPlan(ada), await readPlan(bob)]).toEqual(["pro", "free"]);
    await server.runAdmin("set-plan", "ada@example.com", "free");
    expect(await readPlan(ada)).toBe("free");
  });

  test("DEFAULT_PLAN=pro covers existing and new accounts", async () => {
    const { server, ada } = await startWithPage(dialect);
    await server.close();
    const settings = { publicUrl, defaultPlan: "pro" };
    const restarted = await startServer(dialect, { storage: server.storage, settings });
    expect(await readPlan(ada.connectTo(restarted))).toBe("pro");
    expect(await readPlan(await restarted.signIn("eve"))).toBe("pro");
  });
});

test("a move can't pass the collaborator limit", async () => {
  const { ada, pageId } = await startWithPage("SQLite");
  const otherId = await ada.createPage();
  await inviteNames(ada, pageId, ["a", "b"]);
  await inviteNames(ada, otherId, ["c", "d"]);
  expect(await ada.updatePage(otherId, { parentId: pageId })).toMatchObject({
    status: "refused",
    code: "collaborator_limit",
  });
  expect((await ada.findDocument(otherId)).record.parentId).toBeNull();
});

test("after Pro ends, a page keeps its collaborators and gains none", async () => {
  const { server, ada, pageId } = await startWithPage("SQLite");
  await server.runAdmin("set-plan", "ada@example.com", "pro");
  await inviteNames(ada, pageId, ["a", "b", "c", "d"]);
  await server.runAdmin("set-plan", "ada@example.com", "free");
  expect((await inviteNames(ada, pageId, ["d"])).status).toBe(200);
  expect((await inviteNames(ada, pageId, ["e"])).status).toBe(402);
});

test.each([
  [["set-plan", "nobody@example.com", "pro"], "No account has the address"],
  [["set-plan", "ada@example.com", "gold"], "The plan must be free or pro"],
  [[], "Usage: npm run admin"],
])("the admin command %j names its fault", async (args, message) => {
  const server = await startServer("SQLite");
  await expect(server.runAdmin(...args)).rejects.toThrow(message);
});

test.each([
  [{ AI_URL: "http://localhost:11434/v1" }, "AI_MODEL is not set"],
  [{ AI_MODEL: "model" }, "AI_MODEL needs AI_URL or AI_API_KEY"],
  [{ AI_PROVIDER: "Anthropic", AI_MODEL: "model" }, "AI_API_KEY is not set"],
  [{ STRIPE_SECRET_KEY: "key" }, "STRIPE_WEBHOOK_SECRET is not set"],
  [{ DEFAULT_PLAN: "gold" }, "DEFAULT_PLAN must"],
])("the settings %j are refused", (environment, message) => {
  expect(() => parseProviderSettings(environment)).toThrow(message);
});

test("a support message is mailed with the app's version and the user as reply-to", async () => {
  const smtp = await startSmtpServer();
  const server = await startServer("SQLite", {
    settings: { publicUrl, supportEmail: "help@example.com" },
  });
  const ada = await server.signIn("ada");
  await ada.requestOk("POST", "/support", { id: createId(), message: "Help", appVersion: "1.2.3" });
  await createSmtpSender(smtp.url, "notes@example.com").send(server.mails.at(-1));
  expect(await smtp.receiveMail()).toEqual({
    recipients: ["help@example.com"],
    source: expect.stringMatching(/^Reply-To: ada@example.com.*Help.*App version: 1.2.3/ms),
  });
});

test("a repeated support message is stored and mailed once", async () => {
  const server = await startServer("SQLite", {
    settings: { publicUrl, supportEmail: "help@example.com" },
  });
  const ada = await server.signIn("ada");
  const request = { id: createId(), message: "Help", appVersion: "1.2.3" };
  await ada.requestOk("POST", "/support", request);
  await ada.requestOk("POST", "/support", request);
  expect(await server.readTable("supportMessages")).toMatchObject([request]);
  expect(server.mails.filter(({ to }) => to === "help@example.com")).toHaveLength(1);
});
