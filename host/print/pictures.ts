import { ImageRun } from "docx";
import { imageSize } from "image-size";
import { readFileSync } from "node:fs";

import { memoize } from "@/lib/engine/memoize";

import type { LocalFile } from "../questionnaire/local-files";

const WORD_TYPES = ["png", "jpg", "gif", "bmp"] as const;

function readPicture(location: string) {
  try {
    const data = readFileSync(location);
    const { width, height, type } = imageSize(data);
    return { data, width, height, type: WORD_TYPES.find((known) => known === type) };
  } catch {
    return { type: undefined };
  }
}

/** Gives a picture within a box of pixels. A film, a web address or a damaged file gives none. */
export function createPictures(files: readonly LocalFile[]) {
  const locations = new Map(
    files
      .filter(({ contentType }) => contentType.startsWith("image/"))
      .map((file) => [file.ref, file.location]),
  );
  const read = memoize(readPicture);

  return (ref: string, mostWidth: number, mostHeight: number): ImageRun | undefined => {
    const picture = read(locations.get(ref) ?? "");
    if (!picture.type) return undefined;
    const { data, type, width, height } = picture;
    const scale = Math.min(1, mostWidth / width, mostHeight / height);
    return new ImageRun({
      data,
      type,
      transformation: { width: width * scale, height: height * scale },
      altText: { name: ref, description: ref },
    });
  };
}
