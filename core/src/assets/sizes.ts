import type { BlockProps } from "../blocks/props";

const BYTE_UNITS = ["KB", "MB", "GB"];
/** For an image whose pixel size was never stored. */
const FALLBACK_SIZE = { width: 640, height: 480 };

export function formatByteCount(byteCount: number): string {
  if (byteCount < 1024) return byteCount === 1 ? "1 byte" : `${byteCount} bytes`;
  const exponent = Math.min(Math.floor(Math.log2(byteCount) / 10), BYTE_UNITS.length);
  const value = byteCount / 1024 ** exponent;
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[exponent - 1]}`;
}

export interface PixelSize {
  width: number;
  height: number;
}

/** In CSS pixels, before the page's width limits it. */
export function getImageDisplaySize(props: BlockProps<"image">): PixelSize {
  const { pixelWidth, pixelHeight } = props;
  const natural =
    pixelWidth && pixelHeight ? { width: pixelWidth, height: pixelHeight } : FALLBACK_SIZE;
  const width = props.width ?? natural.width;
  return { width, height: Math.max(1, Math.round((width * natural.height) / natural.width)) };
}
