import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { iconSize, space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { roundTrail } from "@/lib/engine/interview/page-view";

import { useLive, type LiveProps } from "./use-live";

/** Says which round of which loops the interview is in, such as "Maria › Trip 2". */
export function RoundLine({ live }: LiveProps) {
  const { colors } = useTheme();
  const phrases = usePhrases();
  const line = useLive(live, ({ page }) => {
    if (!page.round) return undefined;
    const { label, number, count: total } = page.round;
    const phrase = label === String(number) ? "roundNumbered" : "roundOf";
    const isCounted = total !== null && (total > 1 || phrase === "roundNumbered");
    return roundTrail(page, isCounted ? phrases(phrase, { label, number, total }) : label);
  });
  if (line === undefined) return null;
  return (
    <View testID="round-line" style={styles.line}>
      <Icon name="layers-outline" size={iconSize.pill} color={colors.link} />
      <Text
        variant="label"
        color={colors.link}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.text}
      >
        {line}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.xs + space.xxs },
  text: { flexShrink: 1 },
});
