import { use } from "react";

import { breakpoint, space } from "@/constants/tokens";
import { WindowContext } from "@/contexts/window-context";

const LARGE_TEXT_SCALE = 1.3;
const LOW_SCREEN = 760;
const SHORT_SCREEN = 480;

interface Layout {
  readonly width: number;
  readonly height: number;
  readonly fontScale: number;
  readonly isTablet: boolean;
  readonly hasLargeText: boolean;
  /** A small phone, or text so large that things side by side should be stacked. */
  readonly isNarrow: boolean;
  /** An ordinary phone, or any phone on its side: height is too scarce for generous spacing. */
  readonly isLow: boolean;
  /** A phone on its side. */
  readonly isShort: boolean;
  /** The side margin of forms and questions. */
  readonly gutter: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = use(WindowContext);
  const isTablet = width >= breakpoint.tablet;
  const hasLargeText = fontScale >= LARGE_TEXT_SCALE;
  const isNarrow = width < breakpoint.narrow || (!isTablet && hasLargeText);
  const gutter = isNarrow ? space.lg : space.xl;
  const isShort = height < SHORT_SCREEN && width > height;
  return {
    width,
    height,
    fontScale,
    isTablet,
    hasLargeText,
    isNarrow,
    isLow: height < LOW_SCREEN,
    isShort,
    gutter,
  };
}
