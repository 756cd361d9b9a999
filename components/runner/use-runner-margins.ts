import { useSafeAreaInsets } from "react-native-safe-area-context";

import { maxWidth, space } from "@/constants/tokens";
import { useLayout } from "@/hooks/use-layout";

const SHORT_SCREEN = 480;

export function useRunnerMargins() {
  const { width, height, gutter, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const least = Math.max(insets.left, insets.right) + (isTablet ? space.xxl : gutter);
  // Where wide questions would gain only a sliver, everything keeps to one edge.
  const sliver = (width - maxWidth.reading) / 2 - least;
  const side = sliver > 0 && sliver < space.xxl ? least + sliver : least;
  // A phone on its side needs its height for the question.
  const isShort = height < SHORT_SCREEN && width > height;
  return { side, isShort, insets, contentWidth: width - 2 * side };
}
