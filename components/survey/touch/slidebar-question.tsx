import { StyleSheet } from "react-native";

import { Slider } from "@/components/gestures/slider";
import { Card } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useScaleText } from "@/hooks/use-number-text";

import type { InputProps, ReviewProps } from "../question.types";
import { TouchFrame } from "./parts/touch-frame";
import { useUndo } from "./parts/use-undo";

export function SlidebarQuestion({ question, actions }: InputProps<"slidebar">) {
  const { value, params, plainText } = question;
  const phrases = usePhrases();
  const numberText = useScaleText();
  const { change, undo } = useUndo(value, actions.answer);
  const untouched = phrases("sliderUntouched");
  return (
    <TouchFrame
      hint={phrases("slidebarHint")}
      status={value === null ? untouched : phrases("sliderSet", { value: numberText(value) })}
      done={value !== null}
      undo={undo}
    >
      <Card style={styles.card}>
        <Slider
          numbered
          {...params}
          label={plainText}
          value={value}
          onChange={change}
          untouchedText={untouched}
        />
      </Card>
    </TouchFrame>
  );
}

export function SlidebarReview({ question, value }: ReviewProps<"slidebar">) {
  return <Slider numbered {...question.params} label={question.plainText} value={value} />;
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs, paddingBottom: space.md } });
