import { ActivityIndicator } from "react-native";

import { iconSize } from "@/constants/tokens";
import { commonWording } from "@/constants/wording/common";
import { useTheme } from "@/contexts/theme-context";

interface SpinnerProps {
  readonly label?: string;
  readonly size?: number;
  readonly color?: string;
}

export function Spinner({ label, size, color }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label ?? commonWording.loading}
      size={size ?? iconSize.medium}
      color={color ?? colors.accent}
    />
  );
}
