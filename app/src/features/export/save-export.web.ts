import type { ExportedFile } from "@sheaf/formats/exporter";
import { saveFile } from "../assets/local-files";

export function toBrowserFile({ name, mediaType, chunks }: ExportedFile): File {
  return new File(chunks as BlobPart[], name, { type: mediaType });
}

export function saveExportedFile(file: ExportedFile): Promise<void> {
  return saveFile(toBrowserFile(file), file.name);
}
