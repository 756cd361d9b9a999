import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";

import { radius, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { useDrag } from "./drag-context";

/** A place to drop things. Its edge lights up while something would land on it. */
export function DropZone({ zone, children, ...rest }: ViewProps & { readonly zone: string }) {
  const { colors } = useTheme();
  const { over, addZone } = useDrag();
  const aimedAt = useDerivedValue(() => over.get()?.zone === zone);
  const lit = useAnimatedStyle(() => ({ opacity: aimedAt.get() ? 1 : 0 }));
  return (
    <View {...rest} collapsable={false} ref={(view) => (view ? addZone(zone, view) : undefined)}>
      {children}
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.edge, { borderColor: colors.accent }, lit]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderRadius: radius.card, borderWidth: stroke.chosen, pointerEvents: "none" },
});
