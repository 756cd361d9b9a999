import { clamp, type Size } from "@/components/gestures/geometry";
import { linesOf, widthFor } from "@/components/ui/text-width";
import { space, target, typography } from "@/constants/tokens";
import type { QuestionView } from "@/lib/engine";

import { trayLayout } from "../placing/tray-layout";

const TRAY_SHARE = 0.3;
const CARD = { least: 96, widest: 420, edges: 12 };
const PICTURE = { shape: 0.75, lowest: 40 };
/** What a brand's sticker has beside its name. */
const STICKER_EDGES = 50;

export interface CardLayout {
  readonly width: number;
  readonly pictureHeight: number;
}

/** The tray, and under it the grid that shows every card with the largest picture. */
export function associationLayout(
  { options, columns }: QuestionView<"association">,
  room: Size,
  fontScale: number,
) {
  const tray = trayLayout(
    columns,
    { width: room.width, height: room.height * TRAY_SHARE, beside: false },
    fontScale,
  );
  const fontSize = typography.label.fontSize * fontScale;
  const written = columns.filter((brand) => !brand.imageRef);
  const least = Math.max(
    CARD.least,
    widthFor(written, fontSize) + STICKER_EDGES,
    widthFor(options, fontSize) + CARD.edges,
  );
  const most = clamp(Math.floor((room.width + space.sm) / (least + space.sm)), 1, options.length);

  const grids = Array.from({ length: most }, (_, at) => {
    const rows = Math.ceil(options.length / (at + 1));
    const width = Math.min(CARD.widest, Math.floor((room.width + space.sm) / (at + 1)) - space.sm);
    const lines = Math.max(
      ...options.map(({ label }) => linesOf(label, fontSize, width - CARD.edges)),
    );
    const rest = lines * typography.label.lineHeight * fontScale + target.min + CARD.edges;
    const spare = Math.floor((room.height - tray.height) / rows) - space.sm - rest;
    return { width, pictureHeight: Math.min(spare, (width - CARD.edges) * PICTURE.shape) };
  });
  const best = grids.reduce((one, other) =>
    other.pictureHeight > one.pictureHeight ? other : one,
  );
  const card: CardLayout = { ...best, pictureHeight: Math.max(PICTURE.lowest, best.pictureHeight) };
  return { tray, card };
}
