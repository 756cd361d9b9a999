import { useRef } from "react";

import type { Playback } from "@/components/media/playback.types";
import {
  usePauseWhen,
  usePlaybackEnd,
  usePlaybackFailure,
  useResumeAt,
} from "@/components/media/use-playback-events";
import { useBeforeLeaving } from "@/contexts/page-controls-context";
import { useInterval } from "@/hooks/use-interval";

import type { StimulusProps } from "./playable";
import { coveredMs, withSpan } from "./played-spans";

const SAVE_EVERY_MS = 1000;
/** Reaching the end by skipping ahead is not finishing. */
const FINISHED_SHARE = 0.95;
const UNPLAYED = { playedMs: 0, plays: 0, finished: false };

/**
 * Wraps a playback, and stores its plays and its time as the answer. A play that was left half way
 * resumes there, so Back or a relaunch neither costs a play nor grants one.
 */
export function useCountedPlayback(
  source: Playback,
  { question, actions, onFail }: StimulusProps<"media_play">,
) {
  const { maxPlays = Infinity, mustFinish } = question.params;
  const { plays, playedMs, finished } = question.value ?? UNPLAYED;
  const underWay = question.progress.underWay === true;
  const leftAtMs = Number(question.progress.positionMs ?? 0);
  const countedToMs = useRef(leftAtMs);
  // Release 1.0.0 noted no spans, so a play that it left half way counts from the start.
  const played = useRef(
    String(question.progress.played ?? withSpan("", 0, Math.min(playedMs, leftAtMs))),
  );

  function moveTo(positionMs: number) {
    countedToMs.current = positionMs;
    actions.setProgress({ positionMs, played: played.current });
  }

  function countTo(positionMs: number) {
    const heardMs = positionMs - countedToMs.current;
    if (!underWay || question.missing || heardMs <= 0) return;
    actions.update((value) => value && { ...value, playedMs: value.playedMs + heardMs });
    played.current = withSpan(played.current, countedToMs.current, positionMs);
    moveTo(positionMs);
  }

  async function play() {
    if (!underWay) {
      if (plays >= maxPlays) return;
      actions.update((value) => ({ ...(value ?? UNPLAYED), plays: plays + 1 }));
      actions.setProgress({ underWay: true });
    }
    if (question.missing) actions.setMissing(null);
    if (await actions.saved()) source.play();
  }

  useResumeAt(source, leftAtMs);
  usePauseWhen(source, question.missing !== null);
  usePlaybackFailure(source, () => !finished && onFail());
  useInterval(() => countTo(source.positionMs()), underWay ? SAVE_EVERY_MS : null);
  useBeforeLeaving(() => countTo(source.positionMs()));
  usePlaybackEnd(source, () => {
    const endMs = Math.max(source.durationMs, source.positionMs());
    countTo(endMs);
    const whole = coveredMs(played.current) >= endMs * FINISHED_SHARE;
    actions.update((value) => value && { ...value, finished: value.finished || whole });
    actions.setProgress({ underWay: false });
    moveTo(0);
    source.seek(0);
  });

  const playback: Playback = {
    ...source,
    play: () => void play(),
    seek(positionMs) {
      countTo(source.positionMs());
      moveTo(positionMs);
      source.seek(positionMs);
    },
  };
  return {
    playback,
    usedUp: !underWay && plays >= maxPlays,
    seekable: maxPlays === Infinity && (finished || !mustFinish),
  };
}
