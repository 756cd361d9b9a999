import { usePhrases } from "@/contexts/survey-context";
import { useSecondsText } from "@/hooks/use-number-text";
import type { QuestionView } from "@/lib/engine";

import type { ResultProps } from "./result";

export function useRecognitionResult({
  value,
  timingMs,
}: QuestionView<"ad_puzzle"> | QuestionView<"ad_recognition">): ResultProps {
  const phrases = usePhrases();
  const seconds = useSecondsText();
  // "Don't know" was chosen after a showing that was cut short.
  if (!value) return { icon: "eye-off-outline", tone: "neutral", title: phrases("stimulusSpent") };

  const after = timingMs !== undefined && phrases("recognisedAfter", { time: seconds(timingMs) });
  const tiles =
    "tilesShown" in value &&
    phrases("puzzleTiles", { number: value.tilesShown, total: value.tilesTotal });
  const detail = [after, tiles].filter(Boolean).join(" · ");
  return value.recognized
    ? { icon: "checkmark-circle", tone: "success", title: phrases("recognised"), detail }
    : { icon: "help-circle-outline", title: phrases("notRecognised"), detail };
}
