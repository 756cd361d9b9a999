import { useState } from "react";
import { Keyboard } from "react-native";

import { Button, haptics, IconButton } from "@/components/ui";
import { unlockWording as wording } from "@/constants/wording/lock";
import { describeSignInProblem } from "@/constants/wording/sign-in-problems";
import { useServices } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
import { useInterval } from "@/hooks/use-interval";

import { ForgottenPin } from "./forgotten-pin";
import { PinPad } from "./pin-pad";
import { PinSheet } from "./pin-sheet";

/** The only way out of a locked screen. */
export function UnlockButton({ color }: { readonly color?: string }) {
  const { colors } = useTheme();
  const { lock } = useServices().account();
  const [step, setStep] = useState<"closed" | "asking" | "accepted">("closed");
  const [forgotten, setForgotten] = useState(false);

  function open() {
    Keyboard.dismiss();
    setForgotten(false);
    setStep("asking");
  }

  function accept() {
    haptics.success();
    setStep((now) => (now === "asking" ? "accepted" : now));
  }

  // Unlocking can remove the screen, which iOS cannot do under a sheet that it still shows.
  function unlockIfAccepted() {
    if (step !== "accepted") return;
    void lock.release();
    if (forgotten) void lock.forgetPin();
  }

  return (
    <>
      <IconButton
        icon="lock-closed"
        label={wording.unlock}
        color={color ?? colors.textMuted}
        onPress={open}
      />
      <PinSheet
        visible={step === "asking"}
        title={wording.unlock}
        onClose={() => setStep("closed")}
        onHidden={unlockIfAccepted}
      >
        {forgotten ? (
          <ForgottenPin onAccepted={accept} />
        ) : (
          <PinCheck onAccepted={accept} onForgotten={() => setForgotten(true)} />
        )}
      </PinSheet>
    </>
  );
}

interface PinCheckProps {
  readonly onAccepted: () => void;
  readonly onForgotten: () => void;
}

function PinCheck({ onAccepted, onForgotten }: PinCheckProps) {
  const { lock } = useServices().account();
  const [retryAfterSec, setRetryAfterSec] = useState(lock.waitSec);
  const [wrong, setWrong] = useState(false);
  const waiting = retryAfterSec > 0;
  useInterval(() => setRetryAfterSec(lock.waitSec()), waiting ? 1000 : null);

  function check(pin: string) {
    const right = lock.checkPin(pin);
    setWrong(!right && lock.waitSec() === 0);
    if (right) return onAccepted();
    haptics.error();
    setRetryAfterSec(lock.waitSec());
  }

  const wait = waiting ? describeSignInProblem({ kind: "throttled", retryAfterSec }) : undefined;
  return (
    <PinPad
      prompt={wording.enter}
      error={wrong ? wording.wrong : wait}
      disabled={waiting}
      onEntered={check}
      footer={<Button compact variant="plain" label={wording.forgotten} onPress={onForgotten} />}
    />
  );
}
