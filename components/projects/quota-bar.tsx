import type { StyleProp, ViewStyle } from "react-native";

import { ProgressBar } from "@/components/ui";
import { useTheme } from "@/contexts/theme-context";
import type { QuotaFigure } from "@/lib/services/quota/quota-progress";

interface QuotaBarProps {
  readonly label: string;
  readonly figure: QuotaFigure;
  readonly style?: StyleProp<ViewStyle>;
}

export function isReached({ count, target }: QuotaFigure): boolean {
  return target !== null && count >= target;
}

/** Turns green at its target. Without a target there is no bar. */
export function QuotaBar({ label, figure, style }: QuotaBarProps) {
  const { colors } = useTheme();
  if (figure.target === null) return null;
  return isReached(figure) ? (
    <ProgressBar label={label} value={1} color={colors.success.ink} style={style} />
  ) : (
    <ProgressBar label={label} value={figure.count / figure.target} style={style} />
  );
}
