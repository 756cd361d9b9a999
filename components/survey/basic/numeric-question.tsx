import { StyleSheet } from "react-native";

import { Text, TextField } from "@/components/ui";
import { maxWidth, space, typography } from "@/constants/tokens";
import { useLanguageCode, usePhrases } from "@/contexts/survey-context";
import { useNumberText } from "@/hooks/use-number-text";
import { amountText } from "@/lib/engine/text/answer-text";

import type { InputProps, ReviewProps } from "../question.types";
import { GivenAnswer } from "./given-answer";
import { numberKeypad } from "./number-keypad";
import { rangeText } from "./range-text";

/** The engine gets the text as typed, and either reads it as a number or says what is wrong. */
export function NumericQuestion({ question, actions, alone }: InputProps<"numeric">) {
  const phrases = usePhrases();
  const numberText = useNumberText();
  const { params, value } = question;
  return (
    <TextField
      hideLabel
      label={question.plainText}
      keyboardType={numberKeypad(params)}
      enterKeyHint="done"
      autoComplete="off"
      autoCorrect={false}
      autoFocus={alone && value === null && question.missing === null}
      hint={rangeText(params, numberText, phrases)}
      invalid={question.error !== null}
      value={numberText(value ?? "")}
      onChangeText={(typed) => actions.answer(typed)}
      trailing={
        params.unit && (
          <Text variant="heading" muted style={styles.unit}>
            {params.unit}
          </Text>
        )
      }
      style={styles.field}
      inputStyle={styles.figure}
    />
  );
}

export function NumericReview({ question, value }: ReviewProps<"numeric">) {
  const language = useLanguageCode();
  return (
    <GivenAnswer
      text={typeof value === "number" ? amountText(value, question.params, language) : value}
    />
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: maxWidth.form },
  figure: { fontSize: typography.title.fontSize, fontWeight: "600", paddingVertical: space.lg },
  unit: { paddingHorizontal: space.md },
});
