import type { InputProps, ReviewProps } from "../question.types";
import { GivenAnswer } from "./given-answer";
import { QuestionPicker } from "./picker-field";

export function TimeQuestion({ question, actions }: InputProps<"time">) {
  return <QuestionPicker question={question} write={String} onAnswer={actions.answer} />;
}

export function TimeReview({ value }: ReviewProps<"time">) {
  return <GivenAnswer text={value} />;
}
