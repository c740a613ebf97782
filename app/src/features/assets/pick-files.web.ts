import { IMAGE_MEDIA_TYPES } from "@sheaf/core/assets";
import type { FileSource, TransferredFile } from "@sheaf/core/editor-messages";
import { CAMERA_PHOTO, type IncomingFile } from "./incoming-file";

export function showFileChooser(
  source: FileSource | "directory",
  allowsMultiple: boolean,
): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    hidden: true,
    multiple: allowsMultiple,
    webkitdirectory: source === "directory",
    accept: source === "files" || source === "directory" ? "" : IMAGE_MEDIA_TYPES.join(),
  });
  if (source === "camera") input.setAttribute("capture", "environment");
  // Safari drops the events of an input outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.click();
  });
}

async function scalePhoto(photo: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(photo);
  const scale = Math.min(CAMERA_PHOTO.maxEdgePixels / Math.max(bitmap.width, bitmap.height), 1);
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: "image/jpeg", quality: CAMERA_PHOTO.quality });
}

/** Empty if the user cancels. */
export async function pickFiles(
  source: FileSource,
  allowsMultiple: boolean,
): Promise<IncomingFile[]> {
  const files = await showFileChooser(source, allowsMultiple);
  return Promise.all(
    files.map(async (file) => {
      const blob = source === "camera" ? await scalePhoto(file) : file;
      return { name: file.name, mediaType: blob.type, byteCount: blob.size, source: blob };
    }),
  );
}

export async function receiveFile({ url, ...file }: TransferredFile): Promise<IncomingFile> {
  try {
    return { ...file, source: await (await fetch(url)).blob() };
  } catch {
    throw new Error(`“${file.name}” couldn’t be read. If it is a folder, add the files in it`);
  } finally {
    URL.revokeObjectURL(url);
  }
}
