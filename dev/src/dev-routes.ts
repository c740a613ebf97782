import { getConnInfo } from "@hono/node-server/conninfo";
import { Hono, type MiddlewareHandler } from "hono";
import { html } from "hono/html";
import type { Mailbox, ReceivedMail } from "./mailbox";

const LOOPBACK_ADDRESSES = ["127.0.0.1", "::1", "::ffff:127.0.0.1"];
const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

/** The mail holds sign-in codes. Checking the Host header too stops DNS rebinding. */
const requireLoopback: MiddlewareHandler = async (context, next) => {
  const isLoopback =
    LOOPBACK_ADDRESSES.includes(getConnInfo(context).remote.address ?? "") &&
    LOOPBACK_HOSTNAMES.includes(new URL(context.req.url).hostname);
  return isLoopback ? next() : context.text("/dev answers only on localhost", 403);
};

/** The sign-in screen shows `hint` under the code field. */
const addMailHint: MiddlewareHandler = async (context, next) => {
  await next();
  if (context.res.status !== 200) return;
  const mailUrl = `http://localhost:${new URL(context.req.url).port}/dev/mail`;
  const hint = `This is a development server, so no mail is sent. Your code is in its terminal and at ${mailUrl}`;
  const body = (await context.res.json()) as object;
  context.res = Response.json({ ...body, hint });
};

function renderMailPage(mails: ReceivedMail[]): ReturnType<typeof html> {
  const articles = mails.map(
    (mail) =>
      html`<article>
        <h2>${mail.subject}</h2>
        <p>To ${mail.to}</p>
        <pre>${mail.text}</pre>
      </article>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <meta name="color-scheme" content="light dark" />
      <title>Development mail</title>
      <style>
        body {
          font: 16px/1.5 system-ui;
          max-width: 40rem;
          margin: 2rem auto;
          padding: 0 1rem;
        }
        article {
          border-top: 1px solid GrayText;
        }
        pre {
          font: inherit;
          white-space: pre-wrap;
        }
      </style>
      <h1>Development mail</h1>
      ${articles.length > 0 ? articles : "No mail yet. Ask for a sign-in code, then reload this page."}
    </html>`;
}

/** The routes that the dev entry point puts in front of the server's. */
export function createDevRoutes(mailbox: Mailbox): Hono {
  return new Hono()
    .use("/dev/*", requireLoopback)
    .get("/dev/mail", (context) => context.html(renderMailPage(mailbox.listMails())))
    .get("/dev/mail.json", (context) => context.json(mailbox.listMails(context.req.query("to"))))
    .post("/auth/otp", addMailHint);
}
