import { haptics } from "@/components/ui";

import type { InputProps, ReviewProps } from "../question.types";
import { Choices } from "./choices";
import { ChosenOptions } from "./given-answer";
import { chosenAfterTap } from "./tapped-choice";

export function SingleQuestion({ question, actions }: InputProps<"single">) {
  const { value, required } = question;

  function choose(code: string) {
    haptics.light();
    actions.update((chosen) => chosenAfterTap(code, chosen, !required));
  }

  return (
    <Choices
      question={question}
      chosen={value === null ? [] : [value]}
      onChoose={choose}
      onOther={actions.setOther}
    />
  );
}

export function SingleReview({ question, value }: ReviewProps<"single">) {
  return <ChosenOptions question={question} codes={[value]} />;
}
