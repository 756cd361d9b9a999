import { clamp, type Size } from "@/components/gestures/geometry";
import { linesOf, textWidth, widthFor } from "@/components/ui/text-width";
import { space, target, typography } from "@/constants/tokens";
import type { OptionView } from "@/lib/engine";

const ROOMY_BOARD = { width: 520, height: 360 };
/** Items may cover at most this share of the board. */
const MOST_COVERED = 0.33;
const SHORT_NAME = 8;
const WIDEST_PICTURED = 140;
/** What a token has around its name. */
export const TOKEN_EDGES = 8;

const LARGE = { picture: { width: 124, height: 108 }, words: { width: 186, height: 56 } };
const MEDIUM = { picture: { width: 80, height: 72 }, words: { width: 150, height: target.min } };
const SMALL = { picture: { width: 56, height: 54 }, words: { width: 110, height: 40 } };

/** How a token of that size writes its name. */
export const tokenText = ({ width, height }: Size) =>
  width >= LARGE.picture.width && height >= LARGE.words.height && height !== MEDIUM.picture.height
    ? "label"
    : "pill";

function sizeIn({ picture, words }: typeof LARGE, item: OptionView): Size {
  const { fontSize } = typography[tokenText(words)];
  const name = textWidth(item.label, fontSize);
  if (item.imageRef) {
    return {
      ...picture,
      width: clamp(name + TOKEN_EDGES + space.xxs, picture.width, WIDEST_PICTURED),
    };
  }
  const twoLines = widthFor([item], fontSize, 1.6);
  const needed = Math.max(Math.min(name, SHORT_NAME * fontSize), twoLines) + space.lg;
  return { width: clamp(needed, picture.width, words.width), height: words.height };
}

/** The size of each item on a board, and whether all can lie there with their whole names. */
export function tokenSizes(items: readonly OptionView[], board: Size) {
  const covered = (sizes: typeof LARGE) =>
    items
      .map((item) => sizeIn(sizes, item))
      .reduce((sum, { width, height }) => sum + width * height, 0);
  const roomy = board.width >= ROOMY_BOARD.width && board.height >= ROOMY_BOARD.height;
  const fitting = (roomy ? [LARGE, MEDIUM, SMALL] : [MEDIUM, SMALL]).find(
    (sizes) => covered(sizes) <= MOST_COVERED * board.width * board.height,
  );
  const tokenOf = (item: OptionView) => sizeIn(fitting ?? MEDIUM, item);
  const showsName = (item: OptionView) => {
    const size = tokenOf(item);
    const { fontSize } = typography[tokenText(size)];
    return linesOf(item.label, fontSize, size.width - TOKEN_EDGES) <= (item.imageRef ? 1 : 2);
  };
  return { tokenOf, named: fitting !== undefined && items.every(showsName) };
}
