import { useState } from "react";

import { ChoosePinSheet } from "@/components/lock/choose-pin-sheet";
import { useLocking } from "@/components/lock/use-locking";
import { Button, ConfirmDialog, Notice } from "@/components/ui";
import { lockWording as wording } from "@/constants/wording/lock";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settings.slice";

interface SelfCompletionButtonProps {
  readonly projectId: string;
  readonly onLocked: () => void;
}

export function SelfCompletionButton({ projectId, onLocked }: SelfCompletionButtonProps) {
  const { autoSend } = useAppSelector(selectSettings);
  const { lockDevice, pinSheet } = useLocking({ kind: "stand", projectId }, onLocked);
  const [step, setStep] = useState<"closed" | "asking" | "confirmed">("closed");
  return (
    <>
      <Button
        variant="tonal"
        icon="tablet-landscape-outline"
        label={wording.selfCompletion}
        onPress={() => setStep("asking")}
      />
      <ConfirmDialog
        visible={step === "asking"}
        title={wording.standTitle}
        message={wording.standMessage}
        confirmLabel={wording.lock}
        onConfirm={() => setStep("confirmed")}
        onCancel={() => setStep("closed")}
        onHidden={() => step === "confirmed" && lockDevice()}
      >
        <Notice tone="info" message={wording.pinning} />
        {!autoSend && <Notice tone="warning" message={wording.sendingOff} />}
      </ConfirmDialog>
      <ChoosePinSheet {...pinSheet} />
    </>
  );
}
