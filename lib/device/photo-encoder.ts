import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { CachedFile } from "./camera.types";
import type { FileStore } from "./file-store.types";
import { decodePng, hasTransparency, onWhiteAsBmp } from "./white-background";

const LONG_SIDE_PX = 2048;
const JPEG_QUALITY = 0.82;
/** A copy of this size shows whether a picture is transparent, and is quick to search. */
const PROBE_PX = 256;
const NEVER_TRANSPARENT = /\.jpe?g$/i;
const WORK_FOLDER = "photo-in-work";

interface Size {
  readonly width: number;
  readonly height: number;
}

/** Given both sides the library would stretch the picture, and it also enlarges. */
const within =
  (longSide: number) =>
  ({ width, height }: Size) => {
    if (Math.max(width, height) <= longSide) return null;
    return width >= height ? { width: longSide } : { height: longSide };
  };

/** Draws the picture anew into the cache, and returns its address. */
async function redraw(
  sourceUri: string,
  format: SaveFormat,
  sizeFor: (size: Size) => Partial<Size> | null,
): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  try {
    const size = sizeFor(image);
    if (size) {
      const original = image;
      image = await context.resize(size).renderAsync();
      original.release();
    }
    return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}

async function pixelsOf(sourceUri: string, longSide: number, files: FileStore) {
  const path = `${WORK_FOLDER}/${longSide}.png`;
  await files.adopt(await redraw(sourceUri, SaveFormat.PNG, within(longSide)), path);
  return decodePng(await files.read(path, 0, (await files.size(path)) ?? 0));
}

/** The library turns transparency black, and can fill a background only in a browser. */
async function withoutTransparency(sourceUri: string, files: FileStore): Promise<string> {
  if (NEVER_TRANSPARENT.test(sourceUri)) return sourceUri;
  if (!hasTransparency(await pixelsOf(sourceUri, PROBE_PX, files))) return sourceUri;
  const path = `${WORK_FOLDER}/on-white.bmp`;
  await files.append(path, onWhiteAsBmp(await pixelsOf(sourceUri, LONG_SIDE_PX, files)));
  return files.uri(path);
}

const asJpeg = (sourceUri: string): CachedFile => ({ sourceUri, contentType: "image/jpeg" });

/**
 * Makes an upright JPEG of any picked image. Small ones are encoded again too, because that drops
 * the camera's tags, the location among them.
 */
export async function encodePhoto(sourceUri: string, files: FileStore): Promise<CachedFile> {
  // A kill may have left the files of an earlier photo.
  await files.remove(WORK_FOLDER);
  try {
    const opaqueUri = await withoutTransparency(sourceUri, files);
    return asJpeg(await redraw(opaqueUri, SaveFormat.JPEG, within(LONG_SIDE_PX)));
  } finally {
    await files.remove(WORK_FOLDER);
  }
}

/** Makes a JPEG of exactly this size. */
export async function encodeDrawing(sourceUri: string, size: Size): Promise<CachedFile> {
  return asJpeg(await redraw(sourceUri, SaveFormat.JPEG, () => size));
}
