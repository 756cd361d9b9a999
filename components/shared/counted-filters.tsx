import { StyleSheet, View } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { fixedColors } from "@/constants/palettes";
import { radius, space, stroke, target } from "@/constants/tokens";
import { interviewsWording } from "@/constants/wording/interviews";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
import { formatNumber } from "@/utils/app-language";

interface CountedFiltersProps<Code> {
  readonly filters: readonly {
    readonly code: Code;
    readonly label: string;
    readonly count: number;
    /** It turns red while its count is above 0. */
    readonly alarming?: boolean;
  }[];
  readonly value: Code;
  readonly onChange: (code: Code) => void;
}

/** Five are in view on the smallest phone, so that an error never hides off the edge. */
export function CountedFilters<Code extends string>(props: CountedFiltersProps<Code>) {
  const { filters, value, onChange } = props;
  const { colors } = useTheme();
  const { isTablet, hasLargeText } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={interviewsWording.filter}
      style={[styles.group, { backgroundColor: colors.cardTint }]}
    >
      {filters.map(({ code, label, count, alarming }) => {
        const chosen = code === value;
        const ink = alarming && count > 0 ? colors.danger.ink : chosen ? colors.link : undefined;
        return (
          <Touchable
            key={code}
            role="radio"
            aria-checked={chosen}
            aria-label={`${label}, ${count}`}
            onPress={() => onChange(code)}
            style={[
              styles.segment,
              hasLargeText && !isTablet && styles.third,
              chosen && { backgroundColor: colors.page, borderColor: colors.accent },
            ]}
          >
            <Text variant="heading" tabular color={ink}>
              {formatNumber(count)}
            </Text>
            <Text variant="pill" muted color={ink}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", padding: space.xs, borderRadius: radius.dialog },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: target.min,
    minHeight: target.option,
    paddingHorizontal: space.xxs,
    borderRadius: radius.field,
    borderWidth: stroke.control,
    borderColor: fixedColors.clear,
  },
  // Five then wrap as three and two, and none is left alone on a line.
  third: { minWidth: "30%", paddingVertical: space.xs },
});
