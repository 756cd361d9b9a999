import { createContext, use } from "react";

import type { Palette } from "@/constants/palette.types";
import { lightPalette } from "@/constants/palettes";

export type Direction = "ltr" | "rtl";

export interface Theme {
  readonly colors: Palette;
  /** A loaded font, or undefined for the system's. */
  readonly fontFamily: string | undefined;
  readonly direction: Direction;
}

export const ThemeContext = createContext<Theme>({
  colors: lightPalette,
  fontFamily: undefined,
  direction: "ltr",
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/**
 * Whether the platform swaps `textAlign` left and right in a right-to-left layout. Phones do. An
 * entry point for a platform that does not provides false.
 */
export const MirrorsTextAlignContext = createContext(true);
