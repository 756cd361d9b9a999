import { clamp, type Size } from "@/components/gestures/geometry";
import { widthFor } from "@/components/ui/text-width";
import { space, target, typography } from "@/constants/tokens";
import type { OptionView } from "@/lib/engine";

const GAP = space.sm;
const ROOMY_TRAY = 520;
const PAGER = target.min + GAP;
/** Under a picture. */
const WIDEST_NAME = 124;
/** What a tile without a picture has around its name. */
const WORDED_EDGES = 44;
const PICTURE = { shape: 0.7, lowest: 36, inRows: 52 };

export interface TrayRoom extends Size {
  /** Beside a board, a tray may use all its height. Above one, every row pushes the board down. */
  readonly beside: boolean;
}

export interface TrayLayout {
  readonly tileWidth: number;
  /** 0 when no item has a picture. */
  readonly pictureHeight: number;
  readonly perPage: number;
}

function tileLimits(items: readonly OptionView[], room: Size, fontScale: number) {
  const pictured = items.some((item) => item.imageRef);
  const { fontSize, lineHeight } = typography[pictured ? "pill" : "label"];
  const name = widthFor(items, fontSize * fontScale, 2);
  const widestName = pictured ? WIDEST_NAME : room.width - PAGER - 2 * GAP - WORDED_EDGES;
  const lines = Math.max(2, Math.ceil(widthFor(items, fontSize * fontScale, 1) / widestName));
  const nameHeight = lines * lineHeight * fontScale + space.sm;
  if (pictured) {
    const least = clamp(name, target.min, WIDEST_NAME) + space.sm;
    return { pictured, nameHeight, least, most: 168, rows: 2 };
  }
  const least = name + WORDED_EDGES;
  return { pictured, nameHeight, least, most: Math.max(least, 200), rows: 3 };
}

/** Even rows of equal tiles. What would push the board out of sight goes onto further pages. */
export function trayLayout(
  items: readonly OptionView[],
  room: TrayRoom,
  fontScale: number,
): TrayLayout {
  const tile = tileLimits(items, room, fontScale);
  const share = (length: number, parts: number) => Math.floor((length - GAP) / parts) - GAP;
  const count = (length: number, part: number) =>
    Math.max(1, Math.floor((length - GAP) / (part + GAP)));

  const fittingRows = count(room.height, tile.nameHeight + (tile.pictured ? PICTURE.lowest : 0));
  const mostRows = room.beside
    ? fittingRows
    : Math.min(fittingRows, tile.rows + Number(room.width >= ROOMY_TRAY));

  const grid = (width: number, columns: number, rows: number): TrayLayout => {
    const tileWidth = Math.min(tile.most, share(width, columns));
    const highest =
      rows > 1 && !room.beside ? PICTURE.inRows : share(room.height, rows) - tile.nameHeight;
    const pictureHeight = clamp(highest, PICTURE.lowest, tileWidth * PICTURE.shape);
    return { tileWidth, pictureHeight: tile.pictured ? pictureHeight : 0, perPage: columns * rows };
  };

  const whole = Array.from({ length: mostRows }, (_, index) => {
    const columns = Math.max(1, Math.ceil(items.length / (index + 1)));
    return columns <= count(room.width, tile.least) ? [grid(room.width, columns, index + 1)] : [];
  }).flat();
  if (room.beside) whole.sort((a, b) => b.pictureHeight - a.pictureHeight);

  const pageWidth = room.width - PAGER;
  return whole[0] ?? grid(pageWidth, count(pageWidth, tile.least), mostRows);
}
