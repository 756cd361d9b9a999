import { clamp } from "es-toolkit/math";

import { space, typography } from "@/constants/tokens";
import type { Room } from "@/contexts/survey-context";
import type { ParamsOf } from "@/lib/engine";

export type ConjointLayout = ReturnType<typeof conjointLayout>;

const CARD_WIDTH = { least: 70, plain: 92, roomy: 150, most: 300 };
const LABEL_WIDTH = { least: 72, shareOfRoom: 0.16 };
const PICTURE = { leastHeight: 44, shareOfWidth: 2 / 3 };
const MARK_HEIGHT = 28;

/** The attributes are named once beside the cards where there is room, and else on every card. */
export function conjointLayout(
  { attributes, cards }: ParamsOf<"conjoint">,
  room: Room,
  fontScale: number,
) {
  const fitting = Math.max(2, Math.floor(room.width / (CARD_WIDTH.least * fontScale + space.xs)));
  const lines = Math.ceil(cards / fitting);
  const perLine = Math.ceil(cards / lines);
  const besideWidth = Math.max(LABEL_WIDTH.least * fontScale, room.width * LABEL_WIDTH.shareOfRoom);
  const widthBeside = (room.width - besideWidth) / perLine / fontScale;
  // Names on every card nearly double its height, so a low screen takes narrower cards instead.
  const leastBeside = room.besideText ? CARD_WIDTH.least : CARD_WIDTH.plain;
  const labelWidth = widthBeside >= leastBeside + space.sm ? besideWidth : 0;
  const isRoomy = widthBeside >= CARD_WIDTH.roomy && room.height >= 64 * (attributes.length + 1);
  const gap = isRoomy ? space.md : perLine > 3 ? space.xs : space.sm;
  const padding = isRoomy ? space.sm + space.xxs : space.xxs;
  const gaps = gap * (labelWidth > 0 ? perLine : perLine - 1);
  const cardWidth = Math.min(CARD_WIDTH.most, (room.width - labelWidth - gaps) / perLine);
  const textVariant = isRoomy
    ? "strong"
    : cardWidth >= CARD_WIDTH.plain * fontScale
      ? "label"
      : "pill";

  // Pictures take the height that the texts leave.
  const pictured = attributes.filter(({ levels }) =>
    levels.some(({ imageRef }) => imageRef),
  ).length;
  const captions =
    labelWidth > 0 ? 0 : (attributes.length - pictured) * typography.caption.lineHeight;
  const texts = (attributes.length * typography[textVariant].lineHeight + captions) * fontScale;
  const markHeight = MARK_HEIGHT + padding;
  const left = room.height / lines - texts - attributes.length * (2 * padding + 2) - markHeight;
  const pictureHeight = clamp(
    left / Math.max(1, pictured),
    PICTURE.leastHeight,
    (cardWidth - 2 * padding) * PICTURE.shareOfWidth,
  );

  return {
    perLine,
    cardWidth,
    labelWidth,
    gap,
    padding,
    markHeight,
    pictureHeight,
    textVariant,
  } as const;
}
