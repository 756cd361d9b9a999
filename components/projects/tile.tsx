import { StyleSheet, View } from "react-native";

import { Card, Icon, Text, type IconName } from "@/components/ui";
import { iconSize, radius, space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";

interface TileProps {
  readonly icon: IconName;
  readonly label: string;
  readonly hint: string;
  readonly main?: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

export function Tile({ icon, label, hint, main, disabled, onPress }: TileProps) {
  const { colors } = useTheme();
  const { isNarrow, isTablet, hasLargeText } = useLayout();
  const solid = main && !disabled;
  return (
    <Card
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.tile,
        isTablet && styles.roomy,
        !hasLargeText && styles.half,
        solid && { backgroundColor: colors.fill, borderColor: colors.fill },
        disabled && { backgroundColor: colors.neutral.fill, borderColor: colors.controlOutline },
      ]}
    >
      <Icon
        name={icon}
        size={iconSize.tile}
        color={solid ? colors.onFill : disabled ? colors.text : colors.link}
      />
      <View>
        <Text variant={isNarrow ? "strong" : "heading"} color={solid ? colors.onFill : colors.text}>
          {label}
        </Text>
        <Text variant="support" color={solid ? colors.onFill : colors.textMuted}>
          {hint}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "flex-start",
    gap: space.lg,
    borderRadius: radius.tile,
    paddingEnd: space.sm,
  },
  roomy: { gap: space.xxxl },
  half: { flex: 1 },
});
