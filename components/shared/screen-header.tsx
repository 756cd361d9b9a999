import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton, Text } from "@/components/ui";
import { LARGEST_BAR_TEXT, space, stroke, target } from "@/constants/tokens";
import { commonWording } from "@/constants/wording/common";
import { useTheme } from "@/contexts/theme-context";
import { usePageMargins } from "@/hooks/use-page-margins";

export interface ScreenHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly onBack?: () => void;
  /** In place of the back arrow. */
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, leading, trailing }: ScreenHeaderProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = usePageMargins();
  return (
    <View
      style={[
        styles.bar,
        { paddingHorizontal, paddingTop: insets.top + space.sm },
        { backgroundColor: colors.page, borderColor: colors.outline },
      ]}
    >
      {onBack ? (
        <IconButton
          icon="arrow-back"
          label={commonWording.goBack}
          onPress={() => onBack()}
          style={styles.back}
        />
      ) : (
        leading
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={LARGEST_BAR_TEXT}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="support" muted numberOfLines={1} maxFontSizeMultiplier={LARGEST_BAR_TEXT}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: stroke.card,
  },
  // The arrow itself, not its touch target, lines up with the content below.
  back: { marginStart: -space.md, marginEnd: -space.sm },
  titles: { flex: 1, justifyContent: "center", minHeight: target.min },
});
