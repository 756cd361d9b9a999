import { StyleSheet, type TextInputProps } from "react-native";

import { TextField } from "@/components/ui";
import { maxWidth } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import type { ParamsOf } from "@/lib/engine";
import { applyMask } from "@/lib/engine/question-types/basic/text-formats";

import type { InputProps, ReviewProps } from "../question.types";
import { GivenAnswer } from "./given-answer";

const FORMATS = {
  email: { icon: "mail-outline", inputMode: "email" },
  phone: { icon: "call-outline", inputMode: "tel" },
} as const;

function keypadFor({ format, mask }: ParamsOf<"open">): TextInputProps {
  if (format) return { ...FORMATS[format], autoCapitalize: "none", autoCorrect: false };
  if (!mask) return {};
  return {
    inputMode: /[A*]/.test(mask) ? "text" : "numeric",
    autoCapitalize: "characters",
    autoCorrect: false,
    placeholder: mask.replace(/[9#]/g, "0"),
  };
}

export function OpenQuestion({ question, actions, alone }: InputProps<"open">) {
  const phrases = usePhrases();
  const { params } = question;
  const { mask, format, multiline, maxLength: max } = params;
  const text = question.value ?? "";

  function showFormatted() {
    const masked = mask ? applyMask(text, mask) : null;
    if (masked && masked !== text) actions.answer(masked);
  }

  return (
    <TextField
      hideLabel
      label={question.plainText}
      placeholder={phrases("typeAnswer")}
      {...keypadFor(params)}
      // A shared device must not offer one respondent's details to the next.
      autoComplete="off"
      autoFocus={alone && text === "" && question.missing === null}
      multiline={multiline}
      enterKeyHint={multiline ? undefined : "done"}
      hint={max ? phrases("charactersUsed", { used: [...text].length, max }) : undefined}
      invalid={question.error !== null}
      value={text}
      onChangeText={(typed) => actions.answer(typed)}
      onBlur={showFormatted}
      style={(mask ?? format) ? styles.short : undefined}
    />
  );
}

export function OpenReview({ value }: ReviewProps<"open">) {
  return <GivenAnswer text={value} />;
}

const styles = StyleSheet.create({ short: { maxWidth: maxWidth.form } });
