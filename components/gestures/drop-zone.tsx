import { colord } from "colord";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { radius, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { useDrag } from "./drag-context";

interface DropZoneProps extends ViewProps {
  readonly zone: string;
  /** For one of several small zones: its whole face lights up, not only its edge. */
  readonly tinted?: boolean;
}

/** A place to drop things. It lights up while something would land on it. */
export function DropZone({ zone, tinted, children, ...rest }: DropZoneProps) {
  const { colors } = useTheme();
  const { zone: aimedAt, addZone } = useDrag();
  const lit = useAnimatedStyle(() => ({ opacity: aimedAt.get() === zone ? 1 : 0 }));
  const paint = {
    borderColor: colors.accent,
    backgroundColor: tinted ? colord(colors.accent).alpha(0.14).toRgbString() : undefined,
  };
  return (
    <View {...rest} collapsable={false} ref={(view) => (view ? addZone(zone, view) : undefined)}>
      {children}
      <Animated.View style={[StyleSheet.absoluteFill, styles.edge, paint, lit]} />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderRadius: radius.card, borderWidth: stroke.chosen, pointerEvents: "none" },
});
