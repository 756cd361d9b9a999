import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";

import { Button, ConfirmDialog } from "@/components/ui";
import { useLocked } from "@/contexts/locked-context";
import { usePhrases } from "@/contexts/survey-context";

import { mayGoBack } from "./page-state";
import { useLive, type LiveProps } from "./use-live";

/** Asks before the runner is left, whether by Pause, a back button or a gesture. */
export function LeaveGuard({ live }: LiveProps) {
  const navigation = useNavigation();
  const phrases = usePhrases();
  const locked = useLocked();
  const ended = useLive(live, (state) => state.ending !== null);
  const begun = useLive(live, (state) => state.begun);
  const unsaved = useLive(live, (state) => state.saveFailed);
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const [step, setStep] = useState<"staying" | "asking" | "saving" | "leaving">("staying");

  usePreventRemove(!ended || unsaved, ({ data }) => {
    // Android's back button steps through the pages before it asks to leave.
    if (data.action.type === "GO_BACK" && mayGoBack(live.state.get())) return void live.back();
    if (locked) return;
    Keyboard.dismiss();
    void live.finishQuestions();
    setExit(data.action);
    if (step === "staying") setStep("asking");
  });

  async function pause() {
    setStep("saving");
    // Someone who was already told that the save fails may leave all the same.
    setStep((await live.pause()) || unsaved ? "leaving" : "asking");
  }

  return (
    <ConfirmDialog
      visible={step === "asking" || step === "saving"}
      busy={step === "saving"}
      destructive={unsaved}
      icon={unsaved ? "alert-circle-outline" : "pause"}
      title={phrases(unsaved ? "saveFailedTitle" : "leaveTitle")}
      message={phrases(unsaved ? "leaveUnsavedMessage" : "leaveMessage")}
      confirmLabel={phrases(unsaved ? "leaveUnsavedConfirm" : "leaveConfirm")}
      cancelLabel={phrases("leaveCancel")}
      onConfirm={pause}
      onCancel={() => setStep("staying")}
      // iOS cannot remove a screen from under a modal that it still presents.
      onHidden={() => step === "leaving" && exit && navigation.dispatch(exit)}
    >
      {!begun && (
        <Button
          compact
          variant="tonal"
          icon="trash-outline"
          label={phrases("leaveDiscard")}
          onPress={() => setStep("leaving")}
        />
      )}
    </ConfirmDialog>
  );
}
