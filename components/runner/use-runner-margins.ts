import { useSafeAreaInsets } from "react-native-safe-area-context";

import { maxWidth, space } from "@/constants/tokens";
import { useLayout } from "@/hooks/use-layout";

export function useRunnerMargins() {
  const { width, gutter, isTablet, isLow, isShort } = useLayout();
  const insets = useSafeAreaInsets();
  const least =
    Math.max(insets.left, insets.right) +
    (isShort || (isLow && !isTablet) ? space.lg : isTablet ? space.xxl : gutter);
  // If wide questions would gain very little room, all questions use the same margin.
  const sliver = (width - maxWidth.reading) / 2 - least;
  const side = sliver > 0 && sliver < space.xxl ? least + sliver : least;
  /** Above and below the content of a page. */
  const padding = isShort ? space.sm : isLow ? space.md : space.xl;
  return { side, padding, isShort, insets, contentWidth: width - 2 * side };
}
