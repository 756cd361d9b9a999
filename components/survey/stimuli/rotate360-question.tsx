import { useState } from "react";

import { usePhrases } from "@/contexts/survey-context";

import { Hint } from "../hint";
import { StimulusPicture } from "../picture";
import type { InputProps, ReviewProps } from "../question.types";
import { Playable, type StimulusProps } from "./parts/playable";
import { RatingSlider, SLIDER_HEIGHT } from "./parts/rating-slider";
import { Result } from "./parts/result";
import { Stage } from "./parts/stage";
import { Turntable } from "./parts/turntable";

const REVIEW_SIZE = 180;

export function Rotate360Input(props: InputProps<"rotate360">) {
  return <Playable {...props} Stimulus={TurnAndRate} />;
}

function TurnAndRate({ question, actions, uris, onFail }: StimulusProps<"rotate360">) {
  const phrases = usePhrases();
  const [aspect, setAspect] = useState(1);
  const seenBefore = String(question.progress.seen ?? 0).split(",");
  const [seen] = useState(() => new Set(seenBefore.map(Number)));
  const turned = seenBefore.length > 1 || uris.length === 1;

  function keepSeen() {
    actions.setProgress({ seen: [...seen].join(",") });
    if (question.value) actions.answer({ rating: question.value.rating, framesSeen: seen.size });
  }

  const slider = (
    <RatingSlider
      scale={question.params}
      disabled={!turned}
      value={question.value?.rating ?? null}
      onChange={(rating) => actions.answer({ rating, framesSeen: seen.size })}
    />
  );
  return (
    <>
      <Hint icon="sync-outline" text={phrases("turnHint")} />
      <Stage
        aspect={aspect}
        controls={slider}
        controlsHeight={SLIDER_HEIGHT}
        inUse={turned && !question.value}
      >
        {({ width }) => (
          <Turntable
            uris={uris}
            width={width}
            onShape={setAspect}
            onFrame={(frame) => void seen.add(frame)}
            onTurned={keepSeen}
            onFail={onFail}
          />
        )}
      </Stage>
    </>
  );
}

export function Rotate360Review({ question, value }: ReviewProps<"rotate360">) {
  const phrases = usePhrases();
  const { mediaRefs, params } = question;
  return (
    <Result
      icon="sync-outline"
      title={phrases("turnSeen", { number: value.framesSeen, total: mediaRefs.length })}
    >
      <StimulusPicture
        fileRef={mediaRefs[0] ?? ""}
        label={phrases("turnObject")}
        maxWidth={REVIEW_SIZE}
        maxHeight={REVIEW_SIZE}
      />
      <RatingSlider scale={params} value={value.rating} />
    </Result>
  );
}
