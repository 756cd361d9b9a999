import { memo } from "react";
import { StyleSheet } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { choiceLook, ChoiceMark } from "./choice-mark";
import { Thumbnail } from "./thumbnail";

export interface OptionProps {
  readonly code: string;
  readonly label: string;
  readonly imageRef?: string;
  readonly chosen: boolean;
  readonly multiple?: boolean;
  readonly onChoose: (code: string) => void;
}

/** Rows are lower where a list of that many would not be in view otherwise. */
export const areRowsCompact = (count: number, height: number) =>
  count * (target.option + space.sm) - space.sm > height;

/** Its props are plain values, so that a tap redraws the one or two rows that it changes. */
export const OptionRow = memo(function OptionRow(props: OptionProps & { compact?: boolean }) {
  const { code, label, imageRef, chosen, multiple, compact, onChoose } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      role={multiple ? "checkbox" : "radio"}
      aria-label={label}
      aria-checked={chosen}
      onPress={() => onChoose(code)}
      style={[styles.row, compact && styles.compact, choiceLook(colors, chosen)]}
    >
      <ChoiceMark chosen={chosen} multiple={multiple} />
      {imageRef !== undefined && (
        <Thumbnail fileRef={imageRef} size={compact ? space.xxl : target.min} />
      )}
      <Text color={chosen ? colors.onSelected : colors.text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: target.option,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: stroke.control,
  },
  compact: {
    minHeight: target.min,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
