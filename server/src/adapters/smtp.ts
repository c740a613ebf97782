import { createTransport } from "nodemailer";
import type { MailSender } from "../mail/mail-queue";

const TIMEOUT_MS = 15_000;

/** `url` is `smtp://` or `smtps://`, with the user name and password if the server needs them. */
export function createSmtpSender(url: string, from: string): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, replyTo, subject, text }) {
      await transport.sendMail({
        from,
        to: { name: "", address: to },
        replyTo: replyTo && { name: "", address: replyTo },
        subject,
        text,
      });
    },
  };
}
