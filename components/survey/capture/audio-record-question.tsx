import { StyleSheet, View } from "react-native";

import { useReveal } from "@/components/media/use-reveal";
import { Notice } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useSignal } from "@/hooks/use-signal";
import { soundFocus } from "@/lib/services/recording/sound-focus";

import type { InputProps, ReviewProps } from "../question.types";
import { KeptRecording } from "./kept-recording";
import { PermissionNotice } from "./permission-notice";
import { RecorderPanel } from "./recorder-panel";
import { RecordingParts } from "./recording-parts";
import { useRecording } from "./use-recording";

const FAULTS = {
  "no-room": "captureNoRoom",
  unavailable: "recordingUnavailable",
  lost: "recordingLost",
} as const;

export function AudioRecordInput({ question, actions }: InputProps<"audio_record">) {
  const phrases = usePhrases();
  const { recorder, state, earlierMs, start, denied } = useRecording({ question, actions });
  const microphoneTaken = useSignal(soundFocus.recording);
  const idle = state.phase === "idle";
  const fault = idle && (state.fault ?? (question.progress.takeOpen ? "lost" : null));
  const canRecord = idle && !denied && !microphoneTaken;
  const view = useReveal(state.phase === "recording");

  return (
    <View ref={view} collapsable={false} style={styles.question}>
      {denied && <PermissionNotice to="microphone" />}
      {!denied && fault && <Notice tone="danger" message={phrases(FAULTS[fault])} />}
      {idle && question.value?.length ? (
        <KeptRecording
          question={question}
          value={question.value}
          canRecord={canRecord}
          onRecord={(mode) => void start(mode)}
          onDelete={() => actions.answer(null)}
        />
      ) : (
        !(idle && denied) && (
          <RecorderPanel
            recorder={recorder}
            phase={state.phase}
            earlierMs={earlierMs}
            limits={question.params}
            canRecord={canRecord}
            onRecord={() => void start("anew")}
          />
        )
      )}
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
