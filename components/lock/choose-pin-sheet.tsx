import { useState } from "react";

import { haptics } from "@/components/ui";
import { pinWording as wording } from "@/constants/wording/lock";
import { useServices } from "@/contexts/services-context";

import { PinPad } from "./pin-pad";
import { PinSheet } from "./pin-sheet";

interface ChoosePinSheetProps {
  readonly visible: boolean;
  readonly onClose: () => void;
  /** The PIN is stored, and the sheet has left the screen. */
  readonly onChosen: () => void;
}

export function ChoosePinSheet({ visible, onClose, onChosen }: ChoosePinSheetProps) {
  const services = useServices();
  const [first, setFirst] = useState<string | null>(null);
  const [result, setResult] = useState<"differs" | "notSaved" | "saved" | null>(null);

  function fail(problem: "differs" | "notSaved") {
    haptics.error();
    setFirst(null);
    setResult(problem);
  }

  function enter(pin: string) {
    setResult(null);
    if (first === null) return setFirst(pin);
    if (first !== pin) return fail("differs");
    services
      .account()
      .lock.setPin(pin)
      .then(
        () => {
          setResult("saved");
          onClose();
        },
        () => fail("notSaved"),
      );
  }

  function finish() {
    setFirst(null);
    setResult(null);
    if (result === "saved") onChosen();
  }

  return (
    <PinSheet visible={visible} title={wording.choose} onClose={onClose} onHidden={finish}>
      <PinPad
        prompt={first === null ? wording.chooseHint : wording.repeat}
        error={result && result !== "saved" ? wording[result] : undefined}
        onEntered={enter}
      />
    </PinSheet>
  );
}
