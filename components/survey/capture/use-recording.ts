import { useEffect, useState } from "react";

import { haptics } from "@/components/ui";
import { useDevice } from "@/contexts/device-context";
import { useBeforeLeaving } from "@/contexts/page-controls-context";
import { useForegroundChange } from "@/hooks/use-foreground-change";
import { useRunningMedia } from "@/hooks/use-running-media";
import { useSignal } from "@/hooks/use-signal";
import { useStayAwake } from "@/hooks/use-stay-awake";
import { recordedMs } from "@/lib/engine/question-types/capture/audio-record";
import { createVoiceRecorder } from "@/lib/services/recording/voice-recorder";

import type { InputProps } from "../question.types";
import { usePermission } from "./use-permission";

/** Joins the recorder to one question, and stops it on every way of leaving the question. */
export function useRecording({ question, actions }: InputProps<"audio_record">) {
  const { spoken } = actions;
  const permission = usePermission(useDevice().microphone.permission);
  const [recorder] = useState(createVoiceRecorder);
  const state = useSignal(recorder.state);
  const [take, setTake] = useState({ isRetake: false, earlierMs: 0 });

  useRunningMedia(state.phase === "recording");
  useStayAwake(state.phase !== "idle");
  useEffect(() => void spoken.recover(), [spoken]);
  useBeforeLeaving(async () => {
    const wasRecording = recorder.state.get().phase !== "idle";
    await recorder.stop("interrupted");
    await spoken.recover();
    // Going on at once would keep the earlier take, and nobody would see that it did.
    return wasRecording && spoken.hasWaitingRetake() ? "stay" : undefined;
  });
  useForegroundChange((inFront) => !inFront && void recorder.stop("interrupted"));
  useEffect(() => () => void recorder.stop("interrupted"), [recorder]);
  useEffect(() => {
    if (question.missing) void recorder.stop("interrupted");
  }, [question.missing, recorder]);

  async function start(retake: boolean) {
    if (question.missing) actions.setMissing(null);
    haptics.medium();
    setTake({ isRetake: retake, earlierMs: retake ? 0 : recordedMs(question.value ?? []) });
    const plan = spoken.plan(question, retake);
    await recorder.start({ ...plan, keep: (taken) => plan.keep(taken).then(haptics.success) });
    if (recorder.state.get().phase === "idle") await permission.recheck();
  }

  return { recorder, state, ...take, start, denied: permission.denied };
}
