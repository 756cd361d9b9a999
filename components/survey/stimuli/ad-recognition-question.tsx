import { useEffect, useEffectEvent } from "react";

import { usePlaybackEnd, usePlaybackFailure } from "@/components/media/use-playback-events";
import { useVideoPlayback } from "@/components/media/use-video-playback";
import { VideoSurface } from "@/components/media/video-surface";
import { Card } from "@/components/ui";
import { useInterval } from "@/hooks/use-interval";

import type { InputProps, ReviewProps } from "../question.types";
import { usePhrases } from "../survey-context";
import { Playable, type StimulusProps } from "./parts/playable";
import { RecognitionResult, RecognitionTrial } from "./parts/recognition-trial";
import { StageCover } from "./parts/stage-cover";
import { useOneShot } from "./parts/use-one-shot";

const RESUME_EVERY_MS = 500;

export function AdRecognitionInput(props: InputProps<"ad_recognition">) {
  return <Playable {...props} Stimulus={Recognition} />;
}

function Recognition({ question, actions, uri, onFail }: StimulusProps<"ad_recognition">) {
  const shot = useOneShot({ question, actions });
  if (shot.phase === "over") {
    return (
      <Card>
        <AdRecognitionReview question={question} />
      </Card>
    );
  }
  return <Screening {...shot} uri={uri} onFail={onFail} />;
}

type ScreeningProps = ReturnType<typeof useOneShot<"ad_recognition">> &
  Pick<StimulusProps<"ad_recognition">, "uri" | "onFail">;

function Screening({ phase, begin, finish, uri, onFail }: ScreeningProps) {
  const phrases = usePhrases();
  const playback = useVideoPlayback(uri);
  const running = phase === "running";
  const playing = playback.status === "playing";
  const loaded = playback.status !== "loading";

  const play = useEffectEvent(playback.play);
  useEffect(() => {
    if (running) play();
  }, [running]);
  // There are no controls, so a pause by the system, as for unplugged headphones, is undone here.
  useInterval(playback.play, running && !playing ? RESUME_EVERY_MS : null);
  usePlaybackEnd(playback, () => finish({ recognized: false }));
  usePlaybackFailure(playback, onFail);

  const recognise = () => {
    const timingMs = playback.positionMs();
    if (timingMs === 0) return;
    playback.pause();
    finish({ recognized: true }, { timingMs });
  };

  return (
    <RecognitionTrial
      phase={phase}
      intro={phrases("recognitionIntro")}
      aspect={playback.aspectRatio}
      loaded={loaded}
      onStart={begin}
      onRecognise={recognise}
    >
      {() => (
        <>
          <VideoSurface playback={playback} />
          {!playing && (
            <StageCover icon={loaded ? "film-outline" : undefined} text={phrases("stimulusOnce")} />
          )}
        </>
      )}
    </RecognitionTrial>
  );
}

export function AdRecognitionReview({ question }: Pick<ReviewProps<"ad_recognition">, "question">) {
  return <RecognitionResult recognized={question.value?.recognized} timingMs={question.timingMs} />;
}
