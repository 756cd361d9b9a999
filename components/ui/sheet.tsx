import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { maxWidth, radius, shadow, space, stroke } from "@/constants/tokens";
import { commonWording } from "@/constants/wording/common";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";

import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface SheetProps {
  readonly visible: boolean;
  readonly title: string;
  readonly subtitle?: string;
  readonly onClose: () => void;
  readonly onHidden?: () => void;
  readonly closeLabel?: string;
  /** Stays in view under the scrolling content. */
  readonly footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. It then gets no padding either. */
  readonly scroll?: boolean;
  readonly children: ReactNode;
}

/** Rises from the bottom of a phone, and is a centred card on a tablet. */
export function Sheet(props: SheetProps) {
  const { visible, title, subtitle, onClose, footer, scroll = true, children } = props;
  const { colors } = useTheme();
  const { isTablet, isShort, hasLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  const isCard = isTablet && !isShort;
  // With large text, fixed parts would leave the content only a slit, so they scroll with it.
  const subtitleScrolls = scroll && hasLargeText;
  const footerScrolls = subtitleScrolls && isShort;
  const subtitleText = subtitle ? (
    <Text variant="support" muted>
      {subtitle}
    </Text>
  ) : null;
  return (
    <Overlay
      visible={visible}
      label={title}
      onDismiss={onClose}
      onHidden={props.onHidden}
      motion={isCard ? "fade" : "rise"}
      style={[
        { paddingTop: insets.top + (isShort ? space.sm : space.xl) },
        isCard ? [styles.centred, { paddingBottom: insets.bottom + space.xl }] : styles.docked,
      ]}
    >
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.raised },
          isCard ? styles.card : { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {!subtitleScrolls && subtitleText}
          </View>
          <IconButton
            icon="close"
            label={props.closeLabel ?? commonWording.close}
            color={colors.textMuted}
            onPress={() => onClose()}
          />
        </View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {subtitleScrolls && subtitleText}
            {children}
            {footerScrolls && footer}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer && !footerScrolls ? (
          <View style={[styles.footer, { borderColor: colors.outline }]}>{footer}</View>
        ) : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  docked: { justifyContent: "flex-end" },
  centred: { justifyContent: "center" },
  sheet: {
    flexShrink: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: maxWidth.sheet,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    boxShadow: shadow.high,
  },
  card: { borderRadius: radius.dialog, padding: space.sm },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    padding: space.sm,
    paddingStart: space.lg,
  },
  titles: { flex: 1, gap: space.xxs, paddingTop: space.md, paddingBottom: space.xs },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.lg, borderTopWidth: stroke.card },
});
