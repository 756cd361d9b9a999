import { useState } from "react";

import { Button, ConfirmDialog, Notice } from "@/components/ui";
import { assignmentsWording as wording } from "@/constants/wording/assignments";

import { formatDistance } from "./assignment-facts";

interface StartButtonProps {
  readonly isDone: boolean;
  /** The distance in metres, if it is over the project's limit. */
  readonly farM: number | null;
  readonly disabled: boolean;
  readonly onStart: (knowsDistance: boolean) => void;
}

/** Asks before a second interview, and before one far from its assignment. */
export function StartButton({ isDone, farM, disabled, onStart }: StartButtonProps) {
  const [step, setStep] = useState<"closed" | "asking" | "confirmed">("closed");
  // The dialog keeps its words while the position moves on.
  const [far, setFar] = useState("");

  function ask() {
    if (!isDone && farM === null) return onStart(false);
    setFar(farM === null ? "" : wording.far({ distance: formatDistance(farM) }));
    setStep("asking");
  }

  return (
    <>
      <Button
        variant={isDone ? "tonal" : "filled"}
        icon="play"
        label={wording.start}
        disabled={disabled}
        onPress={ask}
      />
      <ConfirmDialog
        visible={step === "asking"}
        icon={isDone ? "copy-outline" : "navigate-outline"}
        title={isDone ? wording.secondTitle : wording.farTitle}
        message={isDone ? wording.second : far}
        confirmLabel={wording.startAnyway}
        onConfirm={() => setStep("confirmed")}
        onCancel={() => setStep("closed")}
        onHidden={() => step === "confirmed" && onStart(far !== "")}
      >
        {isDone && far !== "" && <Notice tone="warning" message={far} />}
      </ConfirmDialog>
    </>
  );
}
