import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { Tone } from "@/constants/palette.types";
import { radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";

import type { IconName } from "./icon";
import { LineIcon } from "./line-icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export const toneIcons: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  brand: "information-circle-outline",
  info: "information-circle-outline",
  success: "checkmark-circle",
  warning: "warning-outline",
  danger: "alert-circle",
};

interface NoticeProps {
  readonly message: string;
  readonly title?: string;
  /** A danger notice is announced when it appears. */
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly children?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
  readonly testID?: string;
}

export function Notice(props: NoticeProps) {
  const { message, title, tone = "info", icon, action } = props;
  const { ink, fill } = useTheme().colors[tone];
  const urgent = tone === "danger";
  useAnnouncement(urgent ? [title, message].filter(Boolean).join(". ") : null);
  return (
    <View
      role={urgent ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: fill }, props.style]}
      testID={props.testID}
    >
      <LineIcon name={icon ?? toneIcons[tone]} size={20} color={ink} />
      <View style={styles.words}>
        {title ? (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        ) : null}
        <Text variant={title || !urgent ? "support" : "label"} color={ink}>
          {message}
        </Text>
        {props.children}
        {action && (
          <Touchable onPress={() => action.onPress()} style={[styles.action, { borderColor: ink }]}>
            <Text variant="label" color={ink} center>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: space.md, borderRadius: radius.field },
  words: { flex: 1, gap: space.xxs },
  action: {
    alignSelf: "flex-start",
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: target.min,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    borderWidth: stroke.control,
  },
});
