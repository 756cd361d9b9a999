import { useEffect, type ComponentType } from "react";

import { Button } from "@/components/ui";
import { usePhrases, useStimulusUris } from "@/contexts/survey-context";
import type { QuestionTypeName } from "@/lib/engine";

import type { InputProps } from "../../question.types";
import { Outcome } from "./outcome";
import { WatchedStimulus } from "./watched-stimulus";

export interface StimulusProps<T extends QuestionTypeName> extends InputProps<T> {
  /** The local addresses of the question's files, and of the first one. */
  readonly uris: readonly string[];
  readonly uri: string;
  readonly onFail: () => void;
}

interface PlayableProps<T extends QuestionTypeName> extends InputProps<T> {
  readonly Stimulus: ComponentType<StimulusProps<T>>;
}

/** Shows a stimulus, or records that it could not be shown, which lets the respondent go on. */
export function Playable<T extends QuestionTypeName>({ Stimulus, ...input }: PlayableProps<T>) {
  const { question, actions, alone } = input;
  const phrases = usePhrases();
  const uris = useStimulusUris(question.mediaRefs).filter((found) => found !== null);
  const uri = uris.length === question.mediaRefs.length ? uris[0] : undefined;
  const unrecorded = uri === undefined && question.missing === null;

  useEffect(() => {
    if (unrecorded) actions.setMissing("unplayable");
  }, [unrecorded, actions]);

  const interrupted = question.missing === "interrupted";
  if (uri !== undefined && !interrupted && question.missing !== "unplayable") {
    const onFail = () => actions.setMissing("unplayable");
    return (
      <WatchedStimulus>
        <Stimulus {...input} uris={uris} uri={uri} onFail={onFail} />
      </WatchedStimulus>
    );
  }

  return (
    <Outcome
      alone={alone}
      tone="warning"
      icon="warning-outline"
      title={phrases(interrupted ? "cutOffTitle" : "unplayableTitle")}
      detail={phrases("unplayableMessage")}
    >
      {uri !== undefined && !question.progress.spent && (
        <Button
          compact
          variant="tonal"
          icon="refresh"
          label={phrases("unplayableRetry")}
          onPress={() => actions.setMissing(null)}
        />
      )}
    </Outcome>
  );
}
