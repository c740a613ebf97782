import { CODE_REFUSED_MESSAGE } from "@sheaf/core/accounts";
import { decodeJwt, SignJWT, UnsecuredJWT } from "jose";
import { describe, expect, test } from "vitest";
import { DAY_MS, MINUTE_MS } from "../src/settings/tuning";
import { createUpdate } from "./support/content";
import { DIALECTS } from "./support/databases";
import { startServer, startWithPage } from "./support/server";

const email = "ada@example.com";
const password = "correct horse café";
const REFUSED = { status: 401, body: { code: "unauthenticated", message: CODE_REFUSED_MESSAGE } };
const ONE_A_MINUTE = { points: 1, duration: 60 };

const verifyCode = (server, code) => server.request("POST", "/auth/verify", { email, code });
const readSessionStatus = async (account) => (await account.request("GET", "/auth/session")).status;

describe.each(DIALECTS)("accounts on %s", (dialect) => {
  test("the first sign-in creates the account and one personal space", async () => {
    const server = await startServer(dialect);
    await server.signIn("ada");
    const ada = await server.signIn("ada");
    expect(await ada.readFeed()).toMatchObject({
      user: { email, plan: "free", hasPassword: false },
      records: [{ entity: "space", record: { id: ada.spaceId, name: "Personal" } }],
    });
  });

  test("addresses ignore letter case and stray spaces", async () => {
    const server = await startServer(dialect);
    const code = await server.requestCode("  Ada@Example.COM ");
    expect((await verifyCode(server, code)).body.user.email).toBe(email);
  });

  test("a code works once, even when it is sent twice at the same time", async () => {
    const server = await startServer(dialect);
    const code = await server.requestCode(email);
    const responses = await Promise.all([verifyCode(server, code), verifyCode(server, code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test("a code expires after 10 minutes", async () => {
    const server = await startServer(dialect);
    const code = await server.requestCode(email);
    server.clock.time += 10 * MINUTE_MS;
    expect(await verifyCode(server, code)).toMatchObject(REFUSED);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])("after %i wrong tries the right code is answered %i", async (wrongCount, status) => {
    const server = await startServer(dialect);
    const code = await server.requestCode(email);
    for (let index = 0; index < wrongCount; index++) {
      expect(await verifyCode(server, code === "000000" ? "000001" : "000000")).toMatchObject(
        REFUSED,
      );
    }
    expect((await verifyCode(server, code)).status).toBe(status);
  });

  test("a password signs in, however its accents are encoded", async () => {
    const { server, ada } = await startWithPage(dialect);
    await ada.requestOk("PUT", "/account/password", { password });
    const { body } = await server.request("POST", "/auth/login", {
      email,
      password: password.normalize("NFD"),
    });
    expect(body.user).toEqual({ ...ada.user, hasPassword: true });
  });

  test.each(["/auth/otp", "/auth/verify", "/auth/login"])(
    "%s does not reveal who has an account",
    async (path) => {
      const { server, ada, bob } = await startWithPage(dialect);
      await ada.requestOk("PUT", "/account/password", { password });
      const answers = new Set();
      for (const address of [email, bob.user.email, "nobody@example.com"]) {
        const { status, body } = await server.request("POST", path, {
          email: address,
          code: "123456",
          password: "wrong",
        });
        answers.add(JSON.stringify([status, body]));
      }
      expect(answers.size).toBe(1);
    },
  );

  test("a device can sign another one out", async () => {
    const server = await startServer(dialect);
    const [laptop, phone] = [await server.signIn("ada"), await server.signIn("ada")];
    const sessions = await laptop.requestOk("GET", "/account/sessions");
    await laptop.requestOk(
      "DELETE",
      `/account/sessions/${sessions.find(({ isCurrent }) => !isCurrent).id}`,
    );
    expect([await readSessionStatus(laptop), await readSessionStatus(phone)]).toEqual([200, 401]);
  });

  test("a session expires only after 180 days without use", async () => {
    const { server, ada, bob } = await startWithPage(dialect);
    server.clock.time += 100 * DAY_MS;
    await ada.readFeed();
    server.clock.time += 80 * DAY_MS;
    expect([await readSessionStatus(ada), await readSessionStatus(bob)]).toEqual([200, 401]);
  });

  test("deleting an account removes its data, and its pages from their readers", async () => {
    const { server, ada, bob, pageId } = await startWithPage(dialect);
    await ada.writeContent(pageId);
    await ada.share(pageId, bob);
    await bob.share(await bob.createPage(), ada);
    await ada.requestOk("DELETE", "/account");
    expect(await readSessionStatus(ada)).toBe(401);
    expect((await bob.readFeed()).removedDocuments).toEqual([{ id: pageId, reason: "purged" }]);
    for (const table of ["updates", "snapshots", "members"])
      expect(await server.readTable(table)).toEqual([]);
    for (const table of ["users", "spaces", "documents"])
      expect(await server.readTable(table)).toHaveLength(1);
  });

  test.each([
    ["codesPerAddress", "/auth/otp", "ADA@example.com"],
    ["codesPerIp", "/auth/otp", "bob@example.com"],
    ["signInsPerAddress", "/auth/verify", email],
    ["signInsPerAddress", "/auth/login", email],
    ["signInsPerIp", "/auth/login", "bob@example.com"],
  ])("%s limits %s", async (name, path, secondEmail) => {
    const server = await startServer(dialect, { rateLimits: { [name]: ONE_A_MINUTE } });
    await server.request("POST", path, { email, password, code: "123456" });
    const response = await server.request("POST", path, {
      email: secondEmail,
      password,
      code: "123456",
    });
    expect(response).toMatchObject({ status: 429, body: { code: "rate_limited" } });
    expect(Number(response.headers.get("Retry-After"))).toBeGreaterThan(0);
  });
});

test.each([
  [0, "192.0.2.1", "192.0.2.2", 429],
  [1, "192.0.2.1", "192.0.2.2", 200],
  [1, "192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9", 429],
])(
  "with %i trusted proxies, X-Forwarded-For %j and then %j is answered %i",
  async (trustedProxyCount, first, second, status) => {
    const server = await startServer("SQLite", {
      settings: { trustedProxyCount },
      rateLimits: { codesPerIp: ONE_A_MINUTE },
    });
    await server.request("POST", "/auth/otp", { email }, { "X-Forwarded-For": first });
    expect(
      (await server.request("POST", "/auth/otp", { email }, { "X-Forwarded-For": second })).status,
    ).toBe(status);
  },
);

test("a token that this server did not sign is refused", async () => {
  const { ada } = await startWithPage("SQLite");
  const claims = decodeJwt(ada.token);
  const forgedToken = await new SignJWT(claims)
    .setProtectedHeader({ alg: "HS256" })
    .sign(new Uint8Array(32));
  for (const token of [forgedToken, new UnsecuredJWT(claims).encode(), "a.b.c"]) {
    ada.token = token;
    expect(await readSessionStatus(ada)).toBe(401);
  }
});

test.each([
  ["setting the first password keeps", [password], 200],
  ["changing the password revokes", [password, "battery staple"], 401],
])("%s the user's other sessions", async (_name, passwords, expectedStatus) => {
  const server = await startServer("SQLite");
  const sessions = [];
  for (const name of ["ada", "ada", "grace"]) sessions.push(await server.signIn(name));

  for (const password of passwords)
    await sessions[0].requestOk("PUT", "/account/password", { password });

  expect(await Promise.all(sessions.map(readSessionStatus))).toEqual([200, expectedStatus, 200]);
});

test("a code is stored as a hash", async () => {
  const server = await startServer("SQLite");
  const code = await server.requestCode(email);
  expect(JSON.stringify(await server.readTable("signInCodes"))).not.toMatch(
    new RegExp(`\\b${code}\\b`),
  );
});

test("the log holds no token, address or content", async () => {
  const { server, ada, pageId } = await startWithPage("SQLite");
  const update = createUpdate();
  await ada.writeContent(pageId, update);
  const log = JSON.stringify(server.logEntries);
  expect(log).toContain("/auth/verify");
  for (const secret of [ada.token, email, update]) expect(log).not.toContain(secret);
});
