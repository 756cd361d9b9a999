import { useSafeAreaInsets } from "react-native-safe-area-context";

import { maxWidth, space } from "@/constants/tokens";

import { useLayout } from "./use-layout";

/** Padding that centres a screen's content and keeps it clear of notches and the home bar. */
export function usePageMargins(contentWidth?: number) {
  const { width, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const least = Math.max(insets.left, insets.right) + (isTablet ? space.xl : space.lg);
  return {
    paddingHorizontal: Math.max(least, (width - (contentWidth ?? maxWidth.page)) / 2),
    paddingTop: isTablet ? space.xl : space.lg,
    paddingBottom: insets.bottom + space.xl,
  };
}
