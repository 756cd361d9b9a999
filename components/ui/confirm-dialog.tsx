import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { maxWidth, radius, shadow, space, stroke } from "@/constants/tokens";
import { commonWording } from "@/constants/wording/common";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";

import { Button } from "./button";
import type { IconName } from "./icon";
import { IconBadge } from "./icon-badge";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface ConfirmDialogProps {
  readonly visible: boolean;
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  /** A second way to go on, between Cancel and the main action. */
  readonly alternative?: { readonly label: string; readonly onPress: () => void };
  readonly icon?: IconName;
  readonly destructive?: boolean;
  readonly busy?: boolean;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
  readonly onHidden?: () => void;
  /** Under the message: a warning, or a field. */
  readonly children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, icon, destructive, busy, onCancel } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  return (
    <Overlay
      visible={props.visible}
      label={title}
      onDismiss={() => !busy && onCancel()}
      onHidden={props.onHidden}
      style={[
        styles.stage,
        { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg },
      ]}
    >
      <View
        style={[
          styles.dialog,
          isShort && styles.wide,
          { backgroundColor: colors.raised, borderColor: colors.track },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, isShort && styles.shortContent]}
          tabIndex={0}
          persistentScrollbar
        >
          {icon && !isShort && <IconBadge icon={icon} tone={destructive ? "danger" : "brand"} />}
          <Text role="heading" variant="figure">
            {title}
          </Text>
          {message ? <Text muted>{message}</Text> : null}
          {props.children}
        </ScrollView>
        {/* Outside the scrolling part, so that a low screen never hides them. */}
        <View style={[styles.actions, isShort && styles.shortActions]}>
          <Button
            variant="outlined"
            label={props.cancelLabel ?? commonWording.cancel}
            disabled={busy}
            onPress={onCancel}
            style={styles.action}
          />
          {props.alternative && (
            <Button
              variant="outlined"
              {...props.alternative}
              disabled={busy}
              style={styles.action}
            />
          )}
          <Button
            variant={destructive ? "danger" : "filled"}
            label={props.confirmLabel}
            busy={busy}
            onPress={props.onConfirm}
            style={styles.action}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: "center", justifyContent: "center", paddingHorizontal: space.lg },
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: maxWidth.form,
    borderRadius: radius.dialog,
    borderWidth: stroke.card,
    boxShadow: shadow.high,
  },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.xs },
  wide: { maxWidth: maxWidth.reading },
  shortContent: { gap: space.sm, paddingTop: space.md },
  shortActions: { paddingTop: space.sm, paddingBottom: space.md },
  // Side by side while both labels fit; otherwise stacked, with the main action on top.
  actions: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    gap: space.md,
    padding: space.xl,
    paddingTop: 20,
  },
  action: { flexGrow: 1, minWidth: "40%" },
});
