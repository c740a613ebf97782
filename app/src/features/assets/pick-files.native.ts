import type { FileSource, TransferredFile } from "@sheaf/core/editor-messages";
import { createId } from "@sheaf/core/ids";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from "react-native-image-picker";
import { PERMISSIONS, request, RESULTS } from "react-native-permissions";
import { CAMERA_PHOTO, PermissionDeniedError, type IncomingFile } from "./incoming-file";

/** `uri` names a copy in the app's cache, as the pickers return it. */
function describeFile(uri: string, name: string, mediaType = ""): IncomingFile {
  const copy = new File(uri);
  return { name, mediaType, byteCount: copy.size, source: { uri }, dispose: () => copy.delete() };
}

function readPhotos({ errorCode, assets = [] }: ImagePickerResponse): IncomingFile[] {
  if (errorCode === "permission") throw new PermissionDeniedError();
  if (errorCode === "camera_unavailable") throw new Error("This device’s camera isn’t available");
  if (errorCode) throw new Error("That photo couldn’t be opened");
  return assets.flatMap(({ uri, fileName = "Photo", type }) =>
    // On iOS the picker builds the type from the file extension.
    uri ? describeFile(uri, fileName, type === "image/jpg" ? "image/jpeg" : type) : [],
  );
}

async function takePhoto(): Promise<ImagePickerResponse> {
  // The picker doesn't check: without permission, iOS would show it with a black preview.
  const status = await request(
    Platform.OS === "ios" ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status === RESULTS.DENIED || status === RESULTS.BLOCKED) throw new PermissionDeniedError();
  const { maxEdgePixels, quality } = CAMERA_PHOTO;
  return launchCamera({
    mediaType: "photo",
    maxWidth: maxEdgePixels,
    maxHeight: maxEdgePixels,
    quality,
  });
}

/** Empty if the user cancels. Rejects with a `PermissionDeniedError` if the user has refused access. */
export async function pickFiles(
  source: FileSource,
  allowsMultiple: boolean,
): Promise<IncomingFile[]> {
  if (source === "camera") return readPhotos(await takePhoto());
  if (source === "library") {
    const response = await launchImageLibrary({
      mediaType: "photo",
      selectionLimit: allowsMultiple ? 0 : 1,
      // Converts HEIC, which most browsers can't show.
      assetRepresentationMode: "compatible",
    });
    return readPhotos(response);
  }
  const { assets } = await getDocumentAsync({ multiple: allowsMultiple });
  return (assets ?? []).map(({ uri, name, mimeType }) => describeFile(uri, name, mimeType));
}

export async function receiveFile({
  url,
  name,
  mediaType,
}: TransferredFile): Promise<IncomingFile> {
  const copy = new File(Paths.cache, createId());
  copy.write(url.slice(url.indexOf(",") + 1), { encoding: "base64" });
  return describeFile(copy.uri, name, mediaType);
}
