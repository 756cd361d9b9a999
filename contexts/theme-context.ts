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
