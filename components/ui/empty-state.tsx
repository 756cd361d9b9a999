import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/constants/palette.types";
import { maxWidth, space } from "@/constants/tokens";
import { useLayout } from "@/hooks/use-layout";

import type { IconName } from "./icon";
import { IconBadge } from "./icon-badge";
import { Text } from "./text";

interface EmptyStateProps {
  readonly title: string;
  readonly message?: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** A drawing in place of the icon. */
  readonly picture?: ReactNode;
  /** With no icon and little space around it, for a low room. */
  readonly compact?: boolean;
  /** What to do next: usually a Button. */
  readonly children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  picture,
  compact,
  children,
}: EmptyStateProps) {
  const { fontScale, isShort, isLow, hasLargeText } = useLayout();
  // The icon gives way where it would push the next step off the screen.
  const showsIcon = !compact && !isShort && !(isLow && hasLargeText);
  return (
    <View
      style={[
        styles.state,
        { maxWidth: maxWidth.form * fontScale },
        !showsIcon && styles.low,
        compact && styles.compact,
      ]}
    >
      {picture ?? (icon && showsIcon && <IconBadge large icon={icon} tone={tone} />)}
      <View style={styles.words}>
        <Text role="heading" variant="heading" center>
          {title}
        </Text>
        {message ? (
          <Text muted center>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    alignSelf: "center",
    width: "100%",
    gap: 20,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  low: { gap: space.md, paddingVertical: space.lg },
  compact: { paddingHorizontal: 0, paddingVertical: space.xs },
  words: { alignSelf: "stretch", gap: space.sm },
});
