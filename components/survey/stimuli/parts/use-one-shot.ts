import { useEffect, useEffectEvent, useState } from "react";

import { useCanBeSeen } from "@/components/ui";
import { useBeforeLeaving } from "@/contexts/page-controls-context";
import { useRunningMedia } from "@/hooks/use-running-media";
import { useSignal } from "@/hooks/use-signal";
import { useStayAwake } from "@/hooks/use-stay-awake";
import type { AnswerDetails, QuestionTypeName, QuestionView, ValueOf } from "@/lib/engine";
import { createSignal } from "@/utils/signal";

import type { InputProps } from "../../question.types";

/** Time to fix the eyes on the cross, or to bring a hand to the button. */
const LEAD_IN_MS = 1000;
/** The page's other questions wait this long, so that a second tap cannot answer one of them. */
const LEAD_OUT_MS = 600;

export type OneShotPhase = "ready" | "lead-in" | "running" | "over";

/** From Start until just after the result, the page shows nothing but the measurement. */
export const isOnStage = ({ progress, missing }: Pick<QuestionView, "progress" | "missing">) =>
  progress.onStage === true && missing === null;

/**
 * A measurement that can be taken once. It runs only after the disk has it as spent. One that was
 * spent and has no result, as after a kill, is recorded as interrupted.
 */
export function useOneShot<T extends QuestionTypeName>({ question, actions }: InputProps<T>) {
  const spent = question.progress.spent === true || question.value !== null;
  // This is a signal and not state, since two taps or timers can fall between two renders.
  const [current] = useState(() => createSignal<OneShotPhase>(spent ? "over" : "ready"));
  const phase = useSignal(current);
  const seen = useCanBeSeen();
  const underWay = phase === "lead-in" || phase === "running";

  function begin() {
    if (current.get() !== "ready") return;
    current.set("lead-in");
    if (question.missing) actions.setMissing(null);
    actions.setProgress({ onStage: true });
  }

  function finish(value: ValueOf<T>, details?: AnswerDetails) {
    if (current.get() !== "running") return;
    actions.answer(value, details);
    current.set("over");
  }

  function cutOff() {
    const was = current.get();
    if (was === "lead-in") {
      actions.setProgress({ spent: false, onStage: false });
      current.set("ready");
    } else if (was === "running") {
      actions.setMissing("interrupted");
      current.set("over");
    }
  }

  const spend = useEffectEvent(async () => {
    if (current.get() !== "lead-in") return;
    actions.setProgress({ spent: true });
    if (!(await actions.saved())) cutOff();
    else if (current.get() === "lead-in") current.set("running");
  });
  useEffect(() => {
    if (phase !== "lead-in" || !seen) return;
    const timer = setTimeout(() => void spend(), LEAD_IN_MS);
    return () => clearTimeout(timer);
  }, [phase, seen]);

  const leavingStage = !underWay && isOnStage(question);
  useEffect(() => {
    if (!leavingStage) return;
    const timer = setTimeout(() => actions.setProgress({ onStage: false }), LEAD_OUT_MS);
    return () => clearTimeout(timer);
  }, [leavingStage, actions]);

  const withoutResult = phase === "over" && question.value === null && question.missing === null;
  useEffect(() => {
    if (withoutResult) actions.setMissing("interrupted");
  }, [withoutResult, actions]);

  useRunningMedia(underWay);
  useStayAwake(underWay);
  useBeforeLeaving(cutOff);
  const interrupt = useEffectEvent(cutOff);
  useEffect(() => {
    if (!seen) interrupt();
  }, [seen]);

  return { phase, begin, finish };
}
