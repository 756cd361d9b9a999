import { useRef } from "react";

import { PlayerBar } from "@/components/media/player-bar";
import {
  usePauseWhen,
  usePlaybackEnd,
  usePlaybackFailure,
  useResumeAt,
} from "@/components/media/use-playback-events";
import { useVideoPlayback } from "@/components/media/use-video-playback";
import { VideoSurface } from "@/components/media/video-surface";
import { Card, Notice } from "@/components/ui";
import { useBeforeLeaving, useHoldNext } from "@/contexts/page-controls-context";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useInterval } from "@/hooks/use-interval";
import { useNumberText } from "@/hooks/use-number-text";
import {
  meanRating,
  ratingsOf,
  SAMPLE_INTERVAL_MS,
  sampleUpTo,
} from "@/lib/engine/question-types/stimuli/video-rating";

import { Hint, SideAction } from "../hint";
import type { InputProps, ReviewProps } from "../question.types";
import { Playable, type StimulusProps } from "./parts/playable";
import { RatingCurve } from "./parts/rating-curve";
import { RatingSlider, SLIDER_HEIGHT } from "./parts/rating-slider";
import { Result } from "./parts/result";
import { Stage } from "./parts/stage";

const PLAYER_BAR_HEIGHT = 56;

export function VideoRatingInput(props: InputProps<"video_rating">) {
  const phrases = usePhrases();
  const { question, actions } = props;
  if (!question.progress.ended || !question.value)
    return <Playable {...props} Stimulus={Viewing} />;
  if (ratingsOf(question.value).length > 0) {
    return (
      <Card>
        <VideoRatingReview question={question} value={question.value} />
      </Card>
    );
  }

  const watchAgain = () => {
    actions.answer([], { viewings: (question.viewings ?? 1) + 1 });
    actions.setProgress({ ended: false });
  };
  return (
    <Notice
      tone="warning"
      message={phrases("videoUntouched")}
      action={{ label: phrases("videoAgain"), onPress: watchAgain }}
    />
  );
}

function Viewing({ question, actions, uri, onFail }: StimulusProps<"video_rating">) {
  const phrases = usePhrases();
  const playback = useVideoPlayback(uri);
  const released = typeof question.progress.rating === "number" ? question.progress.rating : null;
  /** The slider's value at this instant. During a drag it is newer than `released`. */
  const rating = useRef(released);
  const samples = useRef(question.value ?? []);

  function sampleTo(positionMs: number) {
    const longer = sampleUpTo(samples.current, positionMs, rating.current);
    if (question.missing || positionMs === 0 || longer === samples.current) return;
    samples.current = longer;
    actions.answer(longer, { viewings: question.viewings ?? 1 });
  }

  function slideTo(value: number | null) {
    if (value === null) return;
    sampleTo(playback.positionMs());
    rating.current = value;
  }

  function release(value: number) {
    slideTo(value);
    actions.setProgress({ rating: value });
  }

  function play() {
    if (question.missing) actions.setMissing(null);
    playback.play();
  }

  usePauseWhen(playback, question.missing !== null);
  useResumeAt(playback, question.value?.at(-1)?.t ?? 0);
  useInterval(() => sampleTo(playback.positionMs()), SAMPLE_INTERVAL_MS);
  useBeforeLeaving(() => {
    playback.pause();
    sampleTo(playback.positionMs());
  });
  usePlaybackEnd(playback, () => {
    sampleTo(playback.durationMs);
    actions.setProgress({ ended: true });
  });
  usePlaybackFailure(playback, onFail);

  const playing = playback.status === "playing";
  const mustGoOn = question.required && question.value !== null && question.missing === null;
  useHoldNext(playing || mustGoOn);

  // Under the text, the player's bar leaves a low screen's height to the video and its slider.
  const { besideText } = useRoom();
  const bar = <PlayerBar playback={{ ...playback, play }} />;
  const controls = (
    <>
      {besideText ? <SideAction>{bar}</SideAction> : bar}
      <RatingSlider scale={question.params} value={released} onSlide={slideTo} onChange={release} />
    </>
  );
  return (
    <>
      <Hint
        icon="options-outline"
        text={phrases("videoRateHint")}
        status={mustGoOn && !playing ? phrases("playMustFinish") : undefined}
      />
      <Stage
        aspect={playback.aspectRatio}
        controls={controls}
        controlsHeight={SLIDER_HEIGHT + (besideText ? 0 : PLAYER_BAR_HEIGHT)}
        inUse={playing}
      >
        {() => <VideoSurface playback={playback} onPlay={play} />}
      </Stage>
    </>
  );
}

export function VideoRatingReview({ question, value }: ReviewProps<"video_rating">) {
  const phrases = usePhrases();
  const number = useNumberText();
  const ratings = ratingsOf(value);
  if (ratings.length === 0)
    return <Result icon="pulse" tone="neutral" title={phrases("videoUntouched")} />;
  const { viewings = 1 } = question;
  const mean = phrases("videoMean", { mean: number(meanRating(ratings)) });
  return (
    <Result
      icon="pulse"
      tone="success"
      title={phrases("videoRated")}
      detail={viewings > 1 ? `${mean} · ${phrases("videoViewings", { count: viewings })}` : mean}
    >
      <RatingCurve samples={value} scale={question.params} />
    </Result>
  );
}
