import type { LocalFile } from "@sheaf/client";
import type { PixelSize } from "@sheaf/core/assets";
import { Directory, File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { shareAsync } from "expo-sharing";

/** A larger image is scaled by native code before it crosses the bridge. */
const MAX_INLINE_BYTES = 2 * 1024 * 1024;
const INLINE_WIDTH = 1536;
const INLINE_QUALITY = 0.8;

const openFile = (file: LocalFile): File => new File((file as { uri: string }).uri);

/** The upright size. Rejects if the file doesn't decode. */
export async function measureImage(file: LocalFile): Promise<PixelSize> {
  const context = ImageManipulator.manipulate(openFile(file).uri);
  const image = await context.renderAsync();
  const { width, height } = image;
  context.release();
  image.release();
  return { width, height };
}

/** For an `Image`. */
export function createImageUrl(file: LocalFile): string {
  return openFile(file).uri;
}

async function encodeScaledImage(file: LocalFile): Promise<string | undefined> {
  const width = Math.min((await measureImage(file)).width, INLINE_WIDTH);
  const context = ImageManipulator.manipulate(openFile(file).uri).resize({ width });
  const image = await context.renderAsync();
  const { uri, base64 } = await image.saveAsync({
    format: SaveFormat.WEBP,
    compress: INLINE_QUALITY,
    base64: true,
  });
  context.release();
  image.release();
  new File(uri).delete();
  return base64;
}

/** A data URL, since the WebView may not read the app's files. It recognises the real format. */
export async function createEditorImageUrl(file: LocalFile): Promise<string> {
  const source = openFile(file);
  const base64 = await (source.size > MAX_INLINE_BYTES ? encodeScaledImage(file) : source.base64());
  return `data:image/webp;base64,${base64}`;
}

/** File and data URLs hold nothing that has to be freed. */
export const getUrlDisposer: (url: string) => () => void = () => () => undefined;

/** Opens the system's share sheet, which previews, saves or sends the file as `name`. */
export async function saveFile(file: LocalFile, name: string): Promise<void> {
  // Beside the account's files, so that signing out erases it too.
  const directory = new Directory(openFile(file).parentDirectory, "shared-file");
  if (directory.exists) directory.delete();
  directory.create();
  // A collaborator chose the name, so it must not be able to leave the directory.
  const copy = new File(directory, name.replace(/[/\\:%?#]|^\./g, "_").slice(-80));
  await openFile(file).copy(copy);
  await shareAsync(copy.uri);
}
