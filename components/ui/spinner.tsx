import { ActivityIndicator } from "react-native-paper";

import { iconSize } from "@/constants/tokens";
import { commonWording } from "@/constants/wording/common";

interface SpinnerProps {
  readonly label?: string;
  readonly size?: number;
  readonly color?: string;
}

export function Spinner({ label, size, color }: SpinnerProps) {
  return (
    <ActivityIndicator
      aria-label={label ?? commonWording.loading}
      size={size ?? iconSize.medium}
      color={color}
    />
  );
}
