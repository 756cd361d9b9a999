import { clamp, type Size } from "@/components/gestures/geometry";
import { linesOf, widthFor } from "@/components/ui/text-width";
import { space, target, typography } from "@/constants/tokens";
import type { OptionView } from "@/lib/engine";

export const TRAY_GAP = 6;
const PAGER = target.min + TRAY_GAP;
/** What a tile has beside its name, and above and below it. */
const EDGES = { pictured: 8, worded: 42, upright: 10 };
const WIDEST_TILE = { pictured: 168, worded: 320 };
const PICTURE = { shape: 0.7, lowest: 32 };
const TWO_ROWS = 2 * (target.min + TRAY_GAP) + TRAY_GAP;
const MOST_LINES = 3;
const LONG_NAME = 24;

export interface TrayRoom extends Size {
  /** Beside a board, a tray may use all its height. Above one, every row makes the board lower. */
  readonly beside: boolean;
  /** A tile without a picture keeps a line free for its item's value. */
  readonly showsValues?: boolean;
}

export interface TrayLayout {
  readonly tile: Size;
  /** 0 when no item has a picture. */
  readonly pictureHeight: number;
  readonly text: "pill" | "label";
  readonly perPage: number;
  readonly height: number;
}

/** Even rows of equal tiles. What the room cannot hold goes onto further pages. */
export function trayLayout(
  items: readonly OptionView[],
  room: TrayRoom,
  fontScale: number,
): TrayLayout {
  const pictured = items.some((item) => item.imageRef);
  const kind = pictured ? "pictured" : "worded";
  const text = pictured || items.some(({ label }) => label.length > LONG_NAME) ? "pill" : "label";
  const fontSize = typography[text].fontSize * fontScale;
  const leastWidth = Math.max(
    target.min,
    widthFor(items, fontSize, MOST_LINES - 0.5) + EDGES[kind],
  );
  const valueHeight = room.showsValues && !pictured ? space.lg * fontScale : 0;
  const share = (length: number, parts: number) =>
    Math.floor((length - TRAY_GAP) / parts) - TRAY_GAP;
  const count = (length: number, part: number) =>
    Math.max(1, Math.floor((length - TRAY_GAP) / (part + TRAY_GAP)));

  function grid(width: number, columns: number): TrayLayout {
    const tileWidth = Math.min(Math.max(leastWidth, WIDEST_TILE[kind]), share(width, columns));
    const lines = items.map(({ label }) => linesOf(label, fontSize, tileWidth - EDGES[kind]));
    const words =
      Math.max(1, ...lines) * typography[text].lineHeight * fontScale + valueHeight + EDGES.upright;
    const lowest = Math.max(target.min, words + (pictured ? PICTURE.lowest : 0));
    const rows = Math.min(
      count(Math.max(room.height, TWO_ROWS), lowest),
      Math.ceil(items.length / columns),
    );
    const spare = share(room.height, rows) - words;
    const pictureHeight = pictured ? clamp(spare, PICTURE.lowest, tileWidth * PICTURE.shape) : 0;
    const tile = { width: tileWidth, height: Math.max(lowest, words + pictureHeight) };
    const height = rows * (tile.height + TRAY_GAP) + TRAY_GAP;
    return {
      tile,
      pictureHeight,
      text,
      perPage: Math.min(columns * rows, Math.max(1, items.length)),
      height,
    };
  }

  const mostColumns = Math.max(1, Math.min(items.length, count(room.width, leastWidth)));
  const whole = Array.from({ length: mostColumns }, (_, at) => grid(room.width, at + 1))
    // Tiles wrap by themselves, so a grid with room for one more column would not stand as planned.
    .filter(({ tile }, at) => at + 1 >= Math.min(mostColumns, count(room.width, tile.width)))
    .filter(({ perPage }) => perPage >= items.length)
    .sort((a, b) => (room.beside ? b.pictureHeight - a.pictureHeight : a.height - b.height));
  return whole[0] ?? grid(room.width - PAGER, count(room.width - PAGER, leastWidth));
}
