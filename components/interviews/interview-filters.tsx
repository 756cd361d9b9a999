import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/ui";
import { space } from "@/constants/tokens";
import {
  filterLabels,
  interviewsWording,
  type InterviewFilter,
} from "@/constants/wording/interviews";
import { usePageMargins } from "@/hooks/use-page-margins";
import { INTERVIEW_STATES } from "@/lib/db/interview.types";

const FILTERS = ["all", ...INTERVIEW_STATES] as const;

interface InterviewFiltersProps {
  readonly value: InterviewFilter;
  readonly counts: Readonly<Record<InterviewFilter, number>>;
  readonly onChange: (filter: InterviewFilter) => void;
}

export function InterviewFilters({ value, counts, onChange }: InterviewFiltersProps) {
  const { paddingHorizontal } = usePageMargins();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={interviewsWording.filter}
      showsHorizontalScrollIndicator={false}
      // The chips run to the edge of the screen, which shows that there are more.
      style={{ marginHorizontal: -paddingHorizontal }}
      contentContainerStyle={[styles.chips, { paddingHorizontal }]}
    >
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={filterLabels[filter]}
          count={counts[filter]}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: space.sm } });
