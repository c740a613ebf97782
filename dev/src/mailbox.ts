import type { Mail, MailSender } from "@sheaf/server";

export type ReceivedMail = Pick<Mail, "to" | "subject" | "text">;

/** A stand-in for SMTP. It prints each mail and keeps it in memory. */
export class Mailbox implements MailSender {
  private readonly mails: ReceivedMail[] = [];

  constructor(private readonly printText: (text: string) => void) {}

  async send({ to, subject, text }: Mail): Promise<void> {
    this.mails.push({ to, subject, text });
    this.printText(`\nMail to ${to}: ${subject}\n${text}\n`);
  }

  /** Newest first. Without `recipient`, lists the mail to all addresses. */
  listMails(recipient?: string): ReceivedMail[] {
    const address = recipient?.trim().toLowerCase();
    return this.mails.filter((mail) => !address || mail.to === address).reverse();
  }
}
