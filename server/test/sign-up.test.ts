import { expect, test } from "vitest";
import { startServer } from "./support/server";

function startWithList(signUpList, storage?) {
  const settings = { publicUrl: "https://notes.example.com", signUpList };
  return startServer("SQLite", { settings, storage });
}

async function receivesCode(server, email) {
  expect((await server.request("POST", "/auth/otp", { email })).status).toBe(200);
  return /\d{6}/.test(server.mails.at(-1).text);
}

test.each([
  ["ada@example.com", true],
  ["Ada@EXAMPLE.com", true],
  ["cy@home.org", true],
  ["bob@home.org", false],
  ["ada@notexample.com", false],
])("with a domain and an address listed, %s gets a code: %s", async (email, expected) => {
  const server = await startWithList(["example.com", "cy@home.org"]);
  expect(await receivesCode(server, email)).toBe(expected);
});

test.each([
  [["example.com", "invited"], true],
  [["example.com"], false],
])("with the list %j, an invited outsider gets a code: %s", async (signUpList, expected) => {
  const server = await startWithList(signUpList);
  const ada = await server.signIn("ada");
  await ada.invite(await ada.createPage(), "bob@home.org");
  expect(await receivesCode(server, "bob@home.org")).toBe(expected);
});

test("an existing account signs in whatever the list says", async () => {
  const openServer = await startWithList(undefined);
  const ada = await openServer.signIn("ada");
  const server = await startWithList(["invited"], openServer.storage);
  expect((await server.signIn("ada")).user.id).toBe(ada.user.id);
});

test("a code from before the restriction creates no account", async () => {
  const email = "ada@example.com";
  const openServer = await startWithList(undefined);
  const code = await openServer.requestCode(email);
  const server = await startWithList(["invited"], openServer.storage);
  expect((await server.request("POST", "/auth/verify", { email, code })).status).toBe(403);
});

test("the address of a deleted account gets a new id", async () => {
  const server = await startWithList(undefined);
  const ada = await server.signIn("ada");
  await ada.requestOk("DELETE", "/account");
  expect((await server.signIn("ada")).user.id).not.toBe(ada.user.id);
});
