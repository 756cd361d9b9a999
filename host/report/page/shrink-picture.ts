import sharp from "sharp";

export interface Picture {
  /** In the WebP format. */
  readonly bytes: Buffer;
  readonly width: number;
  readonly height: number;
}

/** Turns a picture upright and fits it into a square. Gives null for anything but a picture. */
export async function shrinkPicture(source: Buffer | null, side: number): Promise<Picture | null> {
  if (!source) return null;
  try {
    const { data, info } = await sharp(source, { autoOrient: true })
      .resize(side, side, { fit: "inside", withoutEnlargement: true })
      .webp({ quality: 82 })
      .toBuffer({ resolveWithObject: true });
    return { bytes: data, width: info.width, height: info.height };
  } catch {
    return null;
  }
}

export const dataUri = ({ bytes }: Picture) => `data:image/webp;base64,${bytes.toString("base64")}`;
