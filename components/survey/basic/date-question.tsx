import { useLanguageCode } from "@/contexts/survey-context";
import { formatDay } from "@/lib/engine/text/formats";

import type { InputProps, ReviewProps } from "../question.types";
import { GivenAnswer } from "./given-answer";
import { QuestionPicker } from "./picker-field";

export function DateQuestion({ question, actions }: InputProps<"date">) {
  const language = useLanguageCode();
  return (
    <QuestionPicker
      question={question}
      write={(day) => formatDay(day, language)}
      onAnswer={actions.answer}
    />
  );
}

export function DateReview({ value }: ReviewProps<"date">) {
  return <GivenAnswer text={formatDay(value, useLanguageCode())} />;
}
