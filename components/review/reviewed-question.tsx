import { StyleSheet, View } from "react-native";

import { componentsOf } from "@/components/survey/question-table";
import { RichText } from "@/components/survey/rich-text";
import { Card, Pill, PillRow } from "@/components/ui";
import { space } from "@/constants/tokens";
import { missingLabels, reviewWording, sourceLabels } from "@/constants/wording/review";
import type { QuestionTypeName, QuestionView } from "@/lib/engine";

export interface ReviewedQuestionProps<T extends QuestionTypeName = QuestionTypeName> {
  readonly question: QuestionView<T>;
  /** In a loop, the item that it was asked about. */
  readonly roundLabel: string | undefined;
  readonly changes: number | undefined;
}

export function ReviewedQuestion<T extends QuestionTypeName>(props: ReviewedQuestionProps<T>) {
  const { question, roundLabel, changes } = props;
  const { id, value, missing, source } = question;
  const { Review } = componentsOf(question.type);
  return (
    <Card testID={`question-${id}`}>
      <View style={styles.asked}>
        <PillRow>
          <Pill tone="brand" label={id} />
          {roundLabel !== undefined && <Pill icon="layers-outline" label={roundLabel} />}
          {source !== null && <Pill label={sourceLabels[source]} />}
          {changes !== undefined && (
            <Pill icon="pencil" label={reviewWording.changes({ count: changes })} />
          )}
        </PillRow>
        <RichText muted role="heading" runs={question.text} />
      </View>
      {value === null ? (
        <Pill
          icon="remove-circle-outline"
          label={missing === null ? reviewWording.skipped : missingLabels[missing]}
        />
      ) : (
        <Review question={question} value={value} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ asked: { gap: space.sm } });
