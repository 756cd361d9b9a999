import { useState } from "react";

import { TextField } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";
import { LIMITS, type OptionView } from "@/lib/engine";

interface OtherFieldProps {
  readonly option: OptionView;
  readonly shown: boolean;
  readonly text: string | undefined;
  readonly invalid: boolean;
  readonly onType: (code: string, text: string) => void;
}

/** The text field for "Other". It is focused when a tap reveals it, but not after Back. */
export function OtherField({ option, shown, text = "", invalid, onType }: OtherFieldProps) {
  const phrases = usePhrases();
  const [cameWithPage] = useState(shown);
  if (!shown) return null;
  return (
    <TextField
      hideLabel
      icon="create-outline"
      label={`${option.label}: ${phrases("pleaseSpecify")}`}
      placeholder={phrases("pleaseSpecify")}
      autoFocus={!cameWithPage}
      invalid={invalid && text.trim() === ""}
      maxLength={LIMITS.otherLength}
      enterKeyHint="done"
      value={text}
      onChangeText={(typed) => onType(option.code, typed)}
    />
  );
}
