import { use } from "react";

import { Button, Card, Notice } from "@/components/ui";
import { MediaContext, usePhrases } from "@/contexts/survey-context";
import type { ValueOf } from "@/lib/engine";
import type { SpokenAnswer } from "@/lib/services/interview/spoken-answers";

import { RecordingParts } from "./recording-parts";

interface RetakeChoiceProps {
  readonly earlier: ValueOf<"audio_record">;
  readonly retake: ValueOf<"audio_record">[number];
  readonly spoken: SpokenAnswer;
}

/** After an interrupted retake both recordings can be heard. The earlier one is still the answer. */
export function RetakeChoice({ earlier, retake, spoken }: RetakeChoiceProps) {
  const phrases = usePhrases();
  const isOpened = retake.mediaId in use(MediaContext);
  return (
    <>
      <Notice tone="warning" message={phrases("retakeInterrupted")} />
      <Card>
        <RecordingParts parts={earlier} name={phrases("retakeEarlier")} />
        <Button
          compact
          variant="tonal"
          label={phrases("retakeKeepEarlier")}
          onPress={() => void spoken.discardRetake()}
        />
      </Card>
      <Card>
        {isOpened && <RecordingParts parts={[retake]} name={phrases("retakeNew")} />}
        <Button
          compact
          variant="tonal"
          label={phrases("retakeKeepNew")}
          onPress={() => void spoken.acceptRetake()}
        />
      </Card>
    </>
  );
}
