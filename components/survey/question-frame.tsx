import type { Ref } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useRoom } from "@/contexts/survey-context";
import type { QuestionTypeName } from "@/lib/engine";

import { Illustrations } from "./illustrations";
import { Instruction } from "./instruction";
import { MissingChoices } from "./missing-choices";
import { QuestionHeading } from "./question-heading";
import { componentsOf } from "./question-table";
import type { InputProps } from "./question.types";

interface QuestionFrameProps<T extends QuestionTypeName> extends InputProps<T> {
  /** The control alone, while it takes the page. */
  readonly bare: boolean;
  readonly ref?: Ref<View>;
}

/** What every question type has around its control. */
export function QuestionFrame<T extends QuestionTypeName>({
  question,
  actions,
  alone,
  bare,
  ref,
}: QuestionFrameProps<T>) {
  const { width } = useRoom();
  const { Input } = componentsOf(question.type);
  const { instruction, illustrations, required, source, error } = question;
  return (
    <View ref={ref} testID={`question-${question.id}`} style={[styles.frame, { width }]}>
      {!bare && (
        <View style={styles.asking}>
          {instruction && <Instruction runs={instruction} />}
          <QuestionHeading
            text={question.text}
            help={question.help}
            required={required}
            source={source}
            refused={error !== null}
          />
        </View>
      )}
      {!bare && illustrations.length > 0 && (
        <Illustrations fileRefs={illustrations} zoom={question.zoom} />
      )}
      <Input question={question} actions={actions} alone={alone && illustrations.length === 0} />
      {!bare && question.missingChoices.length > 0 && (
        <MissingChoices
          question={question}
          answered={question.value !== null}
          onChoose={actions.setMissing}
        />
      )}
      {/* Below the control, so that nothing moves under a finger when the error clears. */}
      {error !== null && <Notice tone="danger" message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.lg },
  asking: { gap: space.md },
});
