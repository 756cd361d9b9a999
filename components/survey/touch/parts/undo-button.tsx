import { useState } from "react";

import { ConfirmDialog, IconButton } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";

import type { Undo } from "./use-undo";

/** It turns into Start over when no step is left, so that asks first: one tap too many is easy. */
export function UndoButton({ offer, takeBack }: Undo) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const [asking, setAsking] = useState(false);
  const startsOver = offer === "startOver";
  return (
    <>
      <IconButton
        icon={startsOver ? "refresh-outline" : "arrow-undo-outline"}
        label={phrases(startsOver ? "startOver" : "undoStep")}
        color={colors.link}
        disabled={offer === null}
        onPress={startsOver ? () => setAsking(true) : takeBack}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title={phrases("startOverTitle")}
        message={phrases("startOverMessage")}
        confirmLabel={phrases("startOver")}
        cancelLabel={phrases("cancel")}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          takeBack();
        }}
      />
    </>
  );
}
