import { StyleSheet, View } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { fixedColors } from "@/constants/palettes";
import { radius, space, stroke, target } from "@/constants/tokens";
import {
  filterLabels,
  interviewsWording,
  type InterviewFilter,
} from "@/constants/wording/interviews";
import { useTheme } from "@/contexts/theme-context";
import { INTERVIEW_STATES } from "@/lib/db/interview.types";
import { formatNumber } from "@/utils/app-language";

const FILTERS = ["all", ...INTERVIEW_STATES] as const;

interface InterviewFiltersProps {
  readonly value: InterviewFilter;
  readonly counts: Readonly<Record<InterviewFilter, number>>;
  readonly onChange: (filter: InterviewFilter) => void;
}

/** All five are in view on the smallest phone, so that an error never hides off the edge. */
export function InterviewFilters({ value, counts, onChange }: InterviewFiltersProps) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={interviewsWording.filter}
      style={[styles.group, { backgroundColor: colors.cardTint }]}
    >
      {FILTERS.map((filter) => {
        const chosen = filter === value;
        const alarming = filter === "error" && counts.error > 0;
        const ink = alarming ? colors.danger.ink : chosen ? colors.link : undefined;
        return (
          <Touchable
            key={filter}
            role="radio"
            aria-checked={chosen}
            aria-label={`${filterLabels[filter]}, ${counts[filter]}`}
            onPress={() => onChange(filter)}
            style={[
              styles.segment,
              chosen && { backgroundColor: colors.page, borderColor: colors.accent },
            ]}
          >
            <Text variant="heading" tabular color={ink}>
              {formatNumber(counts[filter])}
            </Text>
            <Text variant="pill" muted color={ink}>
              {filterLabels[filter]}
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
});
