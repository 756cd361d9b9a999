import { StyleSheet, View } from "react-native";

import { useReveal } from "@/components/media/use-reveal";
import { Notice } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useSignal } from "@/hooks/use-signal";
import { soundFocus } from "@/lib/services/recording/sound-focus";
import { takeNoteOf } from "@/lib/services/recording/take-note";

import type { InputProps, ReviewProps } from "../question.types";
import { KeptRecording } from "./kept-recording";
import { PermissionNotice } from "./permission-notice";
import { RecorderPanel } from "./recorder-panel";
import { RecordingParts } from "./recording-parts";
import { RetakeChoice } from "./retake-choice";
import { useRecording } from "./use-recording";

const FAULTS = {
  "no-room": "captureNoRoom",
  unavailable: "recordingUnavailable",
  lost: "recordingLost",
} as const;

export function AudioRecordInput({ question, actions }: InputProps<"audio_record">) {
  const phrases = usePhrases();
  const { recorder, state, isRetake, earlierMs, start, denied } = useRecording({
    question,
    actions,
  });
  const microphoneTaken = useSignal(soundFocus.recording);
  const note = takeNoteOf(question.progress);
  const parts = question.value ?? [];
  const idle = state.phase === "idle";
  const fault = idle && !denied && !question.missing && (state.fault ?? (note.lost && "lost"));
  // An open take that nothing is recording is being recovered, and a new one would replace its note.
  const recovering = idle && note.takeOpen && !fault;
  const canRecord = idle && !denied && !microphoneTaken && !recovering;
  const view = useReveal(state.phase === "recording" || (idle && note.retakeMs > 0));

  function remove() {
    actions.answer(null);
    actions.setProgress({ lost: false });
  }

  function renderControls() {
    if (idle && note.retakeMs > 0) {
      return (
        <RetakeChoice
          earlier={parts}
          retake={{ mediaId: note.take, durationMs: note.retakeMs }}
          spoken={actions.spoken}
        />
      );
    }
    if (idle && parts.length > 0) {
      return (
        <KeptRecording
          question={question}
          value={parts}
          canRecord={canRecord}
          onContinue={() => void start(false)}
          onRetake={() => void start(true)}
          onDelete={remove}
        />
      );
    }
    if (idle && denied) return null;
    return (
      <RecorderPanel
        recorder={recorder}
        phase={state.phase}
        earlierMs={earlierMs}
        limits={question.params}
        canRecord={canRecord}
        canCancel={isRetake}
        onRecord={() => void start(false)}
      />
    );
  }

  return (
    <View ref={view} collapsable={false} style={styles.question}>
      {denied && <PermissionNotice to="microphone" />}
      {fault === "lost" && parts.length > 0 ? (
        <Notice tone="warning" message={phrases("recordingNothingAdded")} />
      ) : (
        fault && <Notice tone="danger" message={phrases(FAULTS[fault])} />
      )}
      {renderControls()}
    </View>
  );
}

export function AudioRecordReview({ value }: ReviewProps<"audio_record">) {
  return (
    <View style={styles.question}>
      <RecordingParts parts={value} />
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: space.md } });
