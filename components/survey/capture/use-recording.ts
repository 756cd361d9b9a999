import { useAudioRecorder } from "expo-audio";
import { useEffect, useState } from "react";

import { haptics } from "@/components/ui";
import { useDevice } from "@/contexts/device-context";
import { useBeforeLeaving } from "@/contexts/page-controls-context";
import { useForegroundChange } from "@/hooks/use-foreground-change";
import { useSignal } from "@/hooks/use-signal";
import { useStayAwake } from "@/hooks/use-stay-awake";
import { expoMicrophone, microphonePermission, SPEECH_PRESET } from "@/lib/device/expo-microphone";
import { recordedMs } from "@/lib/engine/question-types/capture/audio-record";
import { discardCached } from "@/lib/services/recording/discard-cached";
import {
  createVoiceRecorder,
  SHORTEST_TAKE_MS,
  type Take,
} from "@/lib/services/recording/voice-recorder";

import type { InputProps } from "../question.types";
import { usePermission } from "./use-permission";

/** Left free beyond the take itself, so that the interview can still be saved. */
const SPARE_BYTES = 5_000_000;

/** Joins the recorder to one question: its limit, its answer, and every way of leaving it. */
export function useRecording({ question, actions }: InputProps<"audio_record">) {
  const { files } = useDevice();
  const permission = usePermission(microphonePermission);
  const audioRecorder = useAudioRecorder(SPEECH_PRESET);
  const [recorder] = useState(() => createVoiceRecorder(expoMicrophone(audioRecorder)));
  const state = useSignal(recorder.state);
  const [earlierMs, setEarlierMs] = useState(0);

  useStayAwake(state.phase !== "idle");
  useBeforeLeaving(() => recorder.stop("interrupted"));
  useForegroundChange((inFront) => !inFront && void recorder.stop("interrupted"));
  useEffect(() => () => void recorder.stop("interrupted"), [recorder]);
  // Otherwise Next would put the take in place of "Don't know", with nobody seeing it happen.
  useEffect(() => {
    if (question.missing) void recorder.stop("interrupted");
  }, [question.missing, recorder]);

  // A kill leaves no playable file. This note outlasts it, so that the loss is shown.
  useEffect(
    () =>
      recorder.state.subscribe(() =>
        actions.setProgress({ takeOpen: recorder.state.get().phase !== "idle" }),
      ),
    [actions, recorder],
  );

  /** What was recorded before stays the answer until the new take is safe. */
  async function start(mode: "anew" | "continue") {
    const partsBefore = ({ value }: typeof question) => (mode === "continue" && value) || [];
    const usedMs = recordedMs(partsBefore(question));
    const limitMs = Math.floor(question.params.maxSec * 1000) - usedMs;
    const takeBytes = (limitMs / 1000) * (SPEECH_PRESET.bitRate / 8);

    async function keep({ durationMs, ending, ...file }: Take) {
      if (durationMs < SHORTEST_TAKE_MS) {
        await discardCached(files, file.sourceUri);
        throw new Error("The take ended before a word could be said");
      }
      await actions.attach(file, (mediaId, newest) => ({
        value: [...partsBefore(newest), { mediaId, durationMs }],
      }));
      actions.setProgress({ ending });
      haptics.success();
    }

    if (question.missing) actions.setMissing(null);
    haptics.medium();
    setEarlierMs(usedMs);
    const hasRoom = async () => (await files.freeBytes()) >= takeBytes + SPARE_BYTES;
    await recorder.start({ limitMs, hasRoom, keep });
    if (recorder.state.get().phase === "idle") await permission.recheck();
  }

  return { recorder, state, earlierMs, start, denied: permission.denied };
}
