import { StyleSheet } from "react-native";

import { iconSize, radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "role"> {
  readonly label: string;
  readonly selected?: boolean;
  readonly icon?: IconName;
  /** Put radios inside a view with the role "radiogroup". */
  readonly role?: "radio" | "checkbox" | "button";
}

export function Chip(props: ChipProps) {
  const { label, selected = false, icon, role = "checkbox", style, ...rest } = props;
  const { colors } = useTheme();
  const ink = selected ? colors.onSelected : colors.text;
  return (
    <Touchable
      aria-label={label}
      {...rest}
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      style={[
        styles.chip,
        {
          backgroundColor: selected ? colors.selected : colors.card,
          borderColor: selected ? colors.accent : colors.outline,
        },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={iconSize.small} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: target.min,
    minWidth: target.min,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: stroke.control,
  },
  label: { flexShrink: 1 },
});
