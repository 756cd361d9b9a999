import type { ReactNode } from "react";

import { ThemeContext, useTheme } from "@/contexts/theme-context";

/** The colours of the runner's header and footer, which lie on the client's exact background. */
export function useBarColors() {
  const { colors } = useTheme();
  return colors.bars ?? colors;
}

/** Gives those colours to its children. They must open no sheet, which keeps the page's colours. */
export function OnBar({ children }: { readonly children: ReactNode }) {
  return <ThemeContext value={{ ...useTheme(), colors: useBarColors() }}>{children}</ThemeContext>;
}
