import type { ImportFile } from "@sheaf/client";
import { showFileChooser } from "../assets/pick-files.web";

export function toImportFile(file: File, path = file.webkitRelativePath || file.name): ImportFile {
  return { path, byteCount: file.size, modifiedAt: file.lastModified, source: file };
}

/** Empty if the user cancels. */
export async function chooseFiles(): Promise<ImportFile[]> {
  return (await showFileChooser("files", true)).map((file) => toImportFile(file));
}

/** Every file under the chosen directory. Empty if the user cancels. */
export async function chooseDirectory(): Promise<ImportFile[]> {
  return (await showFileChooser("directory", true)).map((file) => toImportFile(file));
}
