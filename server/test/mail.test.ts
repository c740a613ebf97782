import { describe, expect, test } from "vitest";
import { createSmtpSender } from "../src";
import { DIALECTS } from "./support/databases";
import { startServer } from "./support/server";
import { startSmtpServer } from "@sheaf/test/support/smtp";

const FROM = "Sheaf <notes@example.com>";

test("a mail that the SMTP server defers is sent again", async () => {
  const smtp = await startSmtpServer({ failureCount: 2 });
  const server = await startServer("SQLite", {
    mail: createSmtpSender(smtp.url, FROM),
    timings: { mailRetryDelayMs: 1 },
  });
  await server.request("POST", "/auth/otp", { email: "ada@example.com" });
  expect(await smtp.receiveMail()).toEqual({
    recipients: ["ada@example.com"],
    source: expect.stringMatching(/Your sign-in code is \d{6}/),
  });
});

describe.each(DIALECTS)("the mail queue on %s", (dialect) => {
  test("mail that a stopped server could not send is sent once by its successors", async () => {
    const mail = { send: () => Promise.reject(new Error("The mail server is down")) };
    const stopped = await startServer(dialect, { mail });
    const emails = ["ada", "bob", "cy"].map((name) => `${name}@example.com`);
    for (const email of emails) await stopped.request("POST", "/auth/otp", { email });
    await stopped.close();
    const options = { storage: stopped.storage, timings: { mailRetryDelayMs: 1 } };
    const servers = [await startServer(dialect, options)];
    if (dialect === "PostgreSQL") servers.push(await startServer(dialect, options));

    await stopped.database.queries.updateTable("mails").set({ dueAt: 0 }).execute();

    await expect.poll(() => stopped.readTable("mails")).toEqual([]);
    expect(servers.flatMap(({ mails }) => mails.map(({ to }) => to)).sort()).toEqual(emails);
  });
});

test("a full mail queue refuses the request", async () => {
  const mail = { send: () => Promise.reject(new Error("The mail server is down")) };
  const server = await startServer("SQLite", { mail, limits: { queuedMails: 1 } });
  const requestCode = () => server.request("POST", "/auth/otp", { email: "ada@example.com" });
  expect([(await requestCode()).status, (await requestCode()).status]).toEqual([200, 503]);
});

test("line breaks in a subject add no header", async () => {
  const smtp = await startSmtpServer();
  await createSmtpSender(smtp.url, FROM).send({
    to: "ada@example.com",
    subject: "Title\r\nBcc: eve@example.com",
    text: "Text",
  });
  expect(await smtp.receiveMail()).toEqual({
    recipients: ["ada@example.com"],
    source: expect.not.stringMatching(/^Bcc:/m),
  });
});
