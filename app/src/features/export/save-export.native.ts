import type { ExportedFile } from "@sheaf/formats/exporter";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Returns the file's URI. It replaces the previous export, which other apps have read by now. */
export function writeCachedFile({ name, chunks }: ExportedFile): string {
  const directory = new Directory(Paths.cache, "export");
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, name.replaceAll("#", "-"));
  file.create();
  const handle = file.open();
  try {
    for (const chunk of chunks) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
  return file.uri;
}

/** The share sheet saves, opens or sends it. */
export async function saveExportedFile(file: ExportedFile): Promise<void> {
  await shareAsync(writeCachedFile(file), { mimeType: file.mediaType });
}
