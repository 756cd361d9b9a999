import { View, type ViewProps } from "react-native";

import type { Direction } from "@/contexts/theme-context";

interface DirectionViewProps extends ViewProps {
  readonly direction: Direction;
}

/** Lays its children out in one direction. Pictures with coordinates on them want "ltr". */
export function DirectionView({ direction, style, ...rest }: DirectionViewProps) {
  // Phones read the style; react-native-web resolves start and end from `dir`.
  const props = { ...rest, dir: direction };
  return <View {...props} style={[{ direction }, style]} />;
}
