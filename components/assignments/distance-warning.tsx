import { useState } from "react";

import { ConfirmDialog } from "@/components/ui";
import { assignmentsWording as wording } from "@/constants/wording/assignments";
import { useLocked } from "@/contexts/locked-context";
import { useSignal } from "@/hooks/use-signal";
import type { Signal } from "@/utils/signal";

import { formatDistance } from "./assignment-facts";

interface DistanceWarningProps {
  /** In metres, or 0 while the start is not known to be too far from the assignment. */
  readonly distance: Signal<number>;
  readonly onLeave: () => void;
}

/** Warns once, when the first fix arrives only after the interview has begun. */
export function DistanceWarning({ distance, onLeave }: DistanceWarningProps) {
  const farM = useSignal(distance);
  const locked = useLocked();
  const [answer, setAnswer] = useState<"stay" | "leave">();
  return (
    <ConfirmDialog
      visible={farM > 0 && !answer && !locked}
      icon="navigate-outline"
      title={wording.farTitle}
      message={wording.far({ distance: formatDistance(farM) })}
      cancelLabel={wording.carryOn}
      confirmLabel={wording.leave}
      onCancel={() => setAnswer("stay")}
      onConfirm={() => setAnswer("leave")}
      onHidden={() => answer === "leave" && onLeave()}
    />
  );
}
