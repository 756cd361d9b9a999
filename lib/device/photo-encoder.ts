import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { CachedFile } from "./camera.types";

const LONG_SIDE_PX = 2048;
const JPEG_QUALITY = 0.82;

/**
 * Draws any picked image anew as an upright JPEG. Small ones go through it too,
 * because that is what drops the camera's tags, the location among them.
 */
export async function encodePhoto(sourceUri: string): Promise<CachedFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > LONG_SIDE_PX) {
      const fullSize = image;
      context.resize(width >= height ? { width: LONG_SIDE_PX } : { height: LONG_SIDE_PX });
      image = await context.renderAsync();
      fullSize.release();
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { sourceUri: uri, contentType: "image/jpeg" };
  } finally {
    image.release();
    context.release();
  }
}
