import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable, type IconName } from "@/components/ui";
import type { MarkColor } from "@/constants/mark-colors";
import { iconSize, radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { Badge } from "../parts/badge";

/** Lists the marks in words, and lets the respondent select one that lies under another. */
export function MarkList({ children }: { readonly children: ReactNode }) {
  return Children.count(children) > 0 && <View style={styles.list}>{children}</View>;
}

interface MarkEntryProps {
  readonly sign: string;
  readonly color: MarkColor;
  readonly text: string;
  readonly action?: {
    readonly label: string;
    readonly icon: IconName;
    readonly onPress: () => void;
  };
}

export function MarkEntry({ sign, color, text, action }: MarkEntryProps) {
  const { colors } = useTheme();
  const content = (
    <>
      <Badge text={sign} color={color} />
      <Text variant="support" style={styles.text}>
        {text}
      </Text>
    </>
  );
  if (!action) return <View style={[styles.entry, styles.still]}>{content}</View>;
  const paint = { backgroundColor: colors.card, borderColor: colors.outline };
  return (
    <Touchable
      aria-label={action.label}
      onPress={action.onPress}
      style={[styles.entry, styles.button, paint]}
    >
      {content}
      <Icon name={action.icon} size={iconSize.small} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  entry: { flexDirection: "row", alignItems: "center", gap: space.sm, maxWidth: "100%" },
  still: { paddingEnd: space.sm },
  button: {
    flexGrow: 1,
    minHeight: target.min,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: stroke.card,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
