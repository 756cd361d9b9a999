import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

import { ROOT } from "@/dev/tools/environment";

const [WIDTH, HEIGHT, MODULE] = [640, 480, 4];
const FILM = path.join(ROOT, "test-results", `camera-${process.env.TEST_PARALLEL_INDEX}.y4m`);

/** The bars of each digit on the left of an EAN-13, and which of the first six are mirrored. */
const LEFT_BARS =
  "0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011".split(" ");
const MIRRORED = "000000 001011 001101 001110 010011 011001 011100 010101 010110 011010".split(" ");

function barsOf(ean: string): string {
  const [first, ...digits] = [...ean].map(Number);
  const right = (digit) => [...LEFT_BARS[digit]].map((bar) => 1 - Number(bar));
  const halves = digits.map((digit, at) => {
    if (at >= 6) return right(digit).join("");
    return MIRRORED[first][at] === "1" ? right(digit).reverse().join("") : LEFT_BARS[digit];
  });
  return `101${halves.slice(0, 6).join("")}01010${halves.slice(6).join("")}101`;
}

/** Makes Chromium's fake camera show whatever `holdUpBarcode` drew last. */
export const BARCODE_CAMERA_FLAG = `--use-file-for-fake-video-capture=${FILM}`;

/** Draws an EAN-13, a little tilted and unevenly lit. The camera shows it from its next start. */
export function holdUpBarcode(ean: string) {
  const bars = barsOf(ean);
  const picture = Buffer.alloc(WIDTH * HEIGHT * 1.5, 128);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const bar = bars[Math.floor((x - 120 - y / 20) / MODULE)];
      const isDark = bar === "1" && Math.abs(y + x / 20 - 256) < 80;
      picture[y * WIDTH + x] = (isDark ? 30 : 190) + x / 16;
    }
  }
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  mkdirSync(path.dirname(FILM), { recursive: true });
  writeFileSync(`${FILM}.new`, Buffer.concat([Buffer.from(header), picture]));
  renameSync(`${FILM}.new`, FILM);
}
