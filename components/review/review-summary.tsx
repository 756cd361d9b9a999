import { StyleSheet, View } from "react-native";

import { interviewPills, REJECTED_LOOK } from "@/components/interviews/interview-facts";
import { SummaryCard } from "@/components/shared/summary-card";
import { Notice, Pill, PillRow, Text } from "@/components/ui";
import { space, stroke } from "@/constants/tokens";
import { rejectionWording } from "@/constants/wording/rejections";
import { useTheme } from "@/contexts/theme-context";
import { useNow } from "@/hooks/use-now";
import { summarise } from "@/lib/db/interviews/interview-summary";
import type { OpenedReview } from "@/lib/services/interview/runner.types";
import { useAppSelector } from "@/store/hooks";
import { selectRejection } from "@/store/rejections.slice";

import { headerFacts, variableFacts, type Fact } from "./review-facts";

export function ReviewSummary({ review }: { readonly review: OpenedReview }) {
  const { interview } = review;
  const { colors } = useTheme();
  const now = useNow();
  const variables = variableFacts(review);
  const rejection = useAppSelector((state) => selectRejection(state, interview.id));
  return (
    <SummaryCard>
      <Text role="heading" variant="heading">
        {interview.content.label ?? interview.projectTitle}
      </Text>
      <PillRow>
        {interviewPills(summarise(interview), Boolean(rejection)).map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </PillRow>
      {rejection && (
        <Notice {...REJECTED_LOOK} title={rejectionWording.title} message={rejection.reason} />
      )}
      <Facts facts={headerFacts(review, now)} />
      {variables.length > 0 && (
        <View style={[styles.variables, { borderColor: colors.outline }]}>
          <Facts facts={variables} />
        </View>
      )}
    </SummaryCard>
  );
}

function Facts({ facts }: { readonly facts: readonly Fact[] }) {
  return (
    <View style={styles.facts}>
      {facts.map(({ name, value, long }, index) => (
        <View key={index} style={long ? styles.long : styles.short}>
          <Text variant="caption" muted>
            {name}
          </Text>
          <Text variant={long ? "body" : "strong"}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xl, rowGap: space.md },
  short: { maxWidth: "100%" },
  long: { width: "100%" },
  variables: { paddingTop: space.md, borderTopWidth: stroke.card },
});
