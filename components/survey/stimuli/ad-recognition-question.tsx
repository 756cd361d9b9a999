import { useEffect, useEffectEvent } from "react";

import { usePlaybackEnd, usePlaybackFailure } from "@/components/media/use-playback-events";
import { useVideoPlayback } from "@/components/media/use-video-playback";
import { VideoSurface } from "@/components/media/video-surface";
import { usePhrases } from "@/contexts/survey-context";
import { useInterval } from "@/hooks/use-interval";

import type { InputProps, ReviewProps } from "../question.types";
import { Outcome } from "./parts/outcome";
import { Playable, type StimulusProps } from "./parts/playable";
import { RecognitionTrial } from "./parts/recognition-trial";
import { Result } from "./parts/result";
import { StageCover } from "./parts/stage-cover";
import { useOneShot } from "./parts/use-one-shot";
import { useRecognitionResult } from "./parts/use-recognition-result";

const RESUME_EVERY_MS = 500;

export function AdRecognitionInput(props: InputProps<"ad_recognition">) {
  return <Playable {...props} Stimulus={Recognition} />;
}

function Recognition({ question, actions, alone, uri, onFail }: StimulusProps<"ad_recognition">) {
  const shot = useOneShot({ question, actions });
  const result = useRecognitionResult(question);
  if (shot.phase === "over") return <Outcome {...result} alone={alone} />;
  return <AdVideo {...shot} uri={uri} onFail={onFail} />;
}

type AdVideoProps = ReturnType<typeof useOneShot<"ad_recognition">> &
  Pick<StimulusProps<"ad_recognition">, "uri" | "onFail">;

function AdVideo({ phase, begin, finish, uri, onFail }: AdVideoProps) {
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
            <StageCover
              icon={loaded ? "film-outline" : undefined}
              text={phrases(phase === "ready" ? "stimulusOnce" : "stimulusGetReady")}
            />
          )}
        </>
      )}
    </RecognitionTrial>
  );
}

export function AdRecognitionReview({ question }: ReviewProps<"ad_recognition">) {
  return <Result {...useRecognitionResult(question)} />;
}
