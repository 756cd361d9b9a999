import { StyleSheet, View } from "react-native";

import { space } from "@/constants/tokens";

import { Text, type TextProps } from "./text";

interface ScaleEndsProps extends Pick<TextProps, "variant" | "muted"> {
  readonly low?: string;
  readonly high?: string;
}

/** What the two ends of a row of points mean. */
export function ScaleEnds({ low, high, ...text }: ScaleEndsProps) {
  if (!low && !high) return null;
  return (
    <View style={styles.ends}>
      <Text {...text} style={styles.end}>
        {low}
      </Text>
      <Text {...text} atEnd style={styles.end}>
        {high}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: "row", justifyContent: "space-between", gap: space.sm },
  end: { maxWidth: "48%" },
});
