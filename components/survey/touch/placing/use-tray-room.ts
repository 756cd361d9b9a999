import { clamp } from "@/components/gestures/geometry";
import { useRoom } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import type { OptionView } from "@/lib/engine";

import { roomBeside, roomUnder, STRIP_ROOM, type BoardRoom } from "../parts/board-layout";
import { trayLayout, type TrayLayout } from "./tray-layout";

const BESIDE = { leastRoom: 420, leastAspect: 1.2, share: 0.3, least: 176, most: 340 };
const SHARE_ABOVE = 0.36;

export interface TrayAndBoard extends BoardRoom {
  readonly tray: TrayLayout;
}

/** The tray's layout, and the room that it leaves. A `level` board wants width more than height. */
export function useTrayRoom(
  items: readonly OptionView[],
  { level = false, showsValues = false } = {},
): TrayAndBoard {
  const room = useRoom();
  const { width, height } = room;
  const { fontScale } = useLayout();
  const beside = !level && width >= BESIDE.leastRoom && width > height * BESIDE.leastAspect;
  const size = beside
    ? { width: clamp(width * BESIDE.share, BESIDE.least, BESIDE.most), height }
    : { width, height: height * (level ? BESIDE.share : SHARE_ABOVE) };
  const tray = trayLayout(items, { ...size, beside, showsValues }, fontScale);
  const reserved = tray.height + (tray.perPage < items.length ? STRIP_ROOM : 0);
  return { tray, ...(beside ? roomBeside(room, size.width) : roomUnder(room, reserved)) };
}
