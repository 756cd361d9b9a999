import { haptics } from "@/components/ui";

import type { InputProps, ReviewProps } from "../question.types";
import { useSecondTap } from "../use-second-tap";
import { Choices } from "./choices";
import { ChosenOptions } from "./given-answer";

export function SingleQuestion({ question, actions }: InputProps<"single">) {
  const { value, required } = question;
  const afterTap = useSecondTap();

  function choose(code: string) {
    haptics.light();
    actions.update((chosen) => afterTap(code, chosen, !required));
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
