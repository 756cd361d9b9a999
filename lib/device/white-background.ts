import UPNG from "@pdf-lib/upng";

const HEADER_BYTES = 54;
const OPAQUE = 255;

export interface Pixels {
  readonly width: number;
  readonly height: number;
  readonly rgba: Uint8Array;
}

export function decodePng(bytes: Uint8Array): Pixels {
  const image = UPNG.decode(new Uint8Array(bytes).buffer);
  return {
    width: image.width,
    height: image.height,
    rgba: new Uint8Array(UPNG.toRGBA8(image)[0] ?? []),
  };
}

export const hasTransparency = ({ rgba }: Pixels) =>
  rgba.some((byte, at) => at % 4 === 3 && byte < OPAQUE);

/** Lays the pixels over white. The result is a BMP file, which needs no slow compression. */
export function onWhiteAsBmp({ width, height, rgba }: Pixels): Uint8Array<ArrayBuffer> {
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bmp = new Uint8Array(HEADER_BYTES + rowBytes * height);
  const onePlaneOf24Bits = 0x180001;
  const header = [bmp.length, 0, HEADER_BYTES, 40, width, height, onePlaneOf24Bits];
  bmp.set([0x42, 0x4d]);
  header.forEach((word, at) => new DataView(bmp.buffer).setUint32(2 + at * 4, word, true));

  // BMP runs from the bottom row to the top one, and from blue to red.
  for (let y = 0, from = 0; y < height; y++) {
    let to = HEADER_BYTES + (height - 1 - y) * rowBytes;
    for (let x = 0; x < width; x++, from += 4) {
      const opacity = (rgba[from + 3] ?? 0) / OPAQUE;
      for (let channel = 2; channel >= 0; channel--) {
        bmp[to++] = OPAQUE - (OPAQUE - (rgba[from + channel] ?? 0)) * opacity;
      }
    }
  }
  return bmp;
}
