import { useState, type ReactNode, type Ref } from "react";
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from "react-native";

import { radius, space, stroke, target, typography } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { FieldError } from "./field-error";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  /** It is always the field's accessible name, even when the label is hidden. */
  readonly label: string;
  readonly hideLabel?: boolean;
  readonly icon?: IconName;
  /** At the end of the box: a unit, or an IconButton. */
  readonly trailing?: ReactNode;
  readonly hint?: string;
  readonly error?: string;
  /** The red outline alone, for when the message is shown elsewhere. */
  readonly invalid?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly inputStyle?: StyleProp<TextStyle>;
  readonly ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, icon, trailing, hint, error, invalid, style, inputStyle, ...input } =
    props;
  const { colors, fontFamily, direction } = useTheme();
  const [focused, setFocused] = useState(false);
  const calmEdge = focused ? colors.accent : colors.controlOutline;
  const edge = error || invalid ? colors.danger.ink : calmEdge;

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="label" color={focused && !error ? colors.link : colors.text}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: edge },
          // A ring instead of a thicker border, so that nothing moves on focus.
          focused && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={focused ? colors.accent : colors.textMuted} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={colors.dark ? "dark" : "light"}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            { color: colors.text, fontFamily, textAlign: direction === "rtl" ? "right" : "left" },
            inputStyle,
          ]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" muted>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    minHeight: target.option,
    borderRadius: radius.field,
    borderWidth: stroke.control,
  },
  icon: { justifyContent: "center", paddingStart: 14, marginEnd: -space.xs },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: space.xxs,
    // The box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 130, paddingVertical: space.md, textAlignVertical: "top" },
  trailing: {
    minWidth: target.min,
    alignItems: "center",
    justifyContent: "center",
    marginEnd: space.xs,
  },
});
