import { clamp, type Size } from "@/components/gestures/geometry";
import { textWidth, widthFor } from "@/components/ui/text-width";
import { space, target, typography } from "@/constants/tokens";
import type { OptionView } from "@/lib/engine";

const ROOMY_BOARD = 520;
/** Of a board's area. Under more items than this, nobody sees what they lie on. */
const MOST_COVERED = 0.28;
const SHORT_NAME = 8;

const LARGE = { picture: { width: 124, height: 108 }, words: { width: 186, height: 56 } };
const MEDIUM = { picture: { width: 80, height: 72 }, words: { width: 150, height: target.min } };
/** For a crowd. Each item still has a tile of full size in the tray. */
const SMALL = { picture: { width: 52, height: 52 }, words: { width: 92, height: 40 } };

/** How a token of that size writes its name. */
export const tokenText = ({ width, height }: Size) =>
  width > MEDIUM.words.width || (width >= LARGE.picture.width && height > target.min)
    ? "label"
    : "pill";

function sizeIn({ picture, words }: typeof LARGE, item: OptionView): Size {
  if (item.imageRef) return picture;
  const { fontSize } = typography[tokenText(words)];
  const oneLine = Math.min(textWidth(item.label, fontSize), SHORT_NAME * fontSize);
  const needed = Math.max(oneLine, widthFor([item], fontSize, 2)) + space.lg;
  return { width: clamp(needed, picture.width, words.width), height: words.height };
}

/** The size of each item on a board: as large as leaves most of the board in sight. */
export function tokenSizes(items: readonly OptionView[], board: Size) {
  const covered = (sizes: typeof LARGE) =>
    items
      .map((item) => sizeIn(sizes, item))
      .reduce((sum, { width, height }) => sum + width * height, 0);
  const fitting = (board.width >= ROOMY_BOARD ? [LARGE, MEDIUM] : [MEDIUM]).find(
    (sizes) => covered(sizes) <= MOST_COVERED * board.width * board.height,
  );
  return (item: OptionView) => sizeIn(fitting ?? SMALL, item);
}
