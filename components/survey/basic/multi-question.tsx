import { haptics } from "@/components/ui";
import type { ParamsOf, Phrases, QuestionView } from "@/lib/engine";

import type { InputProps, ReviewProps } from "../question.types";
import { Choices } from "./choices";
import { ChosenOptions } from "./given-answer";
import { toggled } from "./tapped-choice";

function howMany({ minChoices: min = 0, maxChoices: max }: ParamsOf<"multi">, phrases: Phrases) {
  if (max === undefined) return min > 1 ? phrases("chooseOrMore", { min }) : phrases("chooseAny");
  if (min >= max) return phrases("chooseExactly", { max });
  return phrases(min > 1 ? "chooseBetween" : "chooseUpTo", { min, max });
}

export const multiHint = ({ params, value }: QuestionView<"multi">, phrases: Phrases) => ({
  text: howMany(params, phrases),
  status: phrases("chosenCount", { count: value?.length ?? 0 }),
});

export function MultiQuestion({ question, actions }: InputProps<"multi">) {
  const chosen = question.value ?? [];

  function toggle(code: string) {
    haptics.light();
    actions.update((codes) => toggled(codes ?? [], code));
  }

  return (
    <Choices question={question} chosen={chosen} onChoose={toggle} onOther={actions.setOther} />
  );
}

export function MultiReview({ question, value }: ReviewProps<"multi">) {
  return <ChosenOptions question={question} codes={value} />;
}
