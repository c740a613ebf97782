import { expect, test } from "vitest";
import { createSmtpSender } from "../src";
import { startServer } from "./support/server";
import { startSmtpServer } from "./support/smtp";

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
