import { clockLength } from "@/components/media/clock-time";
import { PlayerBar } from "@/components/media/player-bar";
import { useAudioPlayback } from "@/components/media/use-audio-playback";
import { useVideoPlayback } from "@/components/media/use-video-playback";
import { VideoSurface } from "@/components/media/video-surface";
import { Card } from "@/components/ui";
import { space, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import type { QuestionView } from "@/lib/engine";
import { stimulusKind } from "@/lib/engine/question-types/stimuli/stimulus-files";

import { Hint } from "../hint";
import type { InputProps, ReviewProps } from "../question.types";
import { Playable, type StimulusProps } from "./parts/playable";
import { Result } from "./parts/result";
import { Stage } from "./parts/stage";
import { useCountedPlayback } from "./parts/use-counted-playback";
import { usePictureRef } from "./parts/watched-stimulus";

export const isVideo = ({ params, mediaRefs }: QuestionView<"media_play">) =>
  !params.soundOnly && stimulusKind(mediaRefs[0] ?? "") !== "sound";

export function MediaPlayInput(props: InputProps<"media_play">) {
  return <Playable {...props} Stimulus={isVideo(props.question) ? Video : Sound} />;
}

function Sound(props: StimulusProps<"media_play">) {
  const { playback, usedUp, seekable } = useCountedPlayback(useAudioPlayback(props.uri), props);
  return (
    <Card ref={usePictureRef()}>
      <PlayFacts question={props.question} />
      <PlayerBar playback={playback} seekable={seekable} disabled={usedUp} />
    </Card>
  );
}

function Video(props: StimulusProps<"media_play">) {
  const video = useVideoPlayback(props.uri);
  const { playback, usedUp, seekable } = useCountedPlayback(video, props);
  return (
    <>
      <PlayFacts question={props.question} />
      <Stage
        aspect={video.aspectRatio}
        controlsHeight={target.min + space.xs}
        inUse={video.status === "playing"}
        controls={<PlayerBar playback={playback} seekable={seekable} disabled={usedUp} />}
      >
        {() => <VideoSurface playback={video} onPlay={usedUp ? undefined : playback.play} />}
      </Stage>
    </>
  );
}

function PlayFacts({ question }: { readonly question: QuestionView<"media_play"> }) {
  const phrases = usePhrases();
  const { params, value, progress } = question;
  const count = (params.maxPlays ?? 0) - (value?.plays ?? 0);
  const lastWords = progress.underWay ? "playLast" : "playsUsedUp";
  const video = isVideo(question);
  const invitation = video ? "playWatch" : "playListen";
  const finished = value?.finished === true;
  return (
    <Hint
      icon={finished ? "checkmark-circle" : video ? "film-outline" : "volume-medium-outline"}
      text={phrases(finished ? "playFinished" : params.mustFinish ? "playMustFinish" : invitation)}
      status={
        params.maxPlays === undefined
          ? undefined
          : phrases(count > 0 ? "playsLeft" : lastWords, { count })
      }
    />
  );
}

export function MediaPlayReview({ value }: ReviewProps<"media_play">) {
  const phrases = usePhrases();
  return (
    <Result
      icon={value.finished ? "checkmark-circle" : "play-circle-outline"}
      tone={value.finished ? "success" : "brand"}
      title={phrases(value.finished ? "playFinished" : "playUnfinished")}
      detail={phrases("playSummary", { count: value.plays, time: clockLength(value.playedMs) })}
    />
  );
}
