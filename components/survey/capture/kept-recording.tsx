import { useState } from "react";

import { Button, Card, ConfirmDialog, Notice, Pill } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";
import { recordedMs } from "@/lib/engine/question-types/capture/audio-record";
import { takeNoteOf } from "@/lib/services/recording/take-note";

import type { ReviewProps } from "../question.types";
import { KeptActions } from "./kept-actions";
import { RecordingParts } from "./recording-parts";

const SHORTEST_PART_MS = 1000;

const QUESTIONS = {
  again: {
    icon: "mic-outline",
    title: "recordAgainTitle",
    message: "recordAgainMessage",
    yes: "recordAgain",
  },
  delete: {
    icon: "trash-outline",
    title: "recordDeleteTitle",
    message: "captureGoneForGood",
    yes: "recordDelete",
  },
} as const;

interface KeptRecordingProps extends ReviewProps<"audio_record"> {
  readonly canRecord: boolean;
  readonly onContinue: () => void;
  readonly onRetake: () => void;
  readonly onDelete: () => void;
}

export function KeptRecording(props: KeptRecordingProps) {
  const { question, value, canRecord, onContinue, onRetake, onDelete } = props;
  const phrases = usePhrases();
  const [intent, setIntent] = useState<keyof typeof QUESTIONS>("again");
  const [reply, setReply] = useState<"awaited" | "yes" | "no">("no");
  const ask = (about: keyof typeof QUESTIONS) => {
    setIntent(about);
    setReply("awaited");
  };

  const { minSec, maxSec } = question.params;
  const totalMs = recordedMs(value);
  const ending = question.missing ? null : takeNoteOf(question.progress).ending;
  const canContinue = ending === "interrupted" && maxSec * 1000 - totalMs >= SHORTEST_PART_MS;
  const dialog = QUESTIONS[intent];

  return (
    <>
      <Card>
        {question.missing ? (
          <Pill icon="remove-circle-outline" label={phrases("recordingNotUsed")} />
        ) : totalMs < minSec * 1000 ? (
          <Pill
            tone="warning"
            icon="time-outline"
            label={phrases("recordingTooShort", { count: minSec })}
          />
        ) : (
          <Pill tone="success" icon="checkmark-circle" label={phrases("recordingSaved")} />
        )}
        <RecordingParts parts={value} warnOfSilence={!question.missing} />
      </Card>
      {ending === "limit" && (
        <Notice tone="brand" icon="time-outline" message={phrases("recordingAtLimit")} />
      )}
      {canContinue && <Notice tone="brand" message={phrases("recordingInterrupted")} />}
      {canContinue && (
        <Button
          icon="mic"
          label={phrases("recordContinue")}
          disabled={!canRecord}
          onPress={onContinue}
        />
      )}
      <KeptActions
        redo={{
          icon: "refresh",
          label: phrases("recordAgain"),
          disabled: !canRecord,
          onPress: () => ask("again"),
        }}
        remove={{ label: phrases("recordDelete"), onPress: () => ask("delete") }}
      />
      <ConfirmDialog
        visible={reply === "awaited"}
        icon={dialog.icon}
        title={phrases(dialog.title)}
        message={phrases(dialog.message)}
        confirmLabel={phrases(dialog.yes)}
        cancelLabel={phrases("captureKeep")}
        destructive={intent === "delete"}
        onConfirm={() => setReply("yes")}
        onCancel={() => setReply("no")}
        // Either step takes this view, and the dialog with it, off the screen.
        onHidden={() => reply === "yes" && (intent === "delete" ? onDelete() : onRetake())}
      />
    </>
  );
}
