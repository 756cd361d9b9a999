import { StyleSheet, Text } from "react-native";

import { space, wordmarkType } from "@/constants/tokens";
import { APP_NAME } from "@/constants/wording/common";
import { useTheme } from "@/contexts/theme-context";

export function Wordmark() {
  const { colors } = useTheme();
  return (
    <Text role="heading" allowFontScaling={false} style={[styles.word, { color: colors.accent }]}>
      {APP_NAME}
    </Text>
  );
}

// The font's flourishes reach beyond the text's box, and Android clips them without padding.
const styles = StyleSheet.create({ word: { ...wordmarkType, paddingHorizontal: space.sm } });
