import type { ImportFile } from "@sheaf/client";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";

/** Empty if the user cancels. */
export async function chooseFiles(): Promise<ImportFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ name, uri, lastModified }) => ({
    path: name,
    byteCount: new File(uri).size,
    modifiedAt: lastModified,
    source: { uri },
  }));
}

async function listFiles(directory: Directory, directoryPath: string): Promise<ImportFile[]> {
  // Listing is synchronous, so the screen gets a turn before each directory.
  await new Promise((resolve) => setTimeout(resolve));
  const groups: ImportFile[][] = [];
  for (const entry of directory.list()) {
    const path = `${directoryPath}/${entry.name}`;
    if (entry instanceof Directory) {
      groups.push(await listFiles(entry, path));
    } else {
      const modifiedAt = entry.lastModified ?? undefined;
      groups.push([{ path, byteCount: entry.size, modifiedAt, source: { uri: entry.uri } }]);
    }
  }
  return groups.flat();
}

/** Every file under the chosen directory. Empty if the user cancels. */
export async function chooseDirectory(): Promise<ImportFile[]> {
  const directory = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (!error.code?.includes("CANCELLED")) throw error;
  });
  return directory ? listFiles(directory, directory.name) : [];
}
