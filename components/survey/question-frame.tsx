import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import type { PageContentView, QuestionTypeName } from "@/lib/engine";

import { GuideLine } from "./guide-line";
import { createFrameSlots, FrameSlotsContext } from "./hint";
import { picturesOf } from "./illustrations";
import { Instruction } from "./instruction";
import { MissingChoices } from "./missing-choices";
import { QuestionHeading } from "./question-heading";
import { QuestionLayout } from "./question-layout";
import { componentsOf, needsFullWidth } from "./question-table";
import type { InputProps } from "./question.types";

export interface FramePlace {
  /** Shows only the control, while the question takes over the page. */
  readonly bare: boolean;
  /** Set for a page's only question, whose frame also holds the page's own words and pictures. */
  readonly wholePage?: PageContentView & { readonly intro: ReactNode };
}

interface QuestionFrameProps<T extends QuestionTypeName>
  extends Omit<InputProps<T>, "alone">, FramePlace {
  readonly ref?: Ref<View>;
  readonly messageRef?: Ref<View>;
}

/** What every question type has around its control. */
export function QuestionFrame<T extends QuestionTypeName>(props: QuestionFrameProps<T>) {
  const { question, actions, bare, wholePage, ref, messageRef } = props;
  const { Input, Heading, hint } = componentsOf(question.type);
  const phrases = usePhrases();
  const { text, help, source, required, instruction, error } = question;
  const [slots] = useState(createFrameSlots);
  const pictures = wholePage ? picturesOf(wholePage, question) : picturesOf(question);
  const alone = wholePage !== undefined && !wholePage.text && !pictures;

  // Outside the head, so that an answer redraws the head only when one of these changes.
  const ownHeading = Heading && <Heading question={question} />;
  const ownHint = hint?.(question, phrases);
  const head = !bare && (
    <>
      {wholePage?.intro}
      {instruction && <Instruction runs={instruction} />}
      {ownHeading ?? (
        <>
          <QuestionHeading text={text} help={help} source={source} />
          <GuideLine required={required} refused={error !== null} hint={ownHint} />
        </>
      )}
    </>
  );
  const foot = !bare && question.missingChoices.length > 0 && (
    <MissingChoices
      question={question}
      answered={question.value !== null}
      onChoose={actions.setMissing}
    />
  );
  const message = error !== null && (
    <View ref={messageRef} collapsable={false}>
      <Notice tone="danger" message={error} style={styles.message} />
    </View>
  );
  return (
    <FrameSlotsContext value={slots}>
      <QuestionLayout
        ref={ref}
        testID={`question-${question.id}`}
        fits={wholePage !== undefined}
        pictures={bare ? undefined : pictures}
        fullWidth={needsFullWidth(question)}
        {...{ head, foot, message }}
      >
        <Input question={question} actions={actions} alone={alone} />
      </QuestionLayout>
    </FrameSlotsContext>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: space.sm },
});
