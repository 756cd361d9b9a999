import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "@/constants/tokens";
import { useLayout } from "@/hooks/use-layout";

const SHORT_SCREEN = 480;

export function useRunnerMargins() {
  const { width, height, gutter, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const side = Math.max(insets.left, insets.right) + (isTablet ? space.xxl : gutter);
  // A phone on its side needs its height for the question.
  const isShort = height < SHORT_SCREEN && width > height;
  return { side, isShort, insets, contentWidth: width - 2 * side };
}
