import { encodeBase64 } from "@sheaf/core/encoding";
import type { ExportedFile, MailBody } from "@sheaf/formats/exporter";
import { showToast } from "../../ui/toast";
import { saveFile } from "../assets/local-files";
import { toBrowserFile } from "./save-export.web";

/** Windows and some mail programs cut a longer URL short. */
const MAX_MAILTO_LENGTH = 2000;

/** Returns false if the browser can't share `data`. Dismissing the share sheet is an answer. */
async function shareData(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  return navigator.share(data).then(
    () => true,
    (error: DOMException) => error.name === "AbortError",
  );
}

/** Mail limits the length of a line. */
async function encodePart(content: Blob): Promise<{ data: string; encoding: "base64" }> {
  const base64 = encodeBase64(new Uint8Array(await content.arrayBuffer()));
  return { data: base64.replace(/.{76}/g, "$&\r\n"), encoding: "base64" };
}

async function saveDraft(subject: string, html: string, attachment?: File): Promise<void> {
  const { createMimeMessage } = await import("mimetext/browser");
  const message = createMimeMessage();
  message.setSubject(subject);
  // The library requires a sender. Without that line, the mail program fills in the user's own.
  message.setSender("draft@example.invalid");
  message.setHeader("X-Unsent", "1");
  message.addMessage({ contentType: "text/html", ...(await encodePart(new Blob([html]))) });
  if (attachment) {
    const filename = `=?utf-8?B?${encodeBase64(new TextEncoder().encode(attachment.name))}?=`;
    message.addAttachment({
      filename,
      contentType: attachment.type,
      ...(await encodePart(attachment)),
    });
  }
  await saveFile(new Blob([message.asRaw().replace(/^From: .*\r\n/m, "")]), `${subject}.eml`);
  showToast("Open the downloaded draft in your mail program");
}

export async function mailAttachment(exportedFile: ExportedFile, subject: string): Promise<void> {
  const file = toBrowserFile(exportedFile);
  if (!(await shareData({ title: subject, files: [file] }))) await saveDraft(subject, "<br>", file);
}

export async function mailBody({ subject, html, text }: MailBody): Promise<void> {
  if (await shareData({ title: subject, text })) return;
  const body = encodeURIComponent(text.replaceAll("\n", "\r\n"));
  const url = `mailto:?subject=${encodeURIComponent(subject)}&body=${body}`;
  const needsHtml = /<(img|table)\b/.test(html);
  if (needsHtml || url.length > MAX_MAILTO_LENGTH) return saveDraft(subject, html);
  window.location.assign(url);
}
