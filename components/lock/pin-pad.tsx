import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DirectionView, haptics, Icon, Text, Touchable } from "@/components/ui";
import { maxWidth, radius, space, stroke, target, typography } from "@/constants/tokens";
import { pinWording as wording } from "@/constants/wording/lock";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayout } from "@/hooks/use-layout";
import { PIN_LENGTH } from "@/lib/services/lock/lock.service";

const ROWS = ["123", "456", "789"];
/** In a lower window, the prompt stands beside the keys. */
const STACKED_HEIGHT = 560;

interface PinPadProps {
  readonly prompt: string;
  /** Shown in place of the prompt until the next digit is typed. */
  readonly error?: string;
  readonly disabled?: boolean;
  readonly onEntered: (pin: string) => void;
  readonly footer?: ReactNode;
}

/** An iPad has no numeric keyboard, and a phone's keyboard covers the screen when it lies on its side. */
export function PinPad({ prompt, error, disabled, onEntered, footer }: PinPadProps) {
  const { colors } = useTheme();
  const { height, fontScale } = useLayout();
  const sideBySide = height < STACKED_HEIGHT;
  const [typed, setTyped] = useState("");
  const shownError = typed === "" ? error : undefined;
  const keyStyle = [styles.key, sideBySide && styles.lowKey];
  useAnnouncement(shownError ?? prompt);

  function type(digit: string) {
    const pin = typed + digit;
    haptics.light();
    setTyped(pin.length < PIN_LENGTH ? pin : "");
    if (pin.length === PIN_LENGTH) onEntered(pin);
  }

  const digitKey = (digit: string) => (
    <Touchable
      repeats
      key={digit}
      aria-label={digit}
      disabled={disabled}
      onPress={() => type(digit)}
      style={[keyStyle, { backgroundColor: colors.brand.fill }]}
    >
      <Text variant="figure" color={colors.brand.ink}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={[styles.pad, sideBySide && styles.sideBySide]}>
      <View style={[styles.status, sideBySide && styles.half]}>
        <View
          accessible
          role="img"
          aria-label={wording.entered({ done: typed.length, total: PIN_LENGTH })}
        >
          <DirectionView direction="ltr" style={styles.dots}>
            {Array.from({ length: PIN_LENGTH }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.dot,
                  index < typed.length
                    ? { backgroundColor: colors.accent, borderColor: colors.accent }
                    : { borderColor: shownError ? colors.danger.ink : colors.controlOutline },
                ]}
              />
            ))}
          </DirectionView>
        </View>
        <Text
          variant="support"
          center
          color={shownError ? colors.danger.ink : colors.textMuted}
          // Room for two lines keeps the keys still when the prompt changes.
          style={{ minHeight: 2 * typography.support.lineHeight * fontScale }}
        >
          {shownError ?? prompt}
        </Text>
        {sideBySide && footer}
      </View>
      <DirectionView direction="ltr" style={[styles.keys, sideBySide && styles.half]}>
        {ROWS.map((digits) => (
          <View key={digits} style={styles.row}>
            {[...digits].map(digitKey)}
          </View>
        ))}
        <View style={styles.row}>
          <View style={keyStyle} />
          {digitKey("0")}
          <Touchable
            repeats
            aria-label={wording.erase}
            disabled={disabled}
            onPress={() => setTyped(typed.slice(0, -1))}
            style={keyStyle}
          >
            <Icon name="backspace-outline" color={colors.textMuted} />
          </Touchable>
        </View>
      </DirectionView>
      {!sideBySide && footer}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: "center", gap: space.sm },
  row: { flexDirection: "row", gap: space.sm },
  sideBySide: { flexDirection: "row", gap: space.xl },
  half: { flex: 1 },
  status: { alignItems: "center", gap: space.md },
  dots: { flexDirection: "row", gap: space.lg, paddingTop: space.sm },
  dot: {
    width: space.lg,
    height: space.lg,
    borderRadius: radius.round,
    borderWidth: stroke.control,
  },
  keys: { gap: space.sm, width: "100%", maxWidth: maxWidth.form },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: target.option,
    borderRadius: radius.card,
  },
  lowKey: { minHeight: target.min },
});
