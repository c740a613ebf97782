import { encodeBase64 } from "@sheaf/core/encoding";
import { PRINT_CONTENT_WIDTH } from "@sheaf/formats/print";

/** About 240 dots per inch at the full width of the page. */
const MAX_PIXEL_WIDTH = PRINT_CONTENT_WIDTH * 2.5;
const JPEG_QUALITY = 0.9;

async function convertToJpeg(dataUrl: string): Promise<string> {
  const bitmap = await createImageBitmap(await (await fetch(dataUrl)).blob());
  const scale = Math.min(1, MAX_PIXEL_WIDTH / bitmap.width);
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const context = canvas.getContext("2d")!;
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return `data:image/jpeg;base64,${encodeBase64(new Uint8Array(await jpeg.arrayBuffer()))}`;
}

/** The browser decodes every format upright, and a PDF stores a JPEG without unpacking it. */
export async function convertImages(html: string): Promise<string> {
  let result = "";
  for (const [index, part] of html.split(/<img src="(data:[^"]+)"/).entries()) {
    result += index % 2 === 0 ? part : `<img src="${await convertToJpeg(part)}"`;
  }
  return result;
}
