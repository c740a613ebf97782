import { expect, test } from "vitest";
import { createDevRoutes } from "../src/dev-routes";
import { Mailbox } from "../src/mailbox";

async function requestMail(url, { remoteAddress = "127.0.0.1", mails = [] } = {}) {
  const mailbox = new Mailbox(() => {});
  for (const mail of mails) await mailbox.send(mail);
  return createDevRoutes(mailbox).request(url, {}, { incoming: { socket: { remoteAddress } } });
}

function createMail(to, text) {
  return { to, subject: "Hello", text };
}

test("/dev/mail.json lists one address's mail, newest first", async () => {
  const mails = [
    createMail("maya@example.com", "first"),
    createMail("theo@example.com", "other"),
    createMail("maya@example.com", "second"),
  ];

  const response = await requestMail("/dev/mail.json?to=Maya@Example.com", { mails });

  expect(await response.json()).toEqual([mails[2], mails[0]]);
});

test("/dev/mail escapes markup in a mail", async () => {
  const response = await requestMail("/dev/mail", {
    mails: [createMail("maya@example.com", "<b>Trips</b>")],
  });

  expect(await response.text()).toContain("&lt;b&gt;Trips&lt;/b&gt;");
});

test("/dev refuses a remote address other than loopback", async () => {
  const response = await requestMail("/dev/mail.json", { remoteAddress: "192.0.2.7" });

  expect(response.status).toBe(403);
});

test("/dev refuses a host name other than loopback", async () => {
  const response = await requestMail("http://other.example/dev/mail.json");

  expect(response.status).toBe(403);
});
