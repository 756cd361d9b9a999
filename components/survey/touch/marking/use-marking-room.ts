import { textWidth, wrappedLines } from "@/components/ui/text-width";
import { target, typography } from "@/constants/tokens";
import { useRoom } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import type { OptionView } from "@/lib/engine";

import { roomBeside, roomUnder, STRIP_ROOM, type BoardRoom } from "../parts/board-layout";
import { PEN_EDGES, PEN_GAP } from "./pens";

const PANEL = { leastRoom: 700, width: 280 };

/** The room under a row of pens. */
export function useRoomUnderPens(pens: readonly OptionView[]): BoardRoom {
  const room = useRoom();
  const fontSize = typography.label.fontSize * useLayout().fontScale;
  const widths = pens.map(({ label }) => textWidth(label, fontSize) + PEN_EDGES);
  const rows = wrappedLines(widths, PEN_GAP, room.width);
  const height = room.height - (room.besideText ? STRIP_ROOM : 0);
  return roomUnder({ ...room, height }, rows * (target.min + PEN_GAP) - PEN_GAP);
}

/** The room for a picture that takes marks. On a wide screen its pens and its list stand beside it. */
export function useMarkingRoom(pens: readonly OptionView[]): BoardRoom {
  const room = useRoom();
  const under = useRoomUnderPens(pens);
  return room.width >= PANEL.leastRoom && room.width > room.height
    ? roomBeside(room, PANEL.width)
    : under;
}
