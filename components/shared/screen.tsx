import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { iconSize, LARGEST_BAR_TEXT, space } from "@/constants/tokens";
import { commonWording } from "@/constants/wording/common";
import { useTheme } from "@/contexts/theme-context";
import { selectOnline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";

import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";

/** The frame of an interviewer's screen: its top bar, and a strip while there is no connection. */
export function Screen({ children, ...header }: ScreenHeaderProps & { children: ReactNode }) {
  const { ink, fill } = useTheme().colors.warning;
  const online = useAppSelector(selectOnline);
  return (
    <View style={styles.screen}>
      <ScreenHeader {...header} />
      {!online && (
        <View role="status" style={[styles.strip, { backgroundColor: fill }]}>
          <Icon name="cloud-offline-outline" size={iconSize.pill} color={ink} />
          <Text
            variant="pill"
            color={ink}
            maxFontSizeMultiplier={LARGEST_BAR_TEXT}
            style={styles.stripText}
          >
            {commonWording.offline}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  stripText: { flexShrink: 1 },
});
