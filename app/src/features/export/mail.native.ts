// Each opens the mail composer or, on a phone without a mail account, the share sheet.
import type { ExportedFile, MailBody } from "@sheaf/formats/exporter";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { Platform, Share } from "react-native";
import { saveExportedFile, writeCachedFile } from "./save-export.native";

export async function mailAttachment(file: ExportedFile, subject: string): Promise<void> {
  if (!(await isAvailableAsync())) return saveExportedFile(file);
  await composeAsync({ subject, attachments: [writeCachedFile(file)] });
}

export async function mailBody({ subject, html, text }: MailBody): Promise<void> {
  // Android flattens HTML on its way to the mail app, which loses lists and tables.
  const isHtml = Platform.OS === "ios";
  if (await isAvailableAsync()) await composeAsync({ subject, isHtml, body: isHtml ? html : text });
  else await Share.share({ title: subject, message: text }, { subject });
}
