import { EventEmitter, on, once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

/** A real SMTP server on loopback, which defers its first `failureCount` mails. */
export async function startSmtpServer({ failureCount = 0 } = {}) {
  const inbox = new EventEmitter();
  const mails = on(inbox, "mail");
  const smtpServer = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, password === "p@ss" ? { user: username } : {}),
    async onData(stream, { envelope }, callback) {
      const source = await text(stream);
      if (failureCount-- > 0)
        return callback(Object.assign(new Error("Try later"), { responseCode: 451 }));
      inbox.emit("mail", { recipients: envelope.rcptTo.map(({ address }) => address), source });
      callback();
    },
  });
  // A test may kill the sender in mid-connection.
  smtpServer.on("error", () => {});
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return {
    url: `smtp://sheaf:p%40ss@127.0.0.1:${listener.address().port}`,
    receiveMail: async () => (await mails.next()).value[0],
  };
}
