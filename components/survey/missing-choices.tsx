import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Chip, ConfirmDialog, haptics } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import type { MissingReason, QuestionTypeName, QuestionView } from "@/lib/engine";

export const MISSING_PHRASES = { dont_know: "dontKnow", refused: "noAnswer" } as const;

const QUICK_TO_ANSWER_AGAIN: readonly QuestionTypeName[] = [
  "single",
  "multi",
  "scale",
  "numeric",
  "date",
  "slidebar",
];

interface MissingChoicesProps {
  readonly question: Pick<QuestionView, "type" | "missing" | "missingChoices">;
  readonly answered: boolean;
  readonly onChoose: (reason: MissingReason | null) => void;
}

/** "Don't know" and "No answer". A stray tap on one must not wipe out a recording or a grid. */
export function MissingChoices({ question, answered, onChoose }: MissingChoicesProps) {
  const phrases = usePhrases();
  const [wanted, setWanted] = useState<keyof typeof MISSING_PHRASES>("dont_know");
  const [asking, setAsking] = useState(false);

  function choose(reason: typeof wanted) {
    haptics.light();
    Keyboard.dismiss();
    setWanted(reason);
    if (question.missing === reason) onChoose(null);
    else if (answered && !QUICK_TO_ANSWER_AGAIN.includes(question.type)) setAsking(true);
    else onChoose(reason);
  }

  return (
    <View style={styles.choices}>
      {question.missingChoices.map((reason) => (
        <Chip
          key={reason}
          label={phrases(MISSING_PHRASES[reason])}
          icon={question.missing === reason ? "checkmark-circle" : "ellipse-outline"}
          selected={question.missing === reason}
          onPress={() => choose(reason)}
        />
      ))}
      <ConfirmDialog
        destructive
        visible={asking}
        title={phrases("replaceAnswerTitle")}
        message={phrases("replaceAnswerMessage", { label: phrases(MISSING_PHRASES[wanted]) })}
        confirmLabel={phrases("replaceAnswer")}
        cancelLabel={phrases("cancel")}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          onChoose(wanted);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
