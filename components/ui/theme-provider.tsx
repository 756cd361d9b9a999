import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { DefaultTheme, ThemeProvider as PaperTheme } from "react-native-paper";

import type { Palette } from "@/constants/palette.types";
import { ThemeContext, useTheme, type Direction, type Theme } from "@/contexts/theme-context";

import { DirectionView } from "./direction-view";

interface ThemeProviderProps {
  readonly palette?: Palette;
  readonly fontFamily?: string;
  readonly direction?: Direction;
  readonly children: ReactNode;
}

/** Built on DefaultTheme, since importing the MD3 themes by name brings in the whole of Paper. */
function paperTheme(colors: Palette) {
  return {
    ...DefaultTheme,
    dark: colors.dark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.page,
      surface: colors.raised,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outline: colors.controlOutline,
      outlineVariant: colors.outline,
    },
  };
}

/**
 * Fills its parent and gives its theme to everything inside, sheets and dialogs too.
 * Whatever is left out comes from the provider above.
 */
export function ThemeProvider({ palette, fontFamily, direction, children }: ThemeProviderProps) {
  const outer = useTheme();
  const theme: Theme = {
    colors: palette ?? outer.colors,
    fontFamily: fontFamily ?? outer.fontFamily,
    direction: direction ?? outer.direction,
  };
  return (
    <ThemeContext value={theme}>
      <PaperTheme theme={paperTheme(theme.colors)}>
        <DirectionView
          direction={theme.direction}
          style={[styles.fill, { backgroundColor: theme.colors.page }]}
        >
          {children}
        </DirectionView>
      </PaperTheme>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
